import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { LONGEST_ITEM_NAME, LONGEST_LIST_NAME } from '../support/longestNames.js';
import { SHOP_ENTRIES } from '../support/sampleShop.js';

const ALEX = { buyerId: '5e37b418-4dbc-4c7a-a46d-4ebb42612476', buyerName: 'Alex' };
const TRIPS = [
  { storeName: 'Discounter', ageDays: 1, totalMinor: 11_900, buyer: ALEX },
  { storeName: 'Corner Market', ageDays: 8, totalMinor: 12_320 },
  { storeName: 'Corner Market', ageDays: 15, totalMinor: 13_968, addedTaxMinor: 412 },
  { storeName: 'Corner Market', ageDays: 40, totalMinor: 12_800 },
].map((trip) => ({ ...trip, entries: SHOP_ENTRIES }));

async function setMonthlyBudget(page, amount) {
  await page.getByLabel('Budget for each month').fill(amount);
  await tapControl(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function openSampleSpending(page) {
  await runDevAction(page, 'loadSampleHistory');
  await runDevAction(page, 'seedTrips', { listName: 'Weekly groceries', trips: TRIPS });
  await tapControl(page, 'Spending');
  await page.getByRole('group', { name: 'Shops' }).waitFor();
}

test('spending in the first month', async ({ page }) => {
  await tapControl(page, 'Spending');
  await captureWithText(page, 'See where the money goes', 'spending-no-history');
  const items = SHOP_ENTRIES.slice(-3).map((entry) => ({ ...entry, checked: true }));
  await runDevAction(page, 'seedLists', [{ name: 'Weekly shop', items }]);
  await page.getByRole('group', { name: 'By category' }).waitFor();
  await captureState(page, 'spending-first-month');
  await page
    .getByRole('heading', { name: 'By list' })
    .evaluate((heading) => heading.scrollIntoView());
  await tapControl(page, 'Edit Dog food');
  await captureState(page, 'spending-edit');
  await tapControl(page, 'Save');
  await tapControl(page, 'Delete Dog food');
  await captureState(page, 'spending-delete');
});

test('spending with a monthly budget', async ({ page }) => {
  await openSampleSpending(page);
  await tapControl(page, 'Set a budget');
  await captureState(page, 'spending-budget-editor');
  await setMonthlyBudget(page, '950');
  await captureState(page, 'spending');
  await tapControl(page, 'Edit the monthly budget');
  await setMonthlyBudget(page, '200');
  await tapControl(page, 'Me', 'radio');
  await tapControl(page, '6 months');
  await page.getByRole('button', { name: /^Show all \d+, .*By category/ }).tap();
  await captureState(page, 'spending-me-over-budget');
});

test('spending on a trip', async ({ page }) => {
  await openSampleSpending(page);
  await tapControl(page, 'Discounter');
  await page.getByRole('button', { name: 'Edit shop' }).waitFor();
  await captureState(page, 'spending-trip');
  await tapControl(page, 'Edit shop');
  await captureState(page, 'spending-trip-editor');
});

test('spending in two currencies', async ({ page }) => {
  await runDevAction(page, 'seedLists', [
    {
      name: LONGEST_LIST_NAME,
      items: [
        { name: LONGEST_ITEM_NAME, unitPriceMinor: 999_999_999, checked: true },
        { name: 'Basil', checked: true },
      ],
    },
    { name: 'Tokyo', type: 'travel', currency: 'JPY' },
  ]);
  const purchases = [{ name: 'Rail pass', unitPriceMinor: 50_000, ageDays: 70 }];
  await runDevAction(page, 'seedPurchases', { listName: 'Tokyo', purchases });
  await tapControl(page, 'Spending');
  await tapControl(page, '6 months');
  await page.getByRole('radio', { name: 'USD' }).waitFor();
  await captureState(page, 'spending-currencies');
  await tapControl(page, 'JPY', 'radio');
  await captureState(page, 'spending-empty-month');
});
