import { removeHeadings } from './removeHeadings.js';

function createRows(texts) {
  return texts.map((text, index) => ({ text, height: 40, leftY: index * 50 }));
}

function getItemTexts(rows, listType) {
  return removeHeadings(rows, listType).map(({ text }) => text);
}

test.each(['Groceries', 'Camping list', 'Monday 3 May', 'For Sam:', 'Total 12.50'])(
  'removes "%s"',
  (heading) => {
    expect(getItemTexts(createRows([heading, 'milk']))).toEqual(['milk']);
  },
);

test('removes section headings', () => {
  const rows = createRows(['Fruit', 'apples', 'Dairy', 'milk']);

  expect(getItemTexts(rows)).toEqual(['apples', 'milk']);
});

test('keeps a section name that is an item among others', () => {
  expect(getItemTexts(createRows(['milk', 'fruit', 'soap']))).toEqual(['milk', 'fruit', 'soap']);
});

test('removes an unknown first row with a larger text height', () => {
  const rows = createRows(['Lake cabin', 'milk', 'tea', 'jam']);
  rows[0].height = 70;

  expect(getItemTexts(rows)).toEqual(['milk', 'tea', 'jam']);
});

test('keeps a shopping task on a tasks list', () => {
  expect(getItemTexts(createRows(['Today', 'buy groceries']), 'tasks')).toEqual(['buy groceries']);
});
