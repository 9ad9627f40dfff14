import {
  findUnit,
  getDefaultPriceBasis,
  LIMITS,
  normalizeUnit,
  normalizeWhitespace,
  parseAmount,
  parseMoney,
} from '@tallybag/common';
import Papa from 'papaparse';

import { containsLetterOrEmoji, splitNormalizedWords } from '../words/matchWords.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { AISLE_HEADINGS, COLUMN_HEADERS, GROUP_HEADINGS } from '../words/headingWords.js';

const DELIMITERS = ['\t', '|', ';', ','];
const MAX_TITLE_LINE_COUNT = 5;
const CHECKBOX_CELL = /^(?:true|false|x|[☐☑✓✔])$/i;
const TOTAL_ROW_NAME = /^(?:sub|grand )?total:?$/i;

function splitCells(source, delimiter) {
  const [cells = []] = Papa.parse(source, { delimiter }).data;
  return cells.map(normalizeWhitespace);
}

function findColumn(header) {
  const phrase = splitNormalizedWords(header.split('(', 1)[0]).join(' ');
  return Object.keys(COLUMN_HEADERS).find((column) => COLUMN_HEADERS[column].has(phrase));
}

/** Returns `{ index, delimiter, columns }` for a row such as "Item, Qty, Price", or null. */
function findHeader(lines) {
  for (const [index, { source }] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => source.includes(candidate))) {
      const columns = splitCells(source, delimiter).map(findColumn);
      if (columns.includes('name') && new Set(columns.filter(Boolean)).size > 1) {
        return { index, delimiter, columns };
      }
    }
  }
  return null;
}

/** Returns the column of each cell of a row that has no header, inferred from its content. */
function inferColumns(cells, options) {
  const columns = [];
  for (const cell of cells) {
    const phrase = splitNormalizedWords(cell).join(' ');
    const isGroup = AISLE_HEADINGS.has(phrase) || GROUP_HEADINGS.has(phrase);
    if (cell === '' || CHECKBOX_CELL.test(cell) || (isGroup && columns.includes('name'))) {
      columns.push('ignored');
    } else if (!columns.includes('quantity') && parseAmount(cell, options)) {
      columns.push('quantity');
    } else if (columns.includes('name') && parseMoney(cell, options) !== null) {
      columns.push('price');
    } else if (columns.at(-1) === 'quantity' && findUnit(cell) && cells.length > 2) {
      columns.push('unit');
    } else {
      columns.push(columns.includes('name') ? 'note' : 'name');
    }
  }
  return columns;
}

/** Returns the item in one row. A cell that is not valid for its column moves to the note. */
function readRow(cells, columns, options) {
  const getCell = (column) => cells[columns.indexOf(column)] ?? '';
  const name = getCell('name');
  if (!containsLetterOrEmoji(name) || TOTAL_ROW_NAME.test(name) || findColumn(name) === 'name') {
    return [];
  }
  const item = options.listType === 'tasks' ? { name, unit: null } : parsePhrase(name, options);
  if (!containsLetterOrEmoji(item.name)) {
    return [];
  }
  const notes = [item.note, ...cells.filter((cell, index) => isNoteColumn(columns, index))];

  const amount = parseAmount(getCell('quantity'), options);
  if (amount) {
    Object.assign(item, { quantity: amount.quantity, unit: amount.unit ?? item.unit });
  } else {
    notes.push(getCell('quantity'));
  }

  if (getCell('unit').length <= LIMITS.unitLength) {
    item.unit = normalizeUnit(getCell('unit')) ?? item.unit;
  } else {
    notes.push(getCell('unit'));
  }

  const priceCell = getCell('price') || getCell('totalPrice');
  const unitPriceMinor = parseMoney(priceCell, options);
  if (unitPriceMinor !== null && unitPriceMinor <= LIMITS.amountMinor) {
    const priceBasis = getCell('price') ? getDefaultPriceBasis(item.unit) : 'total';
    Object.assign(item, { unitPriceMinor, priceBasis });
  } else {
    notes.push(priceCell);
  }
  return [{ ...item, note: notes.filter(Boolean).join(', ') }];
}

function isNoteColumn(columns, index) {
  const isSecondName = columns[index] === 'name' && columns.indexOf('name') !== index;
  return columns[index] === 'note' || isSecondName;
}

/** Returns the items of a table with a header row, or null when `lines` have no such row. */
export function readTable(lines, options) {
  const header = findHeader(lines);
  if (!header) {
    return null;
  }
  const { index, delimiter, columns } = header;
  const body = lines.slice(index + 1).map((line) => line.source);
  const rows = Papa.parse(body.join('\n'), { delimiter, newline: '\n' }).data;
  return rows.flatMap((cells) => readRow(cells.map(normalizeWhitespace), columns, options));
}

/**
 * Returns the items in a line of tab-separated cells with no header, or null for any other line.
 * A row with no number contains one item in each cell.
 */
export function readCells({ source, marker }, options) {
  if (marker || !source.trim().includes('\t')) {
    return null;
  }
  const cells = splitCells(source, '\t');
  const columns = inferColumns(cells, options);
  if (columns.includes('quantity') || columns.includes('price')) {
    return readRow(cells, columns, options);
  }
  return cells
    .filter((cell, index) => columns[index] !== 'ignored')
    .flatMap((cell) => readRow([cell], ['name'], options));
}
