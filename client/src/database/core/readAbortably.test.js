import { createDatabaseWithList } from '../../../test/databaseFixtures.js';
import { readAbortably } from './readAbortably.js';

test('a read that is aborted between two statements rejects at the second', async () => {
  const { database } = await createDatabaseWithList();
  const controller = new AbortController();

  const read = readAbortably(database, controller.signal, async (reader) => {
    await reader.getAll('SELECT 1');
    controller.abort();
    return reader.getAll('SELECT 2');
  });

  await expect(read).rejects.toThrow('aborted');
});
