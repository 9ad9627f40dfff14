import { createDatabaseWithClock, createDatabaseWithList } from '../../../test/databaseFixtures.js';
import { addText } from '../../../test/itemSteps.js';
import { summarizeLocalOnlyData } from '../account/accountData.js';
import { insertRecords } from '../core/records.js';
import { checkItem, uncheckItem } from '../items/checkItems.js';
import { selectPurchaseRows } from '../spending/selectPurchaseRows.js';
import { countRecords } from './countRecords.js';
import { exportBackup } from './exportBackup.js';
import { restoreBackup } from './restoreBackup.js';

let context;

async function restoreOnFreshInstall(database) {
  const { database: freshDatabase } = await createDatabaseWithClock();
  return restoreBackup(freshDatabase, await exportBackup(database));
}

/** Stores the record that a second device makes when it checks the same item. */
function duplicatePurchase() {
  return context.database.write(async (transaction) => {
    const [{ id, ...values }] = await selectPurchaseRows(transaction, 'true');
    await insertRecords(transaction, 'purchase', [values]);
  });
}

beforeEach(async () => {
  context = await createDatabaseWithList();
});

test.each([
  ['a backup', countRecords],
  ['a restore', restoreOnFreshInstall],
])('%s counts the records of one row as one item', async (_, getCounts) => {
  await addText(context, 'milk', '2 milk', 'eggs');

  expect(await getCounts(context.database)).toMatchObject({ listCount: 1, itemCount: 2 });
});

describe.each([
  ['a backup', countRecords],
  ['a restore', restoreOnFreshInstall],
  ['the warning before a sign-out', summarizeLocalOnlyData],
])('%s', (_, getCounts) => {
  test('does not count a purchase that was taken back', async () => {
    const item = await addText(context, 'milk');
    await checkItem(context.database, item.id);
    await uncheckItem(context.database, item.id);

    expect(await getCounts(context.database)).toMatchObject({ purchaseCount: 0 });
  });

  test('does not count a checked task as a purchase', async () => {
    const tasks = await createDatabaseWithList({ type: 'tasks' });
    const task = await addText(tasks, 'call the dentist');
    await checkItem(tasks.database, task.id);

    expect(await getCounts(tasks.database)).toMatchObject({ purchaseCount: 0 });
  });

  test('counts the records of one check as one purchase', async () => {
    const item = await addText(context, 'milk');
    await checkItem(context.database, item.id);
    await duplicatePurchase();

    expect(await getCounts(context.database)).toMatchObject({ purchaseCount: 1 });
  });
});
