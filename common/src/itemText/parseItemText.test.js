import fc from 'fast-check';

import { LIMITS } from '../limits.js';
import { parseItemText } from './parseItemText.js';

const OPTIONS = { currency: 'USD', locale: 'en-US' };

test.each([
  ['2 milk', 'milk', 2, null],
  ['milk x2', 'milk', 2, null],
  ['2x milk', 'milk', 2, null],
  ['milk × 2', 'milk', 2, null],
  ['eggs 12', 'eggs', 12, null],
  ['eggs (12)', 'eggs', 12, null],
  ['salmon 0.35 kg', 'salmon', 0.35, 'kg'],
  ['0,35kg salmon', 'salmon', 0.35, 'kg'],
  ['flour, 500g', 'flour', 500, 'g'],
  ['3¼ cups oats', 'oats', 3.25, 'cup'],
  ['1 1/2 lbs of Ground Beef', 'Ground Beef', 1.5, 'lb'],
  ['bananas qty 6', 'bananas', 6, null],
  ['apples ~6', 'apples', 6, null],
  ['dozen eggs', 'eggs', 12, null],
  ['beef (about 2 lbs)', 'beef', 2, 'lb'],
  ['2 litros de leche', 'leche', 2, 'l'],
  ['3 Stk Paprika', 'Paprika', 3, 'piece'],
  ['牛乳 2本', '牛乳', 2, 'piece'],
  ['4-6 plums', 'plums', 6, null],
  ['4 x 330 ml lemonade', 'lemonade', 4, '330 ml'],
  ['lemonade 4x330ml', 'lemonade', 4, '330 ml'],
  ['2 cans tuna', 'tuna', 2, 'can'],
  ['half a pound of ham', 'ham', 0.5, 'lb'],
  ['two or three lemons', 'lemons', 3, null],
  ['a dozen eggs', 'eggs', 12, null],
  ['1 ¹/₂ cups oats', 'oats', 1.5, 'cup'],
  ['2 T tahini', 'tahini', 2, 'tbsp'],
  ['2 t shirts', 't shirts', 2, null],
  ['1 lb 4 oz lamb', 'lamb', 1.25, 'lb'],
  ['3 (14 oz) cans chickpeas', 'chickpeas', 3, 'can'],
  ['180g/6oz polenta', 'polenta', 180, 'g'],
  ['milk 2 l (blue cap)', 'milk (blue cap)', 2, 'l'],
  ['4 glass jars', 'glass jars', 4, null],
  ['2 can openers', 'can openers', 2, null],
  ['7 rolls', 'rolls', 7, null],
  ['2 9V batteries', '9V batteries', 2, null],
  ['3 2% milk', '2% milk', 3, null],
  ['٢ حليب', 'حليب', 2, null],
  ['\u00a02\u2003 milk ', 'milk', 2, null],
])('reads the amount in %j', (text, name, quantity, unit) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ name, quantity, unit });
});

test.each([
  '9V battery',
  '2% milk',
  '60 watt bulb',
  '2 in 1 shampoo',
  '2x4 lumber',
  '80/20 ground beef',
  '00 flour',
  '7 Up',
  '5 spice',
  '7 layer dip',
  '13 gallon trash bags',
  'WD-40',
  'diapers size 4',
  'iPhone 15',
  'beer 6 pack',
  '2027 calendar',
  '$20 gift card',
  'WD 40',
  'dash cam',
  'Large eggs (free range)',
  'half and half',
  'shoes size 10.50',
  '10000 screws',
  '500 g',
])('%j is parsed as a name with no amount', (text) => {
  expect(parseItemText(text, OPTIONS)).toEqual({
    name: text,
    quantity: 1,
    unit: null,
    hasAmount: false,
    unitPriceMinor: null,
    priceBasis: 'unit',
  });
});

test.each([
  '2 milk $1.20',
  '2 milk @1.20',
  '2 milk @ 1,20',
  '2 milk@1.20',
  'milk 2 $1.20',
  'milk x2 1,20 $',
  '2 milk 1.20',
  '2 milk １．２０',
  '$1.20 2 milk',
  '2 milk ($1.20)',
  'two milk at a dollar twenty each',
  '2 milk USD 1.20',
  '2 milk at $1.20 each',
])('reads the marked price in %j', (text) => {
  expect(parseItemText(text, OPTIONS)).toEqual({
    name: 'milk',
    quantity: 2,
    unit: null,
    hasAmount: true,
    unitPriceMinor: 120,
    priceBasis: 'unit',
  });
});

test.each([
  ['Butter, 250 g $2.40', 240],
  ['7 rolls, 2.00 for all', 200],
  ['3 limes for $1', 100],
  ['tuna: 3 cans = $4.50', 450],
  ['rice 5 lb $6', 600],
  ['500 g flour @1.20', 120],
  ['8 oz cheddar @3.50', 350],
  ['75 cl wine @9', 900],
  ['two pizzas for eight dollars fifty', 850],
  ['two pizzas for eight dollars and five cents', 805],
])('the price in %j is for the whole amount', (text, unitPriceMinor) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ unitPriceMinor, priceBasis: 'total' });
});

test.each([
  ['3 slices pizza @2.50', 'unit'],
  ['3 slices pizza @ $2.50', 'unit'],
  ['3 slices pizza @2.50 total', 'total'],
  ['3 slices pizza $2.50', 'total'],
])('the price of the portions in %j has the basis %s', (text, priceBasis) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ unitPriceMinor: 250, priceBasis });
});

test.each([
  ['paneer Rs 90/-', { locale: 'en-IN', currency: 'INR' }, 9000],
  ['ost 89:-', { locale: 'sv-SE', currency: 'SEK' }, 8900],
  ['2 baguettes à 1,10 €', { locale: 'fr-FR', currency: 'EUR' }, 110],
  ['3 Joghurt je 0,59 €', { locale: 'de-DE', currency: 'EUR' }, 59],
])('the local wording of the price in %j is not part of the name', (text, options, price) => {
  expect(parseItemText(text, options)).toMatchObject({
    name: expect.stringMatching(/^\w+$/),
    unitPriceMinor: price,
  });
});

test.each(['cake for twenty five', 'crisp five dollar bill', 'about two pounds of ham'])(
  'the number in %j is not a spoken price',
  (text) => {
    expect(parseItemText(text, OPTIONS).unitPriceMinor).toBeNull();
  },
);

test('"6 pack of" is one pack', () => {
  expect(parseItemText('6 pack of beer', OPTIONS)).toMatchObject({ quantity: 1, note: '6 pack' });
});

test('a measure with no name after it is the name', () => {
  expect(parseItemText('20 cups', OPTIONS)).toMatchObject({ name: 'cups', quantity: 20 });
});

test('a short word before a price is not part of its currency symbol', () => {
  expect(parseItemText('green tea $2', OPTIONS).name).toBe('green tea');
});

test('a price per kg sets the unit of an item that has none', () => {
  expect(parseItemText('apples $3/kg', OPTIONS)).toMatchObject({ unit: 'kg', unitPriceMinor: 300 });
});

test.each(['0.5 kg pears $2.99/kg', '0.5 kg pears @2.99', '500 g pears 2.99 per kg'])(
  'the price in %j is for one kg',
  (text) => {
    expect(parseItemText(text, OPTIONS)).toMatchObject({
      name: 'pears',
      quantity: 0.5,
      unit: 'kg',
      unitPriceMinor: 299,
      priceBasis: 'unit',
    });
  },
);

test('a price per 100 g is stored per kg', () => {
  expect(parseItemText('salmon 250g $3.20/100g', OPTIONS)).toMatchObject({
    quantity: 0.25,
    unit: 'kg',
    unitPriceMinor: 3200,
  });
});

test('a price per kg is not applied to a count', () => {
  expect(parseItemText('3 apples $2/kg', OPTIONS)).toMatchObject({
    name: 'apples $2/kg',
    unitPriceMinor: null,
  });
});

test.each(['¥1,200', '2,40 €', 'CA$5', '12 CHF'])(
  'the foreign price %j is left out and flagged',
  (foreignPrice) => {
    expect(parseItemText(`sake ${foreignPrice}`, OPTIONS)).toMatchObject({
      name: 'sake',
      unitPriceMinor: null,
      foreignPrice,
    });
  },
);

test.each([
  ['tea 158円', 'JPY', 'ja-JP', 158],
  ['tea 158', 'JPY', 'ja-JP', 158],
  ['tea 1 200 €', 'EUR', 'fr-FR', 120_000],
  ['tea 1€20', 'EUR', 'fr-FR', 120],
  ['tea 3,49 zł', 'PLN', 'en-GB', 349],
  ['tea Rs.50', 'INR', 'en-IN', 5000],
  ['tea $2', 'CAD', 'en-US', 200],
  ['tea for two pounds', 'GBP', 'en-GB', 200],
])('reads %j as a price in %s', (text, currency, locale, unitPriceMinor) => {
  expect(parseItemText(text, { currency, locale })).toMatchObject({ name: 'tea', unitPriceMinor });
});

test('a space groups digits only in a locale that writes them so', () => {
  expect(parseItemText('1 500 g rice', { locale: 'fr-FR' })).toMatchObject({ quantity: 1500 });
  expect(parseItemText('1 500 g rice', OPTIONS)).toMatchObject({ quantity: 1, note: '500 g' });
});

test('the text of a task is not parsed for an amount or a price', () => {
  const item = parseItemText('2 letters to post $5', { ...OPTIONS, listType: 'tasks' });

  expect(item).toMatchObject({ name: '2 letters to post $5', quantity: 1, unitPriceMinor: null });
});

test('any text gives a name, and a quantity and price within the limits', () => {
  const fragments = [
    '0',
    '2',
    '99999',
    '½',
    '/',
    '.',
    ',',
    ' ',
    ' ',
    'x',
    'kg',
    '$',
    '@',
    '-',
    'of',
  ];
  const unit = fc.oneof(
    fc.constantFrom(...fragments, 'milk'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) => {
      const { name, quantity, unitPriceMinor } = parseItemText(text, OPTIONS);
      expect(name === '').toBe(text.trim() === '');
      expect(quantity >= LIMITS.minQuantity && quantity <= LIMITS.maxQuantity).toBe(true);
      expect(unitPriceMinor ?? 0).toBeLessThanOrEqual(LIMITS.amountMinor);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each(['1', '1,', '1/', '(1', '@1', '1x'])('%j repeated 50,000 times stays a name', (text) => {
  expect(parseItemText(text.repeat(50_000), OPTIONS).name).toBe(text.repeat(50_000));
});

test.each(['milk 99c', 'milk 99p', 'milk 99¢', 'milk @99c'])('%j is a price in cents', (text) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({
    name: 'milk',
    quantity: 1,
    unitPriceMinor: 99,
  });
});

test('one digit before "c" is a count of cups', () => {
  expect(parseItemText('flour 2c', OPTIONS)).toMatchObject({ quantity: 2, unit: 'cup' });
});

test('reads a price that precedes the amount', () => {
  expect(parseItemText('milk $1.20 x2', OPTIONS)).toMatchObject({
    name: 'milk',
    quantity: 2,
    unitPriceMinor: 120,
  });
});
