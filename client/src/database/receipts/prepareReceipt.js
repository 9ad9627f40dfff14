import {
  assignReceiptLines,
  getReceiptFingerprint,
  isSameStore,
  storeNameSchema,
} from '@tallybag/common';

import { readPreferences } from '../core/preferences.js';
import { selectRecordIds } from '../core/recordTables.js';
import { selectTrips } from '../trips/selectHistory.js';
import { selectShop } from './selectShop.js';

const MAX_BOUGHT_NAME_COUNT = 200;
const RECENT_PURCHASE_COUNT = 1000;

const BOUGHT_NAMES_SQL = `
  SELECT name, max(completedAt) AS lastCompletedAt FROM (
    SELECT * FROM purchases WHERE deletedAt IS NULL AND NOT isReversed AND listType = ?
    ORDER BY completedAt DESC LIMIT ${RECENT_PURCHASE_COUNT}
  ) GROUP BY normalizedName ORDER BY lastCompletedAt DESC LIMIT ${MAX_BOUGHT_NAME_COUNT}`;

const STORE_NAMES_SQL = `
  SELECT storeName AS store FROM trips WHERE deletedAt IS NULL
  GROUP BY storeName ORDER BY max(totalSetAt) DESC`;

async function findScannedTrip(reader, receiptFingerprint, currency) {
  const condition = 'receiptFingerprint = ? AND currency = ? AND deletedAt IS NULL';
  const ids = await selectRecordIds(reader, 'trip', condition, [receiptFingerprint, currency]);
  const [trip = null] = await selectTrips(reader, ids);
  return trip;
}

/** A till prints its store in capitals, so the spelling of an item or an earlier shop comes first. */
async function spellStoreName(reader, merchant, targets) {
  const printedName = storeNameSchema.safeParse(merchant).data ?? null;
  const trips = await reader.getAll(STORE_NAMES_SQL);
  const knownNames = [...targets, ...trips].map(({ store }) => store);
  return knownNames.find((name) => name && isSameStore(name, printedName)) ?? printedName;
}

/** A checked target is a purchase, and an open one is a row. */
function listTargets({ purchases, openRows }) {
  return [
    ...purchases.map((purchase) => ({ ...purchase, checked: true })),
    ...openRows.map((row) => ({ ...row, itemId: row.id })),
  ];
}

/**
 * Returns the draft that `saveReceipt` takes, for `receipt`, a result of `joinReceiptParts`, and the
 * shop of `scope`. Its `lines` are assigned to its `targets`, and `scannedTrip` is the trip that
 * already has this receipt, or null. It writes nothing.
 */
export function prepareReceipt(database, scope, receipt) {
  return database.read(async (reader) => {
    const shop = await selectShop(reader, scope);
    const { type, currency } = shop.list;
    const targets = listTargets(shop);
    const boughtRows = await reader.getAll(BOUGHT_NAMES_SQL, [type]);
    const lines = assignReceiptLines(receipt.lines, {
      targets,
      boughtNames: boughtRows.map(({ name }) => name),
      corrections: await readPreferences(reader, 'receiptName'),
    });
    const receiptFingerprint = getReceiptFingerprint(receipt);
    return {
      scope,
      currency,
      targets,
      lines: lines.map((line, id) => ({
        ...line,
        id,
        isSelected: line.name !== null && !line.isFee,
      })),
      storeName: shop.storeName ?? (await spellStoreName(reader, receipt.merchant, targets)),
      date: receipt.date,
      shopTime: shop.purchases.at(-1)?.completedAt ?? database.getNow(),
      totalMinor: receipt.totalMinor,
      addedTaxMinor: receipt.addedTaxMinor,
      orderDiscountMinor: receipt.orderDiscountMinor,
      receiptFingerprint,
      scannedTrip: await findScannedTrip(reader, receiptFingerprint, currency),
    };
  });
}
