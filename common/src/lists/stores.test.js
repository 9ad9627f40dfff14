import { filterItemsByStore, getDistinctStores, sortPricesByStore } from './stores.js';

const ITEMS = [
  { name: 'Milk', store: 'Lidl' },
  { name: 'Eggs', store: 'Aldi' },
  { name: 'Salt', store: null },
  { name: 'Rice', store: 'aldi' },
];

test('two spellings of a store are one store, named by the first', () => {
  expect(getDistinctStores(ITEMS.map(({ store }) => store))).toEqual(['Aldi', 'Lidl']);
});

test.each([
  ['ALDI', ['Eggs', 'Salt', 'Rice']],
  ['Lidl', ['Milk', 'Salt']],
  [null, ['Milk', 'Eggs', 'Salt', 'Rice']],
])('the filter %s keeps its items and those without a store', (storeName, expectedNames) => {
  expect(filterItemsByStore(ITEMS, storeName).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['aldi', ['Eggs', 'Rice', 'Milk', 'Salt']],
  [null, ['Milk', 'Eggs', 'Salt', 'Rice']],
])('the prices at %s come first', (storeName, expectedNames) => {
  expect(sortPricesByStore(ITEMS, storeName).map(({ name }) => name)).toEqual(expectedNames);
});
