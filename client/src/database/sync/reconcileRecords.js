import { JSON_ARRAY_SQL } from '../core/recordTables.js';
import { applySharedReversals } from '../spending/sharedReversals.js';

/**
 * Another client may send a price without the unit and currency that it was entered for. Such a
 * price applies, so it takes the item's unit and its list's currency once both have arrived.
 */
async function assignPriceCurrencies(transaction, records) {
  const idsJson = JSON.stringify(records.map(({ id }) => id));
  await transaction.modifyTable(
    'items',
    `UPDATE items
     SET priceUnit = coalesce(priceUnit, unit),
       priceCurrency = (SELECT currency FROM lists WHERE id = items.listId)
     WHERE (id IN ${JSON_ARRAY_SQL} OR listId IN ${JSON_ARRAY_SQL})
       AND unitPriceMinor IS NOT NULL AND priceCurrency IS NULL`,
    [idsJson, idsJson],
  );
}

/** Call with the `records` of each pull page, and with those of each push, which no pull returns. */
export async function reconcileRecords(transaction, records) {
  await assignPriceCurrencies(transaction, records);
  await applySharedReversals(transaction, records);
}
