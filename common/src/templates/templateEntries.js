import { listSectionNames } from '../lists/sections.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { getNightlyQuantity } from './nightlyQuantities.js';

const NAME_SEPARATOR = /[,;\n&+，、]|(?:^|\s)and(?:\s|$)/i;

/** Returns each name of "Sam, Alex and Mia" once. */
export function parseTravelers(text) {
  return listSectionNames([], text.split(NAME_SEPARATOR).map(normalizeWhitespace));
}

/** Returns the quantity of a template's `item`, for one traveler if it is personal. */
export function getTemplateQuantity(item, nightCount) {
  return (item.isPersonal && getNightlyQuantity(item.name, nightCount)) || item.quantity;
}

/**
 * Returns the entries of a new list for a template's `items`. Each of `travelers` gets a section
 * with the personal items, and the rest goes in `sharedSection`. With none there are no sections.
 */
export function createTemplateEntries(items, { travelers, nightCount, sharedSection }) {
  function createEntry(item, section) {
    const { name, unit, categoryId } = item;
    return { name, quantity: getTemplateQuantity(item, nightCount), unit, categoryId, section };
  }

  if (travelers.length === 0) {
    return items.map((item) => createEntry(item, null));
  }
  const personalItems = items.filter((item) => item.isPersonal);
  const sharedItems = items.filter((item) => !item.isPersonal);
  return [
    ...travelers.flatMap((traveler) => personalItems.map((item) => createEntry(item, traveler))),
    ...sharedItems.map((item) => createEntry(item, sharedSection)),
  ];
}
