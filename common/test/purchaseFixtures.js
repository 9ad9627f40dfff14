import { subDays } from 'date-fns/subDays';

/** Noon on 15 June 2027, in the local time zone. */
export const NOW = new Date(2027, 5, 15, 12).getTime();

let nextId = 1;

/** Returns a purchase of milk `ageDays` before `NOW`, on an item of its own. */
export function createPurchase({ ageDays = 0, name = 'milk', ...fields } = {}) {
  nextId += 1;
  return {
    id: `purchase-${nextId}`,
    itemId: `item-${nextId}`,
    listId: 'groceries',
    listType: 'shopping',
    name,
    normalizedName: name,
    quantity: 1,
    unit: null,
    unitPriceMinor: 100,
    priceBasis: 'unit',
    currency: 'USD',
    categoryId: 'dairy',
    isReversed: false,
    completedAt: subDays(NOW, ageDays).getTime(),
    ...fields,
  };
}

export function createPurchases(name, ages) {
  return ages.map((ageDays) => createPurchase({ name, ageDays }));
}

export function listNames(entries) {
  return entries.map((entry) => entry.normalizedName);
}
