import { getDefaultCurrency } from '@tallybag/common';
import { useServices } from '../common/useServices.js';

export function useDefaultCurrency() {
  return getDefaultCurrency(useServices().deviceLocale);
}
