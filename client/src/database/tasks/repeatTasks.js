// Every later occurrence of a repeating task has the first one's id as `replacesId`. Its open
// occurrences are therefore one row, however many devices have checked it while offline.

import { getListTraits, getNextDue, getOriginId } from '@tallybag/common/core';

import { deleteRecords } from '../core/records.js';
import { selectRecords } from '../core/recordTables.js';
import { insertItemRecords } from '../items/insertItems.js';
import { convertToItem } from '../items/itemRows.js';

/** Inserts the occurrence that follows `record`, an item of `list` that has just been checked. */
export async function insertNextOccurrence(transaction, list, record) {
  if (!record.repeat || !record.dueDate || !getListTraits(list.type).hasDueDates) {
    return;
  }
  const draft = {
    ...convertToItem(record, list.currency),
    ...getNextDue(record, transaction.now),
    replacesId: getOriginId(record),
  };
  await insertItemRecords(transaction, list, [draft]);
}

/**
 * Deletes the occurrence that the check of `record` opened, and returns the changes with which
 * `record` reopens. If a later occurrence is done, the task has moved on, and `record` reopens alone.
 */
export async function retractNextOccurrence(transaction, record) {
  if (!record.repeat) {
    return {};
  }
  const occurrences = await selectRecords(
    transaction,
    'item',
    'listId = ? AND replacesId = ? AND deletedAt IS NULL',
    [record.listId, getOriginId(record)],
  );
  const doneOccurrences = occurrences.filter(({ checkedAt }) => checkedAt !== null);
  if (doneOccurrences.some(({ dueDate }) => dueDate > record.dueDate)) {
    return { repeat: null, replacesId: null };
  }
  const openIds = occurrences.filter(({ checkedAt }) => checkedAt === null).map(({ id }) => id);
  await deleteRecords(transaction, 'item', openIds);
  return {};
}

/** Returns the records of the occurrences of `row`, done or open, apart from the row's own. */
export async function selectOtherOccurrences(reader, row) {
  if (!row.repeat) {
    return [];
  }
  const records = await selectRecords(
    reader,
    'item',
    'listId = ? AND ? IN (id, replacesId) AND deletedAt IS NULL',
    [row.listId, getOriginId(row)],
  );
  return records.filter(({ id, repeat }) => repeat && !row.recordIds.includes(id));
}
