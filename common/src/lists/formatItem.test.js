import { expect, test } from 'vitest';

import { formatItemName, formatShortAmount } from './formatItem.js';

test.each([
  ['milk', 'Milk'],
  ['Oat Milk', 'Oat milk'],
  ['bbq sauce', 'BBQ sauce'],
  ['BIRTHDAY THINGS', 'Birthday things'],
  ['élan vital', 'Élan vital'],
  ['present for Mia', 'Present for Mia'],
  ['iPhone stand', 'iPhone stand'],
  ['USB', 'USB'],
])('the name %j is shown as %j', (name, expected) => {
  expect(formatItemName(name)).toBe(expected);
});

test.each([
  [1, null, null],
  [3, null, '×3'],
  [0.5, 'kg', '½ kg'],
  [1.5, 'cup', '1½ cups'],
  [0.333, 'cup', '⅓ cup'],
  [2.6, 'lb', '2.6 lb'],
  [1, 'can', '1 can'],
])('%d with the unit %j is shown as %j', (quantity, unit, expected) => {
  expect(formatShortAmount({ quantity, unit }, { locale: 'en-US' })).toBe(expected);
});
