import { CATEGORY_IDS } from '../enums.js';
import { normalizeUnit } from '../itemText/units.js';
import { getProductKey } from '../normalizeName.js';
import { ITEM_DEFINITION } from '../records/definitions/itemDefinition.js';
import { LIST_TEMPLATES } from './listTemplates.js';

const entrySchema = ITEM_DEFINITION.valuesSchema.pick({ name: true, quantity: true, unit: true });

function isValidEntry(entry) {
  const hasCanonicalUnit = normalizeUnit(entry.unit) === entry.unit;
  const hasBuiltInCategory = CATEGORY_IDS.includes(entry.categoryId);
  return entrySchema.safeParse(entry).success && hasCanonicalUnit && hasBuiltInCategory;
}

describe.each(LIST_TEMPLATES)('$id', ({ items }) => {
  test('has only valid entries', () => {
    expect(items.filter((entry) => !isValidEntry(entry))).toEqual([]);
  });

  test('names each item once', () => {
    expect(new Set(items.map(({ name }) => getProductKey(name))).size).toBe(items.length);
  });
});
