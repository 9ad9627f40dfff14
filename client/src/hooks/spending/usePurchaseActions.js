import { useTranslation } from 'react-i18next';
import { deletePurchase } from '../../database/spending/purchases.js';
import { updatePurchase } from '../../database/spending/updatePurchase.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useUndoToast } from '../common/useUndoToast.js';

export function useUpdatePurchase() {
  return useDatabaseMutation((database, { purchaseId, changes }) =>
    updatePurchase(database, purchaseId, changes),
  );
}

/** Returns a function that deletes a purchase by its id and offers Undo. */
export function usePurchaseDeletion() {
  const { t } = useTranslation('spending');
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(deletePurchase, {
    onSuccess: ({ undoToken }) => showUndoToast(t('deleted'), undoToken, { isDeletion: true }),
  }).mutate;
}
