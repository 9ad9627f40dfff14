import { isPortionUnit } from '../itemText/units.js';
import { LIMITS } from '../limits.js';
import { getListTraits } from '../listTraits.js';
import { addQuantities } from '../money/quantities.js';
import { isPackPriceForPieces } from './packPrices.js';
import { getSectionKey } from './sections.js';

/** Open items share a row only if these fields are equal. */
const ROW_FIELDS = ['unit', 'dueDate', 'dueTime', 'assigneeId'];

/** Whether the price of `item` covers exactly its quantity. A pack price covers any portion. */
export function hasWholeAmountPrice({ unit, unitPriceMinor, priceBasis }) {
  return unitPriceMinor !== null && priceBasis === 'total' && !isPortionUnit(unit);
}

function hasTypedPrice(item) {
  return item.unitPriceMinor !== null && !item.isPriceRecalled;
}

function canShareRow(items) {
  const [firstPriced, ...otherPriced] = items.filter(hasTypedPrice);
  const hasOnePrice = otherPriced.every(
    ({ unitPriceMinor, priceBasis }) =>
      unitPriceMinor === firstPriced.unitPriceMinor && priceBasis === firstPriced.priceBasis,
  );
  return hasOnePrice && !(firstPriced && hasWholeAmountPrice(firstPriced));
}

/** Whether the typed price of `pricedItem`, as in "eggs $4", would multiply the count of "12 eggs". */
function hasPackPriceConflict(pricedItem, item) {
  const hasSamePrice = item.unitPriceMinor === pricedItem.unitPriceMinor;
  return hasTypedPrice(pricedItem) && !hasSamePrice && isPackPriceForPieces(pricedItem, item);
}

function joinNotes(notes) {
  return [...notes].filter(Boolean).join('\n') || null;
}

function createGroup(item, sectionKey) {
  return {
    sectionKey,
    items: [item],
    repeatedItems: [],
    quantity: item.quantity,
    notes: new Set([item.note]),
    pricedItem: item,
  };
}

function canJoinGroup(group, item, sectionKey) {
  return (
    !item.checked &&
    !group.items[0].checked &&
    sectionKey === group.sectionKey &&
    ROW_FIELDS.every((field) => item[field] === group.items[0][field]) &&
    canShareRow([group.pricedItem, item]) &&
    !hasPackPriceConflict(group.pricedItem, item) &&
    !group.items.some((earlierItem) => hasPackPriceConflict(item, earlierItem)) &&
    addQuantities(group.quantity, item.quantity) <= LIMITS.maxQuantity &&
    (joinNotes(new Set([...group.notes, item.note])) ?? '').length <= LIMITS.noteLength
  );
}

function joinGroup(group, item) {
  group.items.push(item);
  group.quantity = addQuantities(group.quantity, item.quantity);
  group.notes.add(item.note);
  if (hasTypedPrice(item)) {
    group.pricedItem = item;
  }
}

/** Returns the first of `items` whose recalled price per unit applies to the unpriced ones too. */
function findRecalledPriceItem(items) {
  const unpricedItems = items.filter((item) => item.unitPriceMinor === null);
  return items.find(
    (item) =>
      item.unitPriceMinor !== null &&
      !hasWholeAmountPrice(item) &&
      !unpricedItems.some((unpricedItem) => isPackPriceForPieces(item, unpricedItem)),
  );
}

/** A typed price wins. Recalled whole-amount prices count only if they cover every item. */
function getGroupPrice({ items, pricedItem }) {
  const source = hasTypedPrice(pricedItem) ? pricedItem : findRecalledPriceItem(items);
  if (source) {
    const { unitPriceMinor, priceBasis, isPriceRecalled } = source;
    return { unitPriceMinor, priceBasis, isPriceRecalled, mismatchedPrice: null };
  }
  const sumMinor = items.reduce((sum, item) => sum + item.unitPriceMinor, 0);
  if (items.every(hasWholeAmountPrice) && sumMinor <= LIMITS.amountMinor) {
    return { unitPriceMinor: sumMinor, isPriceRecalled: true };
  }
  const { priceBasis } = items.find((item) => item.unitPriceMinor === null) ?? items[0];
  return { unitPriceMinor: null, priceBasis, isPriceRecalled: false };
}

/** The first item names the row and its section. Each other detail is that of the newest item that has it. */
function mergeGroupValues(group) {
  const { name, section, createdAt } = group.items[0];
  const { categoryLabel, categoryIcon } = group.items[group.items.length - 1];
  const details = {};
  for (const item of group.items) {
    for (const field of Object.keys(item)) {
      details[field] = item[field] ?? details[field] ?? null;
    }
  }
  return {
    ...details,
    ...getGroupPrice(group),
    name,
    section,
    createdAt,
    categoryLabel,
    categoryIcon,
    quantity: group.quantity,
    note: joinNotes(group.notes),
  };
}

function compareByCreation(first, second) {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

function createRow(group, rowKey) {
  const values = group.items.length === 1 ? group.items[0] : mergeGroupValues(group);
  const allItems = [...group.items, ...group.repeatedItems].sort(compareByCreation);
  const recordIds = allItems.map(({ id }) => id);
  return { ...values, id: recordIds[recordIds.length - 1], recordIds, rowKey };
}

/** Returns the id that `item` shares with the other devices' versions of it, or null. */
export function getOriginId(item) {
  return item.replacesId ?? (item.repeat ? item.id : null);
}

function compareByPrecedence(first, second) {
  const [firstDate, secondDate] = [first.dueDate ?? '', second.dueDate ?? ''];
  if (firstDate !== secondDate) {
    return firstDate > secondDate ? -1 : 1;
  }
  return second.quantity - first.quantity || (first.id < second.id ? -1 : 1);
}

/**
 * Two devices that put back, move or repeat one item each insert an open record with its
 * `replacesId`. Returns a map from each such record that does not count to the one that does: the
 * one with the latest due date, then the largest quantity, then the lowest id.
 */
export function findRepeatedItems(items) {
  const getKey = (item) => `${getOriginId(item)} ${item.normalizedName}`;
  const replacements = items.filter((item) => getOriginId(item) && !item.checked);
  replacements.sort(compareByPrecedence);
  const countedItemsByKey = new Map();
  const countedItemsByItem = new Map();
  for (const item of replacements) {
    const countedItem = countedItemsByKey.get(getKey(item));
    if (countedItem) {
      countedItemsByItem.set(item, countedItem);
    } else {
      countedItemsByKey.set(getKey(item), item);
    }
  }
  return countedItemsByItem;
}

/**
 * Returns the rows that the user sees for `items`, the records of one list in creation order. Open
 * items of one product, unit, section, date and assignee are one row, unless a typed price does not
 * apply to all of them or the sum passes a limit. Tasks never merge. A row has the fields of an item, and:
 * - `recordIds`: the ids of its records, oldest first. Any of them names the row.
 * - `id`: the newest of them, which remains when the records are combined.
 * - `rowKey`: unique in the list, and unchanged when an add joins the row or the row is checked.
 */
export function groupItemRows(items, { listType }) {
  const { mergesItems } = getListTraits(listType);
  const countedItemsByItem = findRepeatedItems(items);
  const groupsByName = new Map();
  const groupsByItem = new Map();
  const rowKeysByGroup = new Map();

  for (const item of items.filter((candidate) => !countedItemsByItem.has(candidate))) {
    const groups = groupsByName.get(item.normalizedName) ?? [];
    const sectionKey = getSectionKey(item.section);
    let group = mergesItems ? groups.find((other) => canJoinGroup(other, item, sectionKey)) : null;
    if (group) {
      joinGroup(group, item);
    } else {
      group = createGroup(item, sectionKey);
      rowKeysByGroup.set(group, `${groups.length} ${item.normalizedName}`);
      groups.push(group);
      groupsByName.set(item.normalizedName, groups);
    }
    groupsByItem.set(item, group);
  }
  for (const [item, countedItem] of countedItemsByItem) {
    groupsByItem.get(countedItem).repeatedItems.push(item);
  }
  return [...rowKeysByGroup].map(([group, rowKey]) => createRow(group, rowKey));
}

/** Returns `rows` with only the latest occurrence of each repeating task, open or done. */
export function omitEarlierOccurrences(rows) {
  const occurrences = rows.filter((row) => row.repeat).map((row) => ({ ...row, checked: false }));
  const earlierIds = new Set([...findRepeatedItems(occurrences).keys()].map(({ id }) => id));
  return rows.filter(({ id }) => !earlierIds.has(id));
}

/** Returns the row among `rows` that holds the record `itemId`, or null. */
export function findItemRow(rows, itemId) {
  return rows.find(({ recordIds }) => recordIds.includes(itemId)) ?? null;
}

/**
 * Returns the row among `rows` that has replaced `row`, one of `earlierRows`, or null. An add and a
 * check that arrive together from another device leave only a record that `earlierRows` lack.
 */
export function findReplacementRow(rows, row, earlierRows) {
  const isReplacement = (candidate) =>
    candidate.normalizedName === row.normalizedName &&
    getSectionKey(candidate.section) === getSectionKey(row.section) &&
    ROW_FIELDS.every((field) => candidate[field] === row[field]) &&
    candidate.recordIds.every((id) => !findItemRow(earlierRows, id));
  return rows.find(isReplacement) ?? null;
}
