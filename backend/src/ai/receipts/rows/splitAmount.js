import { LIMITS } from '@tallybag/common';

const CURRENCY_MARK = String.raw`[$¥]|(?<![A-Za-z])[A-Z]{3}(?=[$\d])\$?`;
// What follows a price: tax codes, which can fuse with it as a digit, and marks such as "SALE".
const SUFFIX = /^\d?(?:[^\w%/]*(?:[A-Za-z\d]{1,2}|[A-Z][A-Za-z]\w|SALE)(?![\w%])){0,3}[^\w%/]*$/;
// What shows that a number is a size, a unit price or a time, or that another amount follows.
const UNIT_SUFFIX = /^\d?(?:[z%]|l$|\s*(?:k[g9]|[lI1]b|[o0]z|ml|ea|am|pm|uhr|@))/i;
const NUMBER_SUFFIX = /^\d?[.,:]\d|\d[.,] ?\d/;
const DIGIT_LOOKALIKES = { O: 0, o: 0, D: 0, l: 1, I: 1, S: 5, B: 8 };

function createAmountPattern(decimals) {
  const integer = String.raw`\d{1,3}(?:[.,']\d{3})+|\d{1,6}`;
  const number =
    decimals === 0
      ? `(?<integer>${integer})`
      : String.raw`(?:(?<integer>${integer}) ?|(?=.\d))(?<separator>[.,]) ?(?<fraction>\d{${decimals}})`;
  const prefix = String.raw`(?<sign>[-(] ?)?(?<currency>${CURRENCY_MARK})? ?(?<innerSign>-)?`;
  return new RegExp(String.raw`^${prefix}${number}(?<endSign> ?-|\))?(?<suffix>.*)$`);
}

/** Replaces the letters that stand for digits in an amount, as in "1.0O" and "O,99". */
function restoreDigits(text) {
  return text.replace(/(?<![A-Za-z\d])[\dOol]{1,3}[.,][\dOoDlISB]{2}(?![a-z])/g, (amount) =>
    /\d/.test(amount) ? amount.replace(/[A-Za-z]/g, (letter) => DIGIT_LOOKALIKES[letter]) : amount,
  );
}

function isPriceSuffix(suffix) {
  return SUFFIX.test(suffix) && !UNIT_SUFFIX.test(suffix) && !NUMBER_SUFFIX.test(suffix);
}

/** An amount cannot start within a number, or at the point that ends a word. */
function canStartAmount(text, index) {
  const textBefore = text.slice(0, index);
  const isAfterDigit = /\d[.,:]?$/.test(textBefore) && !/[ $]/.test(text[index]);
  const isPunctuationAfterWord = /\w$/.test(textBefore) && /[.,]/.test(text[index]);
  return !isAfterDigit && !isPunctuationAfterWord;
}

function isNegative({ sign, innerSign, endSign }) {
  const isBracketed = sign?.startsWith('(') && endSign === ')';
  return Boolean(isBracketed || sign?.startsWith('-') || innerSign || endSign?.endsWith('-'));
}

/**
 * Splits the text of a row into its `label` and the `amount` that ends it, which is null or
 * `{ minor, separator, currencyMark, endIndex }`. `decimals` is that of the currency.
 */
export function splitAmount(rowText, decimals) {
  const text = restoreDigits(rowText);
  const pattern = createAmountPattern(decimals);
  for (let index = 0; index < text.length; index += 1) {
    const groups = canStartAmount(text, index) && pattern.exec(text.slice(index))?.groups;
    if (groups && isPriceSuffix(groups.suffix)) {
      const minor = Number(`${groups.integer ?? ''}${groups.fraction ?? ''}`.replace(/\D/g, ''));
      const amount = {
        // Unlike negation, subtraction never gives -0.
        minor: isNegative(groups) ? 0 - minor : minor,
        separator: groups.separator ?? null,
        currencyMark: groups.currency ?? null,
        endIndex: text.length - groups.suffix.length,
      };
      return minor > LIMITS.amountMinor
        ? { label: text, amount: null }
        : { label: text.slice(0, index).trim(), amount };
    }
  }
  return { label: text, amount: null };
}
