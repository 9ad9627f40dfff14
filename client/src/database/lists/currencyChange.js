import { convertFaceValue, LIMITS } from '@tallybag/common';

import { RepositoryError } from '../core/errors.js';
import { updateRecords } from '../core/records.js';
import { selectRecords } from '../core/recordTables.js';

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

/** Gives a list's prices, and the purchases of its checked items, the currency `toCurrency`. */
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
      priceCurrency: toCurrency,
    },
  }));
  await updateRecords(transaction, 'item', itemUpdates);

  const purchases = await selectRecords(
    transaction,
    'purchase',
    `currency = ? AND (itemId, completedAt) IN
       (SELECT id, checkedAt FROM items WHERE listId = ? AND deletedAt IS NULL)`,
    [fromCurrency, listId],
  );
  const purchaseUpdates = purchases.map((record) => ({
    record,
    changes: {
      unitPriceMinor: convertAmount(record.unitPriceMinor, currencies),
      currency: toCurrency,
    },
  }));
  await updateRecords(transaction, 'purchase', purchaseUpdates);
}
