import { parseQuickAdd } from './parseQuickAdd.js';

const OPTIONS = { listType: 'shopping', currency: 'USD', locale: 'en-US' };

function parseNames(text, options) {
  return parseQuickAdd(text, { ...OPTIONS, ...options }).map(({ name }) => name);
}

test.each([
  'eggs, bread, butter',
  'eggs,bread;butter,',
  'eggs\r\nbread\n\nbutter\n',
  '- eggs\n- [ ] bread\n3. butter',
])('splits %j into three items', (text) => {
  expect(parseNames(text)).toEqual(['eggs', 'bread', 'butter']);
});

test('each item has its own amount and price', () => {
  expect(parseQuickAdd('2 milk $1.20, rice 5 lb', OPTIONS)).toMatchObject([
    { name: 'milk', quantity: 2, unitPriceMinor: 120 },
    { name: 'rice', quantity: 5, unit: 'lb', unitPriceMinor: null },
  ]);
});

test.each([
  '2,5 kg potatoes',
  'flour, 500 g',
  '7 rolls, 2.00 for all',
  '2 onions, finely diced',
  'yogurt (plain, no sugar)',
  'chips, large $3',
  'chips, large $3 (on sale)',
  'chips, large $3 (on sale).',
  'eggs, 24 pack $6 each',
  'soup, 3 boxes $2 each',
  'cola, 6 pack 2 for $5',
  '2 shampoo $4, buy 1 get 1 free',
])('the comma in %j does not separate items', (text) => {
  expect(parseNames(text)).toHaveLength(1);
});

test('a tasks list splits lines only', () => {
  expect(parseNames('Pay 2 bills, then rest\nCall Ana', { listType: 'tasks' })).toEqual([
    'Pay 2 bills, then rest',
    'Call Ana',
  ]);
});

test.each(['Mia: 2 swimsuits, hat', 'Mia:\n2 swimsuits\nhat'])(
  '%j gives a section on a travel list',
  (text) => {
    expect(parseQuickAdd(text, { ...OPTIONS, listType: 'travel' })).toMatchObject([
      { name: 'swimsuits', quantity: 2, section: 'Mia' },
      { name: 'hat', section: 'Mia' },
    ]);
  },
);

test('a name before an amount is not a section', () => {
  const [entry] = parseQuickAdd('Socks: 7', { ...OPTIONS, listType: 'travel' });

  expect(entry).toMatchObject({ name: 'Socks', quantity: 7 });
  expect(entry).not.toHaveProperty('section');
});

test.each(['shopping', 'tasks'])('a ticked line is skipped on a %s list', (listType) => {
  const [openEntry, tickedEntry] = parseQuickAdd('[ ] tea\n- [x] jam', { ...OPTIONS, listType });

  expect(openEntry).not.toHaveProperty('isSkipped');
  expect(tickedEntry).toMatchObject({ name: 'jam', isSkipped: true, skipReason: 'checked' });
});

test.each(['jam ✓', '- jam ✅', '~jam~', '~~jam~~'])('%j is a ticked line', (text) => {
  expect(parseQuickAdd(text, OPTIONS)).toMatchObject([{ name: 'jam', skipReason: 'checked' }]);
});

test.each(['shopping', 'tasks'])(
  'a heading above pasted lines is skipped on a %s list',
  (listType) => {
    const [heading, entry] = parseQuickAdd('Home:\nmilk', { ...OPTIONS, listType });

    expect(heading).toMatchObject({ name: 'Home', isSkipped: true, skipReason: 'heading' });
    expect(entry).not.toHaveProperty('isSkipped');
  },
);

test.each(['3/$1 limes', 'limes 3/$1'])('%j is three for one price', (text) => {
  expect(parseQuickAdd(text, OPTIONS)).toMatchObject([
    { name: 'limes', quantity: 3, unitPriceMinor: 100, priceBasis: 'total' },
  ]);
});

test.each([
  ['Drinks - cola', ['cola']],
  ['Snacks: pretzels, popcorn', ['pretzels', 'popcorn']],
  ['Frozen - peas', ['Frozen - peas']],
  ['Sauce - tomato', ['Sauce - tomato']],
])('an aisle is left out of %j only if the name is complete without it', (text, expectedNames) => {
  expect(parseNames(text)).toEqual(expectedNames);
});

test('a day before a dash is a date on an event list, and no section', () => {
  const [entry] = parseQuickAdd('Tomorrow - cake', { ...OPTIONS, listType: 'event' });

  expect(entry).toHaveProperty('dueDate');
  expect(entry).not.toHaveProperty('section');
});

test('a label stays in the name on a shopping list', () => {
  expect(parseNames('Mia: toothbrush')).toEqual(['Mia: toothbrush']);
});

test.each(['', ' \n', ', ,'])('%j has no entries', (text) => {
  expect(parseNames(text)).toEqual([]);
});

test('a price ends its item when another priced product follows', () => {
  expect(parseQuickAdd('milk $3 eggs $4', OPTIONS)).toMatchObject([
    { name: 'milk', unitPriceMinor: 300 },
    { name: 'eggs', unitPriceMinor: 400 },
  ]);
});

test('a line that is only a price belongs to the line above', () => {
  expect(parseQuickAdd('2 milk\r\n$1.20 each\r\nbread', OPTIONS)).toMatchObject([
    { name: 'milk', quantity: 2, unitPriceMinor: 120, priceBasis: 'unit' },
    { name: 'bread', unitPriceMinor: null },
  ]);
});

test('a brand that ends with "Price" is an item', () => {
  expect(parseNames('milk, Fisher Price')).toEqual(['milk', 'Fisher Price']);
});
