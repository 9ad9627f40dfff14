import { calculateDraftTotal, getReceiptLineKey, pickFields } from '@tallybag/common';

import { RepositoryError } from '../core/errors.js';
import { writePreference } from '../core/preferences.js';
import { deleteRecords } from '../core/records.js';
import { writeUndoable } from '../core/undo.js';
import { appendTripLines, recordTrip } from '../trips/finishTrip.js';
import { selectTrips } from '../trips/selectHistory.js';
import { editTrip } from '../trips/trips.js';
import { listProducts, recordProduct } from './receiptProducts.js';
import { selectShop } from './selectShop.js';

const DETAIL_FIELDS = ['storeName', 'addedTaxMinor', 'orderDiscountMinor', 'receiptFingerprint'];

/** Someone else may have finished the shop while its receipt was in review. */
async function getCurrentScope(reader, { scope, targets }) {
  if (scope.tripId) {
    return scope;
  }
  const purchaseIds = targets.filter(({ checked }) => checked).map(({ id }) => id);
  const [trip] = await selectTrips(reader, purchaseIds);
  return trip ? { tripId: trip.id } : scope;
}

async function saveCorrections(transaction, lines) {
  for (const { text, name, isCorrected } of lines) {
    const lineKey = getReceiptLineKey(text);
    if (isCorrected && lineKey !== '') {
      await writePreference(transaction, 'receiptName', lineKey, name);
    }
  }
}

function getTripDetails(draft) {
  return { ...pickFields(draft, DETAIL_FIELDS), totalMinor: calculateDraftTotal(draft) };
}

/** Adds to `trip` the purchases of `results` that it lacks, and returns those results. */
async function appendMissingLines(transaction, trip, results) {
  const tripPurchaseIds = new Set(trip.purchases.map(({ id }) => id));
  const addedResults = results.filter(({ purchase }) => !tripPurchaseIds.has(purchase.id));
  await appendTripLines(
    transaction,
    trip,
    addedResults.map(({ purchase }) => purchase),
  );
  return addedResults;
}

async function finishShop(transaction, { scope, details, results }) {
  const originalsById = new Map(
    results.map(({ purchase, originalItem }) => [purchase.itemId, originalItem]),
  );
  const result = await recordTrip(transaction, scope.listId, {
    ...scope,
    ...details,
    includedItemIds: [...originalsById.keys()],
  });
  // Finishing misses the purchase of a row that was removed during the review.
  await appendMissingLines(transaction, result.trip, results);
  // A late Undo inserts these again, so they are the rows as they were before the receipt.
  const clearedItems = result.clearedItems
    .map((item) => (originalsById.has(item.id) ? originalsById.get(item.id) : item))
    .filter(Boolean);
  return { ...result, clearedItems, isJustFinished: true };
}

async function updateFinishedShop(transaction, { shop, details, results }) {
  const { trip, hasRows } = shop;
  const addedResults = await appendMissingLines(transaction, trip, results);
  await editTrip(transaction, trip.id, details);
  if (!hasRows) {
    const checkedIds = addedResults.flatMap(({ originalItem }) => originalItem?.id ?? []);
    await deleteRecords(transaction, 'item', checkedIds);
  }
  return { trip, isJustFinished: false };
}

/**
 * Saves `draft`, from `prepareReceipt` and then edited, in one transaction. With `isJustFinished` the
 * result is that of `finishTrip`. Otherwise the shop had its `trip`, and `undoToken` reverts the save.
 */
export function saveReceipt(database, draft) {
  return writeUndoable(database, async (transaction) => {
    const scope = await getCurrentScope(transaction, draft);
    // A trip counts on the date of its last purchase, which a receipt must not move.
    const shop = {
      ...(await selectShop(transaction, scope)),
      checkedAt: draft.shopTime,
      storeName: draft.storeName,
      receiptFingerprint: draft.receiptFingerprint,
    };
    if (shop.list.currency !== draft.currency) {
      throw new RepositoryError('currency_changed', `the shop is no longer in ${draft.currency}`);
    }
    const results = [];
    for (const product of listProducts(draft)) {
      results.push(await recordProduct(transaction, shop, product));
    }
    await saveCorrections(transaction, draft.lines);
    const changes = { scope, shop, details: getTripDetails(draft), results };
    return shop.trip ? updateFinishedShop(transaction, changes) : finishShop(transaction, changes);
  });
}
