import {
  NO_SUBJECT,
  readPreference,
  readPreferences,
  writePreference,
} from '../core/preferences.js';
import { writeUndoable } from '../core/undo.js';

/** Returns `{ normalizedName, dismissedAt }` for each hidden item. */
export async function readRestockDismissals(reader) {
  const dismissals = await readPreferences(reader, 'restockDismissal');
  return [...dismissals].map(([normalizedName, dismissedAt]) => ({ normalizedName, dismissedAt }));
}

/** Hides an item from Restock until it is next bought. */
export function dismissRestockItem(database, normalizedName) {
  return writeUndoable(database, (transaction) =>
    writePreference(transaction, 'restockDismissal', normalizedName, transaction.now),
  );
}

export function readRestockTargetId(reader) {
  return readPreference(reader, 'restockTarget');
}

export function setRestockTarget(database, listId) {
  return database.write((transaction) =>
    writePreference(transaction, 'restockTarget', NO_SUBJECT, listId),
  );
}
