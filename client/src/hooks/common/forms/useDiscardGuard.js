import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheet } from '../sheets/useSheet.js';
import { useUnloadGuard } from './useUnloadGuard.js';

/**
 * Asks before leaving a screen with unsaved input. Spread `sheetProps` on a `DiscardSheet`, and
 * call `allowRemoval` after saving.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const sheet = useSheet();
  const isRemovalAllowed = useRef(false);
  useUnloadGuard(hasUnsavedInput);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      sheet.open(data.action);
    }
  });

  return {
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
    sheetProps: {
      isOpen: sheet.isOpen,
      onClose: sheet.close,
      onConfirm: () => navigation.dispatch(sheet.value),
    },
  };
}
