import { groupCategories } from './groupCategories.js';

test('custom categories whose labels differ only in case and spacing are one group', () => {
  const categories = [
    { id: 'a', label: 'Farm shop' },
    { id: 'b', label: 'Wine' },
    { id: 'c', label: 'farm  SHOP' },
  ];

  expect(groupCategories(categories)).toEqual([
    { id: 'a', label: 'Farm shop', ids: ['a', 'c'] },
    { id: 'b', label: 'Wine', ids: ['b'] },
  ]);
});

test('groups that are grouped again keep each id once', () => {
  const categories = [
    { id: 'a', label: 'Wine', ids: ['a', 'b'] },
    { id: 'b', label: 'Wine', ids: ['b', 'c'] },
  ];

  expect(groupCategories(categories)).toMatchObject([{ ids: ['a', 'b', 'c'] }]);
});

test('a custom category does not join a built-in one', () => {
  const categories = [
    { id: 'dairy', label: 'Dairy' },
    { id: 'a', label: 'Dairy' },
  ];

  expect(groupCategories(categories)).toHaveLength(2);
});
