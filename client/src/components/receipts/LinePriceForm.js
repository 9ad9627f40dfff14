import { formatQuantity } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import {
  createAmountTextSchema,
  createQuantityTextSchema,
  formatAmountField,
} from '../../hooks/common/forms/fieldSchemas.js';
import { useSheetAutoFocus } from '../../hooks/common/sheets/useSheetAutoFocus.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { getLineAmount } from '../../hooks/receipts/receiptDraft.js';
import { useReceiptForm } from '../../hooks/receipts/useReceiptForm.js';
import { Button } from '../common/controls/Button.js';
import { FormField } from '../common/forms/FormField.js';

/** Calls `onSave` with the changes of `editLine`. */
export function LinePriceForm({ draft, line, onSave }) {
  const { t } = useTranslation('receipts');
  const { getCurrencySymbol } = useFormatters(draft.currency);
  const amount = getLineAmount(draft, line);
  const form = useReceiptForm({
    currency: draft.currency,
    describeFields: (context) => ({
      amountMinor: {
        schema: createAmountTextSchema(context).refine(
          (amountMinor) => amountMinor !== null,
          t('price.required'),
        ),
        text: formatAmountField(line.amountMinor, context),
      },
      quantity: {
        schema: createQuantityTextSchema(context),
        text: formatQuantity(amount.quantity, context),
      },
    }),
    onSubmit({ amountMinor, quantity }) {
      const typedAmount = { quantity, unit: amount.unit, isAmountTyped: true };
      onSave({ amountMinor, ...(quantity !== amount.quantity && typedAmount) });
    },
  });
  useSheetAutoFocus(form.setFocus, 'amountMinor');

  return (
    <>
      <FormField
        control={form.control}
        name="amountMinor"
        label={t('price.amount')}
        prefix={getCurrencySymbol()}
        inputMode="decimal"
        textVariant="display"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <FormField
        control={form.control}
        name="quantity"
        label={amount.unit ? t('price.measure', { unit: amount.unit }) : t('price.quantity')}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <Button label={t('apply')} onPress={form.submit} />
    </>
  );
}
