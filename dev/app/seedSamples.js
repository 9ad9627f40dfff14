import { listListSummaries } from '@tallybag/client/src/database/lists/lists.js';
import { listPurchases } from '@tallybag/client/src/database/spending/purchases.js';
import { getDayRange } from '@tallybag/common/core';
import { SAMPLE_PURCHASES } from './sampleHistory.js';
import { SAMPLE_LISTS } from './sampleLists.js';
import { seedLists } from './seedLists.js';
import { seedPurchases } from './seedPurchases.js';

/** Creates the sample lists whose names are not in use, and returns all of them in their order. */
export async function seedSampleLists(database) {
  const existingLists = await listListSummaries(database);
  const missingSamples = SAMPLE_LISTS.filter(
    ({ name }) => !existingLists.some((list) => list.name === name),
  );
  const lists = [...existingLists, ...(await seedLists(database, missingSamples))];
  return SAMPLE_LISTS.map(({ name }) => lists.find((list) => list.name === name));
}

/** Seeds the sample lists, then the sample purchases of each name with no purchase before today. */
export async function seedSampleHistory(database) {
  const [list] = await seedSampleLists(database);
  const today = getDayRange(database.getNow());
  const purchases = await listPurchases(database);
  const earlierPurchases = purchases.filter(({ completedAt }) => completedAt < today.start);
  const purchasedNames = new Set(earlierPurchases.map(({ name }) => name));
  const missingPurchases = SAMPLE_PURCHASES.filter(({ name }) => !purchasedNames.has(name));
  await seedPurchases(database, list, missingPurchases);
}
