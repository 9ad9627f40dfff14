import { deleteList, listListSummaries } from '@tallybag/client/src/database/lists/lists.js';
import { listPurchases } from '@tallybag/client/src/database/spending/purchases.js';
import { createDatabaseWithClock } from '../../client/test/databaseFixtures.js';
import { seedSampleHistory, seedSampleLists } from './seedSamples.js';

async function countRecords(database) {
  const purchases = await listPurchases(database);
  return {
    listCount: (await listListSummaries(database)).length,
    turkeyCount: purchases.filter(({ name }) => name === 'Turkey').length,
  };
}

test.each([
  ['history, then lists', [seedSampleHistory, seedSampleLists]],
  ['lists, then history', [seedSampleLists, seedSampleHistory]],
  ['history twice', [seedSampleHistory, seedSampleHistory]],
])('seeding %s creates each record once', async (_, seedFunctions) => {
  const { database } = await createDatabaseWithClock();

  for (const seedSamples of seedFunctions) {
    await seedSamples(database);
  }

  expect(await countRecords(database)).toEqual({ listCount: 3, turkeyCount: 1 });
});

test('seeding history after its list was deleted creates only that list', async () => {
  const { database } = await createDatabaseWithClock();
  await seedSampleHistory(database);
  const [groceries] = await seedSampleLists(database);
  await deleteList(database, groceries.id);

  await seedSampleHistory(database);

  expect(await countRecords(database)).toEqual({ listCount: 3, turkeyCount: 1 });
});
