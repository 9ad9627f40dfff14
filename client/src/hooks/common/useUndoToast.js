import { useCallback } from 'react';
import { undoAction, UNDO_WINDOW_MS } from '../../database/core/undo.js';
import { showErrorToast, showToast, useToastStore } from '../../store/useToastStore.js';
import { useDatabaseAction } from './useDatabaseMutation.js';
import { useEventTranslation } from './useEventTranslation.js';

/** Reverts the newest action first. Returns false if any of them could no longer be reverted. */
async function undoActions(database, undoTokens) {
  const results = [];
  for (const undoToken of [...undoTokens].reverse()) {
    results.push(await undoAction(database, undoToken));
  }
  return results.every(Boolean);
}

/** Returns the options of the toast for `deletions`, each of which leaves it when its time ends. */
function createDeletionToast(deletions, { t, undo }) {
  const [oldestDeletion, ...laterDeletions] = deletions;
  const isShared = laterDeletions.length > 0;
  return {
    deletions,
    message: isShared ? t('deletedItems', { count: deletions.length }) : oldestDeletion.message,
    action: { label: t('undo'), onPress: () => undo(deletions.map(({ undoToken }) => undoToken)) },
    expiresAt: oldestDeletion.expiresAt,
    nextToast: isShared ? createDeletionToast(laterDeletions, { t, undo }) : null,
  };
}

/**
 * Returns `showUndoToast(message, undoToken, { isDeletion })`. A deletion joins the deletions of the
 * visible toast, whose Undo then reverts them all.
 */
export function useUndoToast() {
  const t = useEventTranslation();
  const undo = useDatabaseAction(undoActions, {
    onSuccess(isUndone) {
      if (!isUndone) {
        showErrorToast(t('undoExpired'));
      }
    },
  });

  return useCallback(
    (message, undoToken, { isDeletion = false } = {}) => {
      if (!isDeletion) {
        return showToast({
          message,
          action: { label: t('undo'), onPress: () => undo([undoToken]) },
        });
      }
      const deletions = [
        ...(useToastStore.getState().toast?.deletions ?? []),
        { message, undoToken, expiresAt: Date.now() + UNDO_WINDOW_MS },
      ];
      return showToast(createDeletionToast(deletions, { t, undo }));
    },
    [t, undo],
  );
}
