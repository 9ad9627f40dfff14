import { formatListAsText, getSectionKey, LIMITS, normalizeWhitespace } from '@tallybag/common';
import fc from 'fast-check';

import { parseText } from './parseText.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const AMBIGUOUS_TEXTS =
  `2% milk|salt and pepper|Large eggs, brown|7 Up|Tea · 2|Ingredients|Method|Done
  |milk $1.20|Jam · $2.00 each|- dash|**bold**|add rice to my list|a dozen roses|Clothing|牛奶|42`
    .split('|')
    .map(normalizeWhitespace);

const textArbitrary = fc
  .oneof(fc.constantFrom(...AMBIGUOUS_TEXTS), fc.string({ maxLength: LIMITS.sectionLength }))
  .map(normalizeWhitespace)
  .filter((text) => text !== '');
const headingArbitrary = textArbitrary.filter((text) => /\p{L}/u.test(text));
const localeArbitrary = fc.constantFrom(
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'pl-PL',
  'ja-JP',
  'ar-EG',
);
const amountFields = {
  name: textArbitrary,
  quantity: fc.oneof(
    fc.constant(1),
    fc.integer({ min: 10, max: 9_999_000 }).map((count) => count / 1000),
  ),
  unit: fc.constantFrom(null, null, 'kg', 'cup', 'loaf', 'dozen', '330 ml', 'Bund'),
};

function sendAndImport(
  { name = 'Weekend', items, currency = 'USD', listType },
  [senderLocale, locale],
) {
  const text = formatListAsText({
    list: { name, currency },
    items: items.map((item) => ({ ...item, categoryId: 'clothing' })),
    getCategory: () => ({ id: 'clothing', label: 'Clothing' }),
    locale: senderLocale,
  });
  return parseText(text, { currency, locale, listType, includeSkipped: true });
}

function selectItems(entries) {
  return entries.filter((entry) => !entry.isSkipped).map(({ categoryId, ...fields }) => fields);
}

function assertInAnyLocales(listFields, assertEntries) {
  const locales = fc.tuple(localeArbitrary, localeArbitrary);
  const listType = fc.constantFrom('shopping', 'travel', 'event', 'tasks');
  fc.assert(
    fc.property(fc.record({ listType, ...listFields }), locales, (list, localePair) => {
      assertEntries(sendAndImport(list, localePair), list);
    }),
    PROPERTY_OPTIONS,
  );
}

test('the open items keep their names, amounts and notes', () => {
  const item = fc.record(
    { ...amountFields, checked: fc.boolean(), note: textArbitrary },
    { requiredKeys: Object.keys(amountFields) },
  );

  assertInAnyLocales({ items: fc.array(item, { minLength: 1 }) }, (entries, { items }) => {
    const openItems = items
      .filter(({ checked }) => !checked)
      .map(({ checked, ...fields }) => fields);
    expect(selectItems(entries)).toEqual(openItems);
  });
});

test('prices keep their value and basis', () => {
  const item = fc.record({
    ...amountFields,
    unitPriceMinor: fc.integer({ min: 0, max: LIMITS.amountMinor }),
    priceBasis: fc.constantFrom('unit', 'total'),
  });
  const currency = fc.constantFrom('USD', 'EUR', 'GBP', 'JPY', 'PLN', 'INR', 'CHF', 'CAD');

  assertInAnyLocales(
    { items: fc.array(item, { minLength: 1 }), currency },
    (entries, { items }) => {
      expect(selectItems(entries)).toEqual(items);
    },
  );
});

test('the name of the list is the title', () => {
  const items = fc.array(fc.record(amountFields), { minLength: 1 });

  assertInAnyLocales({ name: textArbitrary, items }, (entries, { name }) => {
    expect(entries[0]).toMatchObject({ name, skipReason: 'title' });
  });
});

test('items keep their sections on travel and event lists', () => {
  const item = fc.record(
    { ...amountFields, section: headingArbitrary },
    { requiredKeys: Object.keys(amountFields) },
  );
  const listType = fc.constantFrom('travel', 'event');
  // Names that differ only in case are one section, which is sent under one of them.
  const addSectionKey = ({ section, ...fields }) => ({
    ...fields,
    sectionKey: getSectionKey(section),
  });

  assertInAnyLocales(
    { items: fc.array(item, { minLength: 1 }), listType },
    (entries, { items }) => {
      expect(selectItems(entries)).toHaveLength(items.length);
      expect(selectItems(entries).map(addSectionKey)).toEqual(
        expect.arrayContaining(items.map(addSectionKey)),
      );
    },
  );
});

test('a price in another currency than that of the list is left out and flagged', () => {
  const [entry] = parseText('☐ Sake · 2 · ¥1,200 each', { currency: 'USD', locale: 'en-US' });

  expect(entry).toEqual({
    name: 'Sake',
    quantity: 2,
    unit: null,
    categoryId: 'alcohol',
    foreignPrice: '¥1,200',
  });
});
