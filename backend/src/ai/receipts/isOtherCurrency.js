// The recognizer has no euro or pound sign, so the currency is inferred from other evidence.

import { CURRENCY_CODES } from '@tallybag/common';

const MIN_EVIDENCE_COUNT = 3;
const DECIMAL_POINT_CURRENCIES = ['USD', 'GBP', 'AUD', 'NZD', 'INR'];
const CURRENCY_ROW_KINDS = ['total', 'subtotal', 'payment', 'cash', 'change'];
// A code on a row of its own heads the price column.
const COLUMN_HEADING = /^(?:EUR|GBP|CHF|USD|CAD|AUD|NZD)$/;

// A refusal cannot be overridden, so each `pattern` needs more than a word that a product can have.
const FOREIGN_TAXES = [
  {
    pattern:
      /\bVAT[ .:]*(?:no\b|number|reg|rate|incl|summary|@|\d[\d.]* ?%)|\b(?:inc|incl)\.? ?VAT\b/i,
    excludedCurrencies: ['USD', 'CAD', 'AUD', 'NZD'],
  },
  {
    pattern: /^(?:total )?(?:[GHPQ]ST|TPS|TVQ)(?:\W|incl\w*)*\d[\d\W]*$/i,
    excludedCurrencies: ['USD', 'EUR', 'GBP'],
  },
];

function usesDollarSign(currency) {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return format.format(0).includes('$');
}

/** Codes are not taken from the rows of purchases: "CUP" and "PEN" are products too. */
function listPrintedCodes(rows) {
  return rows
    .filter(
      ({ text, kind, amount }) =>
        COLUMN_HEADING.test(text) || (amount && CURRENCY_ROW_KINDS.includes(kind)),
    )
    .flatMap(({ text }) => text.replace(/\bEURO\b/i, 'EUR').match(/\b[A-Z]{3}(?![A-Za-z])/g) ?? [])
    .filter((code) => CURRENCY_CODES.includes(code) && !code.startsWith('X'));
}

function hasForeignTax(rows, currency) {
  return FOREIGN_TAXES.some(
    ({ pattern, excludedCurrencies }) =>
      excludedCurrencies.includes(currency) && rows.some(({ text }) => pattern.test(text)),
  );
}

/** Returns whether `rows` show that their receipt is not in `currency`. */
export function isOtherCurrency(rows, currency) {
  const codes = listPrintedCodes(rows);
  if (codes.length > 0) {
    return !codes.includes(currency);
  }
  const amounts = rows.map(({ amount }) => amount).filter(Boolean);
  const isFrequent = (predicate, ratio) =>
    amounts.filter(predicate).length >= Math.max(amounts.length * ratio, MIN_EVIDENCE_COUNT);
  const hasDollarSigns = isFrequent(({ currencyMark }) => currencyMark === '$', 0.5);
  const hasDecimalCommas = isFrequent(({ separator }) => separator === ',', 0.9);
  const hasWrongNotation = hasDollarSigns
    ? !usesDollarSign(currency)
    : hasDecimalCommas && DECIMAL_POINT_CURRENCIES.includes(currency);
  return hasWrongNotation || hasForeignTax(rows, currency);
}
