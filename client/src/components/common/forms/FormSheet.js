import { useState } from 'react';
import { useSheet } from '../../../hooks/common/sheets/useSheet.js';
import { DirtyListenerContext } from '../../../hooks/common/sheets/useSheetForm.js';
import { DiscardSheet } from '../layout/ConfirmSheet.js';
import { Sheet, SheetTitle } from '../layout/Sheet.js';

/**
 * A sheet that asks before it drops the unsaved input of the `useSheetForm` among its children. The
 * optional `renderActions({ isDirty })` renders buttons beside the title.
 */
export function FormSheet({ isOpen, onClose, title, renderActions, children }) {
  const [isDirty, setIsDirty] = useState(false);
  const discardSheet = useSheet();
  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isDirty ? () => discardSheet.open() : onClose}
        isDraggable={!isDirty}
        label={title}
      >
        <SheetTitle title={title} trailing={renderActions?.({ isDirty })} />
        <DirtyListenerContext value={setIsDirty}>{children}</DirtyListenerContext>
      </Sheet>
      <DiscardSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} onConfirm={onClose} />
    </>
  );
}
