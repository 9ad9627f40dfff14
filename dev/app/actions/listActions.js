import { seedLists } from '../seedLists.js';
import { seedSampleLists } from '../seedSamples.js';

export const LIST_ACTIONS = {
  loadSampleLists: {
    label: 'Load sample lists',
    run: ({ database }) => seedSampleLists(database),
  },
  seedLists: { run: ({ database }, lists) => seedLists(database, lists) },
};
