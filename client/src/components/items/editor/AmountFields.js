import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { IconButton } from '../../common/controls/IconButton.js';
import { FormField } from '../../common/forms/FormField.js';

/** The quantity and unit of `form`, which is from `useItemForm`. */
export function AmountFields({ form }) {
  const { t } = useTranslation('items');
  const { control, stepQuantity, submit } = form;
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.line}>
      <FormField
        control={control}
        name="quantity"
        label={t('editor.quantity')}
        inputMode="decimal"
        selectTextOnFocus
        isCentered
        leading={
          <IconButton
            icon="remove"
            label={t('editor.decrease')}
            color="primary"
            onPress={() => stepQuantity(-1)}
          />
        }
        trailing={
          <IconButton
            icon="add"
            label={t('editor.increase')}
            color="primary"
            onPress={() => stepQuantity(1)}
          />
        }
        onChangeText={form.handleQuantityText}
        onSubmitEditing={submit}
        style={isTextLarge ? styles.fullWidthField : styles.wideField}
        frameStyle={styles.stepper}
      />
      <FormField
        control={control}
        name="unit"
        label={t('editor.unit')}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={form.handleUnitText}
        onSubmitEditing={submit}
        style={styles.narrowField}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fullWidthField: { width: '100%' },
  wideField: { flexGrow: 1, flexBasis: 190 },
  narrowField: { flexGrow: 1, flexBasis: 96 },
  stepper: { paddingHorizontal: SPACING.xs },
});
