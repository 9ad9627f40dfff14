import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useListProgress } from '../../hooks/lists/useListProgress.js';
import { IconButton } from '../common/controls/IconButton.js';
import { HeroCard } from '../common/layout/Card.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Text } from '../common/Text.js';

const BAR_COLORS = {
  normal: 'heroPrimaryFill',
  warning: 'heroWarningFill',
  exceeded: 'heroErrorFill',
};

// With the bar beside a button, larger text would break a figure across lines.
const MAX_FONT_SCALE = 2;

export function BudgetHeader({ list, items, onOpenCalculator, onLayout }) {
  const { t } = useTranslation('lists');
  const progress = useListProgress(list, items);
  const { plan } = progress;
  return (
    <HeroCard onLayout={onLayout} style={styles.card}>
      <View style={styles.main}>
        <View accessible style={styles.summary}>
          <View style={styles.line}>
            <Text variant="headline" color="onHero" isNumeric>
              {progress.value}
            </Text>
            <Caption style={styles.suffix}>{progress.suffix}</Caption>
            {progress.statusLabel && (
              <Caption variant="label" color="onHero">
                {progress.statusLabel}
              </Caption>
            )}
          </View>
          <ProgressBar
            testID="budget-bar"
            fraction={progress.fraction}
            color={BAR_COLORS[progress.status]}
            paleFraction={progress.plannedFraction}
            paleColor={plan?.isOver ? 'heroPlannedOverFill' : 'heroPlannedFill'}
            trackColor="heroTrack"
          />
        </View>
        <IconButton
          icon="calculator-outline"
          label={t('detail.calculator')}
          color="onHero"
          background="heroControl"
          onPress={() => onOpenCalculator()}
        />
      </View>
      {plan && <PlanLine plan={plan} />}
    </HeroCard>
  );
}

function PlanLine({ plan }) {
  return (
    <View accessible style={styles.line}>
      {plan.isOver ? (
        <Caption variant="label" color="heroWarningFill" style={styles.suffix}>
          {plan.label}
        </Caption>
      ) : (
        <Caption style={styles.suffix}>{plan.label}</Caption>
      )}
      {plan.unpricedLabel && <Caption>{plan.unpricedLabel}</Caption>}
    </View>
  );
}

function Caption(props) {
  return (
    <Text
      variant="caption"
      color="onHeroSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOWS.card,
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: 10,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.group,
  },
  main: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  summary: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  suffix: { flexGrow: 1 },
});
