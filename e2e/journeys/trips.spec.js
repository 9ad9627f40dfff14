import { expect, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';
import { createInvitation, joinListAsGuest } from '../support/sharingSteps.js';

/** Counts the page's taps from now on, and returns a function that reads the count. */
async function startTapCount(page) {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('touchstart', () => (globalThis.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => globalThis.tapCount);
}

async function finishShop(page, total) {
  await tapControl(page, 'Finish shop');
  await expect(page.getByLabel('Total on the receipt')).toBeFocused();
  await page.keyboard.type(total);
  await tapControl(page, 'Finish');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
}

test('finishing a shop with a typed total takes 2 taps plus its digits', async ({ page }) => {
  const items = [{ name: 'Milk', checked: true }, { name: 'Basil' }];
  await openSeededList(page, { name: 'Weekly shop', budgetMinor: 15_000, items });
  const readTapCount = await startTapCount(page);

  await finishShop(page, '139.68');

  await expect(page.getByText('$10.32 under budget')).toBeVisible();
  expect(await readTapCount()).toBe(2);
});

test('reloading the summary of a finished shop opens that shop', async ({ page }) => {
  await openSeededList(page, { name: 'Weekly shop', items: [{ name: 'Milk', checked: true }] });
  await finishShop(page, '7.25');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Edit shop' })).toBeVisible();
});

async function shopAtStore(page, { store, itemName, total }) {
  await page.getByRole('radio', { name: new RegExp(`^${store}`) }).tap();
  await getItemRow(page, itemName).tap();
  await finishShop(page, total);
  await tapControl(page, 'Done');
  await tapControl(page, 'Back');
}

test('after a two-store shop by two members, both see the sum of the receipts', async ({
  page: ownerPage,
  openDevice,
}) => {
  const items = [
    { name: 'Salmon', unitPriceMinor: 3757, store: 'Corner Market' },
    { name: 'Beer', store: 'Discounter' },
  ];
  const code = await createInvitation(ownerPage, { name: 'Weekly shop', items });
  await ownerPage.keyboard.press('Escape');
  const guestPage = await joinListAsGuest(openDevice, code);

  await shopAtStore(ownerPage, { store: 'Corner Market', itemName: 'Salmon', total: '40.10' });
  await shopAtStore(guestPage, { store: 'Discounter', itemName: 'Beer', total: '21.50' });

  for (const page of [ownerPage, guestPage]) {
    await tapControl(page, 'Spending');
    await expect(page.getByRole('img', { name: /\$61\.60$/ })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Shops' }).getByRole('button')).toHaveCount(2);
  }
});
