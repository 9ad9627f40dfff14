// Each picker takes `mode`, 'date' or 'time', and a `value` as in `dueDate` or `dueTime`. It passes
// a new one to `onChange`, and calls `onClose` when the user has finished.

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDueDate, formatDueTime, getDueInstant } from '@tallybag/common/core';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };
const DAY_WITHOUT_CLOCK_CHANGE = '2025-01-15';
const NOON = '12:00';

function convertToDate(mode, value) {
  return mode === 'date'
    ? getDueInstant({ dueDate: value, dueTime: NOON })
    : getDueInstant({ dueDate: DAY_WITHOUT_CLOCK_CHANGE, dueTime: value });
}

function convertToValue(mode, date) {
  return mode === 'date' ? formatDueDate(date) : formatDueTime(date);
}

/** A calendar or a wheel in the layout. */
export function IosDatePicker({ mode, value, label, theme, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      display={IOS_DISPLAYS[mode]}
      value={convertToDate(mode, value)}
      accessibilityLabel={label}
      accentColor={theme.colors.primary}
      themeVariant={theme.dark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(convertToValue(mode, date))}
      style={styles.centered}
    />
  );
}

/** A dialog. The library's component would open it again on every render. */
export function AndroidDatePicker({ mode, value, onChange, onClose }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: convertToDate(mode, value),
      onValueChange(event, date) {
        onChange(convertToValue(mode, date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
});
