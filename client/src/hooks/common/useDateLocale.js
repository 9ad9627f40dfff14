import { useTranslation } from 'react-i18next';
import { useServices } from './useServices.js';

/**
 * Returns the language tag for dates. Names are in the app's language. The region decides their
 * order, and the 12- or 24-hour clock.
 */
export function useDateLocale() {
  const { i18n } = useTranslation();
  const { regionCode } = useServices().deviceLocale;
  return [i18n.language, regionCode].filter(Boolean).join('-');
}
