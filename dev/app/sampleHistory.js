const HISTORY_DAYS = 185;

/**
 * Returns a purchase of `entry` every `intervalDays`, the last one `lastAgeDays` ago. The earlier
 * ones cost `previousPriceMinor`, if given.
 */
function repeatPurchase(entry, { intervalDays, lastAgeDays, previousPriceMinor }) {
  const purchases = [{ ...entry, ageDays: lastAgeDays }];
  const unitPriceMinor = previousPriceMinor ?? entry.unitPriceMinor;
  for (let ageDays = lastAgeDays + intervalDays; ageDays <= HISTORY_DAYS; ageDays += intervalDays) {
    purchases.push({ ...entry, unitPriceMinor, ageDays });
  }
  return purchases;
}

const DUE_PURCHASES = [
  ...repeatPurchase(
    { name: 'Eggs', unitPriceMinor: 360 },
    { intervalDays: 7, lastAgeDays: 9, previousPriceMinor: 310 },
  ),
  ...repeatPurchase(
    { name: 'Sourdough bread', unitPriceMinor: 425 },
    { intervalDays: 5, lastAgeDays: 6 },
  ),
  ...repeatPurchase(
    { name: 'Coffee beans', unitPriceMinor: 990 },
    { intervalDays: 19, lastAgeDays: 20, previousPriceMinor: 1090 },
  ),
  ...repeatPurchase(
    { name: 'Toilet paper', unitPriceMinor: 780 },
    { intervalDays: 21, lastAgeDays: 18 },
  ),
  ...repeatPurchase(
    { name: 'Butter', quantity: 250, unit: 'g', unitPriceMinor: 340 },
    { intervalDays: 14, lastAgeDays: 10 },
  ),
];

// These are open on the sample list, so they count as spending and are not suggested.
const LISTED_PURCHASES = [
  ...repeatPurchase(
    { name: 'Avocados', quantity: 3, unitPriceMinor: 125 },
    { intervalDays: 4, lastAgeDays: 3 },
  ),
  ...repeatPurchase(
    { name: 'Tomatoes', quantity: 1.5, unit: 'kg', unitPriceMinor: 440 },
    { intervalDays: 5, lastAgeDays: 1, previousPriceMinor: 410 },
  ),
  ...repeatPurchase(
    { name: 'Milk', quantity: 2, unitPriceMinor: 120 },
    { intervalDays: 3, lastAgeDays: 3 },
  ),
  ...repeatPurchase(
    { name: 'Dog food', unitPriceMinor: 1899 },
    { intervalDays: 16, lastAgeDays: 6 },
  ),
];

const OCCASIONAL_PURCHASES = [
  { name: 'Bananas', quantity: 6, unitPriceMinor: 30, ageDays: 7 },
  { name: 'Ribeye steak', quantity: 2, unitPriceMinor: 1450, ageDays: 16 },
  { name: 'Leg of lamb', unitPriceMinor: 3800, ageDays: 45 },
  { name: 'Red wine', quantity: 6, unitPriceMinor: 1200, ageDays: 80 },
  { name: 'Turkey', unitPriceMinor: 4200, ageDays: 82 },
  { name: 'Laundry detergent', unitPriceMinor: 1350, ageDays: 110 },
];

/** Six months of purchases for the first of `SAMPLE_LISTS`. */
export const SAMPLE_PURCHASES = [...DUE_PURCHASES, ...LISTED_PURCHASES, ...OCCASIONAL_PURCHASES];
