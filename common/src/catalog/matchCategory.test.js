import { matchCategory } from './matchCategory.js';

test.each([
  ['hot dog buns', 'bakery'],
  ['peanut butter', 'pantry'],
  ['passport', 'travel'],
  ['Crunchy PEANUT BUTTER', 'pantry'],
])('the longest catalog name assigns %s to %s', (name, expectedId) => {
  expect(matchCategory(name)).toBe(expectedId);
});

test.each([
  ['strawberry yogurt', 'dairy'],
  ['cheese and onion crisps', 'snacks'],
  ['bottle of wine', 'alcohol'],
  ['gouda slices', 'dairy'],
  ['salmon with lemon', 'seafood'],
  ['apples (for the pie)', 'produce'],
  ['lemon extract', 'spices'],
])('the head noun assigns %s to %s', (name, expectedId) => {
  expect(matchCategory(name)).toBe(expectedId);
});

test.each([
  ['frozen mango', 'frozen'],
  ['canned peaches', 'pantry'],
  ['tin of tomatoes', 'pantry'],
  ['dried dill', 'spices'],
  ['fresh oregano', 'produce'],
  ['halibut steaks', 'seafood'],
  ['cat toothpaste', 'pets'],
  ['baby socks', 'baby'],
  ['birthday napkins', 'party'],
])('a modifier moves %s to %s', (name, expectedId) => {
  expect(matchCategory(name)).toBe(expectedId);
});

test.each([
  ['ground lamb', 'meat'],
  ['baby kale', 'produce'],
  ['can of coke', 'beverages'],
  ['hot dog rolls', 'bakery'],
])('a modifier that does not apply leaves %s in %s', (name, expectedId) => {
  expect(matchCategory(name)).toBe(expectedId);
});

test.each(['call the bakery', 'paint the fence', 'walk dog'])('%s is a task', (name) => {
  expect(matchCategory(name)).toBe('tasks');
});

test.each([
  ['paint scraper', 'hardware'],
  ['prune juice', 'beverages'],
  ['buy milk', 'dairy'],
])('the first word of %s does not classify it as a task', (name, expectedId) => {
  expect(matchCategory(name)).toBe(expectedId);
});

test.each([
  ['tooth paste', 'personal_care'],
  ['hotdogs', 'meat'],
])('ignores the spacing of %s', (name, expectedId) => {
  expect(matchCategory(name)).toBe(expectedId);
});

test.each([
  ['pepper', 'spices'],
  ['peppers', 'produce'],
])('the grammatical number assigns %s to %s', (name, expectedId) => {
  expect(matchCategory(name)).toBe(expectedId);
});

test('matches whole words only', () => {
  expect(matchCategory('hamlet')).toBe('other');
});

test.each(['', '   ', '???', 'xqzvk', '牛乳'])('%j falls back to other', (name) => {
  expect(matchCategory(name)).toBe('other');
});
