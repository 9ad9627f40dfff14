import fc from 'fast-check';

import { createTombstone, mergeRecords } from './mergeRecords.js';

const IDENTITY = { type: 'item', id: 'item', scopeId: 'list' };

function createItem(values, timestamps) {
  return { ...IDENTITY, deletedAt: null, values, timestamps };
}

test('the later timestamp wins each field', () => {
  const first = createItem({ name: 'Milk', note: 'Old' }, { name: 2, note: 1 });
  const second = createItem({ name: 'Tea', note: 'New' }, { name: 1, note: 2 });

  expect(mergeRecords(first, second).values).toEqual({ name: 'Milk', note: 'New' });
});

test('equal timestamps select the greater value', () => {
  const first = createItem({ name: 'Milk' }, { name: 1 });
  const second = createItem({ name: 'Tea' }, { name: 1 });

  expect(mergeRecords(first, second).values).toEqual({ name: 'Tea' });
});

test('a group is taken whole, by the latest timestamp of its fields', () => {
  const first = createItem({ quantity: 2, unit: 'kg' }, { quantity: 1, unit: 5 });
  const second = createItem({ quantity: 500, unit: 'g' }, { quantity: 4, unit: 4 });

  expect(mergeRecords(first, second)).toEqual(
    createItem({ quantity: 2, unit: 'kg' }, { quantity: 5, unit: 5 }),
  );
});

test('a tombstone beats a later edit', () => {
  const edit = createItem({ name: 'Milk' }, { name: 9 });

  expect(mergeRecords(edit, createTombstone(IDENTITY, 1)).deletedAt).toBe(1);
});

test('two deletions merge to the earlier one', () => {
  const merged = mergeRecords(createTombstone(IDENTITY, 7), createTombstone(IDENTITY, 3));

  expect(merged.deletedAt).toBe(3);
});

test('the result depends on neither the order nor the repetition of versions', () => {
  const editArbitrary = fc
    .tuple(fc.constantFrom('a', 'b'), fc.nat(2), fc.constantFrom('g', null), fc.nat(2), fc.nat(2))
    .map(([name, quantity, unit, nameTime, amountTime]) =>
      createItem(
        { name, quantity, unit },
        { name: nameTime, quantity: amountTime, unit: amountTime },
      ),
    );
  const tombstoneArbitrary = fc.nat(2).map((deletedAt) => createTombstone(IDENTITY, deletedAt));
  const version = fc.oneof({ arbitrary: editArbitrary, weight: 6 }, tombstoneArbitrary);

  const property = fc.property(version, version, version, (first, second, third) => {
    expect([third, second, third, first].reduce(mergeRecords)).toEqual(
      [first, second, third].reduce(mergeRecords),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
