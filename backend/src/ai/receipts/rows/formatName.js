import { LIMITS } from '@tallybag/common';

// Product codes, and with them card and loyalty numbers, whole, grouped or masked.
const MISREAD_NUMBER = /\b(?=(?:[OoIl]*\d){2})[\dOoIl]{3,}[\dOo]\b/g;
const MASKED_NUMBER = /(?:[*#xX]{3,}[ -]?)+\d*/g;
const LONG_NUMBER = /\d{4,}(?:[ -]\d{2,})*(?!\d| ?(?:ml|g)\b)|\d{2,}(?:[ -]\d{2,}){2,}|\d{6,}/gi;
const LEADING_CODE = /^\d{3} (?!ml\b|g\b)/;
const MARK_BEFORE_CODE = /^[A-Z] (?=\d{3})/;
// The price before a discount, in a column of its own.
const TRAILING_PRICE = / \$?\d+[.,]\d\d$/;
// A tax code, or the recognizer's reading of a currency sign.
const TRAILING_MARK = /(?<!\d) [A-Za-z]$/;
// Digits that the recognizer outputs for letters: "BR0CC0LI", "mi1k" and "120Z".
const ZEROS_IN_WORD = /(?<=\p{L})0{1,2}(?=\p{Lu}{2})|(?<=\p{Lu}{2})0(?=\p{Lu})/gu;
const ONE_IN_WORD = /(?<=\p{Ll})1(?=\p{Ll})/gu;
const MISREAD_OUNCES = /(?<=\d)0Z\b/g;
const OUTER_PUNCTUATION = /^[^\p{L}\d]+|[^\p{L}\d%)]+$/gu;

/** Returns the printed `label` of a line without codes, and with digits inside words corrected. */
export function formatName(label) {
  return label
    .replace(MISREAD_NUMBER, (number) => number.replace(/\D/g, '0'))
    .replace(MASKED_NUMBER, ' ')
    .replace(MARK_BEFORE_CODE, '')
    .replace(LONG_NUMBER, ' ')
    .replace(LEADING_CODE, '')
    .replace(ZEROS_IN_WORD, (zeros) => 'O'.repeat(zeros.length))
    .replace(ONE_IN_WORD, 'l')
    .replace(MISREAD_OUNCES, 'OZ')
    .replace(/[\s_]+/g, ' ')
    .replace(OUTER_PUNCTUATION, '')
    .replace(TRAILING_PRICE, '')
    .replace(TRAILING_MARK, '')
    .slice(0, LIMITS.itemNameLength);
}
