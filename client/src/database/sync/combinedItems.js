// Combining a row adds the quantities of its records to the newest and deletes the others. Restoring
// one of those would count its quantity twice, so its unsent edit moves to the combined record.

import { hasWholeAmountPrice, LIMITS, pickFields, RECORD_DEFINITIONS } from '@tallybag/common/core';

import { updateRecord } from '../core/records.js';
import { deleteRows, requireLiveRecord } from '../core/recordTables.js';

const PRICE_FIELDS = [
  'unitPriceMinor',
  'priceBasis',
  'priceUnit',
  'priceCurrency',
  'recalledPriceMinor',
];
const CHECK_FIELDS = ['checkedAt', 'checkCount'];

// No field names the combined record. It is a later one of the product whose quantity has changed.
const COMBINED_ITEMS_SQL = `
  SELECT removed.snapshot, removed.editedAt, items.id AS combinedId, max(items.createdAt)
  FROM removed_items AS removed JOIN items ON items.listId = removed.listId
  WHERE items.normalizedName = snapshot ->> 'normalizedName' AND items.unit IS snapshot ->> 'unit'
    AND lower(items.section) IS lower(snapshot ->> 'section')
    AND items.dueDate IS snapshot ->> 'dueDate' AND items.dueTime IS snapshot ->> 'dueTime'
    AND items.assigneeId IS snapshot ->> 'assigneeId'
    AND items.createdAt > snapshot ->> 'createdAt' AND items.deletedAt IS NULL
    AND items.timestamps ->> 'quantity' > items.timestamps ->> 'createdAt'
  GROUP BY removed.id`;

/** A price that the combination copied has the timestamp of the combined quantity. */
function hasLaterTypedPrice(combined, removed) {
  const { unitPriceMinor, recalledPriceMinor, timestamps } = combined;
  const isTyped = unitPriceMinor !== null && unitPriceMinor !== recalledPriceMinor;
  const pricedAt = Math.max(timestamps.unitPriceMinor, timestamps.recalledPriceMinor);
  const isCopied = pricedAt === timestamps.quantity;
  return isTyped && !isCopied && pricedAt > removed.timestamps.unitPriceMinor;
}

function joinNotes(...notes) {
  const lines = notes.filter(Boolean).flatMap((note) => note.split('\n'));
  return [...new Set(lines)].join('\n') || null;
}

/** Returns the changes that give `combined` the edits of `removed`, or null if they do not fit it. */
function getMovedEdits({ removed, editedAt, combined }) {
  const isEdited = (field) => removed.timestamps[field] >= editedAt;
  const note = isEdited('note') ? joinNotes(combined.note, removed.note) : combined.note;
  const isOwnAmountEdited =
    isEdited('quantity') || (isEdited('unitPriceMinor') && hasWholeAmountPrice(removed));
  if (isOwnAmountEdited || (note ?? '').length > LIMITS.noteLength) {
    return null;
  }
  const keptFields = hasLaterTypedPrice(combined, removed)
    ? [...CHECK_FIELDS, ...PRICE_FIELDS]
    : CHECK_FIELDS;
  const movedFields = RECORD_DEFINITIONS.item.fieldNames.filter(
    (field) => isEdited(field) && !keptFields.includes(field),
  );
  return { ...pickFields(removed, movedFields), note };
}

/** Applies the edits of the removed items that another device combined, and forgets those items. */
export async function moveEditsToCombinedItems(transaction) {
  for (const { snapshot, editedAt, combinedId } of await transaction.getAll(COMBINED_ITEMS_SQL)) {
    const removed = JSON.parse(snapshot);
    const combined = await requireLiveRecord(transaction, 'item', combinedId);
    const changes = getMovedEdits({ removed, editedAt, combined });
    if (changes) {
      await updateRecord(transaction, 'item', combined, changes);
      await deleteRows(transaction, 'removed_items', 'id', [removed.id]);
    }
  }
}
