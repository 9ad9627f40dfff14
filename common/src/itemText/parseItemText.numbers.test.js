import { parseItemText } from './parseItemText.js';

const OPTIONS = { currency: 'USD', locale: 'en-US' };

test.each([
  ['3 limes 2 for $1', 'limes', 3, 150],
  ['3 limes (2/$1)', 'limes', 3, 150],
  ['limes x3 @ 2 for $1', 'limes', 3, 150],
  ['3 limes $1 for 2', 'limes', 3, 150],
  ['limes (2 for $1) x3', 'limes', 3, 150],
  ['limes $1 for 2 x3', 'limes', 3, 150],
  ['three limes at two for a dollar', 'limes', 3, 150],
  ['4 cans soup, 2 for $3', 'soup', 4, 600],
  ['2 lb apples 3 lb for $6', 'apples', 2, 400],
])('%j costs the rate of its offer', (text, name, quantity, unitPriceMinor) => {
  const expected = { name, quantity, unitPriceMinor, priceBasis: 'total' };

  expect(parseItemText(text, OPTIONS)).toMatchObject(expected);
});

test.each([
  ['2 diapers size 4 for $20', 2000],
  ['2 eggs (12) for $7', 700],
  ['cola 2 l 3 for $5', 500],
  ['2 coke 12 cans for $14', 1400],
  ['6 eggs $1.80 for the box', 180],
])('%j has no offer, and its price is for the whole amount', (text, unitPriceMinor) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ unitPriceMinor, priceBasis: 'total' });
});

test.each([
  ['2 milk 1/2 gallon $3', 300],
  ['2 shirts 15 for Tom $20', 2000],
  ['2 beer 12 for $30 each', 3000],
])('%j has no offer, and its price is for each', (text, unitPriceMinor) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ unitPriceMinor, priceBasis: 'unit' });
});

test.each([
  ['3M hooks', '3M hooks', 1, null],
  ['3m hooks', '3m hooks', 1, null],
  ['2 3M hooks', '3M hooks', 2, null],
  ['command strips 3M', 'command strips 3M', 1, null],
  ['2T pajamas', '2T pajamas', 1, null],
  ['5 gallon bucket', '5 gallon bucket', 1, null],
  ['ibuprofen 200mg', 'ibuprofen 200mg', 1, null],
  ['3m rope', 'rope', 3, 'm'],
  ['2T sugar', 'sugar', 2, 'tbsp'],
])('the name in %j is %j', (text, name, quantity, unit) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ name, quantity, unit });
});

test('a range of prices gives its upper bound', () => {
  expect(parseItemText('pizza $5-7', OPTIONS)).toMatchObject({
    name: 'pizza',
    unitPriceMinor: 700,
  });
});

test('a discount is not a price', () => {
  expect(parseItemText('chips $1 off coupon', OPTIONS).unitPriceMinor).toBeNull();
});
