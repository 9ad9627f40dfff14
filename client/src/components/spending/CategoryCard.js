import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Card } from '../common/layout/Card.js';
import { Text } from '../common/Text.js';

const SHARE_COLORS = ['chart1', 'chart2', 'chart3', 'chart4', 'chart5', 'chart6'];
const REMAINDER_COLOR = 'outline';
const COLLAPSED_SHARE_COUNT = 3;

/** Returns `{ id, label, totalMinor, color }` for each part of the month's total, largest first. */
function useShares({ categoryTotals, differenceMinor }) {
  const { t } = useTranslation('trips');
  const { getCategory } = useCategories();
  const categoryShares = categoryTotals.map(({ id, totalMinor, purchase }) => ({
    id,
    label: getCategory(purchase).label,
    totalMinor,
  }));
  return [
    ...categoryShares,
    { id: 'difference', label: t('difference'), totalMinor: differenceMinor },
  ]
    .filter(({ totalMinor }) => totalMinor !== 0)
    .sort((first, second) => second.totalMinor - first.totalMinor)
    .map((share, index) => {
      const color = share.totalMinor > 0 ? SHARE_COLORS[index] : undefined;
      return { ...share, color: color ?? REMAINDER_COLOR };
    });
}

/** The month of `summary` by category: a divided bar and its legend. */
export function CategoryCard({ summary, currency }) {
  const { t } = useTranslation('spending');
  const { formatMoney } = useFormatters(currency);
  const [isExpanded, setIsExpanded] = useState(false);
  const shares = useShares(summary);
  if (shares.length === 0) {
    return null;
  }

  const isExpandable = shares.length > COLLAPSED_SHARE_COUNT + 1;
  const shownCount = isExpandable && !isExpanded ? COLLAPSED_SHARE_COUNT : shares.length;
  const shownShares = shares.slice(0, shownCount);
  const remainder = {
    id: 'remainder',
    totalMinor: shares.slice(shownCount).reduce((sum, { totalMinor }) => sum + totalMinor, 0),
    color: REMAINDER_COLOR,
  };
  const remainderAmount = isExpanded ? null : formatMoney(remainder.totalMinor);
  const toggleLabel = isExpanded ? t('showFewer') : t('showAll', { count: shares.length });

  return (
    <Card role="group" aria-label={t('byCategory')} style={styles.card}>
      <ShareBar shares={[...shownShares, remainder]} />
      {shownShares.map(({ id, label, totalMinor, color }) => (
        <View key={id} accessible style={styles.row}>
          <Legend color={color} label={label} amount={formatMoney(totalMinor)} />
        </View>
      ))}
      {isExpandable && (
        <Touchable
          aria-label={[toggleLabel, remainderAmount, t('byCategory')].filter(Boolean).join(', ')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.row, styles.toggle]}
        >
          <Legend
            color={isExpanded ? null : REMAINDER_COLOR}
            label={toggleLabel}
            labelColor="primary"
            amount={remainderAmount}
          />
        </Touchable>
      )}
    </Card>
  );
}

function ShareBar({ shares }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {shares
        .filter(({ totalMinor }) => totalMinor > 0)
        .map(({ id, totalMinor, color }) => (
          <View
            key={id}
            style={[styles.segment, { flexGrow: totalMinor, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  );
}

function Legend({ color, label, labelColor, amount }) {
  const colors = useColors();
  return (
    <>
      <View style={[styles.dot, color && { backgroundColor: colors[color] }]} />
      <Text variant="paragraph" color={labelColor} style={styles.label}>
        {label}
      </Text>
      <Text variant="button" isNumeric>
        {amount}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.md },
  bar: { flexDirection: 'row', gap: 2, marginBottom: SPACING.sm },
  segment: { minWidth: 4, height: 12, borderRadius: RADIUS.full },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  toggle: { minHeight: SIZES.touchTarget, marginVertical: -9 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full },
  label: { flexGrow: 1, flexBasis: 120 },
});
