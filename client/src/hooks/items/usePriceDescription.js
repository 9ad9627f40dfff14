import { formatMoney } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../common/useLocale.js';

/**
 * Returns `describePrice(line)`: "$1.25 each", "$4.40 per kg", or "$2.00" for a single item or a
 * whole amount. A line's own `currency` takes precedence over `listCurrency`.
 */
export function usePriceDescription(listCurrency) {
  const { t } = useTranslation('items');
  const locale = useLocale();
  return ({ quantity, unit, unitPriceMinor, priceBasis, currency = listCurrency }) => {
    const amount = formatMoney(unitPriceMinor, { currency, locale });
    if (priceBasis === 'total' || (quantity === 1 && !unit)) {
      return amount;
    }
    return t(unit ? 'price.amountPerUnit' : 'price.amountEach', { amount, unit });
  };
}
