// A row is what the user sees: one item record, or several open ones that `groupItemRows` joins.

import {
  findItemRow,
  findRepeatedItems,
  getListTraits,
  groupItemRows,
  pickFields,
  RECORD_DEFINITIONS,
} from '@tallybag/common/core';

import { RepositoryError } from '../core/errors.js';
import { purgeRecords, updateRecord } from '../core/records.js';
import {
  findLiveRecord,
  JSON_ARRAY_SQL,
  selectRecordsByIds,
  selectRecordValues,
} from '../core/recordTables.js';
import { createPriceFields, readPrice } from './itemPrices.js';

/** Converts an item record, in a list with `currency`, to an item as `groupItemRows` takes it. */
export function convertToItem(record, currency) {
  // Omitting the stored price fields with a rest pattern would make a long list five times slower.
  return { ...record, ...readPrice(record, currency), checked: record.checkedAt !== null };
}

/** Returns the fields that store `item`, which is a row or a draft, in a list with `currency`. */
export function convertToFields(item, currency) {
  return {
    ...pickFields(item, RECORD_DEFINITIONS.item.copiedFields),
    ...createPriceFields(item, currency),
  };
}

/** Returns the rows for `records`, item values of `list` in creation order. */
export function convertToRows(records, list) {
  // A moved item, or one whose list changed its type, may store a section that the list lacks.
  const ignoredFields = getListTraits(list.type).hasSections ? {} : { section: null };
  const items = records.map((record) =>
    Object.assign(convertToItem(record, list.currency), ignoredFields),
  );
  return groupItemRows(items, { listType: list.type });
}

export async function selectItems(reader, list) {
  const condition = 'listId = ? AND deletedAt IS NULL ORDER BY createdAt, id';
  return convertToRows(await selectRecordValues(reader, 'item', condition, [list.id]), list);
}

export async function selectCheckedRows(reader, list) {
  const condition = 'listId = ? AND checkedAt IS NOT NULL AND deletedAt IS NULL';
  const records = await selectRecordValues(reader, 'item', condition, [list.id]);
  return records.map((record) => convertToItem(record, list.currency));
}

/** Returns the rows of `list` for the products of `namedItems`, objects with a `normalizedName`. */
export async function selectProductRows(reader, list, namedItems) {
  // Without the plus sign, SQLite would scan the whole list in the order of its creation index.
  const records = await selectRecordValues(
    reader,
    'item',
    `listId = ? AND normalizedName IN ${JSON_ARRAY_SQL} AND deletedAt IS NULL
     ORDER BY +createdAt, id`,
    [list.id, JSON.stringify(namedItems.map(({ normalizedName }) => normalizedName))],
  );
  return convertToRows(records, list);
}

/** Returns `{ list, row, records }` for the row that holds the record `itemId`, or null. */
export async function findItemGroup(reader, itemId) {
  const record = await findLiveRecord(reader, 'item', itemId);
  const list = record && (await findLiveRecord(reader, 'list', record.listId));
  if (!list) {
    return null;
  }
  const row = findItemRow(await selectProductRows(reader, list, [record]), itemId);
  if (row.recordIds.length === 1) {
    return { list, row, records: [record] };
  }
  const records = await selectRecordsByIds(reader, 'item', row.recordIds);
  records.sort((first, second) => first.createdAt - second.createdAt);
  return { list, row, records };
}

export async function requireItemGroup(reader, itemId) {
  const group = await findItemGroup(reader, itemId);
  if (!group) {
    throw new RepositoryError('not_found', `no item has id ${itemId}`);
  }
  return group;
}

/** Returns the records of a group as items, without those that repeat another one. */
export function getCountedItems({ list, records }) {
  const items = records.map((record) => convertToItem(record, list.currency));
  const repeatedItems = findRepeatedItems(items);
  return items.filter((item) => !repeatedItems.has(item));
}

/**
 * Stores a group's row in its newest record, deletes the others and returns that record. Every
 * device keeps the newest, so two that combine one row cannot delete each other's result.
 */
export async function combineItemGroup(transaction, group) {
  const { list, row, records } = group;
  const newestRecord = records.find(({ id }) => id === row.id);
  if (records.length === 1) {
    return newestRecord;
  }
  // The user sees no change, so Undo has nothing to revert. The others are purged at once, since
  // another device would count them twice if the sum reached it before their deletion.
  const unjournaledTransaction = { ...transaction, undoJournal: [] };
  const otherIds = row.recordIds.filter((id) => id !== row.id);
  await purgeRecords(transaction, 'item', otherIds);
  // A record that holds other adds must not be taken for a repetition, which does not count.
  const holdsOtherAdds = getCountedItems(group).length > 1;
  return updateRecord(unjournaledTransaction, 'item', newestRecord, {
    ...convertToFields(row, list.currency),
    replacesId: holdsOtherAdds ? null : newestRecord.replacesId,
  });
}
