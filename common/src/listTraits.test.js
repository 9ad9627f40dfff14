import { expect, test } from 'vitest';

import { suggestCorrections, suggestItems } from './catalog/suggestItems.js';
import { LIST_TYPES } from './enums.js';
import { getListTraits, showsMoney } from './listTraits.js';

const UNPRICED_ITEMS = [{ unitPriceMinor: null }];

test.each(LIST_TYPES)('%s declares every trait', (listType) => {
  expect(Object.keys(getListTraits(listType))).toEqual(Object.keys(getListTraits('shopping')));
});

test.each([
  ['shopping', true],
  ['event', true],
  ['travel', false],
  ['tasks', false],
])('a list of type %s without a budget or a price shows money: %s', (type, expected) => {
  expect(showsMoney({ type, budgetMinor: null }, UNPRICED_ITEMS)).toBe(expected);
});

test('a budget makes a travel list show money', () => {
  expect(showsMoney({ type: 'travel', budgetMinor: 0 }, UNPRICED_ITEMS)).toBe(true);
});

test('a price makes a tasks list show money', () => {
  expect(showsMoney({ type: 'tasks', budgetMinor: null }, [{ unitPriceMinor: 0 }])).toBe(true);
});

test.each([
  [suggestItems, 'banan'],
  [suggestCorrections, 'bannanas'],
])('%o offers no products on a tasks list', (suggest, query) => {
  const names = suggest(query, { listType: 'tasks' }).map(({ name }) => name);

  expect(names).not.toContain('Bananas');
});
