import { formatItemName, showsMoney } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { useFollowedRow } from '../../hooks/items/useFollowedRow.js';
import { useMoveItem, useRestoreItem, useSaveItem } from '../../hooks/items/useItemActions.js';
import { useListSummaries } from '../../hooks/lists/useLists.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useListMembers } from '../../hooks/sharing/useListMembers.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { IconButton } from '../common/controls/IconButton.js';
import { ConfirmSheet } from '../common/layout/ConfirmSheet.js';
import { ListPickerSheet } from '../lists/ListPickerSheet.js';
import { ItemForm } from './ItemForm.js';

export function ItemEditorSheet({ list, items, item, isOpen, onClose, onDelete }) {
  const { t } = useTranslation('items');
  const currentRow = useFollowedRow(items, item?.id) ?? item;
  const moveSheet = useSheet();
  const restoreSheet = useSheet();
  const saveMutation = useSaveItem({ onMissing: restoreSheet.open });
  const restoreMutation = useRestoreItem();
  const moveItem = useMoveItem();
  const members = useListMembers(list.id);
  const otherLists = (useListSummaries() ?? []).filter(({ id }) => id !== list.id);

  if (!item) {
    return null;
  }

  function deleteItem() {
    onClose();
    onDelete(currentRow);
  }

  function moveItemToList(targetList) {
    onClose();
    moveItem({ item: currentRow, targetList });
  }

  function restoreItem() {
    restoreMutation.mutate({ item, changes: restoreSheet.value }, { onSuccess: onClose });
  }

  const restoreValues = { count: 1, names: formatItemName(item.name) };
  const canMove = otherLists.length > 0 && !currentRow.checked;
  // Moving would drop unsaved edits.
  const renderActions = ({ isDirty }) => (
    <>
      {canMove && !isDirty && (
        <IconButton
          icon="arrow-redo-outline"
          label={t('editor.move')}
          color="textSecondary"
          background={null}
          onPress={() => moveSheet.open()}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={t('editor.delete', { context: list.type })}
        color="error"
        background={null}
        onPress={deleteItem}
      />
    </>
  );

  return (
    <>
      <FormSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('editor.title', { context: list.type })}
        renderActions={renderActions}
      >
        <ItemForm
          item={item}
          listType={list.type}
          listItems={items}
          members={members}
          sectionOrder={list.sectionOrder}
          hasPrices={showsMoney(list, items)}
          currency={list.currency}
          onSave={(changes) =>
            saveMutation.mutate({ itemId: currentRow.id, changes }, { onSuccess: onClose })
          }
        />
      </FormSheet>
      <ConfirmSheet
        isOpen={restoreSheet.isOpen}
        onClose={restoreSheet.close}
        onConfirm={restoreItem}
        emoji="🗑️"
        title={t('sync:removed.title', restoreValues)}
        message={t('sync:removed.message', restoreValues)}
        confirmLabel={t('sync:removed.restore', restoreValues)}
      />
      <ListPickerSheet
        isOpen={moveSheet.isOpen}
        onClose={moveSheet.close}
        title={t('editor.moveTitle')}
        lists={otherLists}
        onSelect={moveItemToList}
      />
    </>
  );
}
