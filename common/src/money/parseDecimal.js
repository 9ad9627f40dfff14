import { normalizeDigits } from 'numeric-quantity';

import { getDecimalSeparator } from './numberFormats.js';

const MAX_NUMBER_LENGTH = 40;
const GROUP_SIZE = 3;
const ARABIC_DECIMAL_MARK = '٫';

const NON_ASCII_CHARACTER = /[^ -~]/;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const GROUP_ONLY_MARKS = /[\s'’٬]+/g;
const DECIMAL_MARKS = /[.,٫]/g;
const DIGITS = /^\d*$/;
/** Groups of three digits, or of two before the last group as in India: 12,34,567. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ .,])(?:\d{2,3}\1)*\d{3}$/;

/** Returns `text` trimmed, with ASCII digits and punctuation and without direction marks. */
export function normalizeNumberText(text) {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.trim();
  }
  return normalizeDigits(text.replace(INVISIBLE_CHARACTERS, ''))
    .replaceAll('．', '.')
    .replaceAll('，', ',')
    .replaceAll('،', ',')
    .trim();
}

/** Returns the index of the decimal mark in `text`, or -1 when every mark groups digits. */
function findDecimalMarkIndex(text, locale) {
  const marks = text.match(DECIMAL_MARKS) ?? [];
  const lastMark = marks[marks.length - 1];
  const index = text.lastIndexOf(lastMark);
  if (marks.length === 0 || text.indexOf(lastMark) !== index) {
    return -1;
  }
  const isAmbiguous =
    lastMark !== ARABIC_DECIMAL_MARK &&
    text.length - index - 1 === GROUP_SIZE &&
    /^[1-9]\d*$/.test(text.slice(0, index));
  return isAmbiguous && lastMark !== getDecimalSeparator(locale) ? -1 : index;
}

function isIntegerText(text) {
  return DIGITS.test(text) || GROUPED_INTEGER.test(text) || /^[1-9]\d*[.,]\d{3}$/.test(text);
}

/**
 * Returns the unsigned number in `text` as a decimal string such as "1500.5", or null. A comma or a
 * point is the decimal mark; `locale` resolves only the ambiguous form "1,500".
 */
export function parseDecimal(text, { locale } = {}) {
  const numberText = normalizeNumberText(text).replace(GROUP_ONLY_MARKS, ' ');
  if (numberText.length > MAX_NUMBER_LENGTH || !/\d/.test(numberText)) {
    return null;
  }
  const markIndex = findDecimalMarkIndex(numberText, locale);
  const integerText = markIndex < 0 ? numberText : numberText.slice(0, markIndex);
  const fractionText = markIndex < 0 ? '' : numberText.slice(markIndex + 1);
  if (!isIntegerText(integerText) || !DIGITS.test(fractionText)) {
    return null;
  }
  return `${integerText.replace(/\D/g, '') || '0'}.${fractionText || '0'}`;
}
