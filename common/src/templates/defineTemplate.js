function createItems(itemsByCategory, { isPersonal }) {
  return Object.entries(itemsByCategory).flatMap(([categoryId, definitions]) =>
    definitions.map((definition) => {
      const [name, quantity = 1, unit = null] = [definition].flat();
      return { name, quantity, unit, categoryId, isPersonal };
    }),
  );
}

/**
 * `itemsByCategory` maps a category id to its items, each a name or `[name, quantity, unit]`. A
 * travel template also has `personalItemsByCategory`, which each traveler needs, and the
 * `nightCount` that it proposes.
 */
export function defineTemplate({
  itemsByCategory,
  personalItemsByCategory = {},
  nightCount = null,
  ...template
}) {
  const items = [
    ...createItems(personalItemsByCategory, { isPersonal: true }),
    ...createItems(itemsByCategory, { isPersonal: false }),
  ];
  return { ...template, nightCount, items };
}
