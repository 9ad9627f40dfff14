import { moveAisle } from './moveAisle.js';

const CATEGORIES = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id, ids: [id] }));

test.each([
  ['e', 'a', ['e', 'a', 'b', 'c', 'd']],
  ['a', 'c', ['b', 'c', 'a', 'd', 'e']],
])('moving %s to %s keeps the order of the other aisles', (id, targetId, expectedOrder) => {
  expect(moveAisle(null, CATEGORIES, { id, targetId })).toEqual(expectedOrder);
});

test('all the ids of a category move together', () => {
  const categories = [
    { id: 'wine', ids: ['wine', 'guest-wine'] },
    { id: 'dairy', ids: ['dairy'] },
  ];

  const order = moveAisle(['guest-wine', 'dairy'], categories, { id: 'wine', targetId: 'dairy' });

  expect(order).toEqual(['dairy', 'wine', 'guest-wine']);
});
