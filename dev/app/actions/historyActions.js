import { listListSummaries } from '@tallybag/client/src/database/lists/lists.js';
import { seedPurchases } from '../seedPurchases.js';
import { seedSampleHistory } from '../seedSamples.js';
import { seedTrips } from '../seedTrips.js';

async function findList(database, listName) {
  const lists = await listListSummaries(database);
  return lists.find(({ name }) => name === listName);
}

export const HISTORY_ACTIONS = {
  loadSampleHistory: {
    label: 'Load sample history',
    run: ({ database }) => seedSampleHistory(database),
  },
  seedPurchases: {
    async run({ database }, { listName, purchases }) {
      await seedPurchases(database, await findList(database, listName), purchases);
    },
  },
  seedTrips: {
    async run({ database }, { listName, trips }) {
      await seedTrips(database, await findList(database, listName), trips);
    },
  },
};
