import { zodResolver } from '@hookform/resolvers/zod';
import { itemNameSchema, parseQuickAdd } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseAiEntries } from '../../services/api/parseAiEntries.js';
import { createTextSchema } from '../common/forms/fieldSchemas.js';
import { useSheetAutoFocus } from '../common/sheets/useSheetAutoFocus.js';
import { useSheetForm } from '../common/sheets/useSheetForm.js';
import { useLocale } from '../common/useLocale.js';

/** A field that is read as quick add reads it for `list`. `onSave` receives its entries. */
export function useTypedRowForm({ list: { type: listType, currency }, onSave }) {
  const { t } = useTranslation('ai');
  const locale = useLocale();

  function parseEntries(text, context) {
    const typedEntries = parseQuickAdd(text, { listType, locale, currency });
    const entries = parseAiEntries(typedEntries);
    if (entries.length === 0 || entries.length < typedEntries.length) {
      context.addIssue({ code: 'custom', message: t('review.addRowInvalid') });
    }
    return entries;
  }

  const textSchema = createTextSchema(itemNameSchema, { t });
  const { control, handleSubmit, formState, setFocus } = useSheetForm({
    resolver: zodResolver(z.object({ entries: textSchema.transform(parseEntries) })),
    defaultValues: { entries: '' },
  });
  const { isSubmitSuccessful } = formState;
  useSheetAutoFocus(setFocus, 'entries');

  // The sheet still takes taps while it closes.
  const submit = handleSubmit(({ entries }) => !isSubmitSuccessful && onSave(entries));
  return { control, submit };
}
