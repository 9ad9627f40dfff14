import { addItem } from '../client/src/database/items/addItems.js';
import { deleteList } from '../client/src/database/lists/lists.js';
import { copyLostList, listLostLists } from '../client/src/database/sharing/lostLists.js';
import { endUndoWindow, setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const context = setUpSyncTests();

describe('a list deleted on another device', () => {
  async function deleteListAndSync(device, list) {
    await deleteList(device.database, list.id);
    await endUndoWindow(device);
    await device.sync();
  }

  test('is offered to its owner as a copy with the unsent changes', async () => {
    const { phone, tablet, list } = await context.createSyncedDevices();
    await addItem(tablet.database, list.id, { name: 'Eggs' });
    await deleteListAndSync(phone, list);
    await tablet.sync();

    const [lostList] = await listLostLists(tablet.database);
    const { listId } = await copyLostList(tablet.database, lostList.id);
    await syncInOrder(tablet, phone);

    expect(lostList).toMatchObject({ reason: 'deleted_elsewhere', unsyncedCount: 1 });
    expect(await phone.getItemNames(listId)).toEqual(['Eggs', 'Milk']);
  });

  test('is not offered to its owner without unsent changes', async () => {
    const { phone, tablet, list } = await context.createSyncedDevices();
    await deleteListAndSync(phone, list);

    await tablet.sync();

    expect(await listLostLists(tablet.database)).toEqual([]);
  });

  test("is offered once to a guest, with the guest's unsent change counted", async () => {
    const { owner, guest, list } = await context.createSharedDevices();
    await addItem(guest.database, list.id, { name: 'Eggs' });
    await deleteListAndSync(owner, list);

    await guest.sync();

    expect(await listLostLists(guest.database)).toMatchObject([{ unsyncedCount: 1 }]);
  });
});
