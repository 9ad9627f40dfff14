import { parseText } from './parseText.js';

const OPTIONS = { currency: 'USD', locale: 'en-US' };

/** Returns the only entry of `line`, or null when it has none or several. */
function parseLine(line, options) {
  const entries = parseText(line, options);
  return entries.length === 1 ? entries[0] : null;
}

test('an entry has a name, a quantity, a unit and a category', () => {
  expect(parseLine('- 2 l milk', OPTIONS)).toEqual({
    name: 'milk',
    quantity: 2,
    unit: 'l',
    categoryId: 'dairy',
  });
});

test.each([
  ['1 ¾ cups rye flour', 'rye flour', 1.75, 'cup'],
  ['180g/6½oz polenta', 'polenta', 180, 'g'],
  ['About 3 Tbsp. tahini', 'tahini', 3, 'tbsp'],
  ['2 to 3 quinces', 'quinces', 3, null],
  ['pinch of saffron', 'saffron', 1, 'pinch'],
  ['4 garlic cloves', 'garlic', 4, 'clove'],
  ['4 fish sticks', 'fish sticks', 4, null],
  ['half a dozen eggs', 'eggs', 6, null],
  ['two hundred and fifty grams of butter', 'butter', 250, 'g'],
  ['a kilo and a half of potatoes', 'potatoes', 1.5, 'kg'],
  ['one point five litres of cola', 'cola', 1.5, 'l'],
  ['milk two litres', 'milk', 2, 'l'],
  ['flour (500 g)', 'flour', 500, 'g'],
  ['4 x 330 ml lemonade', 'lemonade', 4, '330 ml'],
])('reads the amount in %j', (line, name, quantity, unit) => {
  expect(parseLine(line, OPTIONS)).toMatchObject({ name, quantity, unit });
});

test.each([
  ['3 large turnips, peeled and diced', 'turnips', 'large, peeled and diced'],
  ['2 tbsp finely chopped fresh dill', 'fresh dill', 'finely chopped'],
  ['2 (13 oz) cans coconut milk', 'coconut milk', '13 oz'],
  ['400g tin butter beans', 'butter beans', '400 g'],
  ['1 cup plus 3 tbsp semolina', 'semolina', 'plus 3 tbsp'],
  ['Juice of 3 limes', 'limes', 'Juice'],
  ['3cm piece galangal', 'galangal', '3cm'],
  ['ghee for frying', 'ghee', 'for frying'],
  ['1 leek thinly sliced', 'leek', 'thinly sliced'],
])('moves the size and preparation in %j to the note', (line, name, note) => {
  expect(parseLine(line, OPTIONS)).toMatchObject({ name, note });
});

test.each([
  'sliced bread',
  '2% milk',
  'two percent milk',
  'half and half',
  'can opener',
  'vitamin A',
])('%j is parsed as a name with no amount', (line) => {
  expect(parseLine(line, OPTIONS)).toMatchObject({ name: line, quantity: 1, unit: null });
});

test('a canned item keeps the preparation word in its name', () => {
  expect(parseLine('2 cans sliced peaches', OPTIONS).name).toBe('sliced peaches');
});

test('reads a marked price', () => {
  expect(parseLine('2 milk $1.20', OPTIONS)).toMatchObject({
    unitPriceMinor: 120,
    priceBasis: 'unit',
  });
});

test.each([
  ['3 slices pizza @2.50', 'unit'],
  ['3 slices pizza 2.50', 'total'],
])('the price of the portions in %j has the basis %s', (line, priceBasis) => {
  expect(parseLine(line, OPTIONS)).toMatchObject({ unitPriceMinor: 250, priceBasis });
});

test('a quantity over the limit stays in the name', () => {
  expect(parseLine('20000 g sand', OPTIONS)).toMatchObject({ name: '20000 g sand', quantity: 1 });
});

test('a task is not split or parsed for an amount', () => {
  expect(parseLine('1. Pay 2 bills, then rest', { listType: 'tasks' }).name).toBe(
    'Pay 2 bills, then rest',
  );
});

test.each(['', '- ', '12', '---'])('%j has no entry', (line) => {
  expect(parseLine(line, OPTIONS)).toBeNull();
});
