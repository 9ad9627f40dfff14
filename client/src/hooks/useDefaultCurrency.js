import { getDefaultCurrency } from '@tallybag/common';
import { useServices } from './useServices.js';

export function useDefaultCurrency() {
  return getDefaultCurrency(useServices().deviceLocale);
}
