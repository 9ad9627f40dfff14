import { SAMPLE_LISTS } from '../sampleLists.js';
import { seedLists } from '../seedLists.js';

export const LIST_ACTIONS = {
  loadSampleLists: {
    label: 'Load sample lists',
    run: ({ database }) => seedLists(database, SAMPLE_LISTS),
  },
  seedLists: { run: ({ database }, lists) => seedLists(database, lists) },
};
