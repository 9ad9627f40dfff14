import { categorizeName } from '../categories/categorizeName.js';

export { parseText } from '../text/parseText.js';

export function categorizeNames(names, options) {
  return names.map((name) => ({
    name,
    quantity: 1,
    unit: null,
    categoryId: categorizeName(name, options),
  }));
}
