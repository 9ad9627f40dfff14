import { getReceiptFingerprint } from './getReceiptFingerprint.js';

const RECEIPT = {
  date: '2026-03-09',
  totalMinor: 500,
  lines: [{ amountMinor: 300 }, { amountMinor: 200 }],
};

test('a scan that missed a line has the same fingerprint', () => {
  const otherScan = { ...RECEIPT, lines: [{ amountMinor: 300 }] };

  expect(getReceiptFingerprint(otherScan)).toBe(getReceiptFingerprint(RECEIPT));
});

test.each([{ date: '2026-03-16' }, { totalMinor: 501 }])('%j changes the fingerprint', (fields) => {
  expect(getReceiptFingerprint({ ...RECEIPT, ...fields })).not.toBe(getReceiptFingerprint(RECEIPT));
});

test('without a date, the amounts of the lines are part of it', () => {
  expect(getReceiptFingerprint({ ...RECEIPT, date: null })).toBe(':500:200,300');
});
