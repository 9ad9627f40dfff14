import { zodResolver } from '@hookform/resolvers/zod';
import { isSameSection, LIMITS, sectionSchema } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createTextSchema } from '../common/forms/fieldSchemas.js';
import { useSheetAutoFocus } from '../common/sheets/useSheetAutoFocus.js';
import { useSheetForm } from '../common/sheets/useSheetForm.js';

function createNewNameSchema(names, { t }) {
  return createTextSchema(sectionSchema, { t })
    .refine((name) => !names.some((other) => isSameSection(other, name)), t('nameTaken'))
    .refine(() => names.length < LIMITS.sectionCount, t('tooMany', { limit: LIMITS.sectionCount }));
}

/** The form for the new name of the section `name`, or with null for one to add to `names`. */
export function useSectionForm({ name, names, onSave }) {
  const { t } = useTranslation('sections');
  const nameSchema =
    name === null ? createNewNameSchema(names, { t }) : createTextSchema(sectionSchema, { t });
  const { control, handleSubmit, setFocus } = useSheetForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: name ?? '' },
  });
  useSheetAutoFocus(setFocus, 'name');

  return { control, submit: handleSubmit((values) => onSave(values.name)) };
}
