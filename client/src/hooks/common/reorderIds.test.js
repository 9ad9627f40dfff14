import { moveId, reorderSubset } from './reorderIds.js';

test.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 1, ['a', 'c', 'b']],
])('moveId moves index %i to index %i', (fromIndex, toIndex, expected) => {
  expect(moveId(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

test('reorderSubset keeps the indexes of the ids outside the subset', () => {
  expect(reorderSubset(['a', 'b', 'c', 'd'], ['d', 'a'])).toEqual(['d', 'b', 'c', 'a']);
});

test('reorderSubset ignores an id that no longer exists', () => {
  expect(reorderSubset(['a', 'b'], ['deleted', 'b', 'a'])).toEqual(['b', 'a']);
});
