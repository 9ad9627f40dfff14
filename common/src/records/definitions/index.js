import { CATEGORY_DEFINITION } from './categoryDefinition.js';
import { ITEM_DEFINITION } from './itemDefinition.js';
import { LIST_DEFINITION } from './listDefinition.js';
import { PREFERENCE_DEFINITION } from './preferenceDefinition.js';
import { PURCHASE_DEFINITION } from './purchaseDefinition.js';
import { TRIP_DEFINITION } from './tripDefinition.js';

/** The definition of each record type. Lists come first, so they are processed before their items. */
export const RECORD_DEFINITIONS = {
  list: LIST_DEFINITION,
  item: ITEM_DEFINITION,
  purchase: PURCHASE_DEFINITION,
  category: CATEGORY_DEFINITION,
  preference: PREFERENCE_DEFINITION,
  trip: TRIP_DEFINITION,
};
