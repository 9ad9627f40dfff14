import { screen, waitFor } from '@testing-library/react-native';
import { openTab } from '../../../test/accountSteps.js';
import { pressControl, renderApp } from '../../../test/renderApp.js';
import { createSyncRoutes } from '../../../test/syncFixtures.js';
import { addItem } from '../../database/items/addItems.js';
import {
  deleteLostList,
  removeJoinedList,
  listLostLists,
} from '../../database/sharing/lostLists.js';

const WARNING_TITLE = 'You’ll lose these for good';

/** Shows the sign-out sheet's Remove option for an offline Pro account with one unsynced list. */
async function renderWarning(options) {
  const app = await renderApp({
    lists: [{ name: 'Groceries' }],
    isPro: true,
    isOnline: false,
    routes: createSyncRoutes(),
    ...options,
  });
  await openTab('Settings');
  await pressControl('Account');
  await pressControl('Sign out');
  await pressControl('Remove them from this device', 'radio');
  await screen.findByText(WARNING_TITLE);
  return app;
}

test('the warning disappears when the list is uploaded', async () => {
  const { services } = await renderWarning();

  services.networkStatus.setIsOnline(true);

  await waitFor(() => expect(screen.queryByText(WARNING_TITLE)).toBeNull());
});

test('the warning counts a change made while it is shown', async () => {
  const { database, lists } = await renderWarning();

  await addItem(database, lists[0].id, { name: 'Milk' });

  expect(
    await screen.findByText('Stored only on this device: “Groceries”. 2 changes haven’t synced.'),
  ).toBeOnTheScreen();
});

test('the warning disappears when a lost list is discarded', async () => {
  const { database } = await renderWarning({
    prepareDatabase: (database, [{ id: listId }]) =>
      database.write((transaction) => removeJoinedList(transaction, { listId, reason: 'removed' })),
  });
  const [lostList] = await listLostLists(database);

  await deleteLostList(database, lostList.id);

  await waitFor(() => expect(screen.queryByText(WARNING_TITLE)).toBeNull());
});
