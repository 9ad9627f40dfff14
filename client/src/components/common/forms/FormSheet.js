import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useDiscardGuard } from '../../../hooks/common/forms/useDiscardGuard.js';
import { useSheet } from '../../../hooks/common/sheets/useSheet.js';
import { DirtyListenerContext } from '../../../hooks/common/sheets/useSheetForm.js';
import { IconButton } from '../controls/IconButton.js';
import { DiscardSheet } from '../layout/ConfirmSheet.js';
import { Sheet, SheetTitle } from '../layout/Sheet.js';

/**
 * A sheet that asks before it drops the unsaved input of the `useSheetForm` among its children. The
 * optional `renderActions({ isDirty })` renders buttons beside the title.
 */
export function FormSheet({ isOpen, onClose, title, renderActions, children }) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const discardSheet = useSheet();
  // A tapped reminder or the browser's Back button can remove the screen under the sheet.
  const removalGuard = useDiscardGuard(isOpen && isDirty);
  const requestClose = isDirty ? () => discardSheet.open() : onClose;
  // A tall form with unsaved input covers the backdrop and cannot be dragged away.
  const actions = (
    <View style={styles.actions}>
      {renderActions?.({ isDirty })}
      <IconButton
        icon="close"
        label={t('cancel')}
        color="textSecondary"
        background={null}
        onPress={requestClose}
      />
    </View>
  );
  return (
    <>
      <Sheet isOpen={isOpen} onClose={requestClose} isDraggable={!isDirty} label={title}>
        <SheetTitle title={title} trailing={actions} />
        <DirtyListenerContext value={setIsDirty}>{children}</DirtyListenerContext>
      </Sheet>
      <DiscardSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} onConfirm={onClose} />
      <DiscardSheet {...removalGuard.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.xs, marginRight: -SPACING.sm },
});
