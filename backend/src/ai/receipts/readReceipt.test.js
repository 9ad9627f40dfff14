import { createTextPage } from '../../../test/createTextPage.js';
import { readReceipt } from './readReceipt.js';

const PURCHASES = `
BREAD                 4.00
SOUP                  6.00
`;
const PURCHASE_LINES = [{ amountMinor: 400 }, { amountMinor: 600 }];

function readText(text, { currency = 'USD', locale, rereadings } = {}) {
  return readReceipt(createTextPage(text, { rereadings }), { currency, locale });
}

/** Returns the rows of a summary, from "LABEL amount" texts, with the amounts in the column. */
function formatRows(texts) {
  const splitTexts = texts.map((text) => text.split(/ (?=\S+$)/));
  return splitTexts
    .map(([label, amount]) => `${label.padEnd(19)} ${amount.padStart(6)}`)
    .join('\n');
}

const listAmounts = ({ lines }) => lines.map(({ amountMinor }) => amountMinor);

test.each([
  ['added tax', ['SUBTOTAL 10.00', 'TAX 0.80', 'TOTAL 10.80'], [1080, 80, 0]],
  ['tax without a subtotal', ['TAX 0.80', '**** BALANCE 10.80'], [1080, 80, 0]],
  ['two taxes', ['GST 5% 0.50', 'PST 7% 0.70', 'TOTAL 11.20'], [1120, 120, 0], 'CAD'],
  [
    'taxes and their sum',
    ['GST 0.50', 'PST 0.70', 'TOTAL TAX 1.20', 'TOTAL 11.20'],
    [1120, 120, 0],
    'CAD',
  ],
  ['a misread tax', ['SUBTOTAL 10.00', 'HSI 0.80', 'TOTAL 10.80'], [1080, 80, 0]],
  ['an unread tax', ['SUBTOTAL 10.00', 'TOTAL 10.80', 'VISA 10.80'], [1080, 80, 0]],
  ['included tax', ['VAT 20% 1.67', 'TOTAL 10.00'], [1000, 0, 0], 'GBP'],
  ['tax below the total', ['TOTAL 10.00', 'GST INCLUDED 0.91'], [1000, 0, 0], 'AUD'],
  ['net and tax', ['NETTO 8.40', 'MWST 19% 1.60', 'SUMME 10.00'], [1000, 0, 0]],
  ['an order discount', ['SUBTOTAL 10.00', 'COUPON -2.00', 'TOTAL 8.00'], [800, 0, 200]],
  ['a percentage of the order', ['10% OFF -1.00', 'TOTAL 9.00'], [900, 0, 100]],
  ['returned bottles', ['LEERGUT -0.75', 'SUMME 9.25'], [925, 0, 75]],
  ['a second total', ['TOTAL 10.00', 'SAVINGS -2.00', 'TO PAY 8.00'], [800, 0, 200]],
  ['a sum of savings', ['TOTAL SAVINGS 2.00', 'TOTAL 10.00'], [1000, 0, 0]],
  ['cash rounding', ['SUBTOTAL 10.00', 'TAX 0.82', 'ROUNDING -0.02', 'TOTAL 10.80'], [1080, 82, 2]],
  ['a split payment', ['TOTAL 10.00', 'GIFT CARD 4.00', 'BALANCE DUE 6.00'], [1000, 0, 0]],
  ['a misread word for the total', ['IOIAI 10.00', 'VISA 10.00'], [1000, 0, 0]],
  ['an unknown word for the total', ['YEKUN 10.00', 'KART 10.00'], [1000, 0, 0]],
  ['a misread total', ['TOTAL 18.00', 'VISA 10.00'], [1000, 0, 0]],
  ['only the parts of a payment', ['SUBTOTAL 10.00', 'DEBIT 7.00', 'VISA 3.00'], [1000, 0, 0]],
  ['only cash and change', ['CASH 20.00', 'CHANGE 10.00'], [1000, 0, 0]],
  ['spaced letters', ['T O T A L 10.00'], [1000, 0, 0]],
  ['an item count', ['TOTAL (2 ITEMS) 10.00'], [1000, 0, 0]],
])('a summary with %s', async (_, texts, expectedAmounts, currency) => {
  const receipt = await readText(PURCHASES + formatRows(texts), { currency });

  const [totalMinor, addedTaxMinor, orderDiscountMinor] = expectedAmounts;
  expect(receipt).toMatchObject({
    lines: PURCHASE_LINES,
    totalMinor,
    addedTaxMinor,
    orderDiscountMinor,
  });
});

test('a charge below the subtotal is a line', async () => {
  const summary = formatRows(['SUBTOTAL 10.00', 'BAG FEE 0.10', 'TOTAL 10.10']);

  expect(listAmounts(await readText(PURCHASES + summary))).toEqual([400, 600, 10]);
});

describe('when the lines do not add up', () => {
  const SUMMARY = formatRows(['SUBTOTAL 10.50', 'TAX 0.80', 'TOTAL 11.30']);

  test('a second reading that adds up is used', async () => {
    const receipt = await readText(PURCHASES + SUMMARY, { rereadings: { '6.00': '6.50' } });

    expect(listAmounts(receipt)).toEqual([400, 650]);
  });

  test('second readings of two rows are combined', async () => {
    const rereadings = { '4.00': '4.20', '6.00': '6.30' };

    expect(listAmounts(await readText(PURCHASES + SUMMARY, { rereadings }))).toEqual([420, 630]);
  });

  test('a decimal point that was not read is restored', async () => {
    const receipt = await readText(`${formatRows(['BREAD 4.00', 'SOUP 650'])}\n${SUMMARY}`);

    expect(listAmounts(receipt)).toEqual([400, 650]);
  });

  test('a line whose readings differ is marked', async () => {
    const { lines } = await readText(PURCHASES + SUMMARY, { rereadings: { '6.00': '6.80' } });

    expect(lines).toMatchObject([{ isDoubtful: false }, { amountMinor: 600, isDoubtful: true }]);
  });

  test('the printed total and tax are returned', async () => {
    expect(await readText(PURCHASES + SUMMARY)).toMatchObject({
      problem: null,
      totalMinor: 1130,
      addedTaxMinor: 80,
    });
  });
});

test('a part without a total gives its lines', async () => {
  const receipt = await readText(PURCHASES);

  expect(receipt).toMatchObject({ problem: 'no_total', totalMinor: null, lines: PURCHASE_LINES });
});

test('a product that is named like a payment does not end a part', async () => {
  const receipt = await readText(PURCHASES + formatRows(['CARD BIRTHDAY 2.00', 'TEA 3.00']));

  expect(listAmounts(receipt)).toEqual([400, 600, 200, 300]);
});

test('a discount above the first line is reported as leading', async () => {
  const receipt = await readText(formatRows(['COUPON -0.50']) + PURCHASES);

  expect(receipt).toMatchObject({ orderDiscountMinor: 50, leadingDiscountMinor: 50 });
});

test.each([
  ['no_receipt', 'prose', 'Dear Sam,\nsee you on Friday.', 'USD'],
  ['no_receipt', 'a price tag', 'APPLES   1.99', 'USD'],
  ['refund', 'a negative total', formatRows(['KETTLE -20.00', 'TOTAL -20.00']), 'USD'],
  ['refund', 'a title', `*** REFUND ***${PURCHASES}${formatRows(['TOTAL 10.00'])}`, 'USD'],
  ['refund', 'a refund total', PURCHASES + formatRows(['TOTAL REFUND 10.00']), 'USD'],
  ['other_currency', 'a code', PURCHASES + formatRows(['TOTAL CAD 10.00']), 'USD'],
  ['other_currency', 'dollar signs', formatRows(['TEA $1.00', 'JAM $2.00', 'TOTAL $3.00']), 'EUR'],
  ['other_currency', 'commas', formatRows(['TEE 1,00', 'BROT 2,00', 'SUMME 3,00']), 'USD'],
  ['other_currency', 'a column heading', `GBP${PURCHASES}${formatRows(['TOTAL 10.00'])}`, 'EUR'],
  [
    'other_currency',
    'a VAT number',
    `VAT No. 123${PURCHASES}${formatRows(['TOTAL 10.00'])}`,
    'USD',
  ],
  ['other_currency', 'a VAT rate', PURCHASES + formatRows(['TOTAL 10.00', 'VAT 20% 1.67']), 'USD'],
  ['other_currency', 'a Canadian tax', PURCHASES + formatRows(['HST 1.30', 'TOTAL 11.30']), 'USD'],
])('%s is reported, without lines, for %s', async (problem, _, text, currency) => {
  expect(await readText(text, { currency })).toMatchObject({
    problem,
    totalMinor: null,
    lines: [],
  });
});

test.each(['VAT 69 WHISKY', 'GST TOWELS'])('the product %s is not a foreign tax', async (name) => {
  const text = PURCHASES + formatRows([`${name} 9.00`, 'TOTAL 19.00']);

  expect((await readText(text)).problem).toBeNull();
});

test('a returns policy is not a refund', async () => {
  const text = `${PURCHASES}${formatRows(['TOTAL 10.00'])}\nRETURNS\nRefund within 30 days`;

  expect((await readText(text)).problem).toBeNull();
});

test.each([
  ['03/09/2026 2:05 PM', 'en-US', '2026-03-09'],
  ['03/09/26 14:05', 'en-GB', '2026-09-03'],
  ['25/03/26', 'en-US', '2026-03-25'],
  ['09.03.2614:05', 'de-DE', '2026-03-09'],
  ['2026-03-09', 'sv-SE', '2026-03-09'],
  ['9 MAR 2026', 'en-GB', '2026-03-09'],
  ['March 9, 2026', 'en-US', '2026-03-09'],
  ['Offer ends 03/09/2026', 'en-US', null],
  ['02/30/2026', 'en-US', null],
])('the date in "%s" for %s is %s', async (row, locale, expectedDate) => {
  const { date } = await readText(`${PURCHASES}${formatRows(['TOTAL 10.00'])}\n${row}`, { locale });

  expect(date).toBe(expectedDate);
});

test.each([
  ['CORNER MARKET\n12 Harbour Road', 'Corner Market'],
  ['Welcome to Corner Market', 'Corner Market'],
  ['Eckladen GmbH & Co. KG', 'Eckladen'],
  ['12 Harbour Road\nOpening hours', null],
])('the merchant of the header %j is %s', async (header, expectedMerchant) => {
  expect((await readText(header + PURCHASES)).merchant).toBe(expectedMerchant);
});
