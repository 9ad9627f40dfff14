import { formatListAsText } from './formatListAsText.js';

const LABELS = { produce: 'Produce', dairy: 'Dairy', seafood: 'Seafood', gifts: 'Gifts' };

function formatItems(items, list = {}) {
  return formatListAsText({
    list: { name: 'Weekly shop', currency: 'USD', categoryOrder: null, ...list },
    items: items.map((item) => ({ quantity: 1, unit: null, categoryId: 'dairy', ...item })),
    getCategory: ({ categoryId: id }) =>
      LABELS[id] ? { id, label: LABELS[id] } : { id: 'other', label: 'Other' },
    locale: 'en-US',
  });
}

test('lists the items under their categories, in aisle order, with open items first', () => {
  const text = formatItems([
    { name: 'Butter', checked: true },
    { name: 'Milk' },
    { name: 'Bananas', quantity: 6, categoryId: 'produce' },
  ]);

  expect(text).toBe('Weekly shop\n\nProduce\n☐ Bananas · 6\n\nDairy\n☐ Milk\n☑ Butter');
});

test('follows the category order of the list', () => {
  const items = [{ name: 'Bananas', categoryId: 'produce' }, { name: 'Milk' }];

  const text = formatItems(items, { categoryOrder: ['dairy', 'produce'] });

  expect(text).toBe('Weekly shop\n\nDairy\n☐ Milk\n\nProduce\n☐ Bananas');
});

test('a custom category precedes Other, as it does on screen', () => {
  const text = formatItems([
    { name: 'Rope', categoryId: 'other' },
    { name: 'Scarf', categoryId: 'gifts' },
  ]);

  expect(text).toBe('Weekly shop\n\nGifts\n☐ Scarf\n\nOther\n☐ Rope');
});

test('an item of a deleted category is under the heading of Other', () => {
  const text = formatItems([
    { name: 'Kite', categoryId: 'deleted-category' },
    { name: 'Rope', categoryId: 'other' },
  ]);

  expect(text).toBe('Weekly shop\n\nOther\n☐ Kite\n☐ Rope');
});

test.each([
  [{ name: 'Milk', quantity: 2, unitPriceMinor: 120 }, '☐ Milk · 2 · $1.20 each'],
  [
    { name: 'Brie', quantity: 0.35, unit: 'kg', unitPriceMinor: 2100 },
    '☐ Brie · 0.35 kg · $21.00 per kg',
  ],
  [
    { name: 'Butter', quantity: 250, unit: 'g', unitPriceMinor: 240, priceBasis: 'total' },
    '☐ Butter · 250 g · $2.40 total',
  ],
  [{ name: 'Milk', note: 'Blue cap\nNot UHT' }, '☐ Milk\n    ↳ Blue cap\n    ↳ Not UHT'],
  [{ name: '3 Musketeers' }, '☐ 3 Musketeers · 1'],
])('formats %j', (item, expected) => {
  expect(formatItems([item])).toBe(`Weekly shop\n\nDairy\n${expected}`);
});

test('a tasks list has no aisle headings', () => {
  const text = formatItems([{ name: 'Buy milk' }], { name: 'Jobs', type: 'tasks' });

  expect(text).toBe('Jobs\n\n☐ Buy milk');
});

test('sections follow the order of the list, and empty ones are left out', () => {
  const items = [
    { name: 'Hat', section: 'Mia' },
    { name: 'Book', section: 'Sam' },
  ];

  const text = formatItems(items, { name: 'Trip', sectionOrder: ['Car', 'Sam', 'Mia'] });

  expect(text).toBe('Trip\n\nSam:\n☐ Book\n\nMia:\n☐ Hat');
});
