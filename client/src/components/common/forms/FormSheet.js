import { useState } from 'react';
import { useSheet } from '../../../hooks/common/sheets/useSheet.js';
import { DiscardSheet } from '../layout/ConfirmSheet.js';
import { Sheet, SheetTitle } from '../layout/Sheet.js';

/**
 * A sheet around `renderForm({ onDirtyChange })` that asks before it drops unsaved input. The
 * optional `renderActions({ isDirty })` renders buttons beside the title.
 */
export function FormSheet({ isOpen, onClose, title, renderActions, renderForm }) {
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
        {renderForm({ onDirtyChange: setIsDirty })}
      </Sheet>
      <DiscardSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} onConfirm={onClose} />
    </>
  );
}
