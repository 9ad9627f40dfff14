import { matchCategory } from '@tallybag/common';

/** Returns the id of the built-in category for an item named `name`. */
export function categorizeName(name) {
  return matchCategory(name);
}
