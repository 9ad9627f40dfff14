import { setTimeout } from 'node:timers/promises';

const FIXED_TRANSCRIPT = 'two eggs five hundred grams of flour and milk';
const FIXED_ENTRIES = [
  { name: 'eggs', quantity: 2, unit: null, categoryId: 'dairy' },
  { name: 'flour', quantity: 500, unit: 'g', categoryId: 'pantry' },
  { name: 'milk', quantity: 1, unit: null, categoryId: 'dairy' },
];
const EMPTY_RECEIPT = {
  problem: 'no_receipt',
  merchant: null,
  date: null,
  totalMinor: null,
  addedTaxMinor: 0,
  orderDiscountMinor: 0,
  leadingDiscountMinor: 0,
  lines: [],
};
const FIXED_RECEIPT = {
  ...EMPTY_RECEIPT,
  problem: null,
  merchant: 'Corner Market',
  totalMinor: 1400,
  addedTaxMinor: 54,
  lines: [
    { text: 'LARGE EGGS', amountMinor: 698, quantity: 2, unit: null, isDoubtful: false },
    { text: 'WHOLE MILK', amountMinor: 349, quantity: 1, unit: null, isDoubtful: false },
    { text: 'ZESTO ORIG', amountMinor: 299, quantity: 1, unit: null, isDoubtful: true },
  ],
};

// Longer than the request timeout, so that by default a delayed request is cancelled or times out.
const DEFAULT_DELAY_MS = 60_000;

/** A fake of `createAiEngine`. `mode` is 'fixed', 'delay', 'fail' or 'empty'. */
export function createFixedAiEngine({ mode = 'fixed', delayMs = DEFAULT_DELAY_MS } = {}) {
  async function getResult({ fixedResult, emptyResult = [], signal }) {
    if (mode === 'fail') {
      throw new Error('The fixed AI engine is in fail mode');
    }
    if (mode === 'delay') {
      await setTimeout(delayMs, undefined, { signal });
    }
    return mode === 'empty' ? emptyResult : fixedResult;
  }

  return {
    parseText: (text, options, signal) => getResult({ fixedResult: FIXED_ENTRIES, signal }),
    parsePhoto: (bytes, options, signal) => getResult({ fixedResult: FIXED_ENTRIES, signal }),
    parseReceipt: (bytes, options, signal) =>
      getResult({ fixedResult: FIXED_RECEIPT, emptyResult: EMPTY_RECEIPT, signal }),
    parseVoice: (bytes, options, signal) =>
      getResult({
        fixedResult: { transcript: FIXED_TRANSCRIPT, items: FIXED_ENTRIES },
        emptyResult: { transcript: '', items: [] },
        signal,
      }),
    categorizeNames: (names, options, signal) =>
      getResult({
        fixedResult: names.map((name) => ({ name, quantity: 1, unit: null, categoryId: 'pantry' })),
        signal,
      }),
  };
}
