import { createTestBackend } from '../../test/createTestBackend.js';
import {
  createItemRecord,
  createListRecord,
  createRecord,
  createSyncCaller,
  deleteRecord,
  editRecord,
  getNames,
} from '../../test/syncFixtures.js';

let backend;

beforeAll(async () => {
  backend = await createTestBackend();
});
afterAll(() => backend.close());

async function createCaller({ isPro = false } = {}) {
  return createSyncCaller(backend, await (isPro ? backend.signInPro() : backend.signIn()));
}

async function createListWithInvitation(name = 'Groceries') {
  const owner = await createCaller({ isPro: true });
  const list = createListRecord({ name, sortOrder: 3 });
  const item = createItemRecord(list);
  await owner.push(list, item, createListRecord({ name: 'Private' }));
  const { code } = await owner.invite(list);
  return { owner, list, item, code };
}

async function createSharedList(guestOptions) {
  const listWithInvitation = await createListWithInvitation();
  const guest = await createCaller(guestOptions);
  await guest.accept(listWithInvitation.code);
  const { cursor } = await guest.pull();
  return { ...listWithInvitation, guest, cursor };
}

describe('invitations', () => {
  test.each([
    ['expired', 'invitation_expired', 'UPDATE invitations SET expires_at = now()'],
    ['unknown', 'invitation_not_found', 'DELETE FROM invitations'],
  ])('an %s invitation grants no access', async (_, expectedCode, sql) => {
    const { code } = await createListWithInvitation();
    const guest = await createCaller();
    await backend.pool.query(sql);

    expect(await guest.accept(code)).toMatchObject({ code: expectedCode });
    expect(await guest.pull()).toMatchObject({ statusCode: 403 });
  });

  test('a revoked invitation is rejected', async () => {
    const { owner, list, code } = await createListWithInvitation();
    const guest = await createCaller();

    await owner.sendRequest('DELETE', `/lists/${list.id}/invitations`);

    expect(await guest.accept(code)).toMatchObject({ statusCode: 404 });
  });

  test('of six concurrent acceptances, five succeed', async () => {
    const { code } = await createListWithInvitation();
    const guests = await Promise.all(Array.from({ length: 6 }, () => createCaller()));

    const responses = await Promise.all(guests.map((guest) => guest.accept(code)));

    expect(responses.filter(({ statusCode }) => statusCode !== 200)).toMatchObject([
      { statusCode: 409, code: 'list_full' },
    ]);
  });

  test('accepting twice succeeds', async () => {
    const { guest, list, code } = await createSharedList();

    expect(await guest.accept(code)).toEqual({ statusCode: 200, listId: list.id, role: 'guest' });
  });

  test('an invitation is rejected while the owner is not Pro', async () => {
    const { owner, code } = await createListWithInvitation();
    const guest = await createCaller();
    await backend.lapsePro(owner.accountId);

    expect(await guest.accept(code)).toMatchObject({ statusCode: 403, code: 'owner_not_pro' });
  });

  test('a Pro guest cannot invite', async () => {
    const { guest, list } = await createSharedList({ isPro: true });

    expect(await guest.invite(list)).toMatchObject({ statusCode: 403, code: 'owner_only' });
  });
});

describe('a guest', () => {
  test("pulls the shared list, and neither the owner's other lists nor history", async () => {
    const { owner, guest, list } = await createSharedList();
    const values = { name: 'Bought', listId: list.id, completedAt: 1 };
    await owner.push(createRecord({ type: 'purchase', scopeId: list.id, values }));

    expect(getNames(await guest.pull())).toEqual(['Groceries', 'Milk']);
  });

  test('receives the whole list with a cursor from before joining', async () => {
    const { code } = await createListWithInvitation();
    const guest = await createCaller({ isPro: true });
    await guest.push(createListRecord({ name: 'Own' }));
    const { cursor } = await guest.pull();

    await guest.accept(code);

    expect(getNames(await guest.pull(cursor))).toEqual(['Groceries', 'Milk']);
  });

  test('cannot delete the list', async () => {
    const { guest, list } = await createSharedList();

    const { rejected } = await guest.push(deleteRecord(list));

    expect(rejected).toEqual([{ index: 0, code: 'owner_only' }]);
  });

  test("cannot move the list on the owner's Home", async () => {
    const { guest, list, cursor } = await createSharedList();

    await guest.push(editRecord(list, { name: 'Market', sortOrder: 9 }));

    const { records } = await guest.pull(cursor);
    expect(records).toMatchObject([{ values: { name: 'Market', sortOrder: 3 } }]);
  });

  test('without Pro cannot sync a private list', async () => {
    const { guest } = await createSharedList();

    const { rejected } = await guest.push(createListRecord());

    expect(rejected).toEqual([{ index: 0, code: 'pro_required' }]);
  });

  test('without Pro cannot use AI', async () => {
    const { guest } = await createSharedList();

    const response = await guest.sendRequest('POST', '/ai/parse-text', { text: 'milk' });

    expect(response).toMatchObject({ statusCode: 403 });
  });

  test('cannot remove another member', async () => {
    const { owner, guest, list } = await createSharedList();

    expect(await guest.removeMember(list, owner)).toMatchObject({ code: 'owner_only' });
  });
});

describe('members', () => {
  test('the response lists the owner first, then the guests', async () => {
    const { owner, guest, list } = await createSharedList();

    const { members } = await guest.sendRequest('GET', `/lists/${list.id}/members`);

    expect(members).toEqual([
      {
        accountId: owner.accountId,
        email: owner.email,
        displayName: owner.email.split('@')[0],
        role: 'owner',
      },
      {
        accountId: guest.accountId,
        email: guest.email,
        displayName: guest.email.split('@')[0],
        role: 'guest',
      },
    ]);
  });

  test.each([
    ['GET', 'members'],
    ['POST', 'invitations'],
    ['DELETE', 'invitations'],
  ])('%s %s returns 404 to a non-member', async (method, resource) => {
    const { list } = await createSharedList();
    const nonMember = await createCaller({ isPro: true });

    const response = await nonMember.sendRequest(method, `/lists/${list.id}/${resource}`);

    expect(response).toMatchObject({ statusCode: 404, code: 'list_not_found' });
  });

  test('the owner cannot leave', async () => {
    const { owner, list } = await createSharedList();

    expect(await owner.removeMember(list, owner)).toMatchObject({ code: 'owner_cannot_leave' });
  });
});

describe('revoked access', () => {
  test.each([
    ['removed', ({ owner, guest, list }) => owner.removeMember(list, guest)],
    ['left', ({ guest, list }) => guest.removeMember(list, guest)],
    ['list_deleted', ({ owner, list }) => owner.push(deleteRecord(list))],
    ['owner_deleted', ({ owner }) => owner.sendRequest('DELETE', '/account')],
  ])('a pull reports the reason %s', async (expectedReason, revokeAccess) => {
    const sharedList = await createSharedList();
    const { guest, list, cursor } = sharedList;

    await revokeAccess(sharedList);

    expect(await guest.pull(cursor)).toMatchObject({
      records: [],
      removedScopeIds: [list.id],
      removalReasons: { [list.id]: expectedReason },
    });
  });

  test('a removed free guest returns 403 after it has pulled the removal', async () => {
    const { owner, guest, list, cursor } = await createSharedList();
    await owner.removeMember(list, guest);

    const page = await guest.pull(cursor);

    expect(await guest.pull(page.cursor)).toMatchObject({ statusCode: 403 });
  });

  test('a removed member can neither read nor write', async () => {
    const { owner, guest, list, item } = await createSharedList({ isPro: true });
    await owner.removeMember(list, guest);

    const { rejected } = await guest.push(editRecord(item, { name: 'Tea' }));

    expect(rejected).toEqual([{ index: 0, code: 'forbidden' }]);
    expect((await guest.pull()).records).toEqual([]);
  });

  test('a removed member cannot rejoin with the old code', async () => {
    const { owner, guest, list, code } = await createSharedList();

    await owner.removeMember(list, guest);

    expect(await guest.accept(code)).toMatchObject({ code: 'invitation_not_found' });
  });

  test('deleting an account deletes its records', async () => {
    const { owner } = await createSharedList();

    await owner.sendRequest('DELETE', '/account');

    const sql = 'SELECT FROM records WHERE owner_id = $1';
    expect((await backend.pool.query(sql, [owner.accountId])).rowCount).toBe(0);
  });
});

describe('a lapse', () => {
  test('of the owner returns 403 to a free guest', async () => {
    const { owner, guest, cursor } = await createSharedList();

    await backend.lapsePro(owner.accountId);

    expect(await guest.pull(cursor)).toMatchObject({ statusCode: 403, code: 'owner_not_pro' });
  });

  test("of the owner rejects a Pro guest's edits", async () => {
    const { owner, guest, item } = await createSharedList({ isPro: true });
    await backend.lapsePro(owner.accountId);

    const { rejected } = await guest.push(editRecord(item, { name: 'Tea' }));

    expect(rejected).toEqual([{ index: 0, code: 'owner_not_pro' }]);
  });

  test('of the owner delays an edit until the renewal, although the cursor has advanced', async () => {
    const { owner, guest, item, cursor } = await createSharedList({ isPro: true });
    await owner.push(editRecord(item, { name: 'Tea' }));
    await backend.lapsePro(owner.accountId);
    const pausedPage = await guest.pull(cursor);

    await backend.grantPro(owner.accountId);

    expect(getNames(pausedPage)).toEqual([]);
    expect(getNames(await guest.pull(pausedPage.cursor))).toEqual(['Groceries', 'Tea']);
  });

  test('of a guest delays its own records until the renewal', async () => {
    const { guest, cursor } = await createSharedList({ isPro: true });
    await guest.push(createListRecord({ name: 'Own' }));
    await backend.lapsePro(guest.accountId);
    const pausedPage = await guest.pull(cursor);

    await backend.grantPro(guest.accountId);

    expect(getNames(pausedPage)).toEqual([]);
    expect(getNames(await guest.pull(pausedPage.cursor))).toEqual(['Own']);
  });
});
