// Names at the length limits, for screenshots.
export const LONGEST_LIST_NAME = 'Grandma Wilhelmina’s ninetieth birthday weekend at the lake!';
export const LONGEST_ITEM_NAME =
  'Organic cold-pressed extra virgin olive oil from the little shop by the harbour!';
export const LONGEST_CATEGORY_LABEL = 'Wednesday farmers’ market haul';
export const LONGEST_STORE_NAME = 'Whitmore & Daughters Wholefood Warehouse';
