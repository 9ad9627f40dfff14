import { updateRecords } from '../core/records.js';
import { selectRecords } from '../core/recordTables.js';

/**
 * Call after the last page of a pull. Undoing "Uncheck all" writes a row's check again, which can win
 * over another device's retraction of that check. Its purchase is gone, so the row is unchecked.
 */
export async function uncheckRetractedChecks(transaction) {
  const records = await selectRecords(transaction, 'item', 'checkedAt = retractedCheckedAt');
  // With the time of the pull, this could override a new check that has not arrived yet.
  const updates = records.map((record) => ({
    record,
    changes: { checkedAt: null },
    editedAt: record.updatedAt,
  }));
  await updateRecords(transaction, 'item', updates);
}
