import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useListProgress } from '../../hooks/lists/useListProgress.js';
import { HeroCard } from '../common/layout/Card.js';
import { IconButton } from '../common/controls/IconButton.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Text } from '../common/Text.js';

const BAR_COLORS = {
  normal: 'heroPrimaryFill',
  warning: 'heroWarningFill',
  exceeded: 'heroErrorFill',
};

function BudgetBar({ progress }) {
  return (
    <ProgressBar
      testID="budget-bar"
      fraction={progress.fraction}
      color={BAR_COLORS[progress.status]}
      trackColor="heroTrack"
    />
  );
}

function CalculatorButton({ size, onPress }) {
  const { t } = useTranslation('lists');
  return (
    <IconButton
      icon="calculator-outline"
      label={t('detail.calculator')}
      color="onHero"
      background="heroControl"
      size={size}
      onPress={() => onPress()}
    />
  );
}

function ProgressValue({ progress, variant }) {
  return (
    <View style={styles.value}>
      <Text variant={variant} color="onHero" isNumeric>
        {progress.value}
      </Text>
      {progress.suffix && (
        <Text
          variant={variant === 'display' ? 'paragraph' : 'caption'}
          color="onHeroSecondary"
          isNumeric
        >
          {progress.suffix}
        </Text>
      )}
    </View>
  );
}

export function BudgetHeader({ list, items, onOpenCalculator }) {
  const progress = useListProgress(list, items);
  return (
    <HeroCard style={styles.card}>
      <View style={styles.line}>
        <View accessible style={styles.grow}>
          {progress.caption && (
            <Text variant="caption" color="onHeroSecondary">
              {progress.caption}
            </Text>
          )}
          <ProgressValue progress={progress} variant="display" />
        </View>
        <CalculatorButton onPress={onOpenCalculator} />
      </View>
      <BudgetBar progress={progress} />
      <View accessible style={styles.details}>
        <Text
          variant={progress.caption ? 'label' : 'caption'}
          color={progress.caption ? 'onHero' : 'onHeroSecondary'}
          isNumeric
        >
          {progress.statusLabel}
        </Text>
        {progress.unpricedLabel && (
          <Text variant="caption" color="onHeroSecondary">
            {progress.unpricedLabel}
          </Text>
        )}
      </View>
    </HeroCard>
  );
}

/** The header as one line and its bar, shown while scrolling and typing. */
export function CompactBudgetHeader({ list, items, onOpenCalculator, style }) {
  const progress = useListProgress(list, items);
  return (
    <HeroCard style={[styles.compactCard, style]}>
      <View style={[styles.grow, styles.compactSummary]}>
        <View accessible style={styles.details}>
          <ProgressValue progress={progress} variant="title" />
          {progress.caption && (
            <Text variant="label" color="onHero" isNumeric>
              {progress.statusLabel}
            </Text>
          )}
        </View>
        <BudgetBar progress={progress} />
      </View>
      {onOpenCalculator && <CalculatorButton size={40} onPress={onOpenCalculator} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  grow: { flex: 1 },
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  compactCard: {
    ...SHADOWS.floating,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: RADIUS.group,
  },
  compactSummary: { gap: 6, paddingBottom: 2 },
});
