import { ALCOHOL } from './alcohol.js';
import { BABY } from './baby.js';
import { BAKERY } from './bakery.js';
import { BEVERAGES } from './beverages.js';
import { CLOTHING } from './clothing.js';
import { DAIRY } from './dairy.js';
import { DELI } from './deli.js';
import { ELECTRONICS } from './electronics.js';
import { FROZEN } from './frozen.js';
import { GARDEN } from './garden.js';
import { HARDWARE } from './hardware.js';
import { HOUSEHOLD } from './household.js';
import { MEAT } from './meat.js';
import { OFFICE } from './office.js';
import { OTHER } from './other.js';
import { PANTRY } from './pantry.js';
import { PARTY } from './party.js';
import { PERSONAL_CARE } from './personalCare.js';
import { PETS } from './pets.js';
import { PHARMACY } from './pharmacy.js';
import { PRODUCE } from './produce.js';
import { SEAFOOD } from './seafood.js';
import { SNACKS } from './snacks.js';
import { SPICES } from './spices.js';
import { TASKS } from './tasks.js';
import { TRAVEL } from './travel.js';

/**
 * The catalog by category id. A category has three popularity tiers: `staple`, `common` and
 * `occasional`. A tier is a comma-separated string of names, the more popular first, and a name
 * may end in a space and an emoji. The strings are parsed at first use, not at import.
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
  frozen: FROZEN,
  pantry: PANTRY,
  spices: SPICES,
  snacks: SNACKS,
  beverages: BEVERAGES,
  alcohol: ALCOHOL,
  household: HOUSEHOLD,
  personal_care: PERSONAL_CARE,
  pharmacy: PHARMACY,
  baby: BABY,
  pets: PETS,
  hardware: HARDWARE,
  garden: GARDEN,
  party: PARTY,
  office: OFFICE,
  electronics: ELECTRONICS,
  clothing: CLOTHING,
  travel: TRAVEL,
  tasks: TASKS,
  other: OTHER,
};
