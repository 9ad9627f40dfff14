import { getListTraits } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useStableCallback } from '../../hooks/common/useStableCallback.js';
import { useIsNarrow } from '../../hooks/common/useIsNarrow.js';
import { useListProgress } from '../../hooks/lists/useListProgress.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Card, HeroCard } from '../common/layout/Card.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Text } from '../common/Text.js';

const SPENDING_PALETTE = {
  text: 'onHero',
  secondaryText: 'onHeroSecondary',
  warningText: 'heroWarningFill',
  bar: { normal: 'heroPrimaryFill', warning: 'heroWarningFill', exceeded: 'heroErrorFill' },
  track: 'heroTrack',
  control: 'heroControl',
};

const PROGRESS_PALETTE = {
  text: 'text',
  secondaryText: 'textSecondary',
  warningText: 'warning',
  bar: { normal: 'ai', warning: 'warningFill', exceeded: 'error' },
  track: 'surface',
  control: 'surface',
};

/**
 * The main figure of a list: Spent on an emerald card, or its progress on a blue one. In a narrow
 * window the status has its own line, so that a check does not change the height and move the rows.
 */
export function BudgetHeader({ list, items, onOpenCalculator, onLayout }) {
  const { t } = useTranslation('lists');
  // In a narrow window, the status fits beside the main figure only in some wordings.
  const isNarrow = useIsNarrow();
  const progress = useListProgress(list, items, { isNarrow });
  const openCalculator = useStableCallback(() => onOpenCalculator());
  const { plan } = progress;
  const { tracksSpending } = getListTraits(list.type);
  const Container = tracksSpending ? HeroCard : ProgressCard;
  const palette = tracksSpending ? SPENDING_PALETTE : PROGRESS_PALETTE;
  const status = progress.statusLabel && (
    <Caption variant="label" color={palette.text} style={isNarrow && styles.suffix}>
      {progress.statusLabel}
    </Caption>
  );
  const unpricedNote = plan?.unpricedLabel && (
    <Caption color={palette.secondaryText}>{plan.unpricedLabel}</Caption>
  );
  return (
    <Container onLayout={onLayout} style={[styles.card, !plan && styles.cardWithoutMoney]}>
      <View style={styles.main}>
        <View accessible style={styles.summary}>
          <View style={styles.line}>
            <Text variant="headline" color={palette.text} isNumeric>
              {progress.value}
            </Text>
            <Caption color={palette.secondaryText} style={styles.suffix}>
              {progress.suffix}
            </Caption>
            {!isNarrow && status}
          </View>
          <ProgressBar
            testID="budget-bar"
            fraction={progress.fraction}
            color={palette.bar[progress.status]}
            paleFraction={progress.plannedFraction}
            paleColor={plan?.isOver ? 'heroPlannedOverFill' : 'heroPlannedFill'}
            trackColor={palette.track}
          />
        </View>
        {plan && (
          <IconButton
            icon="calculator-outline"
            label={t('detail.calculator')}
            color={palette.text}
            background={palette.control}
            onPress={openCalculator}
          />
        )}
      </View>
      {isNarrow && status && (
        <View accessible style={styles.line}>
          {status}
          {unpricedNote}
        </View>
      )}
      {plan && (
        <PlanLine plan={plan} palette={palette}>
          {!isNarrow && unpricedNote}
        </PlanLine>
      )}
    </Container>
  );
}

function ProgressCard({ style, ...props }) {
  const { aiContainer } = useColors();
  return <Card style={[style, { backgroundColor: aiContainer, borderWidth: 0 }]} {...props} />;
}

function PlanLine({ plan, palette, children }) {
  return (
    <View accessible style={styles.line}>
      <Caption
        variant={plan.isOver ? 'label' : 'caption'}
        color={plan.isOver ? palette.warningText : palette.secondaryText}
        style={styles.suffix}
      >
        {plan.label}
      </Caption>
      {children}
    </View>
  );
}

function Caption(props) {
  return <Text variant="caption" {...props} />;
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
  cardWithoutMoney: { paddingRight: SPACING.lg, paddingBottom: SPACING.lg },
  main: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  summary: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  suffix: { flexGrow: 1 },
});
