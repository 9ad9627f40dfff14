import { LIMITS } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { Card } from '../common/layout/Card.js';
import { Chip } from '../common/controls/Chip.js';
import { FieldError } from '../common/forms/FieldError.js';
import { Input } from '../common/forms/Input.js';
import { Text } from '../common/Text.js';

/** The input has no `maxLength`, which would silently truncate a long paste. */
export function PasteBox({ text, excessLength, onChangeText, onPaste, onClear }) {
  const { t } = useTranslation('ai');
  const colors = useColors();
  const locale = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = excessLength > 0;
  const counts = {
    length: text.length.toLocaleString(locale),
    excess: excessLength.toLocaleString(locale),
    limit: LIMITS.importTextLength.toLocaleString(locale),
  };

  return (
    <>
      <Card
        style={[
          styles.card,
          isFocused && { borderColor: colors.primary },
          isTooLong && { borderColor: colors.error },
        ]}
      >
        <Input
          aria-label={t('import.label')}
          placeholder={t('import.placeholder')}
          value={text}
          multiline
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <View style={styles.toolbar}>
          <Chip
            label={t('import.paste')}
            icon="clipboard-outline"
            background="surfaceVariant"
            onPress={onPaste}
          />
          {text !== '' && (
            <Chip label={t('import.clear')} background="surfaceVariant" onPress={onClear} />
          )}
          <Text
            accessibilityLabel={t('import.counterLabel', counts)}
            variant={isTooLong ? 'label' : 'caption'}
            color={isTooLong ? 'error' : 'textSecondary'}
            isNumeric
            style={styles.counter}
          >
            {t('import.counter', counts)}
          </Text>
        </View>
      </Card>
      {isTooLong ? (
        <FieldError message={t('import.tooLong', counts)} />
      ) : (
        <View style={styles.toastSpacer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // A fixed basis makes long text scroll inside the input, which keeps the toolbar visible.
  input: {
    flexGrow: 1,
    height: 96,
    padding: SPACING.xs,
    fontFamily: FONTS.medium,
    lineHeight: 26,
    textAlignVertical: 'top',
  },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  toastSpacer: { flexGrow: 1, maxHeight: SPACING.lg },
  counter: { marginLeft: 'auto', paddingRight: SPACING.xs },
});
