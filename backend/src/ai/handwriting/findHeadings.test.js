import { findHeadings } from './findHeadings.js';

function createRows(texts) {
  return texts.map((text, index) => ({ text, height: 40, leftY: index * 50 }));
}

function getItemTexts(rows, { holdsTasks = false } = {}) {
  const headings = findHeadings(rows, { holdsTasks });
  return rows.filter((row) => !headings.has(row)).map(({ text }) => text);
}

test.each(['Groceries', 'Camping list', 'Monday 3 May', 'For Sam:', 'Total 12.50'])(
  '"%s" is a heading',
  (heading) => {
    expect(getItemTexts(createRows([heading, 'milk']))).toEqual(['milk']);
  },
);

test('finds section headings', () => {
  const rows = createRows(['Fruit', 'apples', 'Dairy', 'milk']);

  expect(getItemTexts(rows)).toEqual(['apples', 'milk']);
});

test('keeps a section name that is an item among others', () => {
  expect(getItemTexts(createRows(['milk', 'fruit', 'soap']))).toEqual(['milk', 'fruit', 'soap']);
});

test('an unknown first row with a larger text height is a heading', () => {
  const rows = createRows(['Lake cabin', 'milk', 'tea', 'jam']);
  rows[0].height = 70;

  expect(getItemTexts(rows)).toEqual(['milk', 'tea', 'jam']);
});

test('an underlined row is a heading', () => {
  const rows = createRows(['tea', 'Lake cabin', 'jam']);
  rows[1].isUnderlined = true;

  expect(getItemTexts(rows)).toEqual(['tea', 'jam']);
});

test('an underlined product is an item', () => {
  const rows = createRows(['tea', 'milk', 'jam']);
  rows[1].isUnderlined = true;

  expect(getItemTexts(rows)).toEqual(['tea', 'milk', 'jam']);
});

test('keeps a shopping task on a tasks list', () => {
  const rows = createRows(['Today', 'buy groceries']);

  expect(getItemTexts(rows, { holdsTasks: true })).toEqual(['buy groceries']);
});
