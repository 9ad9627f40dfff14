import { ApiError } from '../client/src/services/api/ApiError.js';
import { addList, createNames, setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const context = setUpSyncTests();

/** Makes every request or response with more than `maxRecordCount` records time out. */
function limitBandwidth(device, maxRecordCount) {
  function assertWithinLimit(records) {
    if (records.length > maxRecordCount) {
      throw new ApiError({ status: null, code: 'timeout', message: 'timeout exceeded' });
    }
  }
  device.interceptRequest = async ({ name, argument, send }) => {
    assertWithinLimit(name === 'push' ? argument : []);
    const response = await send();
    assertWithinLimit((response.pull ?? response).records ?? []);
    return response;
  };
}

test('an upload that times out completes in smaller batches', async () => {
  const { phone, tablet } = await context.createSyncedDevices();
  const { list } = await addList(phone, 'Warehouse', createNames(60));
  limitBandwidth(phone, 40);

  await syncInOrder(phone, phone, phone, tablet);

  expect(await tablet.getItemNames(list.id)).toHaveLength(60);
});

test('a download that times out completes in smaller pages', async () => {
  const { phone, tablet } = await context.createSyncedDevices();
  const { list } = await addList(phone, 'Warehouse', createNames(60));
  limitBandwidth(tablet, 40);

  await syncInOrder(phone, tablet, tablet, tablet);

  expect(await tablet.getItemNames(list.id)).toHaveLength(60);
});
