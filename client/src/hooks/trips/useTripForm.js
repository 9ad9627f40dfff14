import { zodResolver } from '@hookform/resolvers/zod';
import { storeNameSchema } from '@tallybag/common';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createAmountTextSchema,
  createOptionalTextSchema,
  formatAmountField,
} from '../common/forms/fieldSchemas.js';
import { useSheetForm } from '../common/sheets/useSheetForm.js';
import { useLocale } from '../common/useLocale.js';

/**
 * The total and the store of a trip. The returned `totalMinor` and `storeName` follow the fields, and
 * are null while those are blank or invalid. `onSubmit` receives the same two values.
 */
export function useTripForm({ currency, initialValues, onSubmit }) {
  const { t } = useTranslation();
  const context = { t, currency, locale: useLocale() };
  const schema = z.object({
    totalMinor: createAmountTextSchema(context),
    storeName: createOptionalTextSchema(storeNameSchema, context),
  });
  const { control, handleSubmit, setFocus, setValue } = useSheetForm({
    resolver: zodResolver(schema),
    defaultValues: {
      totalMinor: formatAmountField(initialValues.totalMinor, context),
      storeName: initialValues.storeName ?? '',
    },
  });
  const texts = useWatch({ control });
  const parseField = (name) => schema.shape[name].safeParse(texts[name]).data ?? null;

  return {
    control,
    setFocus,
    totalMinor: parseField('totalMinor'),
    storeName: parseField('storeName'),
    selectStore: (storeName) => setValue('storeName', storeName ?? ''),
    submit: handleSubmit(onSubmit),
  };
}
