import { joinReceiptParts } from './joinReceiptParts.js';

/** `text` lists the lines as "NAME amountMinor". */
function createPart(text, fields = {}) {
  const lines = text
    .split(', ')
    .map((line) => line.split(' '))
    .map(([name, amount]) => ({ text: name, amountMinor: Number(amount) }));
  return {
    problem: fields.totalMinor ? null : 'no_total',
    merchant: null,
    date: null,
    totalMinor: null,
    addedTaxMinor: 0,
    orderDiscountMinor: 0,
    leadingDiscountMinor: 0,
    lines,
    ...fields,
  };
}

function formatLines({ lines }) {
  return lines.map(({ text, amountMinor }) => `${text} ${amountMinor}`).join(', ');
}

test.each([
  [
    'an overlap',
    'TEA 1, JAM 2, RICE 4',
    'JAM 2, RICE 4, SOAP 8',
    15,
    'TEA 1, JAM 2, RICE 4, SOAP 8',
  ],
  ['no overlap', 'TEA 1, JAM 2', 'RICE 4', 7, 'TEA 1, JAM 2, RICE 4'],
  ['a misread name', 'TEA 1, BREAD 2', 'BRFAD 2, RICE 4', 7, 'TEA 1, BRFAD 2, RICE 4'],
  ['a cut-off line', 'TEA 1, JAM 2, R1 9', 'JAM 2, RICE 4', 7, 'TEA 1, JAM 2, RICE 4'],
  ['a discount below the edge', 'TEA 1, JAM 5', 'JAM 2, RICE 4', 7, 'TEA 1, JAM 2, RICE 4'],
  ['equal lines at the edge', 'JAM 2, JAM 2', 'JAM 2, JAM 2', 6, 'JAM 2, JAM 2, JAM 2'],
  ['a wrong total', 'TEA 1, JAM 2', 'JAM 2, RICE 4', 99, 'TEA 1, JAM 2, RICE 4'],
  [
    'a line that one photo missed',
    'TEA 1, JAM 2, RICE 4, SALT 8',
    'JAM 2, SALT 8, SOAP 16',
    31,
    'TEA 1, JAM 2, RICE 4, SALT 8, SOAP 16',
  ],
])('two photos with %s are joined', (_, upperText, lowerText, totalMinor, expectedText) => {
  const receipt = joinReceiptParts([createPart(upperText), createPart(lowerText, { totalMinor })]);

  expect(formatLines(receipt)).toBe(expectedText);
});

test('three photos are joined', () => {
  const receipt = joinReceiptParts([
    createPart('TEA 1, JAM 2'),
    createPart('JAM 2, RICE 4'),
    createPart('RICE 4, SOAP 8', { totalMinor: 15 }),
  ]);

  expect(formatLines(receipt)).toBe('TEA 1, JAM 2, RICE 4, SOAP 8');
});

test('the header comes from the top and the summary from the bottom, in either order', () => {
  const receipt = joinReceiptParts([
    createPart('JAM 2', { totalMinor: 4, addedTaxMinor: 1, date: '2026-03-09' }),
    createPart('TEA 1', { merchant: 'Corner Market' }),
  ]);

  expect(receipt).toMatchObject({
    problem: null,
    merchant: 'Corner Market',
    date: '2026-03-09',
    totalMinor: 4,
    addedTaxMinor: 1,
    lines: [{ text: 'TEA' }, { text: 'JAM' }],
  });
});

test('a discount at the top of the lower photo counts once', () => {
  const lowerFields = { totalMinor: 7, orderDiscountMinor: 3, leadingDiscountMinor: 3 };

  const receipt = joinReceiptParts([
    createPart('TEA 1, JAM 2'),
    createPart('JAM 2, RICE 4', lowerFields),
  ]);

  expect(receipt.orderDiscountMinor).toBe(0);
});

test('two photos of a whole receipt give it once', () => {
  const part = createPart('TEA 1, JAM 2', { totalMinor: 2, orderDiscountMinor: 1 });

  expect(joinReceiptParts([part, part])).toEqual(part);
});

test('a photo without prices is ignored', () => {
  const part = createPart('TEA 1', { totalMinor: 1 });

  expect(joinReceiptParts([part, { ...part, problem: 'no_receipt', lines: [] }])).toEqual(part);
});

test.each(['refund', 'other_currency'])('%s in one photo is that of the receipt', (problem) => {
  const parts = [createPart('TEA 1'), createPart('JAM 2', { problem })];

  expect(joinReceiptParts(parts).problem).toBe(problem);
});
