import { describe, expect, test } from 'vitest';

import { createDatabaseWithList, DAY_MS } from '../../../test/databaseFixtures.js';
import {
  createReceipt,
  getPrices,
  RECEIPT,
  RECEIPT_PRICES,
  scanReceipt,
} from '../../../test/receiptFixtures.js';
import {
  buyItem,
  createDatabaseWithShop,
  describeRows,
  listSpendingTrips,
} from '../../../test/tripFixtures.js';
import { assignLine } from '../../hooks/receipts/receiptDraft.js';
import { purgeExpiredDeletions, undoAction } from '../core/undo.js';
import { addItem } from '../items/addItems.js';
import { deleteList } from '../lists/lists.js';
import { finishTrip } from '../trips/finishTrip.js';
import { deleteTrip } from '../trips/trips.js';
import { prepareReceipt } from './prepareReceipt.js';

async function createFinishedShop(listFields) {
  const { database, list, clock } = await createDatabaseWithList(listFields);
  await addItem(database, list.id, { name: 'Basil' });
  await buyItem(database, list, { name: 'Milk', unitPriceMinor: 150 });
  await buyItem(database, list, { name: 'Coffee', unitPriceMinor: 800 });
  const { trip } = await finishTrip(database, list.id);
  clock.now += 2 * DAY_MS;
  await purgeExpiredDeletions(database);
  return { database, list, trip, scope: { tripId: trip.id } };
}

describe('a receipt for a finished shop', () => {
  test('completes that trip, on its day', async () => {
    const { database, list, trip, scope } = await createFinishedShop();

    await scanReceipt(database, scope, RECEIPT);

    expect(await listSpendingTrips(database)).toMatchObject([
      { totalMinor: 1627, linesMinor: 1677, addedTaxMinor: 50, completedAt: trip.completedAt },
    ]);
    expect(await describeRows(database, list)).toEqual([]);
  });

  test('leaves an item that was added since', async () => {
    const { database, list, scope } = await createFinishedShop();
    await addItem(database, list.id, { name: 'Cookies' });

    await scanReceipt(database, scope, RECEIPT);

    expect(await describeRows(database, list)).toEqual(['Cookies']);
  });

  test('adds checked rows to a list that keeps them', async () => {
    const { database, list, scope } = await createFinishedShop({ type: 'event' });

    await scanReceipt(database, scope, RECEIPT);

    expect(await describeRows(database, list)).toEqual([
      'Basil ✓',
      'Coffee ✓',
      'Cookies ✓',
      'Milk ✓',
    ]);
  });

  test('is saved after the list was deleted', async () => {
    const { database, list, scope } = await createFinishedShop();
    await deleteList(database, list.id);

    await scanReceipt(database, scope, RECEIPT);

    expect(await getPrices(database)).toEqual(RECEIPT_PRICES);
  });

  test('is undone whole', async () => {
    const { database, list, scope } = await createFinishedShop();
    const { undoToken } = await scanReceipt(database, scope, RECEIPT);

    await undoAction(database, undoToken);

    expect(await listSpendingTrips(database)).toMatchObject([
      { totalMinor: 950, linesMinor: 950, receiptFingerprint: null },
    ]);
    expect(await describeRows(database, list)).toEqual(['Basil']);
  });

  test('doubles nothing when it is saved again', async () => {
    const { database, scope } = await createFinishedShop();
    await scanReceipt(database, scope, RECEIPT);

    await scanReceipt(database, scope, RECEIPT);

    expect(await listSpendingTrips(database)).toMatchObject([{ linesMinor: 1677 }]);
  });
});

describe('a later receipt', () => {
  async function createSecondShop(editDraft) {
    const context = await createDatabaseWithShop();
    const { database, list } = context;
    const receipt = createReceipt([['ZESTO ORIG', 299]]);
    const { trip } = await scanReceipt(database, { listId: list.id }, receipt, editDraft);
    await buyItem(database, list, { name: 'Coffee' });
    return {
      database,
      trip,
      prepareDraft: () => prepareReceipt(database, { listId: list.id }, receipt),
    };
  }

  test('is recognized as one that a trip has', async () => {
    const { trip, prepareDraft } = await createSecondShop();

    expect((await prepareDraft()).scannedTrip.id).toBe(trip.id);
  });

  test('is new once that trip is deleted', async () => {
    const { database, trip, prepareDraft } = await createSecondShop();
    await deleteTrip(database, trip.id);

    expect((await prepareDraft()).scannedTrip).toBeNull();
  });

  test.each([
    ['an item of the list', 'Coffee', expect.any(String)],
    ['an unplanned item', 'Lemonade', null],
  ])('assigns a corrected line to %s', async (_, name, targetId) => {
    const { prepareDraft } = await createSecondShop((draft) =>
      assignLine(draft, draft.lines[0], { name }),
    );

    expect((await prepareDraft()).lines).toMatchObject([{ name, targetId, isDoubtful: false }]);
  });
});
