import { insertRecords } from '../core/records.js';
import { selectRecordsByIds } from '../core/recordTables.js';
import { getSharingFields } from '../sharing/sharedHistory.js';
import { convertToFields, convertToItem, selectProductRows } from './itemRows.js';

/**
 * Inserts an open record into `list` for each draft: an object with the fields of an item.
 * Only a record with `addedBy` is new to the other members, so one that continues a row has none.
 */
export async function insertItemRecords(transaction, list, drafts, { addedBy = null } = {}) {
  // Items are ordered by createdAt on every device, so each one needs a later value than the last.
  const { lastCreatedAt } = await transaction.getFirst(
    'SELECT MAX(createdAt) AS lastCreatedAt FROM items WHERE listId = ?',
    [list.id],
  );
  const firstCreatedAt = Math.max(transaction.now, (lastCreatedAt ?? -1) + 1);
  const valuesList = drafts.map((draft, index) => ({
    ...convertToFields(draft, list.currency),
    listId: list.id,
    replacesId: draft.replacesId,
    addedBy,
    createdAt: firstCreatedAt + index,
  }));
  return insertRecords(transaction, 'item', valuesList);
}

function indexByRecordId(rows) {
  return new Map(rows.flatMap((row) => row.recordIds.map((id) => [id, row])));
}

/**
 * A check or a typed quantity combines a row onto its newest record, which Undo of that record's
 * add then removes. This inserts again the rows that those adds had joined.
 */
async function restoreCombinedRows(transaction, list, joins) {
  const ids = joins.flatMap(({ earlierRow, addedRecord }) => [
    ...earlierRow.recordIds,
    addedRecord.id,
  ]);
  const records = await selectRecordsByIds(transaction, 'item', ids);
  const recordsById = new Map(records.map((record) => [record.id, record]));

  function isCombined({ earlierRow, addedRecord }) {
    const record = recordsById.get(addedRecord.id);
    const isAlone = earlierRow.recordIds.every((id) => !recordsById.has(id));
    // Without a newer quantity, the earlier records are gone because another device deleted them.
    return (
      record?.deletedAt === null &&
      isAlone &&
      record.timestamps.quantity > addedRecord.timestamps.quantity
    );
  }

  // A quantity that was typed since the add is kept.
  function getRestoredRow({ earlierRow, joinedRow, addedRecord }) {
    const record = recordsById.get(addedRecord.id);
    return record.quantity === joinedRow.quantity
      ? earlierRow
      : convertToItem(record, list.currency);
  }

  const drafts = joins
    .filter(isCombined)
    .map((join) => ({ ...getRestoredRow(join), replacesId: null }));
  await insertItemRecords(transaction, list, drafts);
}

/**
 * Inserts `drafts`, each with its `normalizedName`, and returns the row that holds each one.
 * `earlierRows` are the rows of `list` that they may join.
 */
export async function insertItems(transaction, list, drafts, earlierRows) {
  const { buyerId: addedBy } = await getSharingFields(transaction, list.id);
  const records = await insertItemRecords(transaction, list, drafts, { addedBy });
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const rowsByRecordId = indexByRecordId(await selectProductRows(transaction, list, drafts));

  const joins = earlierRows.flatMap((earlierRow) => {
    const joinedRow = rowsByRecordId.get(earlierRow.id);
    const addedRecord = recordsById.get(joinedRow?.id);
    return addedRecord ? [{ earlierRow, joinedRow, addedRecord }] : [];
  });
  if (joins.length > 0) {
    const revert = (undoTransaction) => restoreCombinedRows(undoTransaction, list, joins);
    transaction.undoJournal.push({ operation: 'custom', revert });
  }
  return records.map(({ id }) => rowsByRecordId.get(id));
}
