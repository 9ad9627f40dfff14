import {
  formatAmount,
  formatMoney,
  formatRoundedMoney,
  formatShortAmount,
  formatShortMoney,
  getCurrencySymbol,
} from '@tallybag/common/core';
import { useMemo } from 'react';
import { useLocale } from './useLocale.js';

/** Returns the formatters for the device's locale and `currency`. */
export function useFormatters(currency) {
  const locale = useLocale();
  return useMemo(
    () => ({
      formatMoney: (amountMinor) => formatMoney(amountMinor, { currency, locale }),
      formatShortMoney: (amountMinor) => formatShortMoney(amountMinor, { currency, locale }),
      formatRoundedMoney: (amountMinor) => formatRoundedMoney(amountMinor, { currency, locale }),
      formatSignedMoney: (amountMinor) =>
        (amountMinor > 0 ? '+' : '') + formatMoney(amountMinor, { currency, locale }),
      getCurrencySymbol: () => getCurrencySymbol({ currency, locale }),
      formatAmount: (item) => formatAmount(item, { locale }),
      formatShortAmount: (item) => formatShortAmount(item, { locale }),

      /** Returns "3 × $1.25", or only the amount when no unit price multiplies it. */
      formatPricedAmount(item) {
        const amount = formatAmount(item, { locale });
        if (item.unitPriceMinor === null || item.priceBasis === 'total') {
          return amount;
        }
        return `${amount} × ${formatMoney(item.unitPriceMinor, { currency, locale })}`;
      },
    }),
    [currency, locale],
  );
}
