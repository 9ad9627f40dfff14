import { createEmail } from '../support/accountSteps.js';
import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';
import { SHOP_ENTRIES } from '../support/sampleShop.js';
import { createInvitation, joinListAsGuest } from '../support/sharingSteps.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const OPEN_ITEM = { name: 'Cilantro', unitPriceMinor: 299 };
const CHECKED_ITEMS = SHOP_ENTRIES.map((entry) => ({ ...entry, checked: true }));
const LIST = { name: 'Weekly shop', budgetMinor: 15_000, items: [OPEN_ITEM, ...CHECKED_ITEMS] };

test('finish shop', async ({ page }) => {
  await openSeededList(page, LIST);
  const entries = [{ name: 'Eggs', unitPriceMinor: 310 }];
  const trips = ['Discounter', 'Corner Market'].map((storeName, index) => ({
    storeName,
    entries,
    ageDays: 7 - index,
    totalMinor: 6420,
  }));
  await runDevAction(page, 'seedTrips', { listName: LIST.name, trips });
  await captureState(page, 'finish-ready');
  await tapControl(page, 'Finish shop');
  await tapControl(page, 'Corner Market', 'checkbox');
  await page.getByLabel('Total on the receipt').fill('99.50');
  await captureState(page, 'finish-below-lines');
  await page.getByLabel('Total on the receipt').fill('124.68');
  await captureState(page, 'finish-sheet');
  await tapControl(page, 'Finish');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureState(page, 'finish-summary');
});

test('finish an earlier shop without prices', async ({ page }) => {
  const checkedAt = Date.now() - 2 * DAY_MS;
  const items = SHOP_ENTRIES.map(({ name }) => ({ name, checked: true, checkedAt }));
  await openSeededList(page, { ...LIST, items: [OPEN_ITEM, ...items] });
  await captureState(page, 'finish-earlier-shop');
  await tapControl(page, 'Finish it');
  await tapControl(page, 'Add a store');
  await captureState(page, 'finish-nothing-priced');
  await page.getByLabel('Total on the receipt').fill('163.20');
  await tapControl(page, 'Finish');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureState(page, 'finish-summary-over-budget');
});

test('a finished shop whose other store was skipped', async ({ page }) => {
  const checkedAt = Date.now() - 2 * DAY_MS;
  const items = CHECKED_ITEMS.map((item) => ({ ...item, checkedAt, store: 'Corner Market' }));
  await openSeededList(page, { ...LIST, items: [{ ...OPEN_ITEM, store: 'Discounter' }, ...items] });
  await tapControl(page, 'Finish it');
  await tapControl(page, 'Finish');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await page.getByRole('button', { name: 'Done', exact: true }).tap();
  await page.getByRole('button', { name: 'Clear it' }).waitFor();
  await captureState(page, 'list-shop-finished');
});

test('finish one store of two on a shared list', async ({ page, openDevice }) => {
  const items = [
    { name: 'Salmon', unitPriceMinor: 3757, store: 'Corner Market' },
    { name: 'Beer', unitPriceMinor: 899, store: 'Discounter' },
    { name: 'Rice', unitPriceMinor: 249, store: 'Discounter' },
  ];
  const code = await createInvitation(page, { ...LIST, items });
  const email = createEmail();
  await joinListAsGuest(openDevice, code, email);
  await page.getByText(email).waitFor();
  await page.keyboard.press('Escape');
  await getItemRow(page, 'Salmon').tap();
  await getItemRow(page, 'Beer').tap();
  await page.getByRole('radio', { name: /^Corner Market/ }).tap();
  await tapControl(page, 'Finish shop');
  await captureState(page, 'finish-one-store-shared');
  await tapControl(page, 'Finish');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureState(page, 'finish-summary-one-store');
});

test('a shop that another device finished first', async ({ page, openDevice }) => {
  const email = createEmail();
  const otherPage = await openDevice();
  await runDevAction(page, 'seedLists', [LIST]);
  for (const device of [page, otherPage]) {
    await runDevAction(device, 'signInPro', { email });
    await tapControl(device, LIST.name);
    await tapControl(device, 'Finish shop');
  }
  await tapControl(otherPage, 'Finish');

  await captureWithText(page, 'Nothing is left to finish', 'finish-nothing-left');
});
