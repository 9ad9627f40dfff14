import { captureState } from '../support/captureState.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { longPress, swipeLeft } from '../support/gestures.js';
import { getItemRow, openSampleList, openSeededList } from '../support/listSteps.js';
import { LONGEST_ITEM_NAME, LONGEST_LIST_NAME } from '../support/longestNames.js';

const WEEKLY_SHOP_ITEMS = [
  { name: 'avocados', quantity: 3, unitPriceMinor: 125 },
  { name: 'Tomatoes', quantity: 0.5, unit: 'kg', unitPriceMinor: 440 },
  { name: 'garlic', quantity: 9, unit: 'clove', unitPriceMinor: 79, note: 'Bolognese, Fajitas' },
  { name: 'Basil', categoryId: 'produce' },
  { name: 'Bananas', quantity: 6, unitPriceMinor: 30 },
  { name: 'Milk', quantity: 2, unitPriceMinor: 120 },
  { name: 'Eggs', unitPriceMinor: 360 },
  { name: 'Cheddar' },
  { name: 'Butter', quantity: 250, unit: 'g', unitPriceMinor: 340 },
  { name: 'Dog food', unitPriceMinor: 1899 },
  { name: 'Salmon', unitPriceMinor: 2620, checked: true },
];

test('shopping list', async ({ page }) => {
  await openSampleList(page);
  await captureState(page, 'list');
  await swipeLeft(getItemRow(page, 'Milk'));
  await captureState(page, 'list-swiped');
});

test('planned over the budget', async ({ page }) => {
  await openSeededList(page, { name: 'Weekly shop', budgetMinor: 6000, items: WEEKLY_SHOP_ITEMS });
  await captureState(page, 'list-planned-over');
  await tapControl(page, 'Fruit & vegetables');
  await captureState(page, 'list-aisle-collapsed');
});

test('no prices', async ({ page }) => {
  const items = WEEKLY_SHOP_ITEMS.map(({ name }) => ({ name }));
  await openSeededList(page, { name: 'Weekly shop', items });
  await captureState(page, 'list-no-prices');
});

test('a price to check', async ({ page }) => {
  const salmon = {
    name: 'Salmon',
    quantity: 0.5,
    unit: 'kg',
    unitPriceMinor: 1800,
    priceCurrency: 'EUR',
  };
  await openSeededList(page, { name: 'Weekly shop', items: [salmon, { name: 'Milk' }] });
  await captureState(page, 'list-price-to-check');
  await tapControl(page, 'Check the price of Salmon');
  await captureState(page, 'price-pad-price-to-check');
});

test('Done expanded', async ({ page }) => {
  await openSampleList(page);
  await tapControl(page, 'Done');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 500);
  await captureState(page, 'list-done-expanded');
});

test('quick add', async ({ page }) => {
  await openSampleList(page);
  await page.getByLabel('Add an item').fill('to');
  await captureState(page, 'list-suggestions');
  await page.getByLabel('Add an item').fill('2 cheese $3.20');
  await captureState(page, 'list-quick-add-preview');
  await page.getByLabel('Add an item').fill('6 eggs @0.30, brie €4.50\nbread');
  await captureState(page, 'list-quick-add-several');
  await page.getByLabel('Add an item').fill('2 zqxwv @1.20');
  await captureState(page, 'list-no-match');
  await page.getByLabel('Add an item').fill(`${LONGEST_ITEM_NAME} please`);
  await tapControl(page, 'Add item');
  await captureState(page, 'list-quick-add-invalid');
});

test('usual items', async ({ page }) => {
  await runDevAction(page, 'loadSampleHistory');
  await openSeededList(page, { name: 'Corner shop', items: WEEKLY_SHOP_ITEMS.slice(0, 3) });
  await page.getByLabel('Add an item').tap();
  await captureState(page, 'list-usual-items');
});

test('quick actions', async ({ page }) => {
  await openSampleList(page);
  await tapControl(page, 'Quick actions');
  await captureState(page, 'list-quick-actions');
  await tapControl(page, 'Clear done');
  await captureState(page, 'list-clear-done');
});

test('amber and red budget', async ({ page }) => {
  await openSampleList(page, 'Birthday party');
  await captureState(page, 'list-amber');
  await getItemRow(page, 'Balloons').tap();
  await getItemRow(page, 'Birthday candles').tap();
  await page.getByText('You’re $0.90 over budget').first().waitFor();
  await captureState(page, 'list-red');
});

test('packing list', async ({ page }) => {
  await openSampleList(page, 'Lisbon weekend');
  await captureState(page, 'list-packing');
});

test('empty list', async ({ page }) => {
  await openSeededList(page, { name: 'Lisbon weekend', type: 'travel' });
  await captureState(page, 'list-empty');
});

test('empty list with a budget', async ({ page }) => {
  await openSeededList(page, { name: 'Saturday market', budgetMinor: 4000 });
  await captureState(page, 'list-empty-with-budget');
  await tapControl(page, 'Calculator');
  await captureState(page, 'calculator-no-items');
});

test('all done without a budget', async ({ page }) => {
  await openSeededList(page, {
    name: 'Corner shop',
    items: [{ name: 'Milk', unitPriceMinor: 120, checked: true }],
  });
  await captureState(page, 'list-all-done');
});

test('longest names', async ({ page }) => {
  const item = {
    name: LONGEST_ITEM_NAME,
    quantity: 9999,
    unit: 'hand-painted bottles',
    unitPriceMinor: 99_999,
    note: 'Ask at the counter. '.repeat(25),
  };
  await openSeededList(page, { name: LONGEST_LIST_NAME, budgetMinor: 999_999_999, items: [item] });
  await captureState(page, 'list-longest-names');
  await tapControl(page, `Price of ${LONGEST_ITEM_NAME}`);
  await captureState(page, 'price-pad-longest-names');
});

test('item editor', async ({ page }) => {
  await openSampleList(page);
  await longPress(getItemRow(page, 'Tomatoes'));
  await captureState(page, 'item-editor');
  await tapControl(page, 'Move to another list');
  await captureState(page, 'item-editor-move');
  await page.keyboard.press('Escape');
  await page.getByRole('dialog', { name: 'Edit item' }).waitFor();
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByLabel('Quantity', { exact: true }).fill('0');
  await page.getByLabel('Price per kg').fill('abc');
  await tapControl(page, 'Save');
  await captureState(page, 'item-editor-invalid');
  await tapControl(page, 'Category');
  await captureState(page, 'item-editor-category-picker');
});
