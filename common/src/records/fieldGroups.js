/**
 * The synchronized fields of each record type. The fields of one group depend on each other, so
 * they are written with one timestamp and merged together.
 */
export const FIELD_GROUPS = {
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

export const RECORD_TYPES = Object.keys(FIELD_GROUPS);
