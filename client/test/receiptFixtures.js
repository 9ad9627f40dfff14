import { calculateReceiptSum } from '@tallybag/common';

import { prepareReceipt } from '../src/database/receipts/prepareReceipt.js';
import { saveReceipt } from '../src/database/receipts/saveReceipt.js';
import { listPurchases } from '../src/database/spending/purchases.js';

/** Returns a result of /ai/parse-receipt that adds up. `lines` are `[text, amountMinor, fields]`. */
export function createReceipt(lines, fields = {}) {
  const receipt = {
    problem: null,
    merchant: 'Corner Market',
    date: null,
    addedTaxMinor: 0,
    orderDiscountMinor: 0,
    leadingDiscountMinor: 0,
    lines: lines.map(([text, amountMinor, lineFields]) => ({
      text,
      amountMinor,
      quantity: 1,
      unit: null,
      isDoubtful: false,
      ...lineFields,
    })),
    ...fields,
  };
  return { totalMinor: calculateReceiptSum(receipt), ...receipt };
}

export const PLANNED_LINES = [
  ['WHOLE MILK', 179],
  ['COFFEE', 899],
];
export const RECEIPT = createReceipt([...PLANNED_LINES, ['BASIL', 250], ['COOKIES', 349]], {
  addedTaxMinor: 50,
  orderDiscountMinor: 100,
});
export const RECEIPT_PRICES = { Milk: 179, Coffee: 899, Basil: 250, Cookies: 349 };

export async function scanReceipt(database, scope, receipt, editDraft = (draft) => draft) {
  return saveReceipt(database, editDraft(await prepareReceipt(database, scope, receipt)));
}

export async function getPrices(database) {
  const purchases = await listPurchases(database);
  return Object.fromEntries(purchases.map(({ name, unitPriceMinor }) => [name, unitPriceMinor]));
}
