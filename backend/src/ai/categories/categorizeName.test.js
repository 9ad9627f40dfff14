import { matchCategory } from '@tallybag/common';

import { categorizeName } from './categorizeName.js';

test.each([
  ['peanut butter', 'pantry'],
  ['frozen mango', 'frozen'],
])('takes the category of %s from the catalog and its rules', (name, expectedId) => {
  expect(categorizeName(name)).toBe(expectedId);
});

const NAMES_OUTSIDE_CATALOG = [
  ['adze', 'hardware'],
  ['pompano', 'seafood'],
  ['slivovitz', 'alcohol'],
  ['jodhpurs', 'clothing'],
];

test.each(NAMES_OUTSIDE_CATALOG)('the keyword match alone cannot categorize %s', (name) => {
  expect(matchCategory(name)).toBe('other');
});

test.each(NAMES_OUTSIDE_CATALOG)('the classifier assigns %s to %s', (name, expectedId) => {
  expect(categorizeName(name)).toBe(expectedId);
});

test.each([
  ['brocoli', 'produce'],
  ['shampooo', 'personal_care'],
])('corrects the spelling of %s', (name, expectedId) => {
  expect(categorizeName(name)).toBe(expectedId);
});

test('splits two concatenated words', () => {
  expect(categorizeName('dogtowel')).toBe('pets');
});

test('on a tasks list, a name outside the catalog is a task', () => {
  expect(categorizeName('kitchen tap leak', { listType: 'tasks' })).toBe('tasks');
});

test('on a tasks list, a catalog name keeps its category', () => {
  expect(categorizeName('milk', { listType: 'tasks' })).toBe('dairy');
});

test.each(['', '123', '🥛', 'xqzvk', 'asdfgh', 'молоко', '牛乳'])('%j is other', (name) => {
  expect(categorizeName(name)).toBe('other');
});
