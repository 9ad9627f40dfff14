import { normalizeName } from '../normalizeName.js';

/** Returns the key that is equal for two spellings of one store, such as "Aldi" and "aldi". */
export function getStoreKey(storeName) {
  return normalizeName(storeName);
}

/** Whether two store names, each of which may be null, name the same store or both none. */
export function isSameStore(firstName, secondName) {
  return getStoreKey(firstName ?? '') === getStoreKey(secondName ?? '');
}

/** Returns the distinct stores among `storeNames` in alphabetical order, each as first spelled. */
export function getDistinctStores(storeNames) {
  const namesByKey = new Map();
  for (const name of new Set(storeNames)) {
    if (name && !namesByKey.has(getStoreKey(name))) {
      namesByKey.set(getStoreKey(name), name);
    }
  }
  return [...namesByKey.keys()].sort().map((key) => namesByKey.get(key));
}

/** Returns the `items` of the store `storeName` and those without a store. Null selects all. */
export function filterItemsByStore(items, storeName) {
  if (!storeName) {
    return items;
  }
  const storeNames = [...new Set(items.map(({ store }) => store))];
  const shownNames = new Set(storeNames.filter((name) => !name || isSameStore(name, storeName)));
  return items.filter(({ store }) => shownNames.has(store));
}

/** Returns `prices` with those paid at `storeName` first. The order is otherwise unchanged. */
export function sortPricesByStore(prices, storeName) {
  const storePrices = prices.filter(({ store }) => store && isSameStore(store, storeName));
  return [...new Set([...storePrices, ...prices])];
}
