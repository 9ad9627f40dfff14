// Few products, so that devices often act on the same one. Each has the spellings that people type.
export const PRODUCTS = [
  { names: ['Milk', 'milk', 'MILK'], unit: null, quantities: [1, 2, 3] },
  { names: ['Bananas', 'banana'], unit: null, quantities: [1, 6] },
  { names: ["Za'atar", 'za’atar'], unit: null, quantities: [1, 2] },
  { names: ['Pears', 'pear'], unit: 'kg', quantities: [0.5, 1.25] },
];

export const PRICES_MINOR = [150, 299];

/** Names a row's product and unit without the app's product key. */
export function getProductId({ name, unit }) {
  const product = PRODUCTS.find(({ names }) => names.includes(name));
  return `${product.names[0]} (${unit})`;
}

export function sumValues(elements, getValue) {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}

export function sumQuantities(lines) {
  return sumValues(lines, ({ quantity }) => quantity);
}

/** The quantities above are exact in binary, and all prices are per unit. */
export function sumLineTotals(lines) {
  return sumValues(lines, (line) => Math.round(line.quantity * (line.unitPriceMinor ?? 0)));
}
