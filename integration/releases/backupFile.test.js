import { exportBackup } from '../../client/src/database/backup/exportBackup.js';
import { restoreBackup } from '../../client/src/database/backup/restoreBackup.js';
import { setSetting } from '../../client/src/database/core/settings.js';
import { createTestDatabase } from '../../client/test/createTestDatabase.js';
import {
  ADA,
  CAMPING_ID,
  describeLists,
  getMonthTotals,
  indexBackupRecords,
  PHONE_LISTS,
  PHONE_MONTH_TOTALS,
  readReleasedFile,
} from './releasedData.js';

const BACKUP_TEXT = readReleasedFile('backup.json');

async function restoreOnDevice(dataAccountId) {
  const database = await createTestDatabase();
  await setSetting(database, 'dataAccountId', dataAccountId);
  await restoreBackup(database, BACKUP_TEXT);
  return database;
}

describe.each([
  ['a fresh install', null],
  ["another account's device", 'another-account'],
])('on %s', (_, dataAccountId) => {
  test('every list has its items and its spent amount', async () => {
    const database = await restoreOnDevice(dataAccountId);

    expect(await describeLists(database)).toEqual(PHONE_LISTS);
  });

  test('every month keeps its total', async () => {
    const database = await restoreOnDevice(dataAccountId);

    expect(await getMonthTotals(database)).toEqual(PHONE_MONTH_TOTALS);
  });
});

test("the account's own records keep their ids and every field", async () => {
  // The joined list returns as a private copy, under new ids.
  const { lists, items, ...collections } = JSON.parse(BACKUP_TEXT);
  const ownText = JSON.stringify({
    ...collections,
    lists: lists.filter(({ id }) => id !== CAMPING_ID),
    items: items.filter(({ listId }) => listId !== CAMPING_ID),
  });

  const database = await restoreOnDevice(ADA.accountId);

  const records = indexBackupRecords(await exportBackup(database));
  expect(records).toMatchObject(indexBackupRecords(ownText));
});

test('a copy has the ids that version 1.0.0 derived, so a restore after the upgrade adds nothing', async () => {
  const database = await restoreOnDevice('another-account');

  const { items } = indexBackupRecords(await exportBackup(database));

  expect(items['1439d771-8617-5113-92b8-a2753bee6e65']).toMatchObject({
    name: 'Honey',
    listId: '7e0de711-8060-5f36-a0f7-87fcdb0986e4',
  });
});
