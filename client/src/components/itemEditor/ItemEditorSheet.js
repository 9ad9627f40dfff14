import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveItem, useUpdateItem } from '../../hooks/useItemActions.js';
import { useListSummaries } from '../../hooks/useLists.js';
import { useSheet } from '../../hooks/useSheet.js';
import { DiscardSheet } from '../common/ConfirmSheet.js';
import { IconButton } from '../common/IconButton.js';
import { Sheet, SheetTitle } from '../common/Sheet.js';
import { ListPickerSheet } from '../lists/ListPickerSheet.js';
import { ItemForm } from './ItemForm.js';

export function ItemEditorSheet({ list, item, isOpen, onClose, onDelete }) {
  const { t } = useTranslation('items');
  const [isDirty, setIsDirty] = useState(false);
  const discardSheet = useSheet();
  const moveSheet = useSheet();
  const update = useUpdateItem();
  const moveItem = useMoveItem();
  const otherLists = (useListSummaries() ?? []).filter(({ id }) => id !== list.id);

  if (!item) {
    return null;
  }

  function deleteItem() {
    onClose();
    onDelete(item);
  }

  function moveToList(targetList) {
    onClose();
    moveItem({ item, targetList });
  }

  // Moving would drop unsaved edits, and only open items move.
  const canMove = otherLists.length > 0 && !item.checked && !isDirty;
  const actions = (
    <>
      {canMove && (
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
        label={t('editor.delete')}
        color="error"
        background={null}
        onPress={deleteItem}
      />
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isDirty ? () => discardSheet.open() : onClose}
        isDraggable={!isDirty}
        label={t('editor.title')}
      >
        <SheetTitle title={t('editor.title')} trailing={actions} />
        <ItemForm
          item={item}
          currency={list.currency}
          onDirtyChange={setIsDirty}
          onSave={(changes) => update.mutate({ itemId: item.id, changes }, { onSuccess: onClose })}
        />
      </Sheet>
      <DiscardSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} onConfirm={onClose} />
      <ListPickerSheet
        isOpen={moveSheet.isOpen}
        onClose={moveSheet.close}
        title={t('editor.moveTitle')}
        lists={otherLists}
        onSelect={moveToList}
      />
    </>
  );
}
