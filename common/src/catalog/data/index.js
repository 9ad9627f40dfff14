import { BAKERY } from './bakery.js';
import { DAIRY } from './dairy.js';
import { DELI } from './deli.js';
import { MEAT } from './meat.js';
import { PRODUCE } from './produce.js';
import { SEAFOOD } from './seafood.js';

/**
 * The catalog by category id. A category has three popularity tiers: `staple`, `common` and
 * `occasional`. A tier is a comma-separated string of names, the more popular first, and a name
 * may end in a space and an emoji. Strings cost nothing at import: they are parsed at first use.
 *
 * A name appears once in the whole catalog, in either the singular or the plural. Every emoji needs
 * an image in client/src/constants/emojiImages.js.
 */
export const CATALOG_DATA = {
  produce: PRODUCE,
  bakery: BAKERY,
  deli: DELI,
  meat: MEAT,
  seafood: SEAFOOD,
  dairy: DAIRY,
};
