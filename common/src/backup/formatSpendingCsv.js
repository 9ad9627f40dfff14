import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import { formatMoneyInput } from '../money/formatMoney.js';
import { getDecimalSeparator } from '../money/numberFormats.js';
import { formatQuantity } from '../money/quantities.js';
import { calculateLineTotal } from '../money/totals.js';
import { flatMapBatches } from './batches.js';

// Excel reads a CSV file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

const COLUMNS = [
  'date',
  'list',
  'item',
  'category',
  'quantity',
  'unit',
  'unitPrice',
  'total',
  'currency',
];

// Always quoted: a spreadsheet that also splits at the other delimiter would read the end of the
// name `a;=1+1` as a formula.
const TEXT_COLUMNS = ['list', 'item', 'category', 'unit'];

const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;

/** Not Papa's `escapeFormulae`, which would also turn a negative amount into text. */
function escapeFormula(text) {
  return FORMULA_START_PATTERN.test(text ?? '') ? `'${text}` : text;
}

function formatRow(purchase, locale) {
  const { currency } = purchase;
  const formatPrice = (minor) =>
    minor === null ? '' : formatMoneyInput(minor, { currency, locale });
  const cells = {
    date: lightFormat(purchase.completedAt, 'yyyy-MM-dd'),
    list: purchase.listName,
    item: purchase.name,
    category: purchase.categoryLabel,
    quantity: formatQuantity(purchase.quantity, { locale }),
    unit: purchase.unit,
    unitPrice: formatPrice(purchase.priceBasis === 'unit' ? purchase.unitPriceMinor : null),
    total: formatPrice(calculateLineTotal(purchase)),
    currency,
  };
  return COLUMNS.map((column) =>
    TEXT_COLUMNS.includes(column) ? escapeFormula(cells[column]) : cells[column],
  );
}

/**
 * Returns CSV text for `purchases`, which also have `listName` and `categoryLabel`. `headers` has
 * the title of each column. Spreadsheets expect semicolons where the decimal mark is a comma.
 */
export async function formatSpendingCsv(purchases, { headers, locale }) {
  const options = {
    delimiter: getDecimalSeparator(locale) === ',' ? ';' : ',',
    newline: LINE_BREAK,
    quotes: COLUMNS.map((column) => TEXT_COLUMNS.includes(column)),
  };
  const headerLine = Papa.unparse([COLUMNS.map((column) => headers[column])], options);
  const lineBatches = await flatMapBatches(purchases, (batch) => {
    const rows = batch.map((purchase) => formatRow(purchase, locale));
    return [Papa.unparse(rows, options)];
  });
  return BYTE_ORDER_MARK + [headerLine, ...lineBatches].join(LINE_BREAK);
}
