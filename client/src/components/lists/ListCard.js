import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useBudgetStatus } from '../../hooks/lists/useBudgetStatus.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useSharedLabel } from '../../hooks/sharing/useSharedList.js';
import { Card } from '../common/layout/Card.js';
import { Icon } from '../common/Icon.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/controls/Touchable.js';
import { ListTypeTile } from './ListTypeTile.js';
import { SharedBadge } from '../sharing/SharedBadge.js';

const STATUS_COLORS = {
  normal: { bar: 'primaryFill', text: 'primary' },
  warning: { bar: 'warningFill', text: 'warning' },
  exceeded: { bar: 'error', text: 'error' },
};

/** `list` is a list summary. */
export function ListCard({ list, isSelected, onOpen, onRemove }) {
  const { t } = useTranslation('lists');
  const colors = useColors();
  const { formatMoney } = useFormatters(list.currency);
  const budget = useBudgetStatus(list);
  const counts = t('card.counts', { count: list.itemCount, openCount: list.openCount });
  const sharedLabel = useSharedLabel(list);
  const spent = formatMoney(list.spentMinor);
  const budgetSuffix = budget && t('budget.of', { amount: formatMoney(list.budgetMinor) });
  const budgetDetails = budget ? [`${spent} ${budgetSuffix}`, budget.label] : [];
  const removeLabel = t(list.role === 'guest' ? 'card.leave' : 'card.delete');

  return (
    <Touchable
      aria-label={[list.name, counts, sharedLabel, ...budgetDetails].filter(Boolean).join(', ')}
      accessibilityHint={t('card.hint')}
      accessibilityActions={[{ name: 'remove', label: removeLabel }]}
      onAccessibilityAction={onRemove}
      onKeyDown={(event) => event.key === 'Delete' && onRemove()}
      onPress={onOpen}
      onLongPress={onRemove}
    >
      <Card style={isSelected && [styles.selected, { borderColor: colors.primary }]}>
        <View style={styles.heading}>
          <ListTypeTile type={list.type} />
          <View style={styles.titles}>
            <Text variant="title">{list.name}</Text>
            <View style={styles.counts}>
              <Text variant="caption" color="textSecondary">
                {counts}
              </Text>
              <SharedBadge list={list} />
            </View>
          </View>
          <Icon name="chevron-forward" size={18} />
        </View>
        {budget && (
          <View style={styles.budget}>
            <ProgressBar fraction={budget.fraction} color={STATUS_COLORS[budget.status].bar} />
            <View style={styles.amounts}>
              <Text variant="caption" color="textSecondary" isNumeric>
                <Text variant="label">{spent}</Text> {budgetSuffix}
              </Text>
              <Text variant="label" color={STATUS_COLORS[budget.status].text} isNumeric>
                {budget.label}
              </Text>
            </View>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selected: { borderWidth: 2, padding: SPACING.lg - 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  budget: { gap: SPACING.sm },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
