import { getCatalogEntries } from '@tallybag/common';

const FIRST_PRODUCT_CODE = 4_011_000;

/** The conventions of some kinds of till. None is that of a particular shop. */
export const RECEIPT_LAYOUTS = {
  addedTax: {
    currency: 'USD',
    locale: 'en-US',
    date: '03/09/2026 14:05',
    formatAmount: (amount) => `$${amount}`,
    taxCode: ' F',
    isTaxAdded: true,
    quantityRow: 'below',
    words: { discount: 'COUPON', subtotal: 'SUBTOTAL', tax: 'SALES TAX', total: 'TOTAL' },
  },
  productCodes: {
    currency: 'CAD',
    locale: 'en-CA',
    date: '2026/03/09 14:05',
    formatAmount: (amount) => amount,
    hasProductCodes: true,
    hasTrailingMinus: true,
    isTaxAdded: true,
    quantityRow: 'above',
    words: { discount: 'MEMBER PRICE', subtotal: 'SUB TOTAL', tax: 'HST 13%', total: 'BALANCE' },
  },
  includedTax: {
    currency: 'GBP',
    locale: 'en-GB',
    date: '09/03/26 14:05',
    formatAmount: (amount) => `£${amount}`,
    quantityRow: 'withPrice',
    words: { discount: 'Card saving', tax: 'VAT included', total: 'BALANCE DUE' },
  },
  decimalComma: {
    currency: 'EUR',
    locale: 'de-DE',
    date: '09.03.2026 14:05',
    formatAmount: (amount) => amount.replace('.', ','),
    taxCode: ' A',
    quantityRow: 'above',
    words: { discount: 'Rabatt', tax: 'MwSt 7%', total: 'SUMME EUR' },
  },
  euroSign: {
    currency: 'EUR',
    locale: 'fr-FR',
    date: '09/03/2026 14:05',
    formatAmount: (amount) => `${amount.replace('.', ',')} €`,
    quantityRow: 'withPrice',
    words: { discount: 'REMISE', tax: 'dont TVA', total: 'TOTAL A PAYER' },
  },
};

function formatMinor(minor, layout) {
  const amount = layout.formatAmount((Math.abs(minor) / 100).toFixed(2));
  if (minor >= 0) {
    return amount;
  }
  return layout.hasTrailingMinus ? `${amount}-` : `-${amount}`;
}

/** Returns what is paid for `item`: `{ name, unitPriceMinor, quantity?, unit?, discountMinor? }`. */
export function calculateItemAmount({ unitPriceMinor, quantity = 1, discountMinor = 0 }) {
  return Math.round(unitPriceMinor * quantity) - discountMinor;
}

function formatItemRows(item, index, layout) {
  const { name, unitPriceMinor, quantity = 1, unit, discountMinor = 0 } = item;
  const label = layout.hasProductCodes ? `${FIRST_PRODUCT_CODE + index * 37} ${name}` : name;
  const price = formatMinor(calculateItemAmount(item) + discountMinor, layout);
  const priceText = price + (layout.taxCode ?? '');
  const unitPrice = formatMinor(unitPriceMinor, layout);
  const factors = unit
    ? `${quantity.toFixed(3)} ${unit} @ ${unitPrice}/${unit}`
    : `${quantity} @ ${unitPrice}`;
  const rowsByPosition = {
    below: [[label, priceText], [factors]],
    above: [[factors], [label, priceText]],
    withPrice: [[label], [factors, priceText]],
  };
  const rows = quantity === 1 ? [[label, priceText]] : rowsByPosition[layout.quantityRow];
  const discountRow = [layout.words.discount, formatMinor(-discountMinor, layout)];
  return discountMinor > 0 ? [...rows, discountRow] : rows;
}

/** Returns the `rows` for `createReceiptPhoto`, and the `totalMinor`, of a receipt of 2026-03-09. */
export function formatReceiptRows({ merchant = 'Corner Market', items, taxMinor = 0 }, layout) {
  const { words, isTaxAdded } = layout;
  const subtotalMinor = items.reduce((sum, item) => sum + calculateItemAmount(item), 0);
  const totalMinor = subtotalMinor + (isTaxAdded ? taxMinor : 0);
  const subtotalRow = [words.subtotal, formatMinor(subtotalMinor, layout)];
  const taxRow = [words.tax, formatMinor(taxMinor, layout)];
  const totalRow = [words.total, formatMinor(totalMinor, layout)];
  const rows = [
    merchant,
    '12 Harbour Road',
    'Tel 555 0142',
    '',
    ...items.flatMap((item, index) => formatItemRows(item, index, layout)),
    '',
    ...(isTaxAdded ? [subtotalRow, taxRow, totalRow] : [totalRow, taxRow]),
    ['VISA ************4242', formatMinor(totalMinor, layout)],
    ['Member 6011 0009 9013 9424'],
    '',
    layout.date,
    'Thank you, and see you soon',
  ];
  return { rows, totalMinor };
}

/** Returns `count` items from the catalog, some of them multiples, weighed or discounted. */
export function createReceiptItems(count, { offset = 0 } = {}) {
  const names = getCatalogEntries()
    .filter(({ categoryId, name }) => categoryId !== 'tasks' && /^[a-z ]{4,20}$/i.test(name))
    .filter(({ popularity }) => popularity > 0.3)
    .map(({ name }) => name.toUpperCase());
  return Array.from({ length: count }, (_, position) => {
    const index = position + offset;
    return {
      name: names[(index * 17) % names.length],
      unitPriceMinor: 89 + ((index * 373) % 1200),
      ...(index % 7 === 2 && { quantity: 3 }),
      ...(index % 14 === 4 && { quantity: 0.625, unit: 'kg' }),
      ...(index % 9 === 5 && { discountMinor: 50 }),
    };
  });
}
