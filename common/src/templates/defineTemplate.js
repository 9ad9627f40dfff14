/** `itemsByCategory` maps a category id to its items, each a name or `[name, quantity, unit]`. */
export function defineTemplate({ itemsByCategory, ...template }) {
  const items = Object.entries(itemsByCategory).flatMap(([categoryId, definitions]) =>
    definitions.map((definition) => {
      const [name, quantity = 1, unit = null] = [definition].flat();
      return { name, quantity, unit, categoryId };
    }),
  );
  return { ...template, items };
}
