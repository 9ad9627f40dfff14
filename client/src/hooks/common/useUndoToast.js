import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { undoAction } from '../../database/core/undo.js';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from './useDatabaseMutation.js';

/** Returns `showUndoToast(message, undoToken)`. */
export function useUndoToast() {
  const { t } = useTranslation();
  const { mutate: undo } = useDatabaseMutation(undoAction, {
    onSuccess(isUndone) {
      if (!isUndone) {
        showErrorToast(t('undoExpired'));
      }
    },
  });

  return useCallback(
    (message, undoToken) => {
      showToast({ message, action: { label: t('undo'), onPress: () => undo(undoToken) } });
    },
    [t, undo],
  );
}
