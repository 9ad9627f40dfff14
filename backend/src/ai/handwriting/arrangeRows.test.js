import { arrangeRows } from './arrangeRows.js';

function createSegment(text, left, y) {
  return { text, left, right: left + text.length * 20, leftY: y, rightY: y, height: 40 };
}

function getRowTexts(segments) {
  return arrangeRows(segments).map(({ text }) => text);
}

test('joins a separate amount segment to the nearest name in its row', () => {
  const segments = [
    createSegment('flour', 0, 0),
    createSegment('500 g', 200, 0),
    createSegment('tea', 700, 0),
  ];

  expect(getRowTexts(segments)).toEqual(['flour 500 g', 'tea']);
});

test('does not classify a counted item as an amount', () => {
  const segments = [createSegment('flour', 0, 0), createSegment('6 rolls', 400, 0)];

  expect(getRowTexts(segments)).toEqual(['flour', '6 rolls']);
});

test.each([
  ['2 cases', ['flour', '2 cases']],
  ['500 g', ['flour']],
])('with "%s" alone in its row, the rows are %j', (text, expectedTexts) => {
  const segments = [createSegment('flour', 0, 0), createSegment(text, 0, 60)];

  expect(getRowTexts(segments)).toEqual(expectedTexts);
});

test('keeps a centered title above the column', () => {
  const segments = [
    createSegment('milk', 0, 60),
    createSegment('tea', 0, 120),
    createSegment('title', 300, 0),
  ];

  expect(getRowTexts(segments)).toEqual(['title', 'milk', 'tea']);
});
