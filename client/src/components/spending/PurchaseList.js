import { formatItemName } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { usePurchaseDeletion } from '../../hooks/spending/usePurchaseActions.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';
import { SectionedList } from '../common/layout/SectionedList.js';
import { PurchaseEditorSheet } from './PurchaseEditorSheet.js';
import { PurchaseRow } from './PurchaseRow.js';

/** A `SectionedList` of purchases to edit or delete. `describeOrigin(purchase)` may return ''. */
export function PurchaseList({ describeOrigin, ...listProps }) {
  const { t } = useTranslation('spending');
  const { formatDate } = useSpendingDates();
  const deletePurchase = usePurchaseDeletion();
  const deleteSheet = useSheet();
  const editorSheet = useSheet();

  return (
    <>
      <SectionedList
        {...listProps}
        getValueKey={(purchase) => purchase.id}
        renderValue={(purchase) => (
          <PurchaseRow
            purchase={purchase}
            origin={describeOrigin(purchase)}
            onEdit={editorSheet.open}
            onDelete={deleteSheet.open}
          />
        )}
      />
      {editorSheet.value && (
        <PurchaseEditorSheet
          purchase={editorSheet.value}
          origin={describeOrigin(editorSheet.value)}
          isOpen={editorSheet.isOpen}
          onClose={editorSheet.close}
        />
      )}
      {deleteSheet.value && (
        <ConfirmSheet
          isOpen={deleteSheet.isOpen}
          onClose={deleteSheet.close}
          onConfirm={() => deletePurchase(deleteSheet.value.id)}
          emoji="🧾"
          title={t('deleteTitle')}
          message={t('deleteMessage', {
            context: deleteSheet.value.sharedListId === null ? undefined : 'shared',
            name: formatItemName(deleteSheet.value.name),
            date: formatDate(deleteSheet.value.completedAt),
          })}
          confirmLabel={t('deleteConfirm')}
          isDestructive
        />
      )}
    </>
  );
}
