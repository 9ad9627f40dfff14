import { listListSummaries } from '@tallybag/client/src/database/lists.js';
import { listPurchases } from '@tallybag/client/src/database/purchases.js';
import { SAMPLE_PURCHASES } from '../sampleHistory.js';
import { SAMPLE_LISTS } from '../sampleLists.js';
import { seedLists } from '../seedLists.js';
import { seedPurchases } from '../seedPurchases.js';

async function findListByName(database, name) {
  const lists = await listListSummaries(database);
  return lists.find((list) => list.name === name);
}

/** Loads the sample lists first if they are missing. A second run changes nothing. */
async function loadSampleHistory({ database }) {
  const existingList = await findListByName(database, SAMPLE_LISTS[0].name);
  const [list] = existingList ? [existingList] : await seedLists(database, SAMPLE_LISTS);
  const isLoaded = (await listPurchases(database)).some(
    (purchase) => purchase.listId === list.id && purchase.completedAt < list.createdAt,
  );
  if (!isLoaded) {
    await seedPurchases(database, list, SAMPLE_PURCHASES);
  }
}

export const HISTORY_ACTIONS = {
  loadSampleHistory: { label: 'Load sample history', run: loadSampleHistory },
  seedPurchases: {
    async run({ database }, { listName, purchases }) {
      await seedPurchases(database, await findListByName(database, listName), purchases);
    },
  },
};
