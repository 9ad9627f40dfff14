import { findCurrentShopStart, getListTraits } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useMinute } from '../../hooks/common/useToday.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { useUnfinishedPurchases } from '../../hooks/trips/useUnfinishedPurchases.js';
import { Notice } from '../common/Notice.js';

/** Offers to finish the shops of earlier days. `onFinish` receives the start of the current one. */
export function EarlierShopNotice({ list, items, onFinish }) {
  const { t } = useTranslation('trips');
  const now = useMinute();
  const { formatDay } = useSpendingDates();
  const unfinishedPurchases = useUnfinishedPurchases(list, items);
  const checkTimes = unfinishedPurchases.map(({ completedAt }) => completedAt);
  const currentShopStart = findCurrentShopStart(checkTimes, now);
  const purchases = unfinishedPurchases.filter(({ completedAt }) => completedAt < currentShopStart);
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
      action={{ label: t('earlier.action'), onPress: () => onFinish(currentShopStart) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
