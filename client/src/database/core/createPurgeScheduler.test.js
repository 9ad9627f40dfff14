import { createDatabaseWithList, listTombstones } from '../../../test/databaseFixtures.js';
import { addItems } from '../items/addItems.js';
import { deleteItem, listItems } from '../items/items.js';
import { undoAction } from './undo.js';

afterEach(() => {
  // In the other order, restoring a spy on setTimeout would install the fake one again.
  vi.restoreAllMocks();
  vi.useRealTimers();
});

async function createDatabaseWithItems(names) {
  const context = await createDatabaseWithList();
  const entries = names.map((name) => ({ name }));
  const { items } = await addItems(context.database, context.list.id, entries);
  vi.useFakeTimers();

  async function advanceTime(durationMs) {
    context.clock.now += durationMs;
    await vi.advanceTimersByTimeAsync(durationMs);
  }
  return { ...context, items, advanceTime };
}

test('each of four deletions 3 seconds apart is purged after its own 5 seconds', async () => {
  const { database, items, advanceTime } = await createDatabaseWithItems(['A', 'B', 'C', 'D']);
  const tombstoneCounts = [];

  for (const item of items) {
    await deleteItem(database, item.id);
    await advanceTime(3000);
    tombstoneCounts.push((await listTombstones(database)).length);
  }

  expect(tombstoneCounts).toEqual([0, 1, 2, 3]);
});

test('a deletion can be undone until its 5 seconds end', async () => {
  const { database, list, items, advanceTime } = await createDatabaseWithItems(['Milk']);
  const { undoToken } = await deleteItem(database, items[0].id);
  await advanceTime(4999);

  await undoAction(database, undoToken);
  await advanceTime(1);

  expect(await listItems(database, list.id)).toEqual(items);
});

test('a record that is deleted again after Undo has another 5 seconds', async () => {
  const { database, items, advanceTime } = await createDatabaseWithItems(['Milk']);
  const { undoToken } = await deleteItem(database, items[0].id);
  await advanceTime(3000);
  await undoAction(database, undoToken);

  await deleteItem(database, items[0].id);
  await advanceTime(4999);

  expect(await listTombstones(database)).toEqual([]);
});

test('a deletion is purged although the clock is set back', async () => {
  const { database, clock, items, advanceTime } = await createDatabaseWithItems(['Milk']);
  await deleteItem(database, items[0].id);

  clock.now -= 60_000;
  await advanceTime(5000);

  expect(await listTombstones(database)).toHaveLength(1);
});

test('a failed purge is retried', async () => {
  const { database, connection, items, advanceTime } = await createDatabaseWithItems(['Milk']);
  await deleteItem(database, items[0].id);
  vi.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));

  await advanceTime(10_000);

  expect(await listTombstones(database)).toHaveLength(1);
});

test('closing the database cancels its purges', async () => {
  const { database, items } = await createDatabaseWithItems(['Milk']);
  await deleteItem(database, items[0].id);

  await database.close();

  expect(vi.getTimerCount()).toBe(0);
});

test('a scheduled purge does not keep Node running', async () => {
  const { database, items } = await createDatabaseWithItems(['Milk']);
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');

  await deleteItem(database, items[0].id);

  expect(setTimeoutSpy.mock.results.map(({ value }) => value.hasRef())).toEqual([false]);
});
