import { captureState } from '../support/captureState.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { LONGEST_ITEM_NAME, LONGEST_LIST_NAME } from '../support/longestNames.js';

async function openReactivation(page) {
  await tapControl(page, 'Reactivate usual items');
  await page.getByRole('dialog').getByRole('heading').first().waitFor();
}

function createWeeklyPurchases(entry) {
  return [9, 16, 23].map((ageDays) => ({ ...entry, ageDays }));
}

test('reactivation', async ({ page }) => {
  await runDevAction(page, 'grantDevicePro');
  await runDevAction(page, 'loadSampleHistory');
  await tapControl(page, 'Weekly groceries');
  await openReactivation(page);
  await captureState(page, 'reactivation');
  await tapControl(page, 'Select none');
  await captureState(page, 'reactivation-none-selected');
});

test('reactivation with things bought once', async ({ page }) => {
  const listName = 'Groceries';
  const purchases = [
    ...createWeeklyPurchases({ name: 'Milk', unitPriceMinor: 120 }),
    { name: 'Birthday candles', unitPriceMinor: 250, ageDays: 3 },
    { name: 'Capers', unitPriceMinor: 199, ageDays: 5 },
  ];
  await runDevAction(page, 'grantDevicePro');
  await runDevAction(page, 'seedLists', [{ name: listName }]);
  await runDevAction(page, 'seedPurchases', { listName, purchases });
  await tapControl(page, listName);
  await openReactivation(page);
  await tapControl(page, 'Deselect these');
  await captureState(page, 'reactivation-bought-once');
});

test('reactivation with little history', async ({ page }) => {
  const listName = 'Groceries';
  await runDevAction(page, 'grantDevicePro');
  await runDevAction(page, 'seedLists', [{ name: listName, items: [{ name: 'Milk' }] }]);
  await tapControl(page, listName);
  await openReactivation(page);
  await captureState(page, 'reactivation-no-history');

  await tapControl(page, 'Done');
  await runDevAction(page, 'seedPurchases', {
    listName,
    purchases: createWeeklyPurchases({ name: 'Milk' }),
  });
  await openReactivation(page);
  await captureState(page, 'reactivation-nothing-due');

  await tapControl(page, 'Done');
  const purchases = [
    { name: 'Eggs', unitPriceMinor: 360 },
    { name: LONGEST_ITEM_NAME, quantity: 3000, unit: 'ml', unitPriceMinor: 4250 },
    { name: 'Basil' },
  ].flatMap(createWeeklyPurchases);
  await runDevAction(page, 'seedPurchases', { listName, purchases });
  await openReactivation(page);
  await captureState(page, 'reactivation-few-items');
});

test('restock', async ({ page }) => {
  await runDevAction(page, 'loadSampleHistory');
  await tapControl(page, 'Restock');
  await page.getByText('3 items may be running out').waitFor();
  await captureState(page, 'restock-locked');
  await runDevAction(page, 'grantDevicePro');
  await captureState(page, 'restock');
  await tapControl(page, 'Eggs');
  await captureState(page, 'restock-item');
  await tapControl(page, 'Hide until I buy it again');
  await page.getByText('2 items may be running out').waitFor();
  await tapControl(page, 'Add all to Weekly groceries');
  await captureState(page, 'restock-added');
});

test('restock with little history', async ({ page }) => {
  const listName = LONGEST_LIST_NAME;
  await tapControl(page, 'Restock');
  await captureState(page, 'restock-locked-no-history');
  await runDevAction(page, 'grantDevicePro');
  await captureState(page, 'restock-no-history');
  await runDevAction(page, 'seedLists', [{ name: listName }, { name: 'Farmers’ market' }]);
  await runDevAction(page, 'seedPurchases', { listName, purchases: [{ name: 'Tea', ageDays: 1 }] });
  await captureState(page, 'restock-nothing-due');
  const purchases = createWeeklyPurchases({ name: LONGEST_ITEM_NAME });
  await runDevAction(page, 'seedPurchases', { listName, purchases });
  await captureState(page, 'restock-longest-names');
  await tapControl(page, 'Change list');
  await captureState(page, 'restock-list-picker');
});
