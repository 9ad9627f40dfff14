export const REPEAT_UNITS = ['day', 'week', 'month', 'year'];

export const LIST_TYPES = ['shopping', 'travel', 'event', 'tasks'];

export const ITEM_SOURCES = ['manual', 'voice', 'import', 'scan', 'suggestion', 'reactivation'];

/** `unit`: the line total is quantity × price. `total`: the price covers the whole amount. */
export const PRICE_BASES = ['unit', 'total'];

export const FALLBACK_CATEGORY_ID = 'other';

/** Built-in category ids, in default aisle order. */
export const CATEGORY_IDS = [
  'produce',
  'bakery',
  'deli',
  'meat',
  'seafood',
  'dairy',
  'frozen',
  'pantry',
  'spices',
  'snacks',
  'beverages',
  'alcohol',
  'household',
  'personal_care',
  'pharmacy',
  'baby',
  'pets',
  'hardware',
  'garden',
  'party',
  'office',
  'electronics',
  'clothing',
  'travel',
  'tasks',
  FALLBACK_CATEGORY_ID,
];
