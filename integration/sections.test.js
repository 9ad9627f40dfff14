import { addItem } from '../client/src/database/items/addItems.js';
import { listItems } from '../client/src/database/items/items.js';
import { getList, updateList } from '../client/src/database/lists/lists.js';
import { reorderSections } from '../client/src/database/sections/sections.js';
import { setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const context = setUpSyncTests();

async function createSharedTravelList() {
  const devices = await context.createSharedDevices();
  await updateList(devices.owner.database, devices.list.id, { type: 'travel' });
  await syncInOrder(devices.owner, devices.guest);
  return devices;
}

test('a guest receives the order of the sections', async () => {
  const { owner, guest, list } = await createSharedTravelList();
  await reorderSections(owner.database, list.id, ['Sam', 'Mia']);

  await syncInOrder(owner, guest);

  expect((await getList(guest.database, list.id)).sectionOrder).toEqual(['Sam', 'Mia']);
});

test('adds on two devices join within a section, and not across sections', async () => {
  const { owner, guest, list } = await createSharedTravelList();
  await addItem(owner.database, list.id, { name: 'Hat', section: 'Mia' });
  await addItem(guest.database, list.id, { name: 'Hat', section: 'Mia' });
  await addItem(guest.database, list.id, { name: 'Hat', section: 'Sam' });

  await syncInOrder(guest, owner);

  const hats = (await listItems(owner.database, list.id)).filter(({ name }) => name === 'Hat');
  expect(hats).toMatchObject([
    { section: 'Mia', quantity: 2 },
    { section: 'Sam', quantity: 1 },
  ]);
});
