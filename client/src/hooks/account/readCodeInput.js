import { SIGN_IN_CODE_LENGTH } from '@tallybag/common';

const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

function getDigits(text) {
  return text.replace(/\D/g, '');
}

/**
 * Returns the code field's value after its text changes from `previousCode` to `text`. A pasted
 * code replaces the field, even inside a sentence, and typing into a full field clears it first.
 */
export function readCodeInput(previousCode, text) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const wholeCode = insertedText.match(WHOLE_CODE_PATTERN);
  if (wholeCode) {
    return getDigits(wholeCode[0]);
  }
  const digits = getDigits(text);
  if (digits.length <= SIGN_IN_CODE_LENGTH) {
    return digits;
  }
  return getDigits(insertedText).slice(0, SIGN_IN_CODE_LENGTH);
}
