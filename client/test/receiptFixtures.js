import { calculateReceiptSum } from '@tallybag/common';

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
