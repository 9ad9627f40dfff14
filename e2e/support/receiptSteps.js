import { createReceiptPhoto } from '../../backend/test/createReceiptPhoto.js';
import { formatReceiptRows, RECEIPT_LAYOUTS } from '../../backend/test/formatReceiptRows.js';
import { tapControl } from './fixtures.js';

/** Returns the `rows` and `totalMinor` of `receipt`, as printed today by a till in the US. */
export function printReceipt(receipt) {
  const day = new Date().toLocaleDateString('en-US', {
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
  return formatReceiptRows(receipt, { ...RECEIPT_LAYOUTS.addedTax, date: `${day} 14:05` });
}

export async function createReceiptFile(rows) {
  return { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await createReceiptPhoto(rows) };
}

export async function openReceiptScan(page) {
  await tapControl(page, 'Finish shop');
  await tapControl(page, 'Scan the receipt');
}
