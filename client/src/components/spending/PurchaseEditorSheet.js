import { useTranslation } from 'react-i18next';
import { useUpdatePurchase } from '../../hooks/spending/usePurchaseActions.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { Text } from '../common/Text.js';
import { ItemForm } from '../items/ItemForm.js';

/** `origin` names the purchase's list and buyer, and may be empty. */
export function PurchaseEditorSheet({ purchase, origin, isOpen, onClose }) {
  const { t } = useTranslation('spending');
  const { formatDate } = useSpendingDates();
  const updateMutation = useUpdatePurchase();

  function saveChanges(changes) {
    updateMutation.mutate({ purchaseId: purchase.id, changes }, { onSuccess: onClose });
  }

  return (
    <FormSheet isOpen={isOpen} onClose={onClose} title={t('editTitle')}>
      <Text variant="caption" color="textSecondary">
        {[formatDate(purchase.completedAt), origin].filter(Boolean).join(' · ')}
      </Text>
      <ItemForm
        key={purchase.id}
        item={purchase}
        currency={purchase.currency}
        onSave={saveChanges}
      />
    </FormSheet>
  );
}
