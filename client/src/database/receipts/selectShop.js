// A shop is what a receipt belongs to. Its scope is `{ tripId }` once it is finished. Before that it
// is `{ listId }` with the `storeName`, `includesOtherStores` and `checkedBefore` of Finish shop.

import { pickFields, planListTrip } from '@tallybag/common';

import { findLiveRecord, requireLiveRecord } from '../core/recordTables.js';
import { selectItems } from '../items/itemRows.js';
import { getSharingFields } from '../sharing/sharedHistory.js';
import { selectUnfinishedPurchases } from '../trips/listTrips.js';
import { requireTrip } from '../trips/trips.js';

async function selectUnfinishedShop(reader, { listId, ...options }) {
  const list = await requireLiveRecord(reader, 'list', listId);
  const items = await selectItems(reader, list);
  const purchases = await selectUnfinishedPurchases(reader, list);
  const { checkedBefore = Infinity, storeName = null } = options;
  return {
    trip: null,
    list,
    storeName,
    purchases: planListTrip({ list, items, purchases, ...options }).lines,
    openRows: items.filter(({ checked, createdAt }) => !checked && createdAt < checkedBefore),
    hasRows: true,
    sharingFields: await getSharingFields(reader, list.id),
  };
}

async function selectFinishedShop(reader, { tripId }) {
  const trip = await requireTrip(reader, tripId);
  const { listId, currency, purchases } = trip;
  const list = await findLiveRecord(reader, 'list', listId);
  const items = list?.currency === currency ? await selectItems(reader, list) : [];
  const itemIds = new Set(purchases.map(({ itemId }) => itemId));
  return {
    trip,
    list: { id: listId, type: purchases[0].listType, currency },
    storeName: trip.storeName,
    purchases,
    // An item that was added since, or bought in this shop and unchecked, is for the next shop.
    openRows: items.filter(
      ({ id, checked, createdAt }) => !checked && createdAt <= trip.completedAt && !itemIds.has(id),
    ),
    hasRows: items.some(({ id, checked }) => checked && itemIds.has(id)),
    sharingFields: pickFields(trip, ['sharedListId', 'buyerId', 'buyerName']),
  };
}

/**
 * Returns the shop of `scope`: its `trip` or null, its `list`, `storeName` and `purchases`, the
 * `openRows` that it may have included, and the `sharingFields` of a further purchase. `hasRows` is
 * whether its checked rows are still on the list.
 */
export function selectShop(reader, scope) {
  return scope.tripId ? selectFinishedShop(reader, scope) : selectUnfinishedShop(reader, scope);
}
