import { addItem } from '../client/src/database/items/addItems.js';
import { checkItem } from '../client/src/database/items/checkItems.js';
import { listItems } from '../client/src/database/items/items.js';
import { updateList } from '../client/src/database/lists/lists.js';
import { getBuyerIds, selectListMembers } from '../client/src/database/sharing/listMembers.js';
import { countNewItems, markItemsSeen } from '../client/src/database/sharing/newItems.js';
import { createApiClient } from '../client/src/services/api/createApiClient.js';
import { addList, setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const context = setUpSyncTests();

function createAuthApi(account) {
  return createApiClient({ baseUrl: context.baseUrl, getToken: async () => account.token }).auth;
}

function listMembers({ database }, list) {
  return database.read((reader) => selectListMembers(reader, list.id));
}

function getAddressName({ email }) {
  return email.split('@')[0];
}

describe('display names', () => {
  test('start as the part of the address before the @, with the owner first', async () => {
    const { owner, guest, list } = await context.createSharedDevices();

    expect(await listMembers(guest, list)).toMatchObject([
      { displayName: getAddressName(owner.account), isSelf: false },
      { displayName: getAddressName(guest.account), isSelf: true },
    ]);
  });

  test('reach the other members when changed', async () => {
    const { owner, guest, list } = await context.createSharedDevices();

    await createAuthApi(guest.account).updateProfile({ displayName: '  Alex ' });
    await owner.sync();

    expect((await listMembers(owner, list))[1].displayName).toBe('Alex');
  });

  test('can be changed and read without Pro', async () => {
    const authApi = createAuthApi(await context.backend.signIn());

    await authApi.updateProfile({ displayName: 'Sam' });

    expect(await authApi.getProfile()).toEqual({ displayName: 'Sam' });
  });

  test.each(['', '  ', '\u200B', 'a\0', 'a'.repeat(31)])('cannot be %j', async (displayName) => {
    const authApi = createAuthApi(await context.backend.signIn());

    await expect(authApi.updateProfile({ displayName })).rejects.toMatchObject({ status: 400 });
  });

  test("are not sent for the owner's other shared lists", async () => {
    const { owner, guest, list } = await context.createSharedDevices();
    const { list: otherList } = await addList(owner, 'Party');
    const otherGuest = await context.createDevice({ account: await context.backend.signInPro() });
    await otherGuest.engine.joinList((await owner.engine.createInvitation(otherList.id)).code);
    const responses = [];
    guest.interceptRequest = async ({ send }) => {
      responses.push(await send());
      return responses.at(-1);
    };

    await guest.sync();

    expect(Object.keys(responses.at(-1).listMembers)).toEqual([list.id]);
  });
});

test('a row names the member who added it', async () => {
  const { owner, guest, list } = await context.createSharedDevices();
  await addItem(guest.database, list.id, { name: 'Basil' });

  await syncInOrder(guest, owner);

  expect(await listItems(owner.database, list.id)).toMatchObject([
    { name: 'Milk', addedBy: null },
    { name: 'Basil', addedBy: guest.account.accountId },
  ]);
});

test('a checked row names the member who bought it', async () => {
  const { owner, guest, list, item } = await context.createSharedDevices();
  await checkItem(guest.database, item.id);

  await syncInOrder(guest, owner);

  expect(await getBuyerIds(owner.database, list.id)).toEqual({
    [item.id]: guest.account.accountId,
  });
});

describe('new items', () => {
  test('are those that another member added', async () => {
    const { owner, guest, list } = await context.createSharedDevices();
    await addItem(guest.database, list.id, { name: 'Basil' });

    await syncInOrder(guest, owner);

    expect(await countNewItems(owner.database)).toEqual({ [list.id]: 1 });
    expect(await countNewItems(guest.database)).toEqual({});
  });

  test('are no longer new once the list has been opened', async () => {
    const { owner, guest, list } = await context.createSharedDevices();
    await addItem(guest.database, list.id, { name: 'Basil' });
    await syncInOrder(guest, owner);

    await markItemsSeen(owner.database, list.id);

    expect(await countNewItems(owner.database)).toEqual({});
  });

  test('exclude the next occurrence of a repeating task', async () => {
    const { owner, guest, list } = await context.createSharedDevices();
    await updateList(owner.database, list.id, { type: 'tasks' });
    const repeat = { unit: 'week', interval: 1 };
    const { item: task } = await addItem(owner.database, list.id, {
      name: 'Bins',
      dueDate: '2027-01-12',
      repeat,
    });
    await syncInOrder(owner, guest);
    await checkItem(guest.database, task.id);

    await syncInOrder(guest, owner);

    expect(await listItems(owner.database, list.id)).toContainEqual(
      expect.objectContaining({ name: 'Bins', checked: false, addedBy: null }),
    );
    expect(await countNewItems(owner.database)).toEqual({});
  });

  test('include an offline add that arrives after the list was opened', async () => {
    const { owner, guest, list } = await context.createSharedDevices();
    await addItem(guest.database, list.id, { name: 'Basil' });
    await markItemsSeen(owner.database, list.id);

    await syncInOrder(guest, owner);

    expect(await countNewItems(owner.database)).toEqual({ [list.id]: 1 });
  });
});
