import { RECORD_TYPES } from '../recordTypes.js';
import { RECORD_DEFINITIONS } from './index.js';

// Add to this table at a release, and change nothing in it. An older app that pushes a group would
// erase a field that had joined the group, and the order of a group's fields decides ties.
const RELEASED_GROUPS = {
  list: [
    ['name'],
    ['type'],
    ['budgetMinor', 'currency'],
    ['sortOrder'],
    ['categoryOrder'],
    ['createdAt'],
  ],
  item: [
    ['name'],
    ['quantity', 'unit'],
    ['unitPriceMinor', 'priceBasis', 'priceUnit', 'priceCurrency'],
    ['categoryId', 'categoryLabel', 'categoryIcon'],
    ['note'],
    ['checkedAt'],
    ['source'],
    ['createdAt'],
  ],
  purchase: [
    ['listId', 'listType', 'itemId', 'completedAt'],
    ['name'],
    ['quantity', 'unit', 'unitPriceMinor', 'priceBasis', 'currency'],
    ['categoryId'],
    ['isReversed'],
  ],
  category: [['label'], ['icon'], ['createdAt']],
};

describe.each(Object.entries(RELEASED_GROUPS))('a %s', (type, releasedGroups) => {
  const { groups, fieldNames, defaultValues } = RECORD_DEFINITIONS[type];

  test('keeps its released field groups', () => {
    expect(groups).toEqual(expect.arrayContaining(releasedGroups));
  });

  test('has a default for each field that a released version lacks', () => {
    const newFields = fieldNames.filter((field) => !releasedGroups.flat().includes(field));

    expect(newFields.filter((field) => !(field in defaultValues))).toEqual([]);
  });
});

test.each(RECORD_TYPES)('the defaults of a %s are valid values', (type) => {
  const { valuesSchema, defaultValues } = RECORD_DEFINITIONS[type];

  expect(valuesSchema.partial().parse(defaultValues)).toEqual(defaultValues);
});
