import { expect } from 'vitest';

import { finishTrip, undoFinishTrip } from '../../client/src/database/trips/finishTrip.js';
import { sumLineTotals } from './products.js';
import { describeView, findTripOfRow, readView } from './readView.js';

// Null is no typed total. The others are below and above a typical sum of lines.
const TOTALS_MINOR = [null, 100, 2500];

function listOpenIds({ rows }) {
  return rows.filter(({ checked }) => !checked).map(({ id }) => id);
}

function createFinishAction(callback) {
  return async (context) => {
    const { device, view, pick } = context;
    const row = pick(view.rows.filter((other) => other.checked && !findTripOfRow(view, other)));
    if (row) {
      const options = { totalMinor: pick(TOTALS_MINOR), storeName: pick([null, row.store]) };
      const result = await finishTrip(device.database, row.listId, options);
      await callback({ ...context, row, options, result });
    }
  };
}

const finishShop = createFinishAction(async ({ model, device, view, row, options, result }) => {
  const nextView = await readView(device);
  const lines = result.trip.purchases;
  const linesMinor = sumLineTotals(lines);
  const totalMinor = options.totalMinor ?? linesMinor;

  expect(lines.map(({ itemId }) => itemId)).toContain(row.id);
  expect(nextView.spendingMinor).toBe(view.spendingMinor - linesMinor + totalMinor);
  expect(nextView.trips).toHaveLength(view.trips.length + 1);
  expect(listOpenIds(nextView)).toEqual(listOpenIds(view));
  const hasTotal = options.totalMinor !== null || linesMinor > 0;
  model.finishes.push({
    lines,
    storeName: options.storeName,
    totalMinor: hasTotal ? totalMinor : null,
    totalTime: options.totalMinor === null ? lines.at(-1).completedAt : Date.now(),
  });
});

const undoFinish = createFinishAction(async ({ device, view, result }) => {
  await undoFinishTrip(device.database, result);

  expect(describeView(await readView(device))).toEqual(describeView(view));
});

export const TRIP_ACTIONS = { finishShop, undoFinish };
