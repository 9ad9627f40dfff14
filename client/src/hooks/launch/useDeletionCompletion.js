import { useEffect } from 'react';
import { completeDeletions, UNDO_WINDOW_MS } from '../../database/core/undo.js';
import { useUndoStore } from '../../store/useUndoStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';

// A timer can fire slightly before the clock reaches `undoExpiresAt`.
const TIMER_MARGIN_MS = 100;

/** Makes deletions permanent, and so ready to sync, once the latest Undo has expired. */
export function useDeletionCompletion() {
  const undoToken = useUndoStore((state) => state.undoToken);
  const { mutate } = useDatabaseMutation((database) => completeDeletions(database));

  useEffect(() => {
    if (!undoToken) {
      return undefined;
    }
    const timer = setTimeout(mutate, UNDO_WINDOW_MS + TIMER_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [mutate, undoToken]);
}
