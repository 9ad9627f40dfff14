import { zodResolver } from '@hookform/resolvers/zod';
import { isSameSection, LIMITS, sectionSchema } from '@tallybag/common';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createTextSchema } from '../../hooks/common/forms/fieldSchemas.js';
import { useSheetAutoFocus } from '../../hooks/common/sheets/useSheetAutoFocus.js';
import { Button } from '../common/controls/Button.js';
import { FormField } from '../common/forms/FormField.js';

function createNewNameSchema(names, { t }) {
  return createTextSchema(sectionSchema, { t })
    .refine((name) => !names.some((other) => isSameSection(other, name)), t('nameTaken'))
    .refine(() => names.length < LIMITS.sectionCount, t('tooMany', { limit: LIMITS.sectionCount }));
}

/** Asks for the new name of the section `name`, or with null for one to add to `names`. */
export function SectionForm({ name, names, onDirtyChange, onSave }) {
  const { t } = useTranslation('sections');
  const nameSchema =
    name === null ? createNewNameSchema(names, { t }) : createTextSchema(sectionSchema, { t });
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: name ?? '' },
  });
  const { isDirty } = formState;
  const submit = handleSubmit((values) => onSave(values.name));
  useSheetAutoFocus(setFocus, 'name');

  useEffect(() => {
    onDirtyChange(isDirty);
  }, [isDirty, onDirtyChange]);

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('placeholder')}
        onSubmitEditing={submit}
      />
      <Button label={t('common:save')} onPress={submit} />
    </>
  );
}
