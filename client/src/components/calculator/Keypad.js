import { getDecimalSeparator } from '@tallybag/common';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useBrowserKeys } from '../../hooks/common/useBrowserKeys.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { useStableCallback } from '../../hooks/common/useStableCallback.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { PressableSurface } from '../common/controls/PressableSurface.js';

export const DIGIT_KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

export const CALCULATOR_KEY_ROWS = [
  ['clear', '%', 'backspace', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['00', '0', '.', '='],
];
const OPERATOR_KEYS = CALCULATOR_KEY_ROWS.map((keys) => keys.at(-1));

const KEY_NAMES = {
  clear: 'clear',
  backspace: 'backspace',
  '%': 'percent',
  '÷': 'divide',
  '×': 'multiply',
  '−': 'subtract',
  '+': 'add',
  '=': 'equals',
  '.': 'decimal',
};

const KEYBOARD_ALIASES = {
  Backspace: 'backspace',
  Delete: 'clear',
  '/': '÷',
  '*': '×',
  '-': '−',
  ',': '.',
};

export function Keypad({ keyRows, onPressKey, onSubmit }) {
  const { t } = useTranslation('calculator');
  const symbols = { clear: 'C', '.': getDecimalSeparator(useLocale()) };
  const pressKey = useStableCallback(onPressKey);
  const keypadRef = useRef(null);

  useBrowserKeys((event) => {
    // A sheet is inert while it closes, or while another one covers it.
    if (keypadRef.current.closest('[inert]')) {
      return;
    }
    const key = KEYBOARD_ALIASES[event.key] ?? event.key;
    if (keyRows.flat().includes(key) && !event.ctrlKey && !event.metaKey) {
      event.preventDefault();
      // Moving focus off the last clicked control lets Enter apply instead of pressing it again.
      document.activeElement.blur();
      onPressKey(key);
    } else if (key === 'Enter' && event.target === document.body) {
      onSubmit();
    }
  });

  return (
    <View ref={keypadRef} style={styles.keypad}>
      {keyRows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Key
              key={key}
              value={key}
              symbol={symbols[key] ?? key}
              label={KEY_NAMES[key] ? t(`keys.${KEY_NAMES[key]}`) : key}
              onPress={pressKey}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const Key = memo(function Key({ value, symbol, label, onPress }) {
  const isOperator = OPERATOR_KEYS.includes(value);
  const color = isOperator ? 'primary' : 'text';
  return (
    <PressableSurface
      aria-label={label}
      onPress={() => onPress(value)}
      color={color}
      background={isOperator ? 'primaryContainer' : 'surfaceVariant'}
      style={styles.key}
    >
      {value === 'backspace' ? (
        <Icon name="backspace-outline" size={24} color="text" />
      ) : (
        <Text variant="headline" color={color}>
          {symbol}
        </Text>
      )}
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
