import { formatMoney } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { Badge } from '../common/Badge.js';
import { Text } from '../common/Text.js';
import { PressableSurface } from '../common/controls/PressableSurface.js';

const MONTH_COUNTS = { year: 12, month: 1 };
// Two options fit side by side at 320 dp, and stack as the system text size grows.
const OPTION_MIN_WIDTH = 132;

function getMonthlyPriceMinor({ priceMinor, interval }) {
  return priceMinor / MONTH_COUNTS[interval];
}

/** Rounds down, so that the badge never overstates the saving over the monthly plan. */
function getSavingPercent(plan, plans) {
  const monthlyPlan = plans.find(
    ({ interval, currency }) => interval === 'month' && currency === plan.currency,
  );
  if (!monthlyPlan) {
    return 0;
  }
  return Math.floor(100 - (100 * getMonthlyPriceMinor(plan)) / monthlyPlan.priceMinor);
}

function PlanOption({ plan, savingPercent, isSelected, ...props }) {
  const { t } = useTranslation('account');
  const colors = useColors();
  const moneyOptions = { currency: plan.currency, locale: useLocale() };
  const title = t(`paywall.interval.${plan.interval}`);
  const price = formatMoney(plan.priceMinor, moneyOptions);
  const monthlyPrice = formatMoney(Math.round(getMonthlyPriceMinor(plan)), moneyOptions);
  const billing = t(`paywall.billing.${plan.interval}`, { monthlyPrice });
  const saving = savingPercent > 0 && t('paywall.saving', { percent: savingPercent });
  const flexBasis = OPTION_MIN_WIDTH * useWindowDimensions().fontScale;
  const borderColor = isSelected ? colors.primary : colors.cardBorder;

  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, price, billing, saving].filter(Boolean).join(', ')}
      style={[styles.option, { backgroundColor: colors.surface, borderColor, flexBasis }]}
      {...props}
    >
      <View style={styles.title}>
        <Text>{title}</Text>
        {saving && <Badge label={saving} color="primary" background="primaryContainer" />}
      </View>
      <Text variant="headline" isNumeric>
        {price}
      </Text>
      <Text variant="caption" color="textSecondary">
        {billing}
      </Text>
    </PressableSurface>
  );
}

export function PlanPicker({ plans, selectedPlan, onSelect, isDisabled }) {
  const { t } = useTranslation('account');
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          disabled={isDisabled}
          onPress={() => onSelect(plan.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  option: {
    ...SHADOWS.card,
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.group,
  },
  title: {
    minHeight: 28,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
