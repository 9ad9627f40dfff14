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
  ['5M rope', 'rope', 5, 'm'],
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

test.each([
  ['2 eggs 12 for $7', 700],
  ['6 chops pack of 4 for $9', 900],
])('the pack size in %j is not the count of an offer', (text, unitPriceMinor) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ unitPriceMinor, priceBasis: 'total' });
});

test.each([
  ['2 shampoo $4 buy 1 get 1 free', 400],
  ['3 shampoo $4 BOGO', 800],
  ['3 yogurt $1 (buy two get one free)', 200],
])('the free pieces in %j are not paid for', (text, unitPriceMinor) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ unitPriceMinor, priceBasis: 'total' });
});

test('too few pieces for a free one keep their price', () => {
  expect(parseItemText('2 yogurt $1 buy 2 get 1 free', OPTIONS)).toMatchObject({
    unitPriceMinor: 100,
    priceBasis: 'unit',
  });
});

test.each(['under $15', 'max $15', 'up to $15', 'no more than $15'])(
  'the limit %j is a note and no price',
  (note) => {
    const expected = { name: 'wine', unitPriceMinor: null, note };

    expect(parseItemText(`wine ${note}`, OPTIONS)).toMatchObject(expected);
  },
);

test.each([
  'coffee $8 (was $11)',
  'coffee was $11 now $8',
  'coffee $8 save $3',
  'coffee $8 with $1 coupon',
  'coffee 200g $8 ($40/kg)',
])('the price paid in %j is 8.00', (text) => {
  expect(parseItemText(text, OPTIONS).unitPriceMinor).toBe(800);
});

test.each(['3 yogurts total $4', 'yogurts 3 @ $1.50 = $4', 'yogurts $1.50 x 3 = $4'])(
  '%j has a line total',
  (text) => {
    const expected = { name: 'yogurts', quantity: 3, unitPriceMinor: 400, priceBasis: 'total' };

    expect(parseItemText(text, OPTIONS)).toMatchObject(expected);
  },
);

test('a remark after the price does not hide the amount before it', () => {
  expect(parseItemText('gravy x4 $2 at Aldi', OPTIONS)).toMatchObject({
    name: 'gravy',
    quantity: 4,
    unitPriceMinor: 200,
    note: 'at Aldi',
  });
});

test.each(['tv $2x', 'buy 3 pâtés'])('the number in %j is not a price', (text) => {
  expect(parseItemText(text, OPTIONS).unitPriceMinor).toBeNull();
});

test.each([
  ['4 rolls 330 ml', 4],
  ['2 rolls (organic)', 2],
  ['4 cheese (200 g)', 4],
  ['pizza, 2 large', 2],
])('the count in %j is %d', (text, quantity) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ quantity, unit: null });
});

test.each(['3 LIMES 2 FOR $1', '3 limes 2 for $1.'])('%j is read as its plain form', (text) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ quantity: 3, unitPriceMinor: 150 });
});

test.each([
  ['2 x 12 pack coke $5.99', '12 pack coke', 2],
  ['2x6 eggs', '6 eggs', 2],
  ['8 x 10 frame', '8 x 10 frame', 1],
])('%j is %j with a quantity of %d', (text, name, quantity) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ name, quantity });
});

test.each(['butter was $5 now $3.50', 'butter $3.50 (was $5)', 'butter, was $5, now $3.50'])(
  'the former price in %j moves to the note',
  (text) => {
    const expected = { name: 'butter', note: 'was $5', unitPriceMinor: 350 };

    expect(parseItemText(text, OPTIONS)).toMatchObject(expected);
  },
);

test.each([
  ['6 Joghurt 3 für 2€', 'de-DE', 400],
  ['6 yaourts pour 2,50 €', 'fr-FR', 250],
  ['4 appels 2 voor €1', 'nl-NL', 200],
])('%j in %s costs %d in total', (text, locale, unitPriceMinor) => {
  const expected = { unitPriceMinor, priceBasis: 'total' };

  expect(parseItemText(text, { currency: 'EUR', locale })).toMatchObject(expected);
});

test.each([
  ['2 kg tomates 2€ el kilo', 'es-ES'],
  ['2 kg tomates 2€ le kilo', 'fr-FR'],
  ['2 kg tomates 2€ pro kg', 'de-DE'],
  ['2 kg tomates 0,20 € pro 100 g', 'de-DE'],
  ['2 kg tomates je 2€', 'de-DE'],
  ['2 kg tomates 2€ al chilo', 'it-IT'],
  ['2 kg tomates €2 kg', 'en-IE'],
])('%j in %s is priced per kg', (text, locale) => {
  const expected = { name: 'tomates', quantity: 2, unitPriceMinor: 200, priceBasis: 'unit' };

  expect(parseItemText(text, { currency: 'EUR', locale })).toMatchObject(expected);
});

test.each(['pro Stück', 'la pièce', 'cada uno'])('%j marks the price of each', (words) => {
  const item = parseItemText(`3 cans soup 2€ ${words}`, { currency: 'EUR', locale: 'de-DE' });

  expect(item).toMatchObject({ name: 'soup', unitPriceMinor: 200, priceBasis: 'unit' });
});

test.each(['3 pairs socks $5 the pair', '3 packs bacon $5 for the pack'])(
  '%j is a price for each',
  (text) => {
    expect(parseItemText(text, { currency: 'USD' })).toMatchObject({
      unitPriceMinor: 500,
      priceBasis: 'unit',
    });
  },
);

test.each(['altogether', 'the pair', 'for two', 'zusammen'])('%j marks a total', (words) => {
  const expected = { name: 'pizzas', unitPriceMinor: 1200, priceBasis: 'total' };

  expect(parseItemText(`2 pizzas $12 ${words}`, OPTIONS)).toMatchObject(expected);
});

test.each(['half price', '20% off', '$1 off'])('%j after a price moves to the note', (note) => {
  const expected = { name: 'wine', quantity: 1, unitPriceMinor: 800, note };

  expect(parseItemText(`wine $8 ${note}`, OPTIONS)).toMatchObject(expected);
});

test.each(['half price wine', 'half fat milk'])('%j has no amount', (name) => {
  expect(parseItemText(name, OPTIONS)).toMatchObject({ name, quantity: 1 });
});

test.each([
  ['4 750ml vin', 4, '750 ml'],
  ['vin 4 750ml', 4, '750 ml'],
  ['2 000 ml vin', 2000, 'ml'],
  ['6 330 ml vin', 6, '330 ml'],
  ['2 500 g vin', 2500, 'g'],
])('%j is %d of %j where a space groups digits', (text, quantity, unit) => {
  expect(parseItemText(text, { locale: 'fr-FR' })).toMatchObject({ name: 'vin', quantity, unit });
});

test.each(['coffee $8k-cups', 'venue $2K-3K'])('the "k" in %j gives no price', (text) => {
  expect(parseItemText(text, OPTIONS)).toMatchObject({ name: text, unitPriceMinor: null });
});

test.each([
  ['eggs $4.29/dozen x2', 'dozen', 429],
  ['grapes $1.99 lb x2', 'lb', 199],
])('the count in %j is of the unit of the price', (text, unit, unitPriceMinor) => {
  const expected = { quantity: 2, unit, unitPriceMinor, priceBasis: 'unit' };

  expect(parseItemText(text, OPTIONS)).toMatchObject(expected);
});

test.each(['flight for June 5', 'flight on 5'])('the date in %j is no count', (name) => {
  expect(parseItemText(`${name} $300`, OPTIONS)).toMatchObject({ name, quantity: 1 });
});

test('"k" after a price is thousands', () => {
  expect(parseItemText('tv $1.2k', OPTIONS).unitPriceMinor).toBe(120_000);
});

test('a spoken time is not a price in pence', () => {
  expect(parseItemText('cake at five p m', OPTIONS).unitPriceMinor).toBeNull();
});
