import { LIMITS, REPEAT_UNITS } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useDueLabels } from '../../hooks/tasks/useDueLabels.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Text } from '../common/Text.js';
import { ChoiceChips } from './ChoiceChips.js';

export function RepeatField({ dueDate, repeat, onChange }) {
  const { t } = useTranslation('tasks');
  const { formatRepeat } = useDueLabels();
  const options = [null, ...REPEAT_UNITS].map((unit) => ({
    value: unit,
    label: t(`editor.repeatUnits.${unit ?? 'never'}`),
  }));
  const stepInterval = (step) => onChange({ ...repeat, interval: repeat.interval + step });

  return (
    <>
      <ChoiceChips
        label={t('editor.repeat')}
        options={options}
        value={repeat?.unit ?? null}
        onChange={(unit) => onChange(unit && { unit, interval: 1 })}
      />
      {repeat && (
        <View style={styles.interval}>
          <Text variant="paragraph" style={styles.description}>
            {t('editor.repeats', { repeat: formatRepeat({ dueDate, repeat }) })}
          </Text>
          <IconButton
            icon="remove"
            label={t('editor.moreOften')}
            background="surfaceVariant"
            disabled={repeat.interval === 1}
            onPress={() => stepInterval(-1)}
          />
          <IconButton
            icon="add"
            label={t('editor.lessOften')}
            background="surfaceVariant"
            disabled={repeat.interval === LIMITS.repeatInterval}
            onPress={() => stepInterval(1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  interval: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  description: { flex: 1, paddingHorizontal: SPACING.xs },
});
