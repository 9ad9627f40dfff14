import { getProductKey } from '../normalizeName.js';

// The maximums assume that laundry is done on a longer trip.
const NIGHTLY_ITEMS = [
  { name: 'T-shirts', perNight: 1, spareCount: 0, maxQuantity: 10 },
  { name: 'Tops', perNight: 1, spareCount: 0, maxQuantity: 10 },
  { name: 'Shorts', perNight: 0.4, spareCount: 0, maxQuantity: 4 },
  { name: 'Underwear', perNight: 1, spareCount: 1, maxQuantity: 11 },
  { name: 'Socks', perNight: 1, spareCount: 1, maxQuantity: 11 },
  { name: 'Warm socks', perNight: 1, spareCount: 1, maxQuantity: 6 },
];

/** Returns how many of `name` a person packs for `nightCount` nights, or null if that is fixed. */
export function getNightlyQuantity(name, nightCount) {
  const productKey = getProductKey(name);
  const rule = NIGHTLY_ITEMS.find((item) => getProductKey(item.name) === productKey);
  if (!rule) {
    return null;
  }
  return Math.min(Math.ceil(nightCount * rule.perNight) + rule.spareCount, rule.maxQuantity);
}

/** Returns the quantity of `item` for `toNightCount`. One that the user has changed is kept. */
export function rescaleQuantity({ name, quantity }, { fromNightCount, toNightCount }) {
  const isScaled = quantity === getNightlyQuantity(name, fromNightCount);
  return isScaled ? getNightlyQuantity(name, toNightCount) : quantity;
}
