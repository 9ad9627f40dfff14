import { MAX_RECORD_BYTES, PULL_PAGE_BYTES } from '@tallybag/common';
import { createTestBackend } from '../../test/createTestBackend.js';
import { createListRecord, createSyncCaller, getNames } from '../../test/syncFixtures.js';

const INVALID_FIRST_RECORD = [{ index: 0, code: 'invalid_record' }];

let backend;
let owner;

beforeAll(async () => {
  backend = await createTestBackend();
});
beforeEach(async () => {
  owner = createSyncCaller(backend, await backend.signInPro());
});
afterAll(() => backend.close());

function createLargeList(categoryCount, categoryId = 'a'.repeat(64)) {
  return createListRecord({ categoryOrder: Array(categoryCount).fill(categoryId) });
}

function getJsonByteLength(value) {
  return Buffer.byteLength(JSON.stringify(value));
}

describe('push', () => {
  test.each([
    [MAX_RECORD_BYTES, []],
    [MAX_RECORD_BYTES + 1, INVALID_FIRST_RECORD],
  ])('a record of %i bytes gives the rejections %j', async (byteLength, expectedRejections) => {
    const list = { ...createListRecord(), padding: '' };
    list.padding = 'a'.repeat(byteLength - getJsonByteLength(list));

    expect((await owner.push(list)).rejected).toEqual(expectedRejections);
  });

  test('the size of a record is counted in bytes, not characters', async () => {
    const { rejected } = await owner.push(createLargeList(100, '乳'.repeat(64)));

    expect(rejected).toEqual(INVALID_FIRST_RECORD);
  });

  test('a deeply nested record is rejected, and the next record is stored', async () => {
    const nestedJson = '['.repeat(50_000) + ']'.repeat(50_000);

    const response = await backend.request('POST', '/sync/push', {
      account: owner,
      headers: { 'content-type': 'application/json' },
      body: `{"records":[${nestedJson},${JSON.stringify(createListRecord())}]}`,
    });

    expect(response.json().rejected).toEqual(INVALID_FIRST_RECORD);
    expect(getNames(await owner.pull())).toEqual(['Groceries']);
  });
});

describe('pull', () => {
  test('a page ends at the byte limit, and the next page has the remaining records', async () => {
    const lists = Array.from({ length: 100 }, () => createLargeList(230));
    await owner.push(...lists);

    const firstPage = await owner.pull();
    const secondPage = await owner.pull(firstPage.cursor);

    const pulledIds = [...firstPage.records, ...secondPage.records].map(({ id }) => id);
    expect(getJsonByteLength(firstPage.records)).toBeLessThan(PULL_PAGE_BYTES);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(pulledIds).toEqual(lists.map(({ id }) => id));
  });

  test('a stored record over the byte limit is returned in a page of its own', async () => {
    const largeList = createLargeList(20_000);
    await owner.push(
      { ...largeList, values: { name: 'Large' } },
      createListRecord({ name: 'Next' }),
    );
    await backend.pool.query('UPDATE records SET record_json = $2 WHERE id = $1', [
      largeList.id,
      JSON.stringify(largeList),
    ]);

    const firstPage = await owner.pull();

    expect(firstPage.records).toEqual([largeList]);
    expect(getNames(await owner.pull(firstPage.cursor))).toEqual(['Next']);
  });
});
