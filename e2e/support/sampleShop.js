export const SHOP_ENTRIES = [
  { name: 'Chicken thighs', unitPriceMinor: 1220 },
  { name: 'Ribeye steak', quantity: 2, unitPriceMinor: 1450 },
  { name: 'Avocados', quantity: 3, unitPriceMinor: 125 },
  { name: 'Strawberries', quantity: 4, unitPriceMinor: 499 },
  { name: 'Eggs', unitPriceMinor: 360 },
  { name: 'Cheddar', quantity: 3, unitPriceMinor: 399 },
  { name: 'Sourdough bread', unitPriceMinor: 425 },
  { name: 'Coffee beans', unitPriceMinor: 990 },
  { name: 'Dog food', unitPriceMinor: 1099 },
  { name: 'Toilet paper', unitPriceMinor: 780 },
  { name: 'Basil' },
];
