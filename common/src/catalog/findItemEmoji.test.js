import { expect, test } from 'vitest';

import { findItemEmoji } from './findItemEmoji.js';

test('a catalog name has its own emoji', () => {
  expect(findItemEmoji('avocado')).toBe('🥑');
});

test.each([
  ['organic baby carrots', '🥕'],
  ['tomatoes on the vine', '🍅'],
  ['Lactose-free milk', '🥛'],
])('%j has the emoji of its head noun', (name, emoji) => {
  expect(findItemEmoji(name)).toBe(emoji);
});

test('a head noun from an unrelated category is ignored', () => {
  expect(findItemEmoji('hand cream')).not.toBe(findItemEmoji('cream'));
});

test('an unknown name has no emoji', () => {
  expect(findItemEmoji('Zorblax')).toBeNull();
});
