import { LIMITS } from '../limits.js';

/**
 * Returns a string that is equal for two scans of one receipt. Names are omitted, because they
 * read differently from photo to photo. The lines' amounts replace a missing date or total.
 */
export function getReceiptFingerprint({ date, totalMinor, lines }) {
  if (date !== null && totalMinor !== null) {
    return `${date}:${totalMinor}`;
  }
  const amounts = lines
    .map(({ amountMinor }) => amountMinor)
    .sort((first, second) => first - second);
  const fingerprint = `${date ?? ''}:${totalMinor ?? ''}:${amounts.join(',')}`;
  return fingerprint.slice(0, LIMITS.receiptFingerprintLength);
}
