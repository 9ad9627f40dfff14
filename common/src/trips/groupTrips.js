import { calculateTotals } from '../money/totals.js';
import { getCheckKey, selectCountedPurchases } from '../spending/selectCountedPurchases.js';

/** Returns a function from a purchase id to the purchase that counts for its check, if any. */
function createLineResolver(purchases) {
  const purchasesById = new Map(purchases.map((purchase) => [purchase.id, purchase]));
  const countedByCheck = new Map(
    selectCountedPurchases(purchases).map((purchase) => [getCheckKey(purchase), purchase]),
  );
  return (purchaseId) => {
    const purchase = purchasesById.get(purchaseId);
    return purchase?.isReversed === false ? countedByCheck.get(getCheckKey(purchase)) : undefined;
  };
}

/** Returns the arrays of `records` that are connected by a common purchase. */
function groupConnectedRecords(records, resolveLine) {
  const groupsByLineId = new Map();
  const groups = new Set();
  for (const record of records) {
    const ownIds = record.purchaseIds.map((id) => resolveLine(id)?.id ?? id);
    const overlappingGroups = [...new Set(ownIds.map((id) => groupsByLineId.get(id)))].filter(
      Boolean,
    );
    const group = {
      records: [record, ...overlappingGroups.flatMap((other) => other.records)],
      lineIds: [...ownIds, ...overlappingGroups.flatMap((other) => other.lineIds)],
    };
    overlappingGroups.forEach((other) => groups.delete(other));
    groups.add(group);
    group.lineIds.forEach((id) => groupsByLineId.set(id, group));
  }
  return [...groups].map((group) => group.records);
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

function combineRecords(records, resolveLine) {
  const [latest] = records.sort(compareByPrecedence);
  const { purchaseIds, lineTotalsMinor, totalSetAt, ...values } = latest;
  const findLine = (id) => {
    const purchase = resolveLine(id);
    return purchase?.currency === latest.currency ? purchase : undefined;
  };
  const purchases = [...new Set(records.flatMap((record) => record.purchaseIds.map(findLine)))]
    .filter(Boolean)
    .sort((first, second) => first.completedAt - second.completedAt);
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
    completedAt: purchases.at(-1)?.completedAt,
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
 * Records that share a purchase are one trip, with the values of the latest total. It gains:
 * - `recordIds`, and `totalRecordIds` for the records that hold that total.
 * - `purchases`, its lines, oldest first, and `completedAt`, the time of the last one.
 * - `totalMinor`, which is `linesMinor` plus `differenceMinor`, after `removedMinor` is subtracted.
 * - `hasTotal`, false while the total only follows the lines.
 */
export function groupTrips(records, purchases) {
  if (records.length === 0) {
    return [];
  }
  const resolveLine = createLineResolver(purchases);
  return groupConnectedRecords(records, resolveLine)
    .map((group) => combineRecords(group, resolveLine))
    .filter((trip) => trip.purchases.length > 0)
    .sort((first, second) => first.completedAt - second.completedAt);
}
