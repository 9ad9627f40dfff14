import { isCurrencySymbol } from './currencySymbols.js';
import { convertToMinorUnits } from './minorUnits.js';
import { normalizeNumberText, parseDecimal } from './parseDecimal.js';

const MAX_MONEY_TEXT_LENGTH = 60;

/** The digits with their marks. A point that ends an abbreviation ("Rs.50") is not one of them. */
const NUMBER_SPAN = /(?:(?<![\p{L}\p{M}])[.,٫])?\d(?:.*\d)?[.,]?/u;
/** A dash that replaces zero decimals, as in "12,-" and "12.–". */
const ZERO_DECIMALS_DASH = /(\d)[.,][-–—]{1,2}(?!\d)/;

/**
 * Returns the non-negative amount in `text` in minor units of `currency`, or null. Excess decimals
 * round half-up. The caller checks the result against LIMITS.amountMinor.
 */
export function parseMoney(text, { currency, locale } = {}) {
  const moneyText = normalizeNumberText(text).replace(ZERO_DECIMALS_DASH, '$1');
  const match = moneyText.length <= MAX_MONEY_TEXT_LENGTH ? NUMBER_SPAN.exec(moneyText) : null;
  if (!match) {
    return null;
  }
  const affixes = [moneyText.slice(0, match.index), moneyText.slice(match.index + match[0].length)];
  const hasValidAffixes = affixes.every(
    (affix) => affix === '' || isCurrencySymbol(affix, { currency, locale }),
  );
  const amount = hasValidAffixes ? parseDecimal(match[0], { locale }) : null;
  return amount === null ? null : convertToMinorUnits(amount, currency);
}
