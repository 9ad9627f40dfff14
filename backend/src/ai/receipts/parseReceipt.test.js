import { calculateReceiptDifference, joinReceiptParts } from '@tallybag/common';
import { createListPhoto } from '../../../test/createListPhoto.js';
import { createReceiptPhoto } from '../../../test/createReceiptPhoto.js';
import {
  createReceiptItems,
  formatReceiptRows,
  RECEIPT_LAYOUTS,
} from '../../../test/formatReceiptRows.js';
import { simulatePhonePhoto } from '../../../test/simulatePhonePhoto.js';
import { parseReceipt } from './parseReceipt.js';

vi.setConfig({ testTimeout: 120_000 });

const ITEMS = [
  { name: 'WHOLE MILK', unitPriceMinor: 349 },
  { name: 'TOMATO SOUP', unitPriceMinor: 150, quantity: 3 },
  { name: 'COFFEE', unitPriceMinor: 899, discountMinor: 100 },
  { name: 'BANANAS', unitPriceMinor: 200, quantity: 0.625, unit: 'kg' },
];
const EXPECTED_LINES = [
  { text: 'WHOLE MILK', amountMinor: 349, quantity: 1, unit: null },
  { text: 'TOMATO SOUP', amountMinor: 450, quantity: 3, unit: null },
  { text: 'COFFEE', amountMinor: 799, quantity: 1, unit: null },
  { text: 'BANANAS', amountMinor: 125, quantity: 0.625, unit: 'kg' },
];

function createScan(layout) {
  return createReceiptPhoto(formatReceiptRows({ items: ITEMS, taxMinor: 77 }, layout).rows);
}

test.each([
  ['addedTax', 1800, 77],
  ['productCodes', 1800, 77],
  ['includedTax', 1723, 0],
  ['decimalComma', 1723, 0],
  ['euroSign', 1723, 0],
])('a scan in the %s layout is read', async (layoutName, totalMinor, addedTaxMinor) => {
  const layout = RECEIPT_LAYOUTS[layoutName];

  expect(await parseReceipt(await createScan(layout), layout)).toMatchObject({
    problem: null,
    merchant: 'Corner Market',
    date: '2026-03-09',
    totalMinor,
    addedTaxMinor,
    lines: EXPECTED_LINES,
  });
});

test.each([90, 180])('a phone photo that is turned by %i degrees is read', async (rotation) => {
  const photo = await simulatePhonePhoto(await createScan(RECEIPT_LAYOUTS.addedTax), { rotation });

  const receipt = await parseReceipt(photo, { currency: 'USD' });

  expect(receipt).toMatchObject({ totalMinor: 1800, lines: EXPECTED_LINES });
});

test('a receipt of 50 lines in two overlapping photos adds up', async () => {
  const items = createReceiptItems(50);
  const { rows } = formatReceiptRows({ items, taxMinor: 512 }, RECEIPT_LAYOUTS.addedTax);
  const parts = [];
  for (const partRows of [rows.slice(0, 44), rows.slice(36)]) {
    const photo = await simulatePhonePhoto(await createReceiptPhoto(partRows));
    parts.push(await parseReceipt(photo, { currency: 'USD' }));
  }

  const receipt = joinReceiptParts(parts);

  expect(receipt.lines).toHaveLength(50);
  expect(calculateReceiptDifference(receipt)).toBe(0);
});

test.each([
  ['a shopping list', [['milk', '2 bananas', 'bread']]],
  ['a blank page', []],
])('%s is not a receipt', async (_, columns) => {
  const receipt = await parseReceipt(await createListPhoto(columns));

  expect(receipt).toMatchObject({ problem: 'no_receipt', lines: [] });
});
