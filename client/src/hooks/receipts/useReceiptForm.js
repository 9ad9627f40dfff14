import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLocale } from '../common/useLocale.js';

/**
 * A form of the receipt's sheets. `describeFields({ t, locale, currency })` returns the `schema` and
 * the initial `text` of each field by its name.
 */
export function useReceiptForm({ currency, describeFields, onDirtyChange, onSubmit }) {
  const { t } = useTranslation('receipts');
  const fields = Object.entries(describeFields({ t, locale: useLocale(), currency }));
  const mapFields = (property) =>
    Object.fromEntries(fields.map(([name, field]) => [name, field[property]]));
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(z.object(mapFields('schema'))),
    defaultValues: mapFields('text'),
  });

  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return { control, setFocus, submit: handleSubmit(onSubmit) };
}
