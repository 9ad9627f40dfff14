import { ACCOUNT_ACTIONS } from './actions/accountActions.js';
import { AI_ACTIONS } from './actions/aiActions.js';
import { HISTORY_ACTIONS } from './actions/historyActions.js';
import { LIST_ACTIONS } from './actions/listActions.js';

/**
 * Binds each action's `run({ services, database }, argument)` to the running app. The dev controls
 * list the actions that have a `label`.
 */
export function createDevActions(services) {
  const definitions = { ...LIST_ACTIONS, ...HISTORY_ACTIONS, ...ACCOUNT_ACTIONS, ...AI_ACTIONS };
  return Object.fromEntries(
    Object.entries(definitions).map(([name, { label, run }]) => [
      name,
      {
        label,
        run: async (argument) =>
          run({ services, database: await services.openDatabase() }, argument),
      },
    ]),
  );
}
