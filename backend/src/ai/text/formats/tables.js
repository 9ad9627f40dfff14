import {
  containsLetterOrEmoji,
  createPhraseSet,
  findUnit,
  joinNotes,
  LIMITS,
  normalizeUnit,
  normalizeWhitespace,
  parseAmount,
  parseItemText,
} from '@tallybag/common';
import Papa from 'papaparse';

import { getLabel, isGroupName } from '../lines/lineTraits.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { removeMarkup } from './removeMarkup.js';

const DELIMITERS = ['\t', '|', ';', ','];
const CHECKED_CELL = /^(?:true|yes|y|x|1|done|completed|\[x\]|[☑✓✔✅]\ufe0f?)$/i;
const TOTAL_ROW_NAME = /^(?:sub|grand )?total:?$/i;
const COLUMN_HEADERS = Object.entries({
  name: `item, items, item name, name, product, product name, ingredient, ingredients, description,
    article, food, task, task name, what, content, title, gear`,
  quantity: 'quantity, qty, amount, count, how many, number',
  unit: 'unit, units, measure, uom',
  price: 'price, unit price, price each, price per unit, cost, unit cost',
  totalPrice: 'total, total price, total cost, line total, subtotal',
  note: 'note, notes, comment, comments, details, brand, size',
  checked: 'done, bought, checked, packed, purchased, completed, got it, status',
  section: 'section, person, who, for, bag, room, owner',
  rowType: 'type',
  ignored: 'category, aisle, store, id, no, priority, owned, weight, due, due date',
}).map(([column, headers]) => ({ column, headers: createPhraseSet(headers) }));

function splitCells(source, delimiter) {
  const [cells = []] = Papa.parse(source, { delimiter, newline: '\r' }).data;
  return cells.map((cell) => removeMarkup(normalizeWhitespace(cell)));
}

/** Returns `{ delimiter, columns }` for a row such as "Item, Qty, Price", or null. */
function readHeader({ source, isBold }) {
  for (const delimiter of DELIMITERS.filter((candidate) => source.includes(candidate))) {
    const labels = splitCells(source, delimiter).map(getLabel);
    const columns = labels.map(
      (label) => COLUMN_HEADERS.find(({ headers }) => headers.has(label))?.column,
    );
    // The header of a Markdown table is underlined, and can have any labels.
    const isMarkdown = isBold && delimiter === '|';
    if (isMarkdown && !columns.includes('name')) {
      columns[labels.findIndex((label, index) => label && !columns[index])] = 'name';
    }
    if (isMarkdown || (columns.includes('name') && new Set(columns.filter(Boolean)).size > 1)) {
      const nameIndex = columns.indexOf('name');
      return {
        delimiter,
        columns: columns.map((column, index) =>
          column === 'name' && index > nameIndex ? 'note' : column,
        ),
      };
    }
  }
  return null;
}

function hasOpenQuote(source, delimiter) {
  return Papa.parse(source, { delimiter, newline: '\r' }).errors.some(
    ({ code }) => code === 'MissingQuotes',
  );
}

/** Gives the kind 'row', with `cells` and `columns`, to each line of a table. */
export function classifyTables(lines) {
  let table = null;
  for (const [index, line] of lines.entries()) {
    if (line.kind || line.marker === 'checkbox') {
      continue;
    }
    const header = readHeader(line);
    if (header) {
      table = header;
      line.kind = 'other';
    } else if (table && line.source.includes(table.delimiter)) {
      // A quoted cell can contain line breaks.
      const endIndex = hasOpenQuote(line.source, table.delimiter)
        ? lines.findIndex((next, nextIndex) => nextIndex > index && next.source.includes('"'))
        : -1;
      const continuations = lines.splice(index + 1, Math.max(0, endIndex - index));
      const cells = splitCells(
        [line, ...continuations].map(({ source }) => source).join('\n'),
        table.delimiter,
      );
      if (
        cells.length === table.columns.length ||
        (!line.startsBlock && cells.length < table.columns.length)
      ) {
        Object.assign(line, { kind: 'row', cells, columns: table.columns });
      }
    } else if (!line.marker && line.source.trim().includes('\t')) {
      // Without a header, the cells are read as the comma parts of a line.
      const cells = splitCells(line.source, '\t').filter(Boolean);
      line.isChecked = cells.some((cell) => /^true$/i.test(cell));
      line.text = cells
        .filter(
          (cell, cellIndex) =>
            !/^(?:true|false)$/i.test(cell) && !(cellIndex > 0 && isGroupName(cell)),
        )
        .join(', ');
    }
  }
}

/** Returns the item in a line of the kind 'row'. A cell that is not valid moves to the note. */
export function readRow({ text, cells, columns }, options) {
  const getCell = (column) => cells[columns.indexOf(column)] ?? '';
  const name = getCell('name');
  // Todoist exports its sections and comments as rows.
  if (
    !containsLetterOrEmoji(name) ||
    TOTAL_ROW_NAME.test(name) ||
    /^(?:section|note|meta)$/i.test(getCell('rowType'))
  ) {
    return { name: containsLetterOrEmoji(name) ? name : text, skipReason: 'other' };
  }
  const item = options.listType === 'tasks' ? { name } : parsePhrase(name, options);
  const amount = parseAmount(getCell('quantity'), options);
  const unit = getCell('unit').length <= LIMITS.unitLength ? normalizeUnit(getCell('unit')) : null;
  item.quantity = amount?.quantity ?? item.quantity;
  item.unit = unit ?? amount?.unit ?? item.unit;

  const priceCell = getCell('price') || getCell('totalPrice');
  const { unitPriceMinor, foreignPrice } = parseItemText(`item @${priceCell}`, options);
  if (unitPriceMinor !== null) {
    const isTotal = !getCell('price') || findUnit(item.unit ?? '')?.priceBasis === 'total';
    Object.assign(item, { unitPriceMinor, priceBasis: isTotal ? 'total' : 'unit' });
  }
  const note = joinNotes([
    item.note,
    ...cells.filter((cell, index) => columns[index] === 'note'),
    amount ? '' : getCell('quantity'),
    unit ? '' : getCell('unit'),
    unitPriceMinor === null && !foreignPrice ? priceCell : '',
  ]);
  const skipReason = CHECKED_CELL.test(getCell('checked')) ? 'checked' : null;
  return {
    ...item,
    note,
    foreignPrice: foreignPrice ?? item.foreignPrice,
    skipReason,
    label: getCell('section'),
  };
}
