import { calculateLineTotal, convertFaceValue } from '@tallybag/common/core';

import { updateRecords } from '../core/records.js';
import { JSON_ARRAY_SQL, selectRecords } from '../core/recordTables.js';

function selectTripRecords(reader, purchases) {
  return selectRecords(
    reader,
    'trip',
    `id IN (SELECT tripId FROM trip_lines WHERE purchaseId IN ${JSON_ARRAY_SQL})`,
    [JSON.stringify(purchases.map(({ id }) => id))],
  );
}

/**
 * Call before `purchases` are deleted or reversed. Their trips then fall by the lines as they are
 * now, and not as they were when the shop was finished.
 */
export async function storeLineTotals(transaction, purchases) {
  const totalsById = new Map(
    purchases.map((purchase) => [purchase.id, calculateLineTotal(purchase) ?? 0]),
  );
  const updates = (await selectTripRecords(transaction, purchases)).map((record) => {
    const lineTotalsMinor = record.purchaseIds.map(
      (id, index) => totalsById.get(id) ?? record.lineTotalsMinor[index] ?? 0,
    );
    return { record, changes: { lineTotalsMinor } };
  });
  await updateRecords(transaction, 'trip', updates);
}

/** Call when `purchases` take another currency at face value, so that their trips do too. */
export async function convertTripCurrency(transaction, purchases, currencies) {
  const convert = (minor) => (minor === null ? null : convertFaceValue(minor, currencies));
  const updates = (await selectTripRecords(transaction, purchases))
    .filter(({ currency }) => currency === currencies.fromCurrency)
    .map((record) => ({
      record,
      changes: {
        currency: currencies.toCurrency,
        totalMinor: convert(record.totalMinor),
        lineTotalsMinor: record.lineTotalsMinor.map(convert),
        addedTaxMinor: null,
        orderDiscountMinor: null,
      },
    }));
  await updateRecords(transaction, 'trip', updates);
}
