import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertFaceValue,
  currencySchema,
  listNameSchema,
  listTypeSchema,
  parseMoney,
} from '@tallybag/common';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createList, updateList } from '../../database/lists/lists.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDefaultCurrency } from './useDefaultCurrency.js';
import { useListCreation } from './useListLimit.js';
import { useLocale } from '../common/useLocale.js';
import { useStableCallback } from '../common/useStableCallback.js';
import { useUndoToast } from '../common/useUndoToast.js';
import {
  createAmountTextSchema,
  createTextSchema,
  formatAmountField,
  pickChangedValues,
} from '../common/forms/fieldSchemas.js';

function createListFormSchema(context) {
  return z.object({
    name: createTextSchema(listNameSchema, context),
    type: listTypeSchema,
    emoji: z.string().nullable(),
    budgetMinor: createAmountTextSchema(context),
    currency: currencySchema,
  });
}

/** The list editor's form: edits `list`, or creates a list without one. */
export function useListForm({ list, onSaved }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const defaultCurrency = useDefaultCurrency();
  const showUndoToast = useUndoToast();
  const [original] = useState(
    list ?? {
      name: '',
      type: 'shopping',
      emoji: null,
      budgetMinor: null,
      currency: defaultCurrency,
    },
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: (values, ...rest) =>
      zodResolver(createListFormSchema({ t, locale, currency: values.currency }))(values, ...rest),
    defaultValues: {
      name: original.name,
      type: original.type,
      emoji: original.emoji,
      budgetMinor: formatAmountField(original.budgetMinor, { locale, currency: original.currency }),
      currency: original.currency,
    },
  });
  const fields = useWatch({ control });
  const changeField = (name, value) => setValue(name, value, { shouldDirty: true });
  const changeType = useStableCallback((type) => changeField('type', type));
  const changeEmoji = useStableCallback((emoji) => changeField('emoji', emoji));

  const createMutation = useListCreation(createList, { onSuccess: onSaved });
  const updateMutation = useDatabaseMutation(
    (database, changes) => updateList(database, list.id, changes),
    {
      onSuccess({ undoToken, ...savedList }, { currency = original.currency }) {
        onSaved(savedList);
        if (currency !== original.currency) {
          showUndoToast(t('lists:editor.currencyChanged', { currency }), undoToken);
        }
      },
    },
  );

  function changeCurrency(currency) {
    const budgetMinor = parseMoney(fields.budgetMinor, { locale, currency: fields.currency });
    if (budgetMinor !== null) {
      const convertedMinor = convertFaceValue(budgetMinor, {
        fromCurrency: fields.currency,
        toCurrency: currency,
      });
      changeField('budgetMinor', formatAmountField(convertedMinor, { locale, currency }));
    }
    changeField('currency', currency);
  }

  function saveList(values) {
    if (!list) {
      createMutation.mutate(values);
      return;
    }
    // A budget is in minor units of the currency on screen, so the two are saved together.
    updateMutation.mutate(pickChangedValues(values, original, ['budgetMinor', 'currency']));
  }

  const isSaving =
    formState.isSubmitting ||
    createMutation.isPending ||
    createMutation.isSuccess ||
    updateMutation.isPending;

  function submitForm() {
    // The keyboard's return key stays enabled while the Save button is not.
    if (!isSaving) {
      handleSubmit(saveList)();
    }
  }

  return {
    control,
    fields,
    isDirty: formState.isDirty,
    isSaving,
    changeType,
    changeEmoji,
    changeCurrency,
    submit: submitForm,
  };
}
