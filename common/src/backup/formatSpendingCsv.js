import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import { formatMoneyInput } from '../money/formatMoney.js';
import { getDecimalSeparator } from '../money/numberFormats.js';
import { formatQuantity } from '../money/quantities.js';
import { calculateLineTotal } from '../money/totals.js';

// Excel reads a CSV file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';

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
  return COLUMNS.map((column) => cells[column]);
}

/**
 * Returns CSV text for `purchases`, which also have `listName` and `categoryLabel`. `headers` has
 * the title of each column. Spreadsheets expect semicolons where the decimal mark is a comma.
 */
export function formatSpendingCsv(purchases, { headers, locale }) {
  const rows = [
    COLUMNS.map((column) => headers[column]),
    ...purchases.map((purchase) => formatRow(purchase, locale)),
  ];
  const delimiter = getDecimalSeparator(locale) === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: true });
}
