import { groupItems, sortCategories } from './groupItems.js';

const getCategory = ({ categoryId }) => ({ id: categoryId, label: categoryId });
const getIds = (records) => records.map(({ id }) => id);

function createItem(id, categoryId, checkedAt = null) {
  return { id, categoryId, checkedAt };
}

test('sections follow the default aisle order', () => {
  const items = [createItem('a', 'other'), createItem('b', 'custom'), createItem('c', 'produce')];

  const { sections } = groupItems(items, { getCategory });

  expect(getIds(sections)).toEqual(['produce', 'custom', 'other']);
});

test('categoryOrder precedes the default order', () => {
  const categories = [{ id: 'produce' }, { id: 'dairy' }, { id: 'pets' }];

  expect(getIds(sortCategories(categories, ['pets']))).toEqual(['pets', 'produce', 'dairy']);
});

test('two members’ categories with one label are one section, placed by either id', () => {
  const items = [createItem('a', 'produce'), createItem('b', 'wine'), createItem('c', 'Wine')];

  const { sections } = groupItems(items, { getCategory, categoryOrder: ['Wine'] });

  expect(sections.map((section) => getIds(section.items))).toEqual([['b', 'c'], ['a']]);
});

test('done items are ordered newest first', () => {
  const items = [createItem('older', 'dairy', 1), createItem('newer', 'dairy', 2)];

  const { doneItems } = groupItems(items, { getCategory });

  expect(getIds(doneItems)).toEqual(['newer', 'older']);
});

test('a checked item that is pinned as open stays in its section', () => {
  const items = [createItem('milk', 'dairy', 5)];

  const { sections } = groupItems(items, {
    getCategory,
    pinnedCheckedAt: new Map([['milk', null]]),
  });

  expect(getIds(sections[0].items)).toEqual(['milk']);
});
