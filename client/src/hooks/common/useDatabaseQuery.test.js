import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createDatabaseQueryOptions, subscribeQueriesToDatabase } from './useDatabaseQuery.js';

test('after a commit, a low-priority query refetches once the others have', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const database = { subscribe: jest.fn() };
  const readNames = [];
  for (const [name, isLowPriority] of [
    ['summaries', true],
    ['items', false],
  ]) {
    const options = createDatabaseQueryOptions(database, {
      queryKey: [name],
      tables: ['items'],
      read: async () => readNames.push(name),
      isLowPriority,
      initialData: 0,
    });
    new QueryObserver(queryClient, options).subscribe(() => {});
  }
  subscribeQueriesToDatabase(queryClient, database);
  const [[notifyCommit]] = database.subscribe.mock.calls;

  await notifyCommit({ tables: ['items'] });

  expect(readNames).toEqual(['items', 'summaries']);
});
