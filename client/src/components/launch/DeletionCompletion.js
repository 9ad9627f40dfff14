import { useDeletionCompletion } from '../../hooks/launch/useDeletionCompletion.js';

/** A leaf component, so that the mutation's state changes render nothing else. */
export function DeletionCompletion() {
  useDeletionCompletion();
  return null;
}
