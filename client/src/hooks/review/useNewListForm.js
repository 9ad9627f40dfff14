import { zodResolver } from '@hookform/resolvers/zod';
import { listNameSchema, listTypeSchema } from '@tallybag/common';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createTextSchema } from '../common/forms/fieldSchemas.js';
import { useSheetForm } from '../common/sheets/useSheetForm.js';

/** The name and type of the list that Review is about to create. */
export function useNewListForm({ list, onSave }) {
  const { t } = useTranslation();
  const schema = z.object({ name: createTextSchema(listNameSchema, { t }), type: listTypeSchema });
  const { control, handleSubmit } = useSheetForm({
    resolver: zodResolver(schema),
    defaultValues: { name: list.name, type: list.type },
  });
  const { field: typeField } = useController({ control, name: 'type' });

  return {
    control,
    type: typeField.value,
    changeType: typeField.onChange,
    submit: handleSubmit((values) => onSave(values)),
  };
}
