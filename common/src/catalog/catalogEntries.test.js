import { CATEGORY_IDS } from '../enums.js';
import { findCatalogEntry, getCatalogEntries } from './catalogEntries.js';

test('the catalog has at least 4,000 entries', () => {
  expect(getCatalogEntries().length).toBeGreaterThanOrEqual(4000);
});

test('no name occurs twice, in the singular or the plural', () => {
  const duplicates = getCatalogEntries().filter((entry) => findCatalogEntry(entry.name) !== entry);

  expect(duplicates).toEqual([]);
});

test('the catalog covers exactly the built-in categories', () => {
  const categoryIds = new Set(getCatalogEntries().map((entry) => entry.categoryId));

  expect([...categoryIds]).toEqual(CATEGORY_IDS);
});

test('every name is one line of single-spaced Latin words, without emoji', () => {
  const namePattern = /^[\p{Script=Latin}\d%&'-]+( [\p{Script=Latin}\d%&'-]+)*$/u;

  expect(getCatalogEntries().filter(({ name }) => !namePattern.test(name))).toEqual([]);
});

test('every popularity is in (0, 1]', () => {
  const isInRange = ({ popularity }) => popularity > 0 && popularity <= 1;

  expect(getCatalogEntries().filter((entry) => !isInRange(entry))).toEqual([]);
});

test('finds an entry regardless of accents, case and grammatical number', () => {
  expect(findCatalogEntry('JALAPENO')).toMatchObject({
    name: 'Jalapeños',
    categoryId: 'produce',
    emoji: '🌶️',
  });
});

test.each(['flux capacitor', 'constructor', ''])('finds no entry for %j', (name) => {
  expect(findCatalogEntry(name)).toBeNull();
});
