import { expect, tapControl, test } from '../support/fixtures.js';
import { swipeLeft } from '../support/gestures.js';
import { getItemRow, openSeededList, readItemNames } from '../support/listSteps.js';

const GROCERIES = {
  name: 'Groceries',
  items: [{ name: 'Apples', store: 'Aldi' }, { name: 'Bread', store: 'Lidl' }, { name: 'Milk' }],
};

test('a swipe and a tap put an item in another store', async ({ page }) => {
  await openSeededList(page, GROCERIES);

  await swipeLeft(getItemRow(page, 'Bread'));
  await tapControl(page, 'Buy Bread at Aldi');

  await expect(page.getByRole('radio', { name: 'Aldi 3' })).toBeVisible();
});

test("a store's chip shows its rows in that store's aisle order", async ({ page }) => {
  await openSeededList(page, GROCERIES);
  await page.getByRole('radio', { name: 'Aldi' }).tap();
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Aisle order');

  await page.getByRole('listitem', { name: 'Dairy & eggs' }).press('ArrowUp');
  await tapControl(page, 'Back');

  await expect.poll(() => readItemNames(page)).toEqual(['Milk', 'Apples']);
  await page.getByRole('radio', { name: 'All' }).tap();
  await expect.poll(() => readItemNames(page)).toEqual(['Apples', 'Bread', 'Milk']);
});
