import { openPage } from './page/openPage.js';
import { readReceipt } from './readReceipt.js';

/** Returns the receipt in the JPEG `bytes`, which `validatePhoto` has accepted. */
export async function parseReceipt(bytes, { currency, locale, signal } = {}) {
  return readReceipt(await openPage(bytes, { signal }), { currency, locale });
}
