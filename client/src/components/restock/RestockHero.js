import { calculateTotals, restrictPriceToCurrency } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Button } from '../common/controls/Button.js';
import { HeroCard } from '../common/layout/Card.js';
import { Emoji } from '../common/Emoji.js';
import { Text } from '../common/Text.js';

/** The count of a `section` of suggestions and its cost on `list`, above the tab's main action. */
export function RestockHero({ section, list, actionLabel, onAction }) {
  const { t } = useTranslation('restock');
  const isTextLarge = useIsTextLarge();
  const currency = list?.currency ?? section.values[0].currency;
  const { formatMoney } = useFormatters(currency);
  const { totalMinor, unpricedCount } = calculateTotals(
    section.values.map((suggestion) => restrictPriceToCurrency(suggestion, currency)),
  );
  const estimateParts = [
    t('estimate', { amount: formatMoney(totalMinor) }),
    unpricedCount > 0 && t('lists:budget.unpriced', { count: unpricedCount }),
  ];

  return (
    <HeroCard>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text variant="title" color="onHero">
            {t(`${section.key}Count`, { count: section.values.length })}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {totalMinor > 0 ? estimateParts.filter(Boolean).join(' · ') : t('noEstimate')}
          </Text>
        </View>
        {!isTextLarge && <Emoji emoji="💡" size={46} />}
      </View>
      <Button variant="hero" label={actionLabel} onPress={onAction} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
