import { createReceiptItems } from '../../backend/test/formatReceiptRows.js';
import { pickFile, signInToNewProAccount } from '../support/aiMedia.js';
import { expect, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';
import { createReceiptFile, openReceiptScan, printReceipt } from '../support/receiptSteps.js';

const READING_TIMEOUT = { timeout: 60_000 };
const ITEMS = [{ name: 'Milk', checked: true }, { name: 'Soup', checked: true }, { name: 'Eggs' }];

test.beforeEach(async ({ page }) => {
  await signInToNewProAccount(page);
  await openSeededList(page, { name: 'Weekly shop', items: ITEMS });
  await openReceiptScan(page);
});

test('a photographed receipt gives next week’s list its Planned total', async ({ page }) => {
  const items = [
    { name: 'WHOLE MILK', unitPriceMinor: 349 },
    { name: 'TOMATO SOUP', unitPriceMinor: 150, quantity: 3 },
    { name: 'LARGE EGGS', unitPriceMinor: 420 },
    { name: 'COOKIES', unitPriceMinor: 299 },
  ];
  const { rows } = printReceipt({ merchant: 'CORNER MARKET', items, taxMinor: 77 });

  await pickFile(page, await createReceiptFile(rows));
  await expect(page.getByText('Adds up to $15.95')).toBeVisible(READING_TIMEOUT);
  await tapControl(page, 'Save and finish');
  await tapControl(page, 'Done');
  await page.getByLabel('Add an item').fill('2 Milk, Soup, Eggs, Cookies');
  await page.keyboard.press('Enter');

  await expect(getItemRow(page, 'Cookies')).toBeVisible();
  await expect(page.getByText(/Planned \$18\.67/).last()).toBeVisible();
});

test('a long receipt in two photos counts their overlap once', async ({ page }) => {
  const { rows, totalMinor } = printReceipt({
    merchant: 'CORNER MARKET',
    items: createReceiptItems(50),
  });
  const middleIndex = Math.floor(rows.length / 2);

  await pickFile(page, await createReceiptFile(rows.slice(0, middleIndex + 2)));
  await expect(page.getByText('No total yet')).toBeVisible(READING_TIMEOUT);
  await pickFile(page, await createReceiptFile(rows.slice(middleIndex - 2)));

  const total = (totalMinor / 100).toFixed(2);
  await expect(page.getByText(`Adds up to $${total}`)).toBeVisible(READING_TIMEOUT);
});
