import { createReceipt } from '../../client/test/receiptFixtures.js';
import { openTab } from '../support/accountSteps.js';
import { createListPhoto, pickFile, signInToNewProAccount } from '../support/aiMedia.js';
import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { openSeededList } from '../support/listSteps.js';
import { createReceiptFile, openReceiptScan, printReceipt } from '../support/receiptSteps.js';

const CHECKED_NAMES = ['Cheddar', 'Avocados', 'Bananas', 'Milk'];
const LIST = {
  name: 'Weekly shop',
  budgetMinor: 15_000,
  items: [
    ...CHECKED_NAMES.map((name) => ({ name, checked: true })),
    { name: 'Eggs' },
    { name: 'Cilantro' },
  ],
};
const LINES = [
  ['HASS AVOCADO', 375, { quantity: 3 }],
  ['SHRP CHDR BLK 8Z', 399, { isDoubtful: true }],
  ['BANANAS', 153, { quantity: 2.6, unit: 'lb' }],
  ['WHL MLK', 190, { quantity: 2 }],
  ['OATMEAL COOKIES', 349],
  ['LG EGGS 12CT', 360],
  ['PAPER BAG FEE', 10],
];
const RECEIPT = createReceipt(LINES, { addedTaxMinor: 112 });
const { rows: PRINTED_ROWS } = printReceipt({
  merchant: 'CORNER MARKET',
  items: LINES.map(([name, unitPriceMinor]) => ({ name, unitPriceMinor })),
  taxMinor: 112,
});

async function openScan(page) {
  await signInToNewProAccount(page);
  await openSeededList(page, LIST);
  await openReceiptScan(page);
}

async function scanPhoto(page, json, file) {
  await page.route('**/ai/parse-receipt*', (route) => route.fulfill({ json }));
  await pickFile(page, file ?? (await createReceiptFile(PRINTED_ROWS)));
}

test('receipt for a free user', async ({ page }) => {
  await openSeededList(page, LIST);
  await tapControl(page, 'Finish shop');
  await captureState(page, 'receipt-free-user');
  await tapControl(page, 'Scan the receipt');
  await captureWithText(page, 'every price is filled in', 'receipt-paywall');
});

test('receipt photos', async ({ page }) => {
  await openScan(page);
  await captureState(page, 'receipt-scan');
  await page.context().setOffline(true);
  await pickFile(page, await createReceiptFile(PRINTED_ROWS));
  await captureWithText(page, 'Not read yet', 'receipt-offline');
  await page.context().setOffline(false);
  await runDevAction(page, 'setAiMode', { mode: 'delay' });
  await tapControl(page, 'Review receipt');
  await captureWithText(page, 'Reading your receipt', 'receipt-working');
  await tapControl(page, 'Cancel');
  await runDevAction(page, 'setAiMode', { mode: 'fail' });
  await tapControl(page, 'Review receipt');
  await captureWithText(page, 'Something went wrong', 'receipt-failed');
});

test('receipt refusals', async ({ page }) => {
  const createRefusal = (problem) => createReceipt([], { problem, totalMinor: null });
  await openScan(page);
  await scanPhoto(page, createRefusal('no_receipt'), await createListPhoto(['butter', 'rice']));
  await captureWithText(page, 'That doesn’t look like a receipt', 'receipt-not-a-receipt');
  await scanPhoto(page, createRefusal('other_currency'));
  await captureWithText(page, 'This receipt isn’t in USD', 'receipt-other-currency');
  await scanPhoto(page, createRefusal('refund'));
  await captureWithText(page, 'This is a refund', 'receipt-refund');
  await tapControl(page, 'Remove photo 1');
  await tapControl(page, 'Close');
  await runDevAction(page, 'denyCamera');
  await openReceiptScan(page);
  await captureWithText(page, 'Camera access is off', 'receipt-denied');
});

test('receipt without a total', async ({ page }) => {
  const createPart = (lines) => createReceipt(lines, { problem: 'no_total', totalMinor: null });
  await openScan(page);
  await scanPhoto(
    page,
    createPart(LINES.slice(0, 4)),
    await createReceiptFile(PRINTED_ROWS.slice(0, 8)),
  );
  await page.getByText('4 lines').waitFor();
  await scanPhoto(
    page,
    createPart(LINES.slice(2)),
    await createReceiptFile(PRINTED_ROWS.slice(6, 11)),
  );
  await captureWithText(page, '5 lines', 'receipt-several-photos');
  await tapControl(page, 'Continue without the total');
  await captureWithText(page, 'No total found', 'receipt-no-total');
  await tapControl(page, 'No total found');
  await captureState(page, 'receipt-totals');
});

test('receipt that adds up', async ({ page }) => {
  await openScan(page);
  await scanPhoto(page, RECEIPT);
  await page.getByText('Adds up to $19.48').waitFor();
  await captureState(page, 'receipt-adds-up');
  await tapControl(page, 'Cheddar');
  await captureState(page, 'receipt-assign');
  await tapControl(page, 'Cheddar', 'radio');
  await tapControl(page, '$1.53');
  await captureState(page, 'receipt-price');
  await tapControl(page, 'Apply');
  await tapControl(page, 'Save and finish');
  await captureWithText(page, 'under budget', 'receipt-summary');
});

test('receipt that does not add up, for a finished shop', async ({ page }) => {
  const receipt = createReceipt(LINES.slice(2), { totalMinor: 1948, addedTaxMinor: 112 });
  await openScan(page);
  await scanPhoto(page, receipt);
  await captureWithText(page, '$7.74 short of $19.48', 'receipt-does-not-add-up');
  await tapControl(page, 'Save and finish');
  await tapControl(page, 'Done');
  await tapControl(page, 'Back');
  await openTab(page, 'Spending');
  await tapControl(page, 'Corner Market');
  await captureWithText(page, 'Scan the receipt again', 'receipt-finished-shop');
  await tapControl(page, 'Scan the receipt again');
  await scanPhoto(page, receipt);
  await captureWithText(page, 'You’ve scanned this receipt before', 'receipt-scanned-twice');
});
