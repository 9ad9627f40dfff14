import { CATEGORY_IDS, foldName, getCatalogEntries, LIMITS, LIST_TYPES } from '@tallybag/common';
import fc from 'fast-check';

import { parseText } from './parseText.js';

const OPTIONS = { currency: 'USD', locale: 'en-US' };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const SAMPLES = [
  '2 eggs, flour 500 g, milk',
  'milk\n6 eggs\n1.5 kg potatoes',
  '- 2 cans tuna\n- salt and pepper\n- bread x2',
  'Item\tQty\nMilk\t2\nRice\t1 kg',
  'Ingredients\n2 cups oats\n1 tbsp honey, warmed\nMethod\nStir the honey into the oats.',
  'two litres of milk a dozen eggs and dog treats',
  'please add rice to my list',
];

function parseLowerCaseFields(text) {
  return parseText(text, OPTIONS).map(({ name, quantity, unit }) => [
    name.toLowerCase(),
    quantity,
    unit,
  ]);
}

test.each([
  ['CRLF line ends', (text) => `${text.replaceAll('\n', '\r\n')}\r\n`],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['Unicode line separators', (text) => text.replaceAll('\n', '\u2028')],
  ['Unicode paragraph separators', (text) => text.replaceAll('\n', '\u2029')],
  ['empty lines', (text) => text.replaceAll('\n', '\n\n')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['narrow no-break spaces', (text) => text.replaceAll(' ', '\u202f')],
  ['ideographic spaces', (text) => text.replaceAll(' ', '\u3000')],
  ['trailing spaces', (text) => text.replace(/$/gm, '  ')],
  ['doubled and zero-width spaces', (text) => text.replaceAll(' ', ' \u200b ')],
  ['indentation', (text) => text.replace(/^/gm, '  ')],
  ['upper case', (text) => text.toUpperCase()],
  ['title case', (text) => text.replace(/\b[a-z]/g, (letter) => letter.toUpperCase())],
  ['a title line', (text) => `Shopping list\n${text}`],
  ['a title with a date', (text) => `Groceries for Saturday 16 January\n\n${text}`],
  ['an unknown title', (text) => `Lake cabin with Bo\n\n${text}`],
])('text with %s gives the same items', (description, transformText) => {
  expect(SAMPLES.map(transformText).map(parseLowerCaseFields)).toEqual(
    SAMPLES.map(parseLowerCaseFields),
  );
});

test('any text gives entries within the limits', () => {
  const words =
    `2 0 ½ 99999 1/2 kg g cups can of a and half dozen milk eggs chopped large add to my list
    Ingredients Method Item Qty x $1 @ - ☐ ↳ · ( ) " : . | the`.split(/\s+/);
  const unit = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...words).map((word) => `${word} `) },
    { weight: 2, arbitrary: fc.constantFrom('\n', '\t', ',', ';', '\0', '\ud83e') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
  );
  const listTypes = fc.constantFrom('shopping', 'tasks');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), listTypes, (text, listType) => {
      for (const entry of parseText(text, { ...OPTIONS, listType })) {
        expect(entry.name.trim()).not.toBe('');
        expect(entry.name.length).toBeLessThanOrEqual(LIMITS.itemNameLength);
        expect(entry.quantity).toBeGreaterThanOrEqual(LIMITS.minQuantity);
        expect(entry.quantity).toBeLessThanOrEqual(LIMITS.maxQuantity);
        expect((entry.unit ?? '').length).toBeLessThanOrEqual(LIMITS.unitLength);
        expect(CATEGORY_IDS).toContain(entry.categoryId);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});

test('every line or comma part that names a catalog product yields an entry', () => {
  const productArbitrary = fc.constantFrom(
    ...getCatalogEntries()
      .filter(({ categoryId }) => categoryId !== 'tasks')
      .map(({ name }) => name),
  );
  const templates = [
    '#',
    '2 #',
    '- #',
    '☑ #',
    '#:',
    'we still have #',
    'can you get #?',
    'add # to my list',
    'I dropped the #',
    'Hi Tom, #',
  ];
  const otherLines = [
    '',
    'Ingredients',
    '2 cups flour',
    'Method',
    'Stir until thick.',
    'Log in',
    'Thanks!',
    'Packing list',
    'Dairy',
  ];
  const lineArbitrary = fc.oneof(
    fc.constantFrom(...otherLines).map((text) => ({ text, names: [] })),
    fc
      .tuple(
        fc.constantFrom(...templates),
        fc.array(productArbitrary, { minLength: 1, maxLength: 3 }),
      )
      .map(([template, names]) => ({ text: template.replace('#', names.join(', ')), names })),
  );

  fc.assert(
    fc.property(
      fc.array(lineArbitrary, { minLength: 1 }),
      fc.constantFrom(...LIST_TYPES),
      (lines, listType) => {
        const text = lines.map((line) => line.text).join('\n');

        const entries = parseText(text, { ...OPTIONS, listType, includeSkipped: true });

        const entryTexts = entries.map(
          ({ name, note = '', unit, section = '' }) => `${name} ${note} ${unit} ${section}`,
        );
        const entryWords = foldName(entryTexts.join(' ')).split(' ');
        for (const name of lines.flatMap((line) => line.names)) {
          expect(entryWords).toContain(foldName(name).split(' ').at(-1));
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
