import { getDecimalSeparator } from './numberFormats.js';

const FALLBACK_LOCALES = { ',': 'en-DE', '.': 'en-GB' };

/**
 * Returns a language tag whose decimal mark is the one on the device's keypad. On iOS `languageTag`
 * follows the language, while `decimalSeparator` follows the region or the user's number format.
 */
export function getNumberLocale({ languageTag, regionCode, decimalSeparator }) {
  const fallbackLocale = FALLBACK_LOCALES[decimalSeparator];
  if (!fallbackLocale) {
    return languageTag;
  }
  const regionLocales = /^[A-Z]{2}$/.test(regionCode) ? [`en-${regionCode}`] : [];
  return (
    [languageTag, ...regionLocales].find(
      (locale) => getDecimalSeparator(locale) === decimalSeparator,
    ) ?? fallbackLocale
  );
}
