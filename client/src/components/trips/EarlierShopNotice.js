import { getListTraits } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { useUnfinishedPurchases } from '../../hooks/trips/useUnfinishedPurchases.js';
import { Notice } from '../common/Notice.js';

/** Offers to finish the checks of earlier days. `onFinish` receives the start of today. */
export function EarlierShopNotice({ list, items, onFinish }) {
  const { t } = useTranslation('trips');
  const today = useToday();
  const { formatDay } = useSpendingDates();
  const purchases = useUnfinishedPurchases(list, items).filter(
    ({ completedAt }) => completedAt < today,
  );
  // Packing a bag over several days is not a shop.
  const isShop =
    getListTraits(list.type).tracksSpending ||
    purchases.some(({ unitPriceMinor }) => unitPriceMinor !== null);
  if (purchases.length === 0 || !isShop) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      emoji="🧾"
      title={t('earlier.title')}
      message={t('earlier.message', {
        count: purchases.length,
        day: formatDay(purchases.at(-1).completedAt),
      })}
      action={{ label: t('earlier.action'), onPress: () => onFinish(today) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
