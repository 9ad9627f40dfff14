import {
  getListTraits,
  isSameSection,
  LIMITS,
  listSectionNames,
  sectionOrderSchema,
  sectionSchema,
} from '@tallybag/common/core';

import { updateRecord, updateRecords } from '../core/records.js';
import { requireLiveRecord, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

const ITEMS_CONDITION =
  'listId = ? AND section IS NOT NULL AND deletedAt IS NULL ORDER BY createdAt, id';

async function selectListSections(reader, listId) {
  const list = await requireLiveRecord(reader, 'list', listId);
  const records = await selectRecords(reader, 'item', ITEMS_CONDITION, [listId]);
  return { list, records, names: listSectionNames(records, list.sectionOrder) };
}

/** Stores each of `names` once. Sections past the limit follow in the order of their items. */
function saveSectionOrder(transaction, list, names) {
  const uniqueNames = listSectionNames([], names).slice(0, LIMITS.sectionCount);
  return updateRecord(transaction, 'list', list, {
    sectionOrder: sectionOrderSchema.parse(uniqueNames),
  });
}

/**
 * Adds the sections of `entries` to the order of `list`, so that their positions and spellings do
 * not depend on which items remain. Returns `entries` with those spellings.
 */
export async function saveEntrySections(transaction, list, entries) {
  const entryNames = entries.flatMap(({ section }) => section ?? []);
  if (entryNames.length === 0 || !getListTraits(list.type).hasSections) {
    return entries;
  }
  const stored = await selectListSections(transaction, list.id);
  const names = listSectionNames([], [...stored.names, ...entryNames]);
  if (names.length > (stored.list.sectionOrder?.length ?? 0)) {
    await saveSectionOrder(transaction, stored.list, names);
  }
  const findName = (section) => names.find((name) => isSameSection(name, section));
  return entries.map((entry) =>
    entry.section ? { ...entry, section: findName(entry.section) ?? entry.section } : entry,
  );
}

/** Adds a section without items after the others. Has no effect if the list has it. */
export function addSection(database, listId, name) {
  return database.write(async (transaction) => {
    const { list, names } = await selectListSections(transaction, listId);
    await saveSectionOrder(transaction, list, [...names, name]);
  });
}

export function reorderSections(database, listId, names) {
  return database.write(async (transaction) => {
    const list = await requireLiveRecord(transaction, 'list', listId);
    await saveSectionOrder(transaction, list, names);
  });
}

/** Gives the items of the section `name` the section `newName`, which is null for none. */
function replaceSection(database, listId, name, newName) {
  return writeUndoable(database, async (transaction) => {
    const { list, records, names } = await selectListSections(transaction, listId);
    const updates = records
      .filter((record) => isSameSection(record.section, name))
      .map((record) => ({ record, changes: { section: newName } }));
    await updateRecords(transaction, 'item', updates);
    const newNames = names.map((other) => (isSameSection(other, name) ? newName : other));
    await saveSectionOrder(transaction, list, newNames);
  });
}

/** The section keeps its position. With the name of another one, the two become one. */
export async function renameSection(database, listId, name, newName) {
  return replaceSection(database, listId, name, sectionSchema.parse(newName));
}

/** Its items stay on the list, without a section. */
export function removeSection(database, listId, name) {
  return replaceSection(database, listId, name, null);
}
