import { formatAmount } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../common/useLocale.js';

/** Returns, for each price basis, the price field's label and the shorter label of its option. */
export function usePriceLabels({ quantity, unit }) {
  const { t } = useTranslation('items');
  const amount = formatAmount({ quantity, unit }, { locale: useLocale() });
  return {
    unit: unit
      ? { field: t('price.perUnit', { unit }), option: t('price.optionPerUnit', { unit }) }
      : { field: t('price.each'), option: t('price.optionEach') },
    total: {
      field: t('price.forAmount', { amount }),
      option: t('price.optionForAmount', { amount }),
    },
  };
}
