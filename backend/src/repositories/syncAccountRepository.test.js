import { createTestBackend } from '../../test/createTestBackend.js';
import { createItemRecord, createListRecord, createSyncCaller } from '../../test/syncFixtures.js';
import { withTransaction } from '../database/pool.js';
import { hashToken } from '../services/sessionService.js';
import { findSyncPage } from './syncAccountRepository.js';

let backend;

beforeAll(async () => {
  backend = await createTestBackend();
});

afterAll(() => backend.close());

async function countReadRecords(client) {
  const { rows } = await client.query(
    `SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables
     WHERE relname = 'records'`,
  );
  return Number(rows[0].count);
}

test("a guest's first page reads none of the owner's other records", async () => {
  const owner = createSyncCaller(backend, await backend.signInPro());
  const guest = createSyncCaller(backend, await backend.signIn());
  const [privateList, sharedList] = [createListRecord(), createListRecord()];
  const privateItems = Array.from({ length: 900 }, () => createItemRecord(privateList));
  await owner.push(privateList, ...privateItems, sharedList, createItemRecord(sharedList));
  await guest.accept((await owner.invite(sharedList)).code);
  const query = {
    tokenHash: hashToken(guest.token),
    cursor: { epoch: null, version: 0 },
    limit: 500,
  };

  const readCount = await withTransaction(backend.pool, async (client) => {
    const previousCount = await countReadRecords(client);
    await findSyncPage(client, query);
    return (await countReadRecords(client)) - previousCount;
  });

  expect(readCount).toBeLessThan(10);
});

test('each page of a batch has its own session, cursor and limit', async () => {
  const caller = createSyncCaller(backend, await backend.signInPro());
  await caller.push(createListRecord(), createListRecord());
  const [epoch, version] = (await caller.pull()).cursor.split('.');
  const query = { tokenHash: hashToken(caller.token), cursor: { epoch, version: 0 }, limit: 500 };

  const pages = await Promise.all([
    findSyncPage(backend.pool, query),
    findSyncPage(backend.pool, { ...query, tokenHash: hashToken('unknown') }),
    findSyncPage(backend.pool, { ...query, limit: 1 }),
    findSyncPage(backend.pool, { ...query, cursor: { epoch, version } }),
  ]);

  expect(pages.map((page) => page && page.recordJsons.length)).toEqual([2, null, 1, 0]);
});
