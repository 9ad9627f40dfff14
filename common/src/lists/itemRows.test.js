import { findItemRow, findReplacementRow, groupItemRows } from './itemRows.js';

const RECALLED = { isPriceRecalled: true };
const WHOLE = { priceBasis: 'total' };

/** Groups one milk item for each of `changesList`. Their ids are 'a', 'b' and so on. */
function groupItems(changesList, listType = 'shopping') {
  const items = changesList.map((changes, index) => ({
    id: 'abcd'[index],
    name: 'Milk',
    normalizedName: 'milk',
    quantity: 1,
    unit: null,
    unitPriceMinor: null,
    priceBasis: 'unit',
    isPriceRecalled: false,
    mismatchedPrice: null,
    note: null,
    checked: false,
    replacesId: null,
    createdAt: index,
    ...changes,
  }));
  return groupItemRows(items, { listType });
}

test('a row has the name of its first item and the id of its newest', () => {
  const rows = groupItems([{ name: 'Milk' }, { name: 'MILK', quantity: 2 }]);

  expect(rows).toMatchObject([{ name: 'Milk', quantity: 3, id: 'b', recordIds: ['a', 'b'] }]);
});

test.each([
  ['another product', { normalizedName: 'tea' }],
  ['another unit', { unit: 'l' }],
  ['another section', { section: 'Mia' }],
  ['a checked item', { checked: true }],
  ['a typed whole-amount price', { unitPriceMinor: 200, ...WHOLE }],
])('%s has its own row', (_, changes) => {
  expect(groupItems([{}, changes])).toHaveLength(2);
});

test('tasks never merge', () => {
  expect(groupItems([{}, {}], 'tasks')).toHaveLength(2);
});

test('an unpriced item does not join two typed prices into one row', () => {
  const rows = groupItems([{}, { unitPriceMinor: 800 }, { unitPriceMinor: 2500 }]);

  expect(rows).toMatchObject([
    { quantity: 2, unitPriceMinor: 800 },
    { quantity: 1, unitPriceMinor: 2500 },
  ]);
});

describe('a recalled price', () => {
  test.each([
    ['gives way to a typed one', {}, { unitPriceMinor: 150 }, 150],
    ['wins over a later recalled one', {}, { unitPriceMinor: 150, ...RECALLED }, 120],
    ['covers an unpriced item', {}, {}, 120],
    ['for a whole amount does not cover another item', WHOLE, {}, null],
    [
      'for a whole amount adds to another',
      WHOLE,
      { unitPriceMinor: 90, ...WHOLE, ...RECALLED },
      210,
    ],
  ])('%s', (_, first, second, unitPriceMinor) => {
    const rows = groupItems([{ unitPriceMinor: 120, ...RECALLED, ...first }, second]);

    expect(rows).toMatchObject([{ quantity: 2, unitPriceMinor }]);
  });
});

describe('items that replace the same item', () => {
  const REPLACEMENT = { replacesId: 'x', quantity: 7 };

  test.each(['shopping', 'tasks'])('count once on a %s list', (listType) => {
    const rows = groupItems([REPLACEMENT, REPLACEMENT], listType);

    expect(rows).toMatchObject([{ quantity: 7, recordIds: ['a', 'b'] }]);
  });

  test('have the largest of their quantities', () => {
    const rows = groupItems([REPLACEMENT, { ...REPLACEMENT, quantity: 9 }]);

    expect(rows).toMatchObject([{ quantity: 9 }]);
  });

  test('are summed with an add', () => {
    expect(groupItems([REPLACEMENT, {}, REPLACEMENT])).toMatchObject([{ quantity: 8 }]);
  });

  test('stay apart once one is checked', () => {
    const rows = groupItems([{ ...REPLACEMENT, checked: true }, REPLACEMENT]);

    expect(rows).toMatchObject([{ checked: true }, { checked: false }]);
  });
});

describe('the key of a row', () => {
  test('is unchanged when an add joins it', () => {
    expect(groupItems([{}, {}])[0].rowKey).toBe(groupItems([{}])[0].rowKey);
  });

  test('differs from that of another row of the product', () => {
    const [first, second] = groupItems([{ checked: true }, {}]);

    expect(first.rowKey).not.toBe(second.rowKey);
  });
});

test('the id of any record finds its row', () => {
  const rows = groupItems([{ unit: 'l' }, {}, {}]);

  expect(findItemRow(rows, 'b')).toBe(rows[1]);
});

describe('findReplacementRow', () => {
  test('finds a new row of the same product', () => {
    const earlierRows = groupItems([{}]);
    const rows = groupItems([{ id: 'b', quantity: 3, checked: true }]);

    expect(findReplacementRow(rows, earlierRows[0], earlierRows)).toMatchObject({ id: 'b' });
  });

  test.each([
    ['product', { normalizedName: 'rice' }],
    ['unit', { unit: 'l' }],
    ['section', { section: 'Mia' }],
  ])('ignores a new row with another %s', (_, changes) => {
    const earlierRows = groupItems([{}]);
    const rows = groupItems([{ id: 'b', ...changes }]);

    expect(findReplacementRow(rows, earlierRows[0], earlierRows)).toBeNull();
  });

  test('ignores a row that was there before', () => {
    const [openRow, checkedRow] = groupItems([{}, { checked: true }]);

    expect(findReplacementRow([checkedRow], openRow, [openRow, checkedRow])).toBeNull();
  });
});
