import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSheetForm } from '../common/sheets/useSheetForm.js';
import { useLocale } from '../common/useLocale.js';

/**
 * A form of the receipt's sheets. `describeFields({ t, locale, currency })` returns the `schema` and
 * the initial `text` of each field by its name.
 */
export function useReceiptForm({ currency, describeFields, onSubmit }) {
  const { t } = useTranslation('receipts');
  const fields = Object.entries(describeFields({ t, locale: useLocale(), currency }));
  const mapFields = (property) =>
    Object.fromEntries(fields.map(([name, field]) => [name, field[property]]));
  const { control, handleSubmit, setFocus } = useSheetForm({
    resolver: zodResolver(z.object(mapFields('schema'))),
    defaultValues: mapFields('text'),
  });

  return { control, setFocus, submit: handleSubmit(onSubmit) };
}
