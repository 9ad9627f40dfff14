import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { completeDeletions, UNDO_WINDOW_MS, undoAction } from '../database/undo.js';
import { showErrorToast, showToast } from '../store/useToastStore.js';
import { useDatabaseMutation } from './useDatabaseMutation.js';

/** Returns `showUndoToast(message, undoToken)`. Deletions complete when the toast expires. */
export function useUndoToast() {
  const { t } = useTranslation();
  const { mutate: undo } = useDatabaseMutation(undoAction, {
    onSuccess(isUndone) {
      if (!isUndone) {
        showErrorToast(t('undoExpired'));
      }
    },
  });
  const { mutate: completeExpiredDeletions } = useDatabaseMutation((database) =>
    completeDeletions(database),
  );

  return useCallback(
    (message, undoToken) => {
      showToast({ message, action: { label: t('undo'), onPress: () => undo(undoToken) } });
      setTimeout(completeExpiredDeletions, UNDO_WINDOW_MS);
    },
    [completeExpiredDeletions, t, undo],
  );
}
