import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, renderList } from '../../../test/renderApp.js';
import { createPushResponse, createSyncRoutes } from '../../../test/syncFixtures.js';

const OFFLINE_TEXT = 'Offline · changes waiting';

test('the offline notice disappears when the pending changes are pushed', async () => {
  const routes = createSyncRoutes();
  const { services } = await renderList({}, { isPro: true, isOnline: false, routes });
  await screen.findByText(OFFLINE_TEXT);

  services.networkStatus.setIsOnline(true);

  await waitFor(() => expect(screen.queryByText(/changes/)).toBeNull());
});

test("the offline notice replaces a list's subtitle", async () => {
  const list = { type: 'travel', nightCount: 4 };
  await renderList(list, { isPro: true, isOnline: false, routes: createSyncRoutes() });

  await screen.findByText(OFFLINE_TEXT);

  expect(screen.queryByText('4 nights')).toBeNull();
});

test('a rejected record is reported', async () => {
  const data = createPushResponse({ rejected: [{ index: 0, code: 'account_full' }] });
  const routes = { ...createSyncRoutes(), 'POST /sync/push': () => ({ data }) };

  await renderList({}, { isPro: true, routes });

  expect(await screen.findByText('Some changes couldn’t sync')).toBeOnTheScreen();
});

test('a restored phone without its token asks for a sign-in', async () => {
  const rejectRequest = () => ({ status: 401, data: { code: 'unauthorized' } });
  await renderApp({
    lists: [{ name: 'Groceries' }],
    isPro: true,
    routes: { 'POST /sync/push': rejectRequest, 'GET /sync/pull': rejectRequest },
    services: { tokenStore: { getToken: async () => null } },
  });

  await pressControl('Sign in to sync');

  expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
});
