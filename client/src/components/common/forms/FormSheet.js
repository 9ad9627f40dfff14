import { useState } from 'react';
import { useDiscardGuard } from '../../../hooks/common/forms/useDiscardGuard.js';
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
  // A tapped reminder, or a browser's Back that cannot be cancelled, can remove the screen under the sheet.
  const removalGuard = useDiscardGuard(isOpen && isDirty);
  const requestClose = isDirty ? () => discardSheet.open() : onClose;
  return (
    <>
      <Sheet isOpen={isOpen} onClose={requestClose} isDraggable={!isDirty} label={title}>
        <SheetTitle title={title} actions={renderActions?.({ isDirty })} onClose={requestClose} />
        <DirtyListenerContext value={setIsDirty}>{children}</DirtyListenerContext>
      </Sheet>
      <DiscardSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} onConfirm={onClose} />
      <DiscardSheet {...removalGuard.sheetProps} />
    </>
  );
}
