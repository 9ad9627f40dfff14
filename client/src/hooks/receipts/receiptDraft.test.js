import { assignReceiptLines, calculateDraftDifference, getProductKey } from '@tallybag/common';

import { createReceipt } from '../../../test/receiptFixtures.js';
import {
  assignLine,
  createMissingLine,
  editLine,
  groupLines,
  listTargetChoices,
  toggleLine,
} from './receiptDraft.js';

const TARGETS = [
  ['Milk', true],
  ['Basil', false],
  ['Lemonade', true],
].map(([name, checked]) => ({
  id: name,
  name,
  normalizedName: getProductKey(name),
  checked,
  quantity: 1,
  unit: null,
  unitPriceMinor: null,
}));
const MILK_LINE = ['MILK', 150];
const UNKNOWN_LINE = ['ZESTO ORIG', 299];

function createDraft(lines, fields, boughtNames) {
  const receipt = createReceipt(lines, fields);
  const assignedLines = assignReceiptLines(receipt.lines, { targets: TARGETS, boughtNames });
  return {
    ...receipt,
    targets: TARGETS,
    lines: assignedLines.map((line, id) => ({ ...line, id, isSelected: true })),
  };
}

const describeGroups = (draft) =>
  groupLines(draft).map(({ key, values }) => [key, ...values.map(({ name }) => name)]);

test('puts doubtful lines first, and lists the checked items without a line', () => {
  const draft = createDraft([MILK_LINE, ['COOKIES', 349], ['BASIL', 250, { isDoubtful: true }]]);

  expect(describeGroups(draft)).toEqual([
    ['doubtful', 'Basil'],
    ['unplanned', 'Cookies'],
    ['missing', 'Lemonade'],
    ['planned', 'Milk'],
  ]);
});

test('names an unplanned line as the user did before', () => {
  const draft = createDraft([['HASS AVOCADO', 125]], {}, ['avocados']);

  expect(draft.lines[0]).toMatchObject({ name: 'avocados', targetId: null });
});

test('names a new product as the catalog does, else as printed', () => {
  const { lines } = createDraft([['SHRP CHDR BLK 8Z', 399], UNKNOWN_LINE]);

  expect(lines.map(({ name }) => name)).toEqual(['Cheddar', 'Zesto orig']);
});

test('offers a checked item without a line first', () => {
  const draft = createDraft([MILK_LINE, UNKNOWN_LINE]);

  const choices = listTargetChoices(draft, draft.lines[1], '');

  expect(choices.map(({ name }) => name)).toEqual(['Lemonade', 'Basil', 'Milk']);
});

test('assigns the repetitions of a line with it', () => {
  const draft = createDraft([UNKNOWN_LINE, MILK_LINE, UNKNOWN_LINE]);

  const { lines } = assignLine(draft, draft.lines[0], TARGETS[2]);

  expect(lines.map(({ targetId }) => targetId)).toEqual(['Lemonade', 'Milk', 'Lemonade']);
});

test('adds up once a doubled line is deselected', () => {
  const draft = createDraft([MILK_LINE, MILK_LINE], { totalMinor: 150 });

  expect(calculateDraftDifference(draft)).toBe(-150);
  expect(calculateDraftDifference(toggleLine(draft, draft.lines[1]))).toBe(0);
});

test('still adds up when a correct line is deselected', () => {
  const draft = createDraft([MILK_LINE, UNKNOWN_LINE]);

  expect(calculateDraftDifference(toggleLine(draft, draft.lines[1]))).toBe(0);
});

test('adds up once a missing item has its price', () => {
  const draft = createDraft([MILK_LINE], { totalMinor: 449 });

  const editedDraft = editLine(draft, createMissingLine(TARGETS[2]), { amountMinor: 299 });

  expect(calculateDraftDifference(editedDraft)).toBe(0);
});
