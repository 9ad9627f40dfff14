import { getDecimalSeparator, PAD_FIELDS } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useLocale } from '../../hooks/common/useLocale.js';
import { PressableSurface } from '../common/controls/PressableSurface.js';
import { Text } from '../common/Text.js';

/** The numbers of a weight or a deal. The keypad types into the selected one. */
export function PricePadFields({ pad }) {
  const { t } = useTranslation('calculator');
  const colors = useColors();
  const decimalSeparator = getDecimalSeparator(useLocale());

  function renderField(field) {
    const label = t(`pad.fields.${pad.mode}.${field}`, { unit: pad.weightUnit });
    const value = (pad.texts[field] || '0').replace('.', decimalSeparator);
    const isSelected = field === pad.field;
    return (
      <PressableSurface
        key={field}
        role="radio"
        aria-label={`${label}, ${value}`}
        aria-checked={isSelected}
        background={isSelected ? 'primaryContainer' : null}
        onPress={() => pad.selectField(field)}
        style={[styles.field, { borderColor: isSelected ? colors.primary : colors.outline }]}
      >
        <Text variant="caption" color={isSelected ? 'primary' : 'textSecondary'}>
          {label}
        </Text>
        <Text variant="title" color={pad.texts[field] ? 'text' : 'textSecondary'} isNumeric>
          {value}
        </Text>
      </PressableSurface>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('pad.fieldGroup')} style={styles.fields}>
      {PAD_FIELDS[pad.mode].map(renderField)}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
