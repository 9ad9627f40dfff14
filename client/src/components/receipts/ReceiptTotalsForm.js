import { storeNameSchema } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import {
  createAmountTextSchema,
  createOptionalTextSchema,
  formatAmountField,
} from '../../hooks/common/forms/fieldSchemas.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useReceiptForm } from '../../hooks/receipts/useReceiptForm.js';
import { Button } from '../common/controls/Button.js';
import { FormField } from '../common/forms/FormField.js';

function describeFields(draft, context) {
  const amountSchema = createAmountTextSchema(context);
  const describePart = (amountMinor) => ({
    schema: amountSchema.transform((value) => value ?? 0),
    text: formatAmountField(amountMinor || null, context),
  });
  return {
    totalMinor: { schema: amountSchema, text: formatAmountField(draft.totalMinor, context) },
    addedTaxMinor: describePart(draft.addedTaxMinor),
    orderDiscountMinor: describePart(draft.orderDiscountMinor),
    storeName: {
      schema: createOptionalTextSchema(storeNameSchema, context),
      text: draft.storeName ?? '',
    },
  };
}

/** Calls `onSave` with the total, tax, discount and store that replace those of `draft`. */
export function ReceiptTotalsForm({ draft, onSave }) {
  const { t } = useTranslation('receipts');
  const partStyle = useIsTextLarge() ? styles.fullWidthPart : styles.part;
  const { getCurrencySymbol } = useFormatters(draft.currency);
  const { control, submit } = useReceiptForm({
    currency: draft.currency,
    describeFields: (context) => describeFields(draft, context),
    onSubmit: onSave,
  });
  const amountProps = {
    control,
    prefix: getCurrencySymbol(),
    inputMode: 'decimal',
    onSubmitEditing: submit,
  };

  return (
    <>
      <FormField
        {...amountProps}
        name="totalMinor"
        label={t('trips:total')}
        textVariant="display"
      />
      <View style={styles.parts}>
        <FormField
          {...amountProps}
          name="addedTaxMinor"
          label={t('totals.tax')}
          style={partStyle}
        />
        <FormField
          {...amountProps}
          name="orderDiscountMinor"
          label={t('totals.discount')}
          style={partStyle}
        />
      </View>
      <FormField
        control={control}
        name="storeName"
        label={t('trips:store.name')}
        autoCapitalize="words"
      />
      <Button label={t('apply')} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  part: { flexGrow: 1, flexBasis: 140 },
  fullWidthPart: { width: '100%' },
});
