import { createTestDatabase } from '../../../test/createTestDatabase.js';
import { createDatabaseWithClock, listAiJobs } from '../../../test/databaseFixtures.js';
import { createAiJob, finishAiJob } from './aiJobs.js';

test.each([
  [undefined, { status: 'done', error: null }],
  [{ error: 'timeout' }, { status: 'failed', error: 'timeout' }],
])('a job finished with %j is stored as %j', async (result, expected) => {
  const database = await createTestDatabase();
  const job = await createAiJob(database, { kind: 'import', inputChars: 24 });

  await finishAiJob(database, job.id, result);

  expect(await listAiJobs(database)).toEqual([{ ...job, ...expected }]);
});

test('a job that is pending at launch becomes failed', async () => {
  const { database, connection } = await createDatabaseWithClock();
  await createAiJob(database, { kind: 'scan' });

  const reopened = await createTestDatabase({ connection });

  expect(await listAiJobs(reopened)).toMatchObject([{ status: 'failed', error: 'interrupted' }]);
});

test('only the latest 100 jobs are kept', async () => {
  const database = await createTestDatabase();

  for (let inputChars = 1; inputChars <= 101; inputChars += 1) {
    await createAiJob(database, { kind: 'voice', inputChars });
  }

  const jobs = await listAiJobs(database);
  expect(jobs).toHaveLength(100);
  expect(jobs.at(-1).inputChars).toBe(2);
});
