import { createTextPage } from '../../../test/createTextPage.js';
import { readReceipt } from './readReceipt.js';

async function readLines(text, currency = 'USD') {
  const { lines } = await readReceipt(createTextPage(text), { currency });
  return lines.map(({ text: name, amountMinor, quantity, unit }) =>
    [name, amountMinor, ...(quantity === 1 ? [] : [quantity]), ...(unit ? [unit] : [])].join(' | '),
  );
}

describe('a row of one line', () => {
  test.each([
    ['MILK                    3.49', 'MILK | 349'],
    ['MILK                 $3.49 F', 'MILK | 349'],
    ['MILK                  $3.491', 'MILK | 349'],
    ['MILK                 3,49 *A', 'MILK | 349'],
    ['MILK                 3, 49 B', 'MILK | 349'],
    ['MILK                 3.49 19', 'MILK | 349'],
    ['MILK                3.49 N F', 'MILK | 349'],
    ['MILK              3.49 T F 1', 'MILK | 349'],
    ['MILK               3.49 Tx1', 'MILK | 349'],
    ['MILK                 3.49 L', 'MILK | 349'],
    ['MILK                3,49 EUR', 'MILK | 349'],
    ['MILK          3.99      3.49', 'MILK | 349'],
    ['MILK          MRJ       3.49', 'MILK | 349'],
    ['MILK          NF       $3.49', 'MILK | 349'],
    ['MILK  007874235186 F  3.49 N', 'MILK | 349'],
    ['E  40312 MILK           3.49', 'MILK | 349'],
    ['MILK                    3.4O', 'MILK | 340'],
    ['LIME                     .49', 'LIME | 49'],
    ['SOFA                1,299.00', 'SOFA | 129900'],
    ['JUICE 1.75L             3.49', 'JUICE 1.75L | 349'],
    ['TOTAL CARE RINSE        3.49', 'TOTAL CARE RINSE | 349'],
    ['GIFT CARD              25.00', 'GIFT CARD | 2500'],
    ['2 x SOUP                3.98', 'SOUP | 398 | 2'],
    ['2 SOUP @ 1.99           3.98', 'SOUP | 398 | 2'],
    ['SOUP     2    1.99      3.98', 'SOUP | 398 | 2'],
    ['SOUP    1.99 x 2        3.98', 'SOUP | 398 | 2'],
    ['SOUP    1    3.98       3.98', 'SOUP | 398'],
  ])('%s', async (row, expectedLine) => {
    const [line] = await readLines(`${row}\nBREAD                   2.00`);

    expect(line).toBe(expectedLine);
  });
});

describe('a line of several rows', () => {
  test.each([
    ['quantity below', ['SOUP              3.98', '  2 @ 1.99'], 'SOUP | 398 | 2'],
    ['quantity above', ['2 x 1.99', 'SOUP              3.98'], 'SOUP | 398 | 2'],
    [
      'unit price in the column',
      ['SOUP              3.98', '2 Stk x           1.99'],
      'SOUP | 398 | 2',
    ],
    ['unit price each', ['SOUP              3.98', '2 @           1.99 each'], 'SOUP | 398 | 2'],
    ['price with the quantity', ['SOUP', '  2 @ 1.99        3.98'], 'SOUP | 398 | 2'],
    ['misread currency sign', ['SOUP', '2 @ f1.99        f3.98'], 'SOUP | 398 | 2'],
    ['price for several', ['SOUP', '4 @ 2/$3.00       6.00'], 'SOUP | 600 | 4'],
    ['price of the offer', ['SOUP', '2 @ 2 FOR $3.00   3.00'], 'SOUP | 300 | 2'],
    ['price with the code', ['SOUP', '04100012345       3.98'], 'SOUP | 398'],
    ['code in the name row', ['06038366414 SOUP', '2 @ 1.99          3.98'], 'SOUP | 398 | 2'],
    ['name below', ['04100012345       3.98', 'SOUP'], 'SOUP | 398'],
    ['weight below', ['PEARS             2.50', '1.25 1b @ 2.00 /1b'], 'PEARS | 250 | 1.25 | lb'],
    ['weight with the price', ['PEARS', '0.625 k9 @ 4.00/k9  2.50'], 'PEARS | 250 | 0.625 | kg'],
    [
      'gross, tare and net weight',
      ['PEARS', '0.635 kg Gross', '-0.010 kg Tare =', '0.625 kg Net @ 4.00  2.50'],
      'PEARS | 250 | 0.625 | kg',
    ],
    ['department above', ['21-GROCERY', 'SOUP              3.98'], 'SOUP | 398'],
    ['former price below', ['SOUP              3.98', 'Regular Price     4.98'], 'SOUP | 398'],
  ])('%s', async (_, rows, expectedLine) => {
    const lines = await readLines(['BREAD             2.00', ...rows].join('\n'));

    expect(lines).toEqual(['BREAD | 200', expectedLine]);
  });
});

test('a quantity row goes to the neighbor whose amount it explains', async () => {
  const lines = await readLines(`
    BREAD             2.00
    3 @ 1.50
    SOUP              4.50
    TOTAL             6.50`);

  expect(lines).toEqual(['BREAD | 200', 'SOUP | 450 | 3']);
});

test('a column of counts gives the quantities', async () => {
  const lines = await readLines(`
    1 BREAD           2.00
    3 SOUP            4.50`);

  expect(lines).toEqual(['BREAD | 200', 'SOUP | 450 | 3']);
});

test('a deposit is a line of its own', async () => {
  const lines = await readLines(
    `WASSER          0,49 A
     PFAND           0,25 A
     SUMME           0,74`,
    'EUR',
  );

  expect(lines).toEqual(['WASSER | 49', 'PFAND | 25']);
});

test('header text that looks like money is not a line', async () => {
  const lines = await readLines(`
    Open 8.00
    Tel 604.687.5288
    09.03.2026          14.05
    BREAD                2.00
    SOUP                 4.50
    TOTAL                6.50`);

  expect(lines).toEqual(['BREAD | 200', 'SOUP | 450']);
});

test('a currency without decimals has whole amounts', async () => {
  const lines = await readLines(
    `BREAD             ¥198
     SOUP            ¥1,080
     TOTAL           ¥1,278`,
    'JPY',
  );

  expect(lines).toEqual(['BREAD | 198', 'SOUP | 1080']);
});

describe('a discount', () => {
  test.each([
    ['with a minus', 'COUPON           -0.50'],
    ['with a trailing minus', 'MEMBER PRICE      0.50-'],
    ['with a minus and a tax code', 'SC STORE SAVINGS  0.50-F'],
    ['in brackets', 'PROMO           ($0.50)'],
    ['without a sign', 'DISCOUNT          0.50'],
    ['called a saving', 'CARD SAVINGS      0.50'],
    ['left of the column', 'Coupon -0.50'],
  ])('%s is subtracted from its line', async (_, row) => {
    const lines = await readLines(`SOUP              4.50\n${row}\nTOTAL             4.00`);

    expect(lines).toEqual(['SOUP | 400']);
  });

  test.each(['YOU SAVED         0.50', 'Savings          -0.50', 'DISCOUNT          0.50'])(
    '"%s" is informational if the total says so',
    async (row) => {
      const lines = await readLines(`SOUP              4.50\n${row}\nTOTAL             4.50`);

      expect(lines).toEqual(['SOUP | 450']);
    },
  );

  test('goes to the line that it names', async () => {
    const lines = await readLines(`
      TOMATO SOUP           4.50
      BREAD                 2.00
      OFFER TOMATO SOUP    -0.50
      TOTAL                 6.00`);

    expect(lines).toEqual(['TOMATO SOUP | 400', 'BREAD | 200']);
  });

  test('that cancels a line removes it', async () => {
    const lines = await readLines(`
      SOUP              4.50
      BREAD             2.00
      VOID BREAD       -2.00
      TOTAL             4.50`);

    expect(lines).toEqual(['SOUP | 450']);
  });
});

test.each([
  'MEMBER 6011000990139424        1.00',
  'MEMBER 6011 0009 9013 9424     1.00',
  'MEMBER 6011 O0O9 9O13 9424     1.00',
  'MEMBER 601-100-099-013         1.00',
  'MEMBER ************9424        1.00',
  'MEMBER XXXX XXXX 9424          1.00',
])('the number in "%s" is not returned', async (row) => {
  const [line] = await readLines(`${row}\nBREAD                          2.00`);

  expect(line).toBe('MEMBER | 100');
});

describe('a sale price', () => {
  test.each([
    ['replaces the price above it', ['COLA           7.99', ' Sale price    5.99']],
    [
      'replaces the price when its saving follows',
      ['COLA           7.99', ' Member price  5.99', ' You saved     2.00'],
    ],
    ['is informational when it repeats the price', ['COLA           5.99', ' Sale price    5.99']],
    [
      'is informational when its saving is subtracted',
      ['COLA           7.99', ' Sale price    5.99', ' Savings      -2.00'],
    ],
    ['prices the name above it', ['COLA', ' Reg price     7.99', ' Sale price    5.99']],
  ])('%s', async (_, rows) => {
    const text = ['BREAD          9.00', ...rows, 'TOTAL         14.99'].join('\n');

    expect(await readLines(text)).toEqual(['BREAD | 900', 'COLA | 599']);
  });
});
