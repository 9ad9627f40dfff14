import { matchReceiptLines } from './matchReceiptLines.js';
import { getReceiptLineKey } from './receiptWords.js';

function matchTexts(texts, names, options) {
  const lines = texts.map((text) => ({ text }));
  return matchReceiptLines(lines, names, options).map(({ name }) => name);
}

test.each([
  ['GV WHOLE MILK 1GAL', 'Milk'],
  ['BANANA', 'bananas'],
  ['BNLS CHKN BRST', 'chicken breast'],
  ['CHOC CHIP CKIE', 'cookies'],
  ['SHRD MOZZ 8OZ', 'mozzarella'],
  ['STRWBRY 1LB', 'strawberries'],
  ['BR0CC0LI CROWNS', 'broccoli'],
  ['CAULIFL0WFR', 'cauliflower'],
  ['TOOTH PASTE MINT', 'toothpaste'],
  ['PEANUTBUTTER', 'peanut butter'],
  ['Juice Apple', 'apple juice'],
  ['YOGURT PEACH', 'yogurt'],
  ['BAGEL CINNAMON RAISIN', 'bagels'],
  ['ONIONS', 'red onions'],
  ['SHARP CHEDDAR', 'cheddar cheese'],
  ['SHARP CHEDDAR', 'cheese'],
  ['PAMPERS SZ4', 'diapers'],
  ['BATH TISSUE 12R', 'toilet paper'],
  ['GRND BF 80/20', 'ground beef'],
  ['WHT BRD', 'bread'],
  ['CHICKEN STOCK', 'chicken broth'],
  ['AEPFEL ROT', 'Äpfel'],
  ['ROGGENBROT', 'Brot'],
  ['H-MILCH 3,5%', 'Milch'],
  ['Молоко 3%', 'молоко'],
])('"%s" is %s', (text, name) => {
  expect(matchTexts([text], ['batteries', name, 'soap'])).toEqual([name]);
});

test.each([
  ['APPLE JUICE', 'apples'],
  ['APPLE JUICE', 'orange juice'],
  ['PINEAPPLE', 'apples'],
  ['EGGPLANT', 'eggs'],
  ['PEANUT BUTTER', 'butter'],
  ['PNT BUTTER', 'butter'],
  ['POTATO CHPS', 'potatoes'],
  ['CHOC CHIP CKIE', 'chips'],
  ['BUTTER CROISSANT', 'butter'],
  ['VANILLA ICE CREAM', 'cream'],
  ['CHKN BROTH', 'chicken'],
  ['CHERRY TOMATOES', 'cherries'],
  ['HAM', 'hamburger buns'],
  ['MILK CHOCOLATE', 'milk'],
  ['PEARS', 'peas'],
  ['ORGANIC KALE', 'organic milk'],
  ['BEER DEPOSIT', 'beer'],
  ['DOG FOOD', 'cat food'],
  ['PAPER PLATES', 'paper towels'],
  ['', 'milk'],
  ['MILK', '🙂'],
])('"%s" is not %s', (text, name) => {
  expect(matchTexts([text], [name])).toEqual([null]);
});

test('the more specific name gets the line', () => {
  const names = matchTexts(['CHOC MILK', 'MILK 2%'], ['milk', 'chocolate milk']);

  expect(names).toEqual(['chocolate milk', 'milk']);
});

test('repeated lines go to the same name', () => {
  expect(matchTexts(['EGGS', 'TEA', 'EGGS'], ['eggs'])).toEqual(['eggs', null, 'eggs']);
});

test('a name does not also take a line that fits much less', () => {
  expect(matchTexts(['CHEESE', 'PARMESAN'], ['cheese'])).toEqual(['cheese', null]);
});

test('a line that fits two names equally gets neither', () => {
  expect(matchTexts(['ONIONS'], ['red onions', 'white onions'])).toEqual([null]);
});

test('a checked name is preferred among equal ones', () => {
  const options = { checkedNames: ['white onions'] };

  expect(matchTexts(['ONIONS'], ['red onions', 'white onions'], options)).toEqual(['white onions']);
});

test('the confidence is lower for a brand than for the name itself', () => {
  const [brand, name] = matchReceiptLines(
    [{ text: 'HUGGIES' }, { text: 'TEA' }],
    ['diapers', 'tea'],
  );

  expect([brand.confidence, name.confidence]).toEqual([0.78, 1]);
});

describe('a remembered correction', () => {
  const createOptions = (text, name) => ({
    corrections: new Map([[getReceiptLineKey(text), name]]),
  });

  test('applies to another reading of the line', () => {
    expect(matchTexts(['ZESTO0RIG'], ['Soda'], createOptions('ZESTO ORIG', 'soda'))).toEqual([
      'Soda',
    ]);
  });

  test('to no item prevents a match', () => {
    expect(matchTexts(['MILK'], ['milk'], createOptions('MILK', null))).toEqual([null]);
  });

  test('to an item that is not on the list prevents a match', () => {
    expect(matchTexts(['MILK'], ['milk'], createOptions('MILK', 'cat milk'))).toEqual([null]);
  });
});
