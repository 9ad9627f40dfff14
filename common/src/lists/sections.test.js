import { groupBySection } from './sections.js';

function getNames(sectionNames, sectionOrder = null) {
  const items = sectionNames.map((section) => ({ section }));
  return groupBySection(items, sectionOrder).map(({ name }) => name);
}

test('sections without a position follow the others, in the order of their first items', () => {
  expect(getNames(['Mia', 'Sam', 'Alex', 'Mia'], ['Alex'])).toEqual(['Alex', 'Mia', 'Sam']);
});

test('items without a section come last', () => {
  expect(getNames([null, 'Mia'])).toEqual(['Mia', null]);
});

test('names that differ in case are one section, spelled as it was first', () => {
  expect(getNames(['Mia', 'mia', 'MIA'])).toEqual(['Mia']);
});

test('a section with a position needs no items', () => {
  expect(groupBySection([], ['Car'])).toEqual([{ key: 'car', name: 'Car', items: [] }]);
});
