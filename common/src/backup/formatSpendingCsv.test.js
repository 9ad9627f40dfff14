import { formatSpendingCsv } from './formatSpendingCsv.js';

const HEADERS = {
  date: 'Date',
  list: 'List',
  item: 'Item',
  category: 'Category',
  quantity: 'Quantity',
  unit: 'Unit',
  unitPrice: 'Unit price',
  total: 'Total',
  currency: 'Currency',
};

const PURCHASE = {
  completedAt: new Date(2027, 0, 5, 23, 30).getTime(),
  listName: 'Week',
  name: 'Figs',
  categoryLabel: 'Produce',
  quantity: 1.5,
  unit: 'kg',
  unitPriceMinor: 400,
  priceBasis: 'unit',
  currency: 'EUR',
};

function formatRow(fields, locale = 'en-US') {
  const text = formatSpendingCsv([{ ...PURCHASE, ...fields }], { headers: HEADERS, locale });
  return text.split('\r\n')[1];
}

test('the file starts with a byte order mark and the headers', () => {
  expect(formatSpendingCsv([], { headers: HEADERS, locale: 'en-US' })).toBe(
    '\uFEFFDate,List,Item,Category,Quantity,Unit,Unit price,Total,Currency',
  );
});

test.each([
  ['en-US', '2027-01-05,Week,Figs,Produce,1.5,kg,4.00,6.00,EUR'],
  ['de-DE', '2027-01-05;Week;Figs;Produce;1,5;kg;4,00;6,00;EUR'],
])('a row uses the separators of %s', (locale, expected) => {
  expect(formatRow({}, locale)).toBe(expected);
});

test('a total price has no unit price', () => {
  expect(formatRow({ quantity: 250, unit: 'g', priceBasis: 'total' })).toContain(',250,g,,4.00,');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s stays text', (name) => {
  expect(formatRow({ name })).toContain(`,"'${name}",`);
});

test('commas and quotes in a name are escaped', () => {
  expect(formatRow({ name: 'Nails, 2"' })).toContain(',"Nails, 2""",');
});
