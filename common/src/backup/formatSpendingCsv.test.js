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

async function formatRow(fields, locale = 'en-US') {
  const text = await formatSpendingCsv([{ ...PURCHASE, ...fields }], { headers: HEADERS, locale });
  return text.split('\r\n')[1];
}

test('the file starts with a byte order mark and the headers', async () => {
  expect(await formatSpendingCsv([], { headers: HEADERS, locale: 'en-US' })).toBe(
    '\uFEFFDate,"List","Item","Category",Quantity,"Unit",Unit price,Total,Currency',
  );
});

test.each([
  ['en-US', '2027-01-05,"Week","Figs","Produce",1.5,"kg",4.00,6.00,EUR'],
  ['de-DE', '2027-01-05;"Week";"Figs";"Produce";1,5;"kg";4,00;6,00;EUR'],
])('a row uses the separators of %s', async (locale, expected) => {
  expect(await formatRow({}, locale)).toBe(expected);
});

test('a total price has no unit price', async () => {
  expect(await formatRow({ quantity: 250, unit: 'g', priceBasis: 'total' })).toContain(
    ',250,"g",,4.00,',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s stays text', async (name) => {
  expect(await formatRow({ name })).toContain(`,"'${name}",`);
});

test('commas and quotes in a name are escaped', async () => {
  expect(await formatRow({ name: 'Nails, 2"' })).toContain(',"Nails, 2""",');
});

test('a name with the other delimiter is quoted', async () => {
  expect(await formatRow({ name: 'a;=1+1' })).toContain(',"a;=1+1",');
});
