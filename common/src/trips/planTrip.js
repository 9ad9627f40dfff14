import { millisecondsInHour } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { getListTraits } from '../listTraits.js';
import { getDistinctStores, isSameStore } from '../lists/stores.js';

/** Checks that are at most this far apart belong to one shop, also across midnight. */
export const MAX_CHECK_INTERVAL_MS = 2 * millisecondsInHour;

/** Returns the store of a purchase's item, or else the one under whose chip it was checked. */
export function getPurchaseStore({ store, selectedStore }) {
  return store ?? selectedStore ?? null;
}

/** A line without a store belongs to this one, unless its buyer shopped only in other stores. */
function selectStoreLines(lines, storeName) {
  const isInStore = (line) => isSameStore(getPurchaseStore(line), storeName);
  const getBuyerIds = (storeLines) => new Set(storeLines.map(({ buyerId }) => buyerId));
  const presentBuyerIds = getBuyerIds(lines.filter(isInStore));
  const storeBuyerIds = getBuyerIds(lines.filter(getPurchaseStore));
  const isAbsent = (buyerId) =>
    buyerId !== null && storeBuyerIds.has(buyerId) && !presentBuyerIds.has(buyerId);
  return lines.filter((line) =>
    getPurchaseStore(line) ? isInStore(line) : !isAbsent(line.buyerId),
  );
}

/**
 * Decides what finishing a shop at `storeName`, which may be null, does to a list of `listType`.
 * `lines` are the unfinished purchases, and `openItems` the open rows.
 *
 * Returns the trip's `lines`, the `otherStoreCount` of lines that are marked for another store and
 * are left out unless `includesOtherStores`, and whether the list `clearsCheckedItems`. The lines of
 * `includedItemIds`, which a receipt shows, are never left out.
 */
export function planTrip({
  listType,
  lines,
  openItems,
  storeName,
  includesOtherStores = false,
  includedItemIds = [],
}) {
  const matchingLines = storeName ? selectStoreLines(lines, storeName) : [];
  const storeLines = matchingLines.length > 0 ? matchingLines : lines;
  const isIncluded = (line) => storeLines.includes(line) || includedItemIds.includes(line.itemId);
  const tripLines = includesOtherStores ? lines : lines.filter(isIncluded);

  // Without a name, the shop was in the stores of its lines.
  const finishedStores = storeName ? [storeName] : getDistinctStores(lines.map(getPurchaseStore));
  const isInOtherStore = ({ store }) =>
    store && !finishedStores.some((name) => isSameStore(name, store));
  const hasOtherStoreLeft = tripLines.length < lines.length || openItems.some(isInOtherStore);
  return {
    lines: tripLines,
    otherStoreCount: lines.length - storeLines.length,
    clearsCheckedItems:
      getListTraits(listType).checkedRowsAtFinish === 'clear' && !hasOtherStoreLeft,
  };
}

/**
 * Returns the result of `planTrip` for a list with the rows `items` and unfinished `purchases`, and
 * `isCleared(item)`. Checks from the time `checkedBefore` on are left for the next shop.
 */
export function planListTrip({ list, items, purchases, checkedBefore = Infinity, ...options }) {
  const plan = planTrip({
    listType: list.type,
    lines: purchases.filter(({ completedAt }) => completedAt < checkedBefore),
    openItems: items.filter(({ checked }) => !checked),
    ...options,
  });
  const lineItemIds = new Set(plan.lines.map(({ itemId }) => itemId));
  const isInShop = ({ id, checkedAt }) => checkedAt < checkedBefore || lineItemIds.has(id);
  const isCleared = (item) => plan.clearsCheckedItems && item.checkedAt !== null && isInShop(item);
  return { ...plan, isCleared };
}

/**
 * Returns the time at which the current shop began, given a list's `checkTimes`: the first check of
 * today's first shop, or of one that is still going on past midnight, or else `now`. The checks
 * before it are those of earlier shops.
 */
export function findCurrentShopStart(checkTimes, now) {
  const today = startOfDay(now).getTime();
  const times = [...checkTimes, now].sort((first, second) => first - second);
  const isShopStart = (time, index) =>
    index === 0 || time - times[index - 1] > MAX_CHECK_INTERVAL_MS;
  const startTimes = times.filter(isShopStart);
  return startTimes.find((time) => time >= today) ?? startTimes.at(-1);
}

/**
 * Returns the checked rows among `items` that outlast their shop. Two members who finish their
 * stores at once leave such rows, as does a second store that is skipped. Those of the shop that is
 * current at `now` belong to them only if each is in a trip and no other store is still to be visited.
 */
export function selectFinishedItems({ listType, items, finishedItemIds, now }) {
  if (getListTraits(listType).checkedRowsAtFinish !== 'clear') {
    return [];
  }
  const finishedIds = new Set(finishedItemIds);
  const areFinished = (rows) => rows.every(({ id }) => finishedIds.has(id));
  const checkedItems = items.filter(({ checked }) => checked);
  const isOtherStorePending = items.some(({ checked, store }) => !checked && store);
  if (areFinished(checkedItems) && !isOtherStorePending) {
    return checkedItems;
  }
  const checkTimes = checkedItems.map(({ checkedAt }) => checkedAt);
  const currentShopStart = findCurrentShopStart(checkTimes, now);
  const earlierItems = checkedItems.filter(({ checkedAt }) => checkedAt < currentShopStart);
  return areFinished(earlierItems) ? earlierItems : [];
}
