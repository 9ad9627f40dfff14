import { screen, waitFor } from '@testing-library/react-native';
import { renderList } from '../../../test/renderApp.js';
import { createPushResponse, createSyncRoutes } from '../../../test/syncFixtures.js';

const OFFLINE_TEXT = 'Offline · changes waiting';

test('the offline notice disappears when the pending changes are pushed', async () => {
  const routes = createSyncRoutes();
  const { services } = await renderList({}, { isPro: true, isOnline: false, routes });
  await screen.findByText(OFFLINE_TEXT);

  services.networkStatus.setIsOnline(true);

  await waitFor(() => expect(screen.queryByText(/changes/)).toBeNull());
});

test('a rejected record is reported', async () => {
  const data = createPushResponse({ rejected: [{ index: 0, code: 'account_full' }] });
  const routes = { ...createSyncRoutes(), 'POST /sync/push': () => ({ data }) };

  await renderList({}, { isPro: true, routes });

  expect(await screen.findByText('Some changes couldn’t sync')).toBeOnTheScreen();
});
