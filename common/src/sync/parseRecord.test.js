import { initializeRecord, parseRecord } from './parseRecord.js';

const ID = '11111111-1111-4111-8111-111111111111';
const LIST_ID = '22222222-2222-4222-8222-222222222222';

function parseItem(fields) {
  const item = { type: 'item', id: ID, scopeId: LIST_ID, deletedAt: null, ...fields };
  return parseRecord(item, { privateScopeId: 'account' });
}

test('derived fields are ignored', () => {
  const values = { name: 'Milk', listId: ID, checked: true, normalizedName: 'x', updatedAt: 'now' };

  const record = parseItem({ values, timestamps: { name: 5, checked: 6 } });

  expect([record.values, record.timestamps]).toEqual([{ name: 'Milk' }, { name: 5 }]);
});

test('a price alone becomes a whole price group under one timestamp', () => {
  const record = parseItem({ values: { unitPriceMinor: 120 }, timestamps: { unitPriceMinor: 5 } });

  expect([record.values, record.timestamps]).toEqual([
    { unitPriceMinor: 120, priceBasis: 'unit', priceUnit: null, priceCurrency: null },
    { unitPriceMinor: 5, priceBasis: 5, priceUnit: 5, priceCurrency: 5 },
  ]);
});

test('a tombstone needs no values', () => {
  expect(parseItem({ deletedAt: 9 })).toMatchObject({ deletedAt: 9, values: {}, timestamps: {} });
});

describe('a purchase with only the required fields', () => {
  const purchase = {
    type: 'purchase',
    values: { normalizedName: 'milk', listId: LIST_ID, quantity: 2, completedAt: 5 },
    timestamps: { normalizedName: 5 },
  };

  test('takes its name from normalizedName', () => {
    expect(parseItem(purchase).values.name).toBe('milk');
  });

  test('uses its own id as itemId', () => {
    expect(parseItem(purchase).values.itemId).toBe(ID);
  });

  test('belongs to the private scope', () => {
    expect(parseItem(purchase).scopeId).toBe('account');
  });
});

test.each([
  ['an unknown type', { type: 'recipe' }],
  ['an id that is not a UUID', { id: '1' }],
  ['a list in the scope of another list', { type: 'list', values: { name: 'Trip' } }],
  ['a NUL character', { values: { name: 'Mi\0lk' } }],
  ['a quantity of zero', { values: { quantity: 0 } }],
  ['a unit without its quantity', { values: { unit: 'kg' } }],
  ['a fractional timestamp', { values: { name: 'Milk' }, timestamps: { name: 1.5 } }],
])('a record with %s is invalid', (_, fields) => {
  expect(parseItem(fields)).toBeNull();
});

test('a new record gets initial values that any edit supersedes', () => {
  const record = initializeRecord(parseItem({ values: { name: 'Milk' }, timestamps: { name: 5 } }));

  expect(record).toMatchObject({
    values: { name: 'Milk', quantity: 1, categoryId: 'other', checkedAt: null },
    timestamps: { name: 5, quantity: 0 },
  });
});

test('a new record needs a name', () => {
  expect(initializeRecord(parseItem({ values: { quantity: 2 } }))).toBeNull();
});
