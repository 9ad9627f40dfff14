import { expect, test } from 'vitest';

import { matchCategory } from '../catalog/matchCategory.js';
import { findPantryStaples } from './findPantryStaples.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW = 1000 * DAY_MS;

function createEntry(name, fields) {
  return { name, unit: null, categoryId: matchCategory(name), ...fields };
}

function createIngredient(name, fields) {
  return createEntry(name, { recipeTitle: 'Stew', ...fields });
}

function findStapleNames(entries, listType = 'shopping') {
  return [...findPantryStaples(entries, { listType, now: NOW })].map(({ name }) => name);
}

test.each(['Salt', 'Sea salt', 'Extra virgin olive oil', 'Black pepper', 'Ground cumin'])(
  'the seasoning %s is a staple without a purchase',
  (name) => {
    expect(findStapleNames([createIngredient(name)])).toEqual([name]);
  },
);

test.each(['Tuna in oil', 'Fresh oregano', 'Red peppers', 'Salted butter', 'Flour'])(
  '%s is not a staple without a purchase',
  (name) => {
    expect(findStapleNames([createIngredient(name)])).toEqual([]);
  },
);

test.each([
  ['Plain flour', 'g', 60, true],
  ['Plain flour', 'g', 61, false],
  ['Soy sauce', 'tbsp', 12, true],
  ['Chopped tomatoes', 'can', 2, false],
  ['Milk', 'tbsp', 2, false],
])('%s in %s, bought %d days ago, is a staple: %s', (name, unit, dayCount, expected) => {
  const entry = createIngredient(name, { unit, lastBoughtAt: NOW - dayCount * DAY_MS });

  expect(findStapleNames([entry]).includes(name)).toBe(expected);
});

test('a plain list has no staples', () => {
  const flour = createEntry('Flour', { unit: 'g', lastBoughtAt: NOW - DAY_MS });

  expect(findStapleNames([createEntry('Eggs'), flour, createEntry('Salt')])).toEqual([]);
});

test('a cooking measure identifies a recipe without a title', () => {
  expect(findStapleNames([createEntry('Milk', { unit: 'cup' }), createEntry('Salt')])).toEqual([
    'Salt',
  ]);
});

test('an entry beside a titled recipe is not a staple', () => {
  const entries = [createIngredient('Milk', { unit: 'cup' }), createEntry('Olive oil')];

  expect(findStapleNames(entries)).toEqual([]);
});

test('a packing list has no staples', () => {
  expect(findStapleNames([createIngredient('Salt')], 'travel')).toEqual([]);
});
