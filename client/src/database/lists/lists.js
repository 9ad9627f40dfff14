import {
  LIMITS,
  LIST_CONTENT_TYPES,
  RECORD_DEFINITIONS,
  omitEarlierOccurrences,
  sumDifferences,
} from '@tallybag/common/core';

import { addEntries } from '../items/addItems.js';
import { clearOldCheckedItems, convertAmount, convertListPrices } from './currencyChange.js';
import { ListLimitError, RepositoryError } from '../core/errors.js';
import { insertItemRecords } from '../items/insertItems.js';
import { selectItems } from '../items/itemRows.js';
import { selectRowTrips } from '../trips/listTrips.js';
import { readItemSummaries } from './itemSummaries.js';
import {
  deleteRecord,
  deleteRecords,
  insertRecord,
  updateRecord,
  updateRecords,
} from '../core/records.js';
import {
  findLiveRecord,
  requireLiveRecord,
  saveRecords,
  selectRecordIds,
  selectRecords,
} from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

const HOME_POSITION_SQL = 'COALESCE(homePosition, sortOrder)';

const listChangesSchema = RECORD_DEFINITIONS.list.inputSchema.partial();
const newListSchema = listChangesSchema.required({ name: true, type: true, currency: true });

function convertToList(record) {
  const { timestamps, pendingVersion, deletedAt, undoExpiresAt, homePosition, ...list } = record;
  return list;
}

function selectHomeLists(reader) {
  const condition = `deletedAt IS NULL ORDER BY ${HOME_POSITION_SQL}, createdAt, id`;
  return selectRecords(reader, 'list', condition);
}

/** Returns every list in Home order, with the counts and totals of its rows. */
export function listListSummaries(database) {
  return database.read(async (reader) => {
    const [records, getSummary] = await Promise.all([
      selectHomeLists(reader),
      readItemSummaries(reader),
    ]);
    return records.map((record) => ({ ...convertToList(record), ...getSummary(record) }));
  });
}

export async function getList(database, listId) {
  const record = await database.read((reader) => findLiveRecord(reader, 'list', listId));
  return record && convertToList(record);
}

/** Like `getList`, with its `rowTrips` and the `tripDifferenceMinor` for `calculateListTotals`. */
export function getListWithTrips(database, listId) {
  return database.read(async (reader) => {
    const record = await findLiveRecord(reader, 'list', listId);
    if (!record) {
      return null;
    }
    const rowTrips = await selectRowTrips(reader, record);
    return { ...convertToList(record), rowTrips, tripDifferenceMinor: sumDifferences(rowTrips) };
  });
}

async function isBelowListLimit(reader, { isPro }) {
  if (isPro) {
    return true;
  }
  const { listCount } = await reader.getFirst(
    `SELECT COUNT(*) AS listCount FROM lists WHERE role = 'owner' AND deletedAt IS NULL`,
  );
  return listCount < LIMITS.freeListCount;
}

export function canCreateList(database, { isPro }) {
  return database.read((reader) => isBelowListLimit(reader, { isPro }));
}

async function insertList(transaction, fields, { isPro }) {
  const values = newListSchema.parse(fields);
  if (!(await isBelowListLimit(transaction, { isPro }))) {
    throw new ListLimitError();
  }
  const { sortOrder } = await transaction.getFirst(
    `SELECT COALESCE(MAX(${HOME_POSITION_SQL}) + 1, 0) AS sortOrder FROM lists`,
  );
  const record = await insertRecord(transaction, 'list', {
    ...values,
    sortOrder,
    createdAt: transaction.now,
  });
  return convertToList(record);
}

export function createList(database, fields, { isPro }) {
  return database.write((transaction) => insertList(transaction, fields, { isPro }));
}

export function createListWithItems(database, fields, entries, { isPro }) {
  return database.write(async (transaction) => {
    const list = await insertList(transaction, fields, { isPro });
    await addEntries(transaction, list, entries);
    return list;
  });
}

/** Creates an owned copy of a list under `name`, with every item open. */
export function duplicateList(database, listId, { name }, { isPro }) {
  return database.write(async (transaction) => {
    const original = await requireLiveRecord(transaction, 'list', listId);
    const copy = await insertList(transaction, { ...original, name }, { isPro });
    const rows = await selectItems(transaction, original);
    const drafts = omitEarlierOccurrences(rows).map((row) => ({ ...row, replacesId: null }));
    await insertItemRecords(transaction, copy, drafts);
    return copy;
  });
}

/**
 * Returns the list with an `undoToken`. A new currency keeps the face value of every price, and of
 * the budget unless one is given.
 */
export function updateList(database, listId, changes) {
  return writeUndoable(database, async (transaction) => {
    const values = listChangesSchema.parse(changes);
    const record = await requireLiveRecord(transaction, 'list', listId);
    if (values.currency !== undefined && values.currency !== record.currency) {
      const currencies = { fromCurrency: record.currency, toCurrency: values.currency };
      await clearOldCheckedItems(transaction, listId);
      await convertListPrices(transaction, listId, currencies);
      if (values.budgetMinor === undefined) {
        values.budgetMinor = convertAmount(record.budgetMinor, currencies);
      }
    }
    return convertToList(await updateRecord(transaction, 'list', record, values));
  });
}

export function deleteList(database, listId) {
  return writeUndoable(database, async (transaction) => {
    const record = await requireLiveRecord(transaction, 'list', listId);
    if (record.role !== 'owner') {
      throw new RepositoryError('owner_only', `list ${listId} can be deleted only by its owner`);
    }
    await deleteRecord(transaction, 'list', listId);
    for (const type of LIST_CONTENT_TYPES) {
      const condition = 'listId = ? AND deletedAt IS NULL';
      const ids = await selectRecordIds(transaction, type, condition, [listId]);
      await deleteRecords(transaction, type, ids);
    }
  });
}

/**
 * Puts the lists of `listIds` first on Home, in that order. The position of a joined list is
 * local, because its `sortOrder` belongs to the owner.
 */
export function reorderLists(database, listIds) {
  return database.write(async (transaction) => {
    const records = await selectHomeLists(transaction);
    const getRank = ({ id }) => (listIds.includes(id) ? listIds.indexOf(id) : listIds.length);
    const orderedRecords = [...records].sort(
      (first, second) =>
        getRank(first) - getRank(second) || records.indexOf(first) - records.indexOf(second),
    );

    const ownedUpdates = [];
    const joinedRecords = [];
    orderedRecords.forEach((record, position) => {
      if (record.role === 'owner') {
        ownedUpdates.push({ record, changes: { sortOrder: position } });
      } else {
        joinedRecords.push({ ...record, homePosition: position });
      }
    });
    await updateRecords(transaction, 'list', ownedUpdates);
    await saveRecords(transaction, 'list', joinedRecords);
  });
}
