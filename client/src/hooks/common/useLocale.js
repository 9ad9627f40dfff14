import { useServices } from './useServices.js';

/** Returns the language tag with which numbers and money are parsed and formatted. */
export function useLocale() {
  return useServices().deviceLocale.languageTag;
}
