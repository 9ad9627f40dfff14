import { useState } from 'react';
import { useSheet } from '../../hooks/useSheet.js';
import { DiscardSheet } from '../common/ConfirmSheet.js';
import { Sheet, SheetTitle } from '../common/Sheet.js';

/** A sheet around `renderForm({ onDirtyChange })` that asks before it drops unsaved input. */
export function FormSheet({ isOpen, onClose, title, renderForm }) {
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
        <SheetTitle title={title} />
        {renderForm({ onDirtyChange: setIsDirty })}
      </Sheet>
      <DiscardSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} onConfirm={onClose} />
    </>
  );
}
