const createOpenItems = (names) => names.map((name) => ({ name }));
const createCheckedItems = (names) => names.map((name) => ({ name, checked: true }));

export const SAMPLE_LISTS = [
  {
    name: 'Weekly groceries',
    budgetMinor: 8000,
    items: [
      { name: 'Avocados', quantity: 3, unitPriceMinor: 125 },
      { name: 'Tomatoes', quantity: 0.5, unit: 'kg', unitPriceMinor: 440, note: 'on the vine' },
      { name: 'Basil', categoryId: 'produce' },
      { name: 'Milk', quantity: 2, unitPriceMinor: 120 },
      { name: 'Greek yogurt', quantity: 500, unit: 'g' },
      { name: 'Dog food', unitPriceMinor: 1899 },
      { name: 'Salmon', quantity: 0.6, unit: 'kg', unitPriceMinor: 2200, checked: true },
      { name: 'Chicken thighs', unitPriceMinor: 840, checked: true },
      { name: 'Olive oil', unitPriceMinor: 950, checked: true },
      { name: 'Pasta', quantity: 2, unitPriceMinor: 160, checked: true },
      { name: 'Dog treats', unitPriceMinor: 450, checked: true },
      { name: 'Lemons', quantity: 3, unitPriceMinor: 60, checked: true },
      { name: 'Spinach', unitPriceMinor: 280, checked: true },
      { name: 'Orange juice', unitPriceMinor: 280, checked: true },
    ],
  },
  {
    name: 'Birthday party',
    type: 'event',
    budgetMinor: 12_000,
    items: [
      { name: 'Balloons', quantity: 20, unitPriceMinor: 35 },
      { name: 'Birthday candles', unitPriceMinor: 250 },
      { name: 'Ice', quantity: 2, unit: 'bag' },
      { name: 'Birthday cake', unitPriceMinor: 4200, checked: true },
      { name: 'Pizza', quantity: 4, unitPriceMinor: 1100, checked: true },
      { name: 'Lemonade', quantity: 6, unitPriceMinor: 190, checked: true },
      { name: 'Party bags', quantity: 10, unitPriceMinor: 140, checked: true },
    ],
  },
  {
    name: 'Lisbon weekend',
    type: 'travel',
    items: [
      ...createOpenItems(['Passport', 'Phone charger', 'Sunscreen', 'Sunglasses', 'Toothbrush']),
      ...createCheckedItems(['Socks', 'T-shirts', 'Rain jacket', 'Headphones', 'Boarding pass']),
    ],
  },
];
