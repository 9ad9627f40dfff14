import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useDueLabels } from '../../hooks/tasks/useDueLabels.js';
import { PressableSurface } from '../common/controls/PressableSurface.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';

/** Shows the date that quick add has read in `datedEntries`. A press keeps the phrase as text. */
export function DueChip({ datedEntries, onPress }) {
  const { t } = useTranslation('tasks');
  const { describeDue } = useDueLabels();
  const [entry] = datedEntries;
  const count = datedEntries.length;
  const due = count === 1 ? describeDue(entry) : t('quickAdd.severalDates', { count });

  return (
    <PressableSurface
      aria-label={t('quickAdd.keepAsText', { due })}
      hitSlop={SPACING.xs}
      color="ai"
      background="aiContainer"
      onPress={onPress}
      style={styles.chip}
    >
      <Icon name={entry.dueTime ? 'alarm-outline' : 'calendar-outline'} size={18} color="ai" />
      <Text variant="label" color="ai" style={styles.label}>
        {due}
      </Text>
      <Icon name="close" size={18} color="ai" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
