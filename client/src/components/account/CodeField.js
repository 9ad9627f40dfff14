import { SIGN_IN_CODE_LENGTH } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Input } from '../common/forms/Input.js';
import { Text } from '../common/Text.js';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);
// On Android, 'one-time-code' means a code that arrives by SMS.
const CODE_AUTOFILL_HINT = Platform.select({ android: 'email-otp', default: 'one-time-code' });

/** One input drawn as a box per digit, so that paste, autofill and screen readers see one field. */
export function CodeField({ value, onChangeText, isInvalid }) {
  const { t } = useTranslation('account');
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index) {
    if (isInvalid) {
      return colors.error;
    }
    return isFocused && index === value.length ? colors.primary : colors.cardBorder;
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="headline" isNumeric>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        aria-label={t('signIn.codeLabel', { length: SIGN_IN_CODE_LENGTH })}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: value.length, end: value.length }}
        inputMode="numeric"
        autoComplete={CODE_AUTOFILL_HINT}
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    ...SHADOWS.card,
    flex: 1,
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  // iOS sends no touches, and so offers no Paste, to a view with an opacity of 0.01 or less.
  input: { opacity: 0.011 },
});
