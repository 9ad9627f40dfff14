import {
  formatLongSignInCode,
  LONG_SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@tallybag/common';

const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;
const WHOLE_LONG_CODE_PATTERN = /\b\d{4}(?:[\s-]?\d{4}){4}\b/;

export function getDigits(text) {
  return text.replace(/\D/g, '');
}

/**
 * Returns the code field's digits after its text changes from `previousText` to `text`. A pasted
 * code replaces the field, even inside a sentence, and a long one does so in either field. Typing
 * into a full six-digit field clears it first.
 */
export function readCodeInput(previousText, text, { isLongCode = false } = {}) {
  const insertedText = text.startsWith(previousText) ? text.slice(previousText.length) : text;
  const wholeLongCode = insertedText.match(WHOLE_LONG_CODE_PATTERN);
  if (wholeLongCode) {
    return getDigits(wholeLongCode[0]);
  }
  const digits = getDigits(text);
  const wholeCode = insertedText.match(WHOLE_CODE_PATTERN);
  // In the long field, six digits inside earlier text are part of a long code.
  if (wholeCode && (!isLongCode || previousText === '')) {
    return getDigits(wholeCode[0]);
  }
  if (isLongCode) {
    return digits.slice(0, LONG_SIGN_IN_CODE_LENGTH);
  }
  if (digits.length <= SIGN_IN_CODE_LENGTH) {
    return digits;
  }
  return getDigits(insertedText).slice(0, SIGN_IN_CODE_LENGTH);
}

/**
 * Returns the long field's text for `code`, the result of `readCodeInput`. An edit before the end of
 * the text is not regrouped, because replacing the text moves the caret to the end.
 */
export function formatLongCodeInput(previousText, text, code) {
  const isEditAtEnd = text.startsWith(previousText) || previousText.startsWith(text);
  const hasOnlyCode = text.replace(/-/g, '') === code;
  return hasOnlyCode && !isEditAtEnd ? text : formatLongSignInCode(code);
}
