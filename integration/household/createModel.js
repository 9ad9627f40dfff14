import { getDistinctStores } from '@tallybag/common';
import { expect } from 'vitest';
import { getProductId, sumLineTotals, sumValues } from './products.js';
import { describeLine, findTripOfRow, isSameCheck } from './readView.js';

const SHOP_DURATION_MS = 2 * 60 * 60 * 1000;

function sumTripDifferences(trips) {
  return sumValues(trips, (trip) => trip.totalMinor - sumLineTotals(trip.purchases));
}

/** Every figure is the sum of its rows, and of what their trips cost beyond them. */
function expectTotalsToAddUp(view) {
  const { lists, rows, purchases, trips, spendingMinor } = view;
  for (const list of lists) {
    const listRows = rows.filter(({ listId }) => listId === list.id);
    const listTrips = new Set(listRows.map((row) => findTripOfRow(view, row)).filter(Boolean));
    const differenceMinor = sumTripDifferences([...listTrips]);
    expect(list.totalMinor).toBe(sumLineTotals(listRows) + differenceMinor);
    expect(list.spentMinor).toBe(
      sumLineTotals(listRows.filter(({ checked }) => checked)) + differenceMinor,
    );
  }
  expect(spendingMinor).toBe(sumLineTotals(purchases) + sumTripDifferences(trips));
}

/** A product has a second open row only for a second price. */
function expectNoProductTwice({ rows }) {
  const pricesByProduct = new Map();
  for (const row of rows.filter(({ checked }) => !checked)) {
    const key = `${row.listId} ${getProductId(row)}`;
    pricesByProduct.set(key, [...(pricesByProduct.get(key) ?? []), row.unitPriceMinor]);
  }
  for (const prices of [...pricesByProduct.values()].filter(({ length }) => length > 1)) {
    expect(prices).toEqual([...new Set(prices)].filter((price) => price !== null));
  }
}

function expectCheckedRowsToMatchPurchases({ rows, purchases }) {
  for (const row of rows.filter(({ checked }) => checked)) {
    const rowPurchases = purchases.filter(({ itemId }) => itemId === row.id);
    expect(rowPurchases.map(describeLine)).toContain(describeLine(row));
  }
}

/** Holds on any device at any time, also before it has every change. */
export function expectConsistentView(view) {
  expectTotalsToAddUp(view);
  expectNoProductTwice(view);
  expectCheckedRowsToMatchPurchases(view);
}

/** Whether two finishes each have their own check of one row, in two stores or hours apart. */
function hasLineBoughtTwice(finish, other) {
  const hasTwoStores = getDistinctStores([finish.storeName, other.storeName]).length === 2;
  const isSeparateCheck = (line, otherLine) =>
    line.id !== otherLine.id &&
    isSameCheck(line, otherLine) &&
    (hasTwoStores || Math.abs(line.completedAt - otherLine.completedAt) > SHOP_DURATION_MS);
  return finish.lines.some((line) =>
    other.lines.some((otherLine) => isSeparateCheck(line, otherLine)),
  );
}

/** Returns the totals with the latest time, or null without any. Two sums can date from one check. */
function listLatestTotals(finishes) {
  const totals = finishes.filter(({ totalMinor }) => totalMinor !== null);
  const latestTime = Math.max(...totals.map(({ totalTime }) => totalTime));
  const latestTotals = totals.filter(({ totalTime }) => totalTime === latestTime);
  return totals.length === 0 ? null : latestTotals.map(({ totalMinor }) => totalMinor);
}

/** Holds what the users did, in their terms: it knows no timestamp, merge rule or stored field. */
export function createModel() {
  // The adds that nobody has yet checked, moved or deleted, by item id.
  const requestedQuantities = new Map();
  // The same for items that were put back or moved. Each counts once among its duplicates.
  const reopenedIds = new Set();
  // For each item, how many earlier purchases of it each checking user saw. Equal counts are one check.
  const seenPurchaseCounts = new Map();
  const retractedItemIds = new Set();
  // Each Finish shop, as `{ lines, storeName, totalMinor, totalTime }`. The total is null if none was
  // known. One that was not typed is the sum of the lines, and dates from their last check.
  const finishes = [];

  const countPurchases = (view, id) => view.purchases.filter(({ itemId }) => itemId === id).length;

  function settleRow({ recordIds }) {
    recordIds.forEach((id) => requestedQuantities.delete(id));
    recordIds.forEach((id) => reopenedIds.delete(id));
  }

  function noteCheck({ id }, view) {
    const counts = seenPurchaseCounts.get(id) ?? [];
    seenPurchaseCounts.set(id, [...counts, countPurchases(view, id)]);
  }

  function expectNoAddLost({ rows }) {
    const openRows = rows.filter(({ checked }) => !checked);
    const openIds = openRows.flatMap(({ recordIds }) => recordIds);
    expect(openIds).toEqual(expect.arrayContaining([...requestedQuantities.keys()]));
    expect(rows.flatMap(({ recordIds }) => recordIds)).toEqual(
      expect.arrayContaining([...reopenedIds]),
    );
    for (const { recordIds, quantity } of openRows) {
      const requestedQuantity = sumValues(recordIds, (id) => requestedQuantities.get(id) ?? 0);
      expect(quantity).toBeGreaterThanOrEqual(requestedQuantity);
      if (recordIds.every((id) => requestedQuantities.has(id))) {
        expect(quantity).toBe(requestedQuantity);
      }
    }
  }

  function expectOnePurchasePerCheck(view) {
    for (const [itemId, counts] of seenPurchaseCounts) {
      if (retractedItemIds.has(itemId)) {
        expect(countPurchases(view, itemId)).toBeLessThan(counts.length);
      } else {
        expect(countPurchases(view, itemId)).toBe(new Set(counts).size);
      }
    }
    expect(view.purchases.filter(({ itemId }) => !seenPurchaseCounts.has(itemId))).toEqual([]);
  }

  /**
   * Finishes with a common line are one trip, at the latest total. That does not hold after a
   * retraction, or where the line was also bought in another shop.
   */
  function expectOneTripPerShop({ trips }) {
    const hasCommonLine = (lines, others) =>
      lines.some((line) => others.some((other) => isSameCheck(line, other)));
    const hasRetraction = ({ lines }) => lines.some(({ itemId }) => retractedItemIds.has(itemId));
    const isException = (finish) =>
      hasRetraction(finish) || finishes.some((other) => hasLineBoughtTwice(finish, other));

    for (const { lines } of finishes.filter((finish) => !isException(finish))) {
      expect(trips.filter(({ purchases }) => hasCommonLine(lines, purchases))).toHaveLength(1);
    }
    for (const { purchases, totalMinor } of trips) {
      const tripFinishes = finishes.filter(({ lines }) => hasCommonLine(lines, purchases));
      if (!tripFinishes.some(isException)) {
        expect(listLatestTotals(tripFinishes) ?? [sumLineTotals(purchases)]).toContain(totalMinor);
      }
    }
  }

  /** Holds once every device has every change. */
  function expectActionsKept(view) {
    expectNoAddLost(view);
    expectOnePurchasePerCheck(view);
    expectOneTripPerShop(view);
  }

  return {
    requestedQuantities,
    reopenedIds,
    retractedItemIds,
    finishes,
    settleRow,
    noteCheck,
    expectActionsKept,
  };
}
