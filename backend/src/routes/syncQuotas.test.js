import { LIMITS } from '@tallybag/common';
import { createTestBackend } from '../../test/createTestBackend.js';
import {
  createItemRecord,
  createListRecord,
  createSyncCaller,
  deleteRecord,
  editRecord,
} from '../../test/syncFixtures.js';

let backend;
let owner;
let guest;
let list;
let item;

beforeAll(async () => {
  backend = await createTestBackend();
});
beforeEach(async () => {
  owner = createSyncCaller(backend, await backend.signInPro());
  guest = createSyncCaller(backend, await backend.signIn());
  list = await createSharedList();
  item = createItemRecord(list);
  await owner.push(item);
});
afterAll(() => backend.close());

async function createSharedList() {
  const sharedList = createListRecord();
  await owner.push(sharedList);
  await guest.accept((await owner.invite(sharedList)).code);
  return sharedList;
}

function setCount(table, column, { id, count }) {
  return backend.pool.query(`UPDATE ${table} SET ${column} = $2 WHERE id = $1`, [id, count]);
}

function setRemainingOwnerQuota(remainingCount) {
  const count = LIMITS.accountRecordCount - remainingCount;
  return setCount('accounts', 'record_count', { id: owner.accountId, count });
}

function setRemainingListQuota(remainingCount) {
  const count = LIMITS.listGuestRecordCount - remainingCount;
  return setCount('scopes', 'guest_record_count', { id: list.id, count });
}

async function readOwnerCounts() {
  const { rows } = await backend.pool.query(
    'SELECT record_count, guest_record_count FROM accounts WHERE id = $1',
    [owner.accountId],
  );
  return rows[0];
}

describe("a guest's records", () => {
  test.each([
    ['an item', () => createItemRecord(list)],
    ['a tombstone for an unknown id', () => deleteRecord(createItemRecord(list))],
  ])("%s leaves the owner's quota unchanged", async (_, createGuestRecord) => {
    await setRemainingOwnerQuota(1);

    expect((await guest.push(createGuestRecord())).rejected).toEqual([]);
    expect((await owner.push(createItemRecord(list))).rejected).toEqual([]);
  });

  test('a tombstone that arrives before its item keeps the item deleted', async () => {
    const lateItem = createItemRecord(list);
    const { cursor } = await owner.pull();

    await guest.push(deleteRecord(lateItem));
    await owner.push(lateItem);

    expect((await owner.pull(cursor)).records).toEqual([deleteRecord(lateItem)]);
  });

  test("those beyond the list's limit are rejected", async () => {
    await setRemainingListQuota(2);
    await guest.push(createItemRecord(list));

    const { rejected } = await guest.push(createItemRecord(list), createItemRecord(list));

    expect(rejected).toEqual([{ index: 1, code: 'guest_quota_full' }]);
  });

  test("those beyond the limit for all of the owner's lists are rejected", async () => {
    const otherList = await createSharedList();
    const count = LIMITS.accountGuestRecordCount - 1;
    await setCount('accounts', 'guest_record_count', { id: owner.accountId, count });

    const { rejected } = await guest.push(createItemRecord(list), createItemRecord(otherList));

    expect(rejected).toEqual([{ index: 1, code: 'guest_quota_full' }]);
  });

  test('edits and deletions are accepted at the limit', async () => {
    await setRemainingListQuota(0);

    const { rejected } = await guest.push(editRecord(item, { name: 'Tea' }), deleteRecord(item));

    expect(rejected).toEqual([]);
  });

  test('deleting the list frees both quotas, once', async () => {
    await guest.push(createItemRecord(list), createItemRecord(list));

    await owner.push(deleteRecord(list));
    await owner.push(deleteRecord(list, 1));

    expect(await readOwnerCounts()).toEqual({ record_count: 1, guest_record_count: 0 });
  });
});

describe('a rejected list', () => {
  async function listScopeIds() {
    const { rows } = await backend.pool.query('SELECT id FROM scopes WHERE owner_id = $1', [
      owner.accountId,
    ]);
    return rows.map(({ id }) => id).sort();
  }

  test('adds no scope when the account is full', async () => {
    await setRemainingOwnerQuota(1);
    const acceptedList = createListRecord();

    await owner.push(acceptedList, createListRecord());

    expect(await listScopeIds()).toEqual([list.id, acceptedList.id].sort());
  });

  test('adds no scope when it has no name', async () => {
    await owner.push(createListRecord({ name: undefined }));

    expect(await listScopeIds()).toEqual([list.id]);
  });
});
