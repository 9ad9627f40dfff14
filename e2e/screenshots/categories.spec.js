import { openTab } from '../support/accountSteps.js';
import { captureState } from '../support/captureState.js';
import { tapControl, test } from '../support/fixtures.js';
import { openSampleList } from '../support/listSteps.js';
import { LONGEST_CATEGORY_LABEL } from '../support/longestNames.js';

/** The tap waits for the sheet to stop moving, which `fill` does not. */
async function typeName(page, name) {
  await page.getByLabel('Name').tap();
  await page.getByLabel('Name').fill(name);
}

test('categories', async ({ page }) => {
  await openTab(page, 'Settings');
  await tapControl(page, 'Categories');
  await captureState(page, 'categories-empty');
  await tapControl(page, 'New category');
  await typeName(page, 'Bakery');
  await tapControl(page, 'Save');
  await captureState(page, 'categories-duplicate');
  await typeName(page, LONGEST_CATEGORY_LABEL);
  await tapControl(page, 'Basket', 'radio');
  await tapControl(page, 'Save');
  await tapControl(page, 'New category');
  await typeName(page, 'Gifts');
  await tapControl(page, 'Gift', 'radio');
  await tapControl(page, 'Save');
  await tapControl(page, 'Gifts');
  await captureState(page, 'categories-edit');
  await tapControl(page, 'Delete category');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureState(page, 'categories-deleted');
});

test('aisle order', async ({ page }) => {
  await openSampleList(page);
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Aisle order');
  await page.getByRole('listitem').first().waitFor();
  await captureState(page, 'aisle-order');
  await tapControl(page, 'All', 'radio');
  await page.getByRole('listitem').first().press('ArrowDown');
  await captureState(page, 'aisle-order-all');
});
