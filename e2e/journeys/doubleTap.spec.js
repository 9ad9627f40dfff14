import { openTab } from '../support/accountSteps.js';
import { expect, runDevAction, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';

const TAP_INTERVAL_MS = 250;

const NAMES = ['Apples', 'Pears', 'Plums', 'Grapes', 'Lemons', 'Limes', 'Onions', 'Leeks', 'Kale'];
const GROCERIES = {
  name: 'Groceries',
  items: [...NAMES, 'Carrots', 'Peaches', 'Melon'].map((name) => ({ name })),
};

async function getCenter(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Unlike `locator.tap`, the second tap does not wait until its target can receive it. */
async function tapInSuccession(firstLocator, secondLocator = firstLocator) {
  const page = firstLocator.page();
  const [firstPoint, secondPoint] = [await getCenter(firstLocator), await getCenter(secondLocator)];
  // Both taps are sent on time, even if the page is slow to handle the first.
  await Promise.all([
    page.touchscreen.tap(...firstPoint),
    page.waitForTimeout(TAP_INTERVAL_MS).then(() => page.touchscreen.tap(...secondPoint)),
  ]);
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
}

function getCheckedRows(page) {
  return page.getByRole('checkbox', { checked: true });
}

test('a double tap on a suggestion does not check the row beneath it', async ({ page }) => {
  await openSeededList(page, GROCERIES);
  await page.getByLabel('Add an item').fill('banana');

  await tapInSuccession(page.getByRole('button', { name: /^Add Banana/ }).first());

  await expect(getItemRow(page, 'Apples')).toBeAttached();
  await expect(getCheckedRows(page)).toHaveCount(0);
});

test('a double tap on a row leaves the next row open', async ({ page }) => {
  await openSeededList(page, GROCERIES);

  await tapInSuccession(getItemRow(page, 'Apples'));

  await expect(getItemRow(page, 'Pears')).not.toBeChecked();
});

test('fast taps on neighbouring rows check both', async ({ page }) => {
  await openSeededList(page, { name: 'Groceries', items: GROCERIES.items.slice(0, 3) });

  await tapInSuccession(getItemRow(page, 'Apples'), getItemRow(page, 'Pears'));

  await expect(getCheckedRows(page)).toHaveCount(2);
});

test('a double tap on a sheet’s Save does not reach the screen beneath', async ({ page }) => {
  await openSeededList(page, GROCERIES);
  await getItemRow(page, 'Apples').press('e');

  await tapInSuccession(page.getByRole('button', { name: 'Save', exact: true }));

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByLabel('Add an item')).not.toBeFocused();
  await expect(getCheckedRows(page)).toHaveCount(0);
});

test('a double tap on a list’s card checks none of its rows', async ({ page }) => {
  await runDevAction(page, 'seedLists', [{ name: 'First' }, GROCERIES]);

  await tapInSuccession(page.getByRole('button', { name: /^Groceries,/ }));

  await expect(getItemRow(page, 'Apples')).toBeVisible();
  await expect(getCheckedRows(page)).toHaveCount(0);
});

test('a double tap on Restock’s + adds one item', async ({ page }) => {
  await runDevAction(page, 'grantDevicePro');
  await runDevAction(page, 'loadSampleHistory');
  await openTab(page, 'Restock');
  const addButtons = page.getByRole('button', { name: /^Add (?!all |to )/ });
  await addButtons.first().waitFor();
  const [firstName, secondName] = await addButtons.evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel),
  );

  await tapInSuccession(addButtons.first());

  await expect(page.getByRole('button', { name: firstName, exact: true })).toHaveCount(0);
  await expect(page.getByRole('button', { name: secondName, exact: true })).toBeVisible();
});
