import {
  containsLetterOrEmoji,
  createPhraseSet,
  findCatalogEntry,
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
const COLUMNS = Object.entries({
  name: `item, items, item name, name, product, product name, ingredient, ingredients, description,
    article, food, task, task name, what, content, title, gear, artikel, produkt, produit, producto`,
  quantity: 'quantity, qty, amount, count, how many, number, menge, anzahl, quantité, cantidad',
  unit: 'unit, units, measure, uom, einheit, unité, unidad',
  price: 'price, unit price, price each, price per unit, cost, unit cost, preis, prix, precio',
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

/** Returns the column for `label`, or with `isLoose` also for one of its two words: "Est. cost". */
function findColumn(label, isLoose) {
  const words = isLoose && !findCatalogEntry(label) ? label.split(' ').reverse() : [];
  const findByLabel = (text) => COLUMNS.find(({ headers }) => headers.has(text))?.column;
  return [label, ...(words.length === 2 ? words : [])].map(findByLabel).find(Boolean);
}

/** Returns `{ delimiter, columns }` for a row such as "Item, Qty, Price", or null. */
function readHeader({ source, isBold }) {
  for (const delimiter of DELIMITERS.filter((candidate) => source.includes(candidate))) {
    const labels = splitCells(source, delimiter).map(getLabel);
    const hasNumberColumn = labels.some((label) => /quantity|price/.test(findColumn(label, true)));
    const columns = labels.map((label) => findColumn(label, hasNumberColumn && !/\d/.test(source)));
    // The header of a Markdown table is underlined, and can have any labels.
    const isMarkdown = isBold && delimiter === '|';
    if (isMarkdown && !columns.includes('name')) {
      columns[labels.findIndex((label, index) => label && !columns[index])] = 'name';
    }
    if (isMarkdown || (columns.includes('name') && new Set(columns.filter(Boolean)).size > 1)) {
      return { delimiter, columns };
    }
  }
  return null;
}

/** Removes and returns the lines after `index` that continue a quoted cell with line breaks. */
function spliceQuotedLines(lines, index) {
  const hasOpenQuote = ({ source = '' }) => source.split('"').length % 2 === 0;
  const isOpen = hasOpenQuote(lines[index]) && /(?:^|[,;\t])"/.test(lines[index].source);
  return lines.splice(index + 1, isOpen ? lines.slice(index + 1).findIndex(hasOpenQuote) + 1 : 0);
}

/** Gives the kind 'row', with `cells` and `columns`, to each line of a table. */
export function classifyTables(lines) {
  let table = null;
  for (const [index, line] of lines.entries()) {
    if (line.kind || line.isName) {
      continue;
    }
    const header = readHeader(line);
    if (header) {
      table = header;
      line.kind = 'other';
    } else if (table && (line.source.includes(table.delimiter) || line.source.startsWith('"'))) {
      const sources = [line, ...spliceQuotedLines(lines, index)].map(({ source }) => source);
      const cells = splitCells(sources.join('\n'), table.delimiter);
      const missingCount = table.columns.length - cells.length;
      const isRow = missingCount === 0 || (missingCount > 0 && !line.startsBlock);
      Object.assign(line, isRow ? { kind: 'row', cells, ...table } : { text: cells.join(', ') });
    } else if (!line.marker && line.source.trim().includes('\t')) {
      // Without a header, the cells are the comma parts of a line, less a checkbox or an aisle.
      const cells = splitCells(line.source, '\t').filter((cell) => !/^(?:|TRUE|FALSE)$/.test(cell));
      line.text = cells.filter((cell, offset) => offset === 0 || !isGroupName(cell)).join(', ');
      line.isChecked ||= /\bTRUE\b/.test(line.source);
    }
  }
}

/** Returns the item in a line of the kind 'row'. A cell that is not valid moves to the note. */
export function readRow({ text, cells, columns }, options) {
  const getCell = (column) => cells[columns.indexOf(column)] ?? '';
  const name = getCell('name');
  // Todoist exports its sections and comments as rows.
  const isOther = TOTAL_ROW_NAME.test(name) || /^(?:section|note|meta)$/i.test(getCell('rowType'));
  if (isOther || !containsLetterOrEmoji(name)) {
    return { name: isOther ? name : text, skipReason: 'other' };
  }
  const item = options.listType === 'tasks' ? { name } : parsePhrase(name, options);
  const amount = parseAmount(getCell('quantity'), options);
  const unit = getCell('unit').length <= LIMITS.unitLength ? normalizeUnit(getCell('unit')) : null;
  item.quantity = amount?.quantity ?? item.quantity;
  item.unit = unit ?? amount?.unit ?? item.unit;

  const priceCell = getCell('price') || getCell('totalPrice');
  const { unitPriceMinor, foreignPrice } = parseItemText(`item @${priceCell}`, options);
  if (unitPriceMinor !== null) {
    const isTotal = !getCell('price') || findUnit(item.unit)?.priceBasis === 'total';
    Object.assign(item, { unitPriceMinor, priceBasis: isTotal ? 'total' : 'unit' });
  }
  const note = joinNotes([
    item.note,
    ...cells.filter((cell, index) => /note|name/.test(columns[index]) && cell !== name),
    amount ? '' : getCell('quantity'),
    unit ? '' : getCell('unit'),
    unitPriceMinor === null && !foreignPrice ? priceCell : '',
  ]);
  const skipReason = CHECKED_CELL.test(getCell('checked')) ? 'checked' : null;
  return { foreignPrice, ...item, note, skipReason, label: getCell('section') };
}
