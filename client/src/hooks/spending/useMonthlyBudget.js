import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getMonthlyBudget, setMonthlyBudget } from '../../database/spending/monthlyBudget.js';
import { createAmountTextSchema, formatAmountField } from '../common/forms/fieldSchemas.js';
import { useSheetAutoFocus } from '../common/sheets/useSheetAutoFocus.js';
import { useSheetForm } from '../common/sheets/useSheetForm.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useLocale } from '../common/useLocale.js';

/** Returns the monthly budget in minor units of `currency`, or null. */
export function useMonthlyBudget(currency) {
  const { data: budgetMinor = null } = useDatabaseQuery({
    queryKey: ['monthlyBudget', currency],
    tables: ['preferences'],
    read: (database) => getMonthlyBudget(database, currency),
  });
  return budgetMinor;
}

export function useMonthlyBudgetForm({ currency, budgetMinor, onSaved }) {
  const { t } = useTranslation();
  const context = { t, currency, locale: useLocale() };
  const { control, handleSubmit, setFocus } = useSheetForm({
    resolver: zodResolver(z.object({ budgetMinor: createAmountTextSchema(context) })),
    defaultValues: { budgetMinor: formatAmountField(budgetMinor, context) },
  });
  const { mutate } = useDatabaseMutation(setMonthlyBudget, { onSuccess: onSaved });
  useSheetAutoFocus(setFocus, 'budgetMinor');

  return {
    control,
    submit: handleSubmit((values) => mutate({ currency, ...values })),
    removeBudget: () => mutate({ currency, budgetMinor: null }),
  };
}
