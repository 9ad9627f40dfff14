import { convertFaceValue, getListTraits, LIMITS } from '@tallybag/common/core';

import { RepositoryError } from '../core/errors.js';
import { deleteRecords, updateRecords } from '../core/records.js';
import { findLiveRecord, selectRecords, selectRecordValues } from '../core/recordTables.js';
import { CORRECTION_WINDOW_MS } from '../spending/followItems.js';
import { selectFinishedItemIds } from '../trips/listTrips.js';
import { convertTripCurrency } from '../trips/tripLines.js';

/** Omits what was only packed or done, which is not in Spending and so has no currency to keep. */
async function selectOldCheckedItemIds(reader, listId, now) {
  const list = await findLiveRecord(reader, 'list', listId);
  if (!list) {
    return [];
  }
  const records = await selectRecordValues(
    reader,
    'item',
    'listId = ? AND checkedAt < ? AND deletedAt IS NULL',
    [listId, now - CORRECTION_WINDOW_MS],
  );
  const finishedIds = new Set(await selectFinishedItemIds(reader, listId));
  const { tracksSpending } = getListTraits(list.type);
  return records
    .filter(
      ({ id, unitPriceMinor }) => tracksSpending || unitPriceMinor !== null || finishedIds.has(id),
    )
    .map(({ id }) => id);
}

/** Returns the number of items that a change of the list's currency at `now` would clear. */
export async function countOldCheckedItems(database, listId, { now }) {
  const ids = await database.read((reader) => selectOldCheckedItemIds(reader, listId, now));
  return ids.length;
}

/** Clears the items bought over 12 hours ago, which would otherwise disagree with their purchases. */
export async function clearOldCheckedItems(transaction, listId) {
  const ids = await selectOldCheckedItemIds(transaction, listId, transaction.now);
  await deleteRecords(transaction, 'item', ids);
}

/** Returns `amountMinor`, which may be null, with the same face value in `toCurrency`. */
export function convertAmount(amountMinor, { fromCurrency, toCurrency }) {
  if (amountMinor === null) {
    return null;
  }
  const convertedMinor = convertFaceValue(amountMinor, { fromCurrency, toCurrency });
  if (convertedMinor > LIMITS.amountMinor) {
    throw new RepositoryError(
      'amount_too_large',
      `amount must be at most ${LIMITS.amountMinor} in ${toCurrency}, received ${convertedMinor}`,
    );
  }
  return convertedMinor;
}

/** Gives a list's prices, and its checked items' recent purchases, the currency `toCurrency`. */
export async function convertListPrices(transaction, listId, currencies) {
  const { fromCurrency, toCurrency } = currencies;

  // Soft-deleted items are included, so that Undo restores them with a price.
  const items = await selectRecords(transaction, 'item', 'listId = ? AND priceCurrency = ?', [
    listId,
    fromCurrency,
  ]);
  const itemUpdates = items.map((record) => ({
    record,
    changes: {
      unitPriceMinor: convertAmount(record.unitPriceMinor, currencies),
      recalledPriceMinor: convertAmount(record.recalledPriceMinor, currencies),
      priceCurrency: toCurrency,
    },
  }));
  await updateRecords(transaction, 'item', itemUpdates);

  const purchases = await selectRecords(
    transaction,
    'purchase',
    `currency = ? AND completedAt >= ? AND (itemId, completedAt) IN
       (SELECT id, checkedAt FROM items WHERE listId = ? AND deletedAt IS NULL)`,
    [fromCurrency, transaction.now - CORRECTION_WINDOW_MS, listId],
  );
  const purchaseUpdates = purchases.map((record) => ({
    record,
    changes: {
      unitPriceMinor: convertAmount(record.unitPriceMinor, currencies),
      currency: toCurrency,
    },
  }));
  await updateRecords(transaction, 'purchase', purchaseUpdates);
  await convertTripCurrency(transaction, purchases, currencies);
}
