import { createDatabaseWithItem, START_TIME } from '../../../test/databaseFixtures.js';
import { listPendingEntries } from './pendingRecords.js';
import { storePushResponse } from './storePushResponse.js';

test('an acknowledged push notifies every table that counts unsent changes', async () => {
  const { database } = await createDatabaseWithItem();
  const entries = await listPendingEntries(database, {
    accountId: 'a',
    canPushOwnRecords: true,
    limit: 10,
  });
  const response = { epoch: 'epoch', serverTime: START_TIME, rejected: [] };
  const { signal } = new AbortController();
  const listener = vi.fn();
  database.subscribe(listener);

  await storePushResponse(database, { entries, response, sentAt: START_TIME, signal });

  expect(listener.mock.calls).toEqual([
    [
      {
        tables: ['sync_state', 'lists', 'items', 'uploaded_lists', 'unsent_changes'],
        isRemote: true,
      },
    ],
  ]);
});
