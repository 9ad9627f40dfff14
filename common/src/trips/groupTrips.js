import { getDistinctStores } from '../lists/stores.js';
import { calculateTotals } from '../money/totals.js';
import { getCheckKey, selectCountedPurchases } from '../spending/selectCountedPurchases.js';
import { MAX_CHECK_INTERVAL_MS } from './planTrip.js';

/** Returns a function from a purchase id to the purchase that counts for its check, if any. */
function createLineResolver(purchases, purchasesById) {
  const countedByCheck = new Map(
    selectCountedPurchases(purchases).map((purchase) => [getCheckKey(purchase), purchase]),
  );
  return (purchaseId) => {
    const purchase = purchasesById.get(purchaseId);
    return purchase?.isReversed === false ? countedByCheck.get(getCheckKey(purchase)) : undefined;
  };
}

/**
 * Whether two trip records with a common line are one shop. Each argument has the `record` and its
 * `purchaseId` for that line. Two people may also each buy one row, in two stores or hours apart.
 */
function isSameShop(first, second, purchasesById) {
  if (first.purchaseId === second.purchaseId) {
    return true;
  }
  const storeNames = getDistinctStores([first.record.storeName, second.record.storeName]);
  const getCheckTime = ({ purchaseId }) => purchasesById.get(purchaseId).completedAt;
  const intervalMs = Math.abs(getCheckTime(first) - getCheckTime(second));
  return storeNames.length <= 1 && intervalMs <= MAX_CHECK_INTERVAL_MS;
}

/** Returns an array of `records` for each shop. */
function groupRecordsByShop(records, { resolveLine, purchasesById }) {
  const groupsByRecord = new Map(records.map((record) => [record, [record]]));
  const referencesByLineId = new Map();

  function mergeGroups(first, second) {
    const group = [...new Set([...groupsByRecord.get(first), ...groupsByRecord.get(second)])];
    group.forEach((record) => groupsByRecord.set(record, group));
  }

  for (const record of records) {
    for (const purchaseId of record.purchaseIds) {
      const lineId = resolveLine(purchaseId)?.id ?? purchaseId;
      const reference = { record, purchaseId };
      const others = referencesByLineId.get(lineId) ?? [];
      others
        .filter((other) => isSameShop(reference, other, purchasesById))
        .forEach((other) => mergeGroups(record, other.record));
      referencesByLineId.set(lineId, [...others, reference]);
    }
  }
  return [...new Set(groupsByRecord.values())];
}

/** A record with a total comes first, then the latest total, then the lowest id. */
function compareByPrecedence(first, second) {
  return (
    Number(first.totalMinor === null) - Number(second.totalMinor === null) ||
    second.totalSetAt - first.totalSetAt ||
    (first.id < second.id ? -1 : 1)
  );
}

/** The records of one long trip have the same first purchase, and get their total together. */
function isPartOfSameTotal(record, other) {
  return record.totalSetAt === other.totalSetAt && record.purchaseIds[0] === other.purchaseIds[0];
}

function sumRemovedLines(records, findLine) {
  const totalsById = new Map(
    records.flatMap(({ purchaseIds, lineTotalsMinor }) =>
      purchaseIds.map((id, index) => [id, lineTotalsMinor[index] ?? 0]),
    ),
  );
  return [...totalsById]
    .filter(([id]) => !findLine(id))
    .reduce((sum, [, totalMinor]) => sum + totalMinor, 0);
}

/** Returns a shop's `records` by precedence, its distinct `lines`, and the time of its last check. */
function createShop(records, { resolveLine, purchasesById }) {
  const [latest] = records.sort(compareByPrecedence);
  const findLine = (id) => {
    const purchase = resolveLine(id);
    return purchase?.currency === latest.currency ? purchase : undefined;
  };
  const purchaseIds = records.flatMap((record) => record.purchaseIds).filter(findLine);
  const completedAt = purchaseIds.reduce(
    (time, id) => Math.max(time, purchasesById.get(id).completedAt),
    -Infinity,
  );
  return { records, findLine, lines: [...new Set(purchaseIds.map(findLine))], completedAt };
}

/**
 * Returns `shops` with each line in only one of them. It goes to the shop with the fewest lines,
 * since a shop without a line does not count, and then to the one with the latest total.
 */
function assignLines(shops) {
  const sortedShops = [...shops].sort(
    (first, second) =>
      first.lines.length - second.lines.length ||
      compareByPrecedence(first.records[0], second.records[0]),
  );
  const assignedLines = new Set();
  const linesByShop = new Map();
  for (const shop of sortedShops) {
    const lines = shop.lines.filter((line) => !assignedLines.has(line));
    lines.forEach((line) => assignedLines.add(line));
    linesByShop.set(shop, lines);
  }
  return shops.map((shop) => ({ ...shop, lines: linesByShop.get(shop) }));
}

function createTrip({ records, findLine, lines, completedAt }) {
  const [latest] = records;
  const { purchaseIds, lineTotalsMinor, totalSetAt, ...values } = latest;
  const purchases = lines.sort((first, second) => first.completedAt - second.completedAt);
  const totalRecords = records.filter((record) => isPartOfSameTotal(record, latest));
  const removedMinor = sumRemovedLines(totalRecords, findLine);
  const linesMinor = calculateTotals(purchases).totalMinor;
  const hasTotal = latest.totalMinor !== null;
  const totalMinor = hasTotal ? Math.max(0, latest.totalMinor - removedMinor) : linesMinor;

  return {
    ...values,
    recordIds: records.map(({ id }) => id),
    totalRecordIds: totalRecords.map(({ id }) => id),
    storeName: records.find(({ storeName }) => storeName !== null)?.storeName ?? null,
    purchases,
    completedAt,
    hasTotal,
    totalMinor,
    linesMinor,
    removedMinor,
    differenceMinor: totalMinor - linesMinor,
  };
}

/**
 * Returns the trips that the user sees, oldest first. `purchases` must hold every stored record of
 * the checks that `records` name: a line without one is removed, and lowers the total.
 *
 * The records of one shop are one trip, with the values of the latest total. It gains:
 * - `recordIds`, and `totalRecordIds` for the records that hold that total.
 * - `purchases`, its lines, oldest first, and `completedAt`, the time of its last check.
 * - `totalMinor`, which is `linesMinor` plus `differenceMinor`, after `removedMinor` is subtracted.
 * - `hasTotal`, false while the total only follows the lines.
 */
export function groupTrips(records, purchases) {
  if (records.length === 0) {
    return [];
  }
  const purchasesById = new Map(purchases.map((purchase) => [purchase.id, purchase]));
  const lookups = { purchasesById, resolveLine: createLineResolver(purchases, purchasesById) };
  const shops = groupRecordsByShop(records, lookups).map((group) => createShop(group, lookups));
  return assignLines(shops)
    .filter(({ lines }) => lines.length > 0)
    .map(createTrip)
    .sort((first, second) => first.completedAt - second.completedAt);
}
