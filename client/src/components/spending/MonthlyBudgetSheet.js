import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useMonthlyBudgetForm } from '../../hooks/spending/useMonthlyBudget.js';
import { Button } from '../common/controls/Button.js';
import { FormField } from '../common/forms/FormField.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { Text } from '../common/Text.js';

export function MonthlyBudgetSheet({ isOpen, onClose, ...props }) {
  const { t } = useTranslation('spending');
  return (
    <FormSheet isOpen={isOpen} onClose={onClose} title={t('budget.title')}>
      <MonthlyBudgetForm {...props} onSaved={onClose} />
    </FormSheet>
  );
}

function MonthlyBudgetForm({ currency, budgetMinor, onSaved }) {
  const { t } = useTranslation('spending');
  const { getCurrencySymbol } = useFormatters(currency);
  const form = useMonthlyBudgetForm({ currency, budgetMinor, onSaved });
  return (
    <>
      <FormField
        control={form.control}
        name="budgetMinor"
        label={t('budget.field')}
        prefix={getCurrencySymbol()}
        inputMode="decimal"
        textVariant="display"
        onSubmitEditing={form.submit}
      />
      <Text variant="caption" color="textSecondary">
        {t('budget.hint', { currency })}
      </Text>
      <Button label={t('common:save')} onPress={form.submit} />
      {budgetMinor !== null && (
        <Button variant="dangerText" label={t('budget.remove')} onPress={form.removeBudget} />
      )}
    </>
  );
}
