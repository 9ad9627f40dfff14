import { formatDueDate, formatDueTime } from '@tallybag/common';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useMinute } from '../../hooks/common/useToday.js';
import { useDueLabels } from '../../hooks/tasks/useDueLabels.js';
import { useReminderStore } from '../../store/useReminderStore.js';
import { Chip } from '../common/controls/Chip.js';
import { IconButton } from '../common/controls/IconButton.js';
import { PickerField } from '../common/forms/PickerField.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { RepeatField } from './RepeatField.js';

const DUE_FIELDS = ['dueDate', 'dueTime', 'repeat'];
const DAY_OFFSETS_BY_LABEL_KEY = { 'due.today': 0, 'due.tomorrow': 1, 'editor.nextWeek': 7 };
const ICONS_BY_MODE = { date: 'calendar-outline', time: 'alarm-outline' };

/** The date, and once there is one, the time and the repeat. `form` is from `useItemForm`. */
export function DueFields({ form }) {
  const { t } = useTranslation('tasks');
  const { formatDay, formatTime } = useDueLabels();
  const now = useMinute();
  const [dueDate, dueTime, repeat] = useWatch({ control: form.control, name: DUE_FIELDS });

  return (
    <>
      <DueField
        mode="date"
        value={dueDate}
        defaultValue={formatDueDate(now)}
        formatValue={formatDay}
        onChange={(value) => form.changeField('dueDate', value)}
        onRemove={() => DUE_FIELDS.forEach((name) => form.changeField(name, null))}
      />
      {dueDate ? (
        <>
          <DueField
            mode="time"
            value={dueTime}
            defaultValue={formatDueTime(startOfHour(addHours(now, 1)))}
            formatValue={formatTime}
            onChange={(value) => form.changeField('dueTime', value)}
            onRemove={() => form.changeField('dueTime', null)}
          />
          {dueTime && <ReminderHint />}
          <RepeatField
            dueDate={dueDate}
            repeat={repeat}
            onChange={(value) => form.changeField('repeat', value)}
          />
        </>
      ) : (
        <View style={styles.shortcuts}>
          {Object.entries(DAY_OFFSETS_BY_LABEL_KEY).map(([labelKey, dayOffset]) => (
            <Chip
              key={labelKey}
              label={t(labelKey)}
              color="primary"
              background="primaryContainer"
              onPress={() => form.changeField('dueDate', formatDueDate(addDays(now, dayOffset)))}
            />
          ))}
        </View>
      )}
    </>
  );
}

function DueField({ mode, value, defaultValue, formatValue, onChange, onRemove }) {
  const { t } = useTranslation('tasks', { keyPrefix: `editor.${mode}` });
  const { DatePicker } = useServices();
  const theme = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    // A picker always shows a value, and reports nothing if the user agrees with it.
    onChange(value ?? defaultValue);
    setIsPickerOpen(!isPickerOpen);
  }

  function removeValue() {
    setIsPickerOpen(false);
    onRemove();
  }

  return (
    <>
      <View style={styles.field}>
        <PickerField
          label={t('label')}
          value={value ? formatValue(value) : t('none')}
          leading={<Icon name={ICONS_BY_MODE[mode]} color={value ? 'primary' : 'textSecondary'} />}
          onPress={togglePicker}
          style={styles.picker}
        />
        {value && (
          <IconButton
            icon="close"
            label={t('remove')}
            color="textSecondary"
            background={null}
            onPress={removeValue}
          />
        )}
      </View>
      {isPickerOpen && value && (
        <DatePicker
          mode={mode}
          value={value}
          label={t('pick')}
          theme={theme}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** Says so where a time gives no notification. */
function ReminderHint() {
  const { t } = useTranslation('tasks');
  const { notifications } = useServices();
  const isRefused = useReminderStore(({ isAllowed, canAskAgain }) => !isAllowed && !canAskAgain);
  if (notifications && !isRefused) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" style={styles.hint}>
      {t(notifications ? 'reminders.offHint' : 'reminders.computerHint')}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  picker: { flex: 1 },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  hint: { paddingHorizontal: SPACING.xs },
});
