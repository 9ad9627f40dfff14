import { calculateDraftDifference, calculateDraftTotal } from '@tallybag/common';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Icon } from '../common/Icon.js';
import { HeroCard } from '../common/layout/Card.js';
import { Notice } from '../common/Notice.js';
import { Text } from '../common/Text.js';

/** Returns the `title` and `hint` that say whether the lines add up to the total. */
function describeBalance(draft, { t, formatMoney }) {
  const differenceMinor = calculateDraftDifference(draft);
  const total = formatMoney(calculateDraftTotal(draft));
  if (differenceMinor === null) {
    return { title: t('summary.noTotal'), hint: t('summary.noTotalHint', { total }) };
  }
  if (differenceMinor === 0) {
    return { title: t('summary.addsUp', { total }), hint: null };
  }
  const direction = differenceMinor > 0 ? 'short' : 'over';
  return {
    title: t(`summary.${direction}`, { total, amount: formatMoney(Math.abs(differenceMinor)) }),
    hint: t(`summary.${direction}Hint`, { total }),
  };
}

/** Whether the receipt adds up, as a button that calls `onEdit`, and the warnings about it. */
export function ReceiptSummary({ draft, onEdit }) {
  const { t } = useTranslation('receipts');
  const { formatMoney } = useFormatters(draft.currency);
  const { formatShortDate } = useSpendingDates();
  const isTextLarge = useIsTextLarge();
  const { storeName, shopTime, addedTaxMinor, orderDiscountMinor } = draft;
  const { title, hint } = describeBalance(draft, { t, formatMoney });
  const details = [
    storeName,
    formatShortDate(shopTime),
    addedTaxMinor > 0 && t('summary.tax', { amount: formatMoney(addedTaxMinor) }),
    orderDiscountMinor > 0 && t('summary.discount', { amount: formatMoney(orderDiscountMinor) }),
  ]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(title);

  return (
    <View style={styles.summary}>
      <Touchable
        aria-label={[title, details, hint, t('totals.title')].filter(Boolean).join(', ')}
        onPress={onEdit}
      >
        <HeroCard style={styles.hero}>
          {!isTextLarge && (
            <Icon
              name={hint ? 'alert-circle' : 'checkmark-circle'}
              size={26}
              color={hint ? 'heroWarningFill' : 'onHero'}
            />
          )}
          <View style={styles.text}>
            <Text color={hint ? 'heroWarningFill' : 'onHero'}>{title}</Text>
            <Text variant="caption" color="onHeroSecondary">
              {details}
            </Text>
            {hint && (
              <Text variant="caption" color="onHero" style={styles.hint}>
                {hint}
              </Text>
            )}
          </View>
          <Icon name="create-outline" size={20} color="onHeroSecondary" />
        </HeroCard>
      </Touchable>
      <ReceiptWarning draft={draft} />
    </View>
  );
}

function ReceiptWarning({ draft: { scope, scannedTrip, date, shopTime } }) {
  const { t } = useTranslation('receipts');
  const { formatShortDate, formatDateWithYear } = useSpendingDates();
  if (scannedTrip) {
    const isSameTrip = scannedTrip.recordIds.includes(scope.tripId);
    return (
      <Notice
        role="alert"
        tone="warning"
        icon="copy-outline"
        title={t('duplicate.title')}
        message={t(isSameTrip ? 'duplicate.sameShop' : 'duplicate.otherShop', {
          date: formatShortDate(scannedTrip.completedAt),
        })}
      />
    );
  }
  const printedTime = date === null ? NaN : parseISO(date).getTime();
  if (Number.isNaN(printedTime) || isSameDay(printedTime, shopTime)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="calendar-outline"
      title={t('otherDate.title', { date: formatDateWithYear(printedTime) })}
      message={t('otherDate.message', { date: formatShortDate(shopTime) })}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
  hint: { marginTop: SPACING.xs },
});
