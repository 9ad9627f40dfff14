import { normalizeName } from '../normalizeName.js';

export const NO_SECTION_KEY = '';

/** Names with one key are one section: "mia" is "Mia". `name` is null for no section. */
export function getSectionKey(name) {
  return name ? normalizeName(name) : NO_SECTION_KEY;
}

export function isSameSection(firstName, secondName) {
  return firstName === secondName || getSectionKey(firstName) === getSectionKey(secondName);
}

/**
 * Returns `{ key, name, items }` for each name in `sectionOrder`, which may be null, then for each
 * other section of `items`. Items without a section come last, under the name null, if there are any.
 */
export function groupBySection(items, sectionOrder) {
  const sectionsByKey = new Map();
  function getSection(name) {
    const key = getSectionKey(name);
    if (!sectionsByKey.has(key)) {
      sectionsByKey.set(key, { key, name: key === NO_SECTION_KEY ? null : name, items: [] });
    }
    return sectionsByKey.get(key);
  }

  sectionOrder?.forEach(getSection);
  for (const item of items) {
    getSection(item.section).items.push(item);
  }
  const sections = [...sectionsByKey.values()];
  return [...sections.filter(({ name }) => name), ...sections.filter(({ name }) => !name)];
}

/** Returns the names of a list's sections, in order. */
export function listSectionNames(items, sectionOrder) {
  return groupBySection(items, sectionOrder).flatMap(({ name }) => name ?? []);
}
