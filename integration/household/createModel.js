import { expect } from 'vitest';
import { getProductId, sumLineTotals, sumValues } from './products.js';
import { describeLine } from './readView.js';

/** Every figure is the sum of its rows. */
function expectTotalsToAddUp({ lists, rows, purchases, spendingMinor }) {
  for (const list of lists) {
    const listRows = rows.filter(({ listId }) => listId === list.id);
    expect(list.totalMinor).toBe(sumLineTotals(listRows));
    expect(list.spentMinor).toBe(sumLineTotals(listRows.filter(({ checked }) => checked)));
  }
  expect(spendingMinor).toBe(sumLineTotals(purchases));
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

/** Holds what the users did, in their terms: it knows no timestamp, merge rule or stored field. */
export function createModel() {
  // The adds that nobody has yet checked, moved or deleted, by item id.
  const requestedQuantities = new Map();
  // The same for items that were put back or moved. Each counts once among its duplicates.
  const reopenedIds = new Set();
  // For each item, how many earlier purchases of it each checking user saw. Equal counts are one check.
  const seenPurchaseCounts = new Map();
  const retractedItemIds = new Set();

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

  /** Holds once every device has every change. */
  function expectActionsKept(view) {
    expectNoAddLost(view);
    expectOnePurchasePerCheck(view);
  }

  return {
    requestedQuantities,
    reopenedIds,
    retractedItemIds,
    settleRow,
    noteCheck,
    expectActionsKept,
  };
}
