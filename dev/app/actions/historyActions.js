import { listListSummaries } from '@tallybag/client/src/database/lists/lists.js';
import { seedPurchases } from '../seedPurchases.js';
import { seedSampleHistory } from '../seedSamples.js';

export const HISTORY_ACTIONS = {
  loadSampleHistory: {
    label: 'Load sample history',
    run: ({ database }) => seedSampleHistory(database),
  },
  seedPurchases: {
    async run({ database }, { listName, purchases }) {
      const lists = await listListSummaries(database);
      const list = lists.find(({ name }) => name === listName);
      await seedPurchases(database, list, purchases);
    },
  },
};
