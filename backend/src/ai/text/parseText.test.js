import { OPTIONS, parseRows } from '../../../test/parseRows.js';
import { parseText } from './parseText.js';

describe('lists', () => {
  test('a comma list gives rows with quantities and categories', () => {
    expect(parseText('2 eggs, flour 500 g, milk', OPTIONS)).toEqual([
      { name: 'eggs', quantity: 2, unit: null, categoryId: 'dairy' },
      { name: 'flour', quantity: 500, unit: 'g', categoryId: 'pantry' },
      { name: 'milk', quantity: 1, unit: null, categoryId: 'dairy' },
    ]);
  });

  test('a decimal comma does not separate items', () => {
    expect(parseRows('2,25 kg potatoes, 3 leeks')).toEqual(['2.25 kg potatoes', '3 leeks']);
  });

  test.each([
    ['mac and cheese, salt and pepper', ['mac and cheese', 'salt', 'pepper']],
    ["Ben & Jerry's, milk & eggs", ["Ben & Jerry's", 'milk', 'eggs']],
    ['salt and vinegar chips and tea', ['salt and vinegar chips', 'tea']],
  ])('"and" separates items but not the words of one name in %j', (text, expected) => {
    expect(parseRows(text)).toEqual(expected);
  });

  test('a note after a comma stays with its item', () => {
    expect(parseRows('2 onions, finely diced, zarvanka, milk')).toEqual([
      '2 onions',
      'zarvanka',
      'milk',
    ]);
  });

  test.each([
    '- milk\n- 6 eggs',
    '• milk\n• 6 eggs',
    '1. milk\n2. 6 eggs',
    '1) milk 2) eggs x6',
    '- [ ] milk\n- [ ] 6 eggs',
    '☐ milk\n☐ 6 eggs',
    '🥛 milk\n🥚 eggs (6)',
    'milk; eggs, 6',
    'milk\n- 6 eggs',
    '**Dairy**\nmilk\n6 eggs',
    'Dairy: milk, 6 eggs',
    '"milk", "6 eggs"',
    'milk\n6\neggs',
    'milk\neggs\n6',
  ])('reads the list %j', (text) => {
    expect(parseRows(text)).toEqual(['milk', '6 eggs']);
  });

  test.each(['no sugar yogurt', 'roll on deodorant', 'smoked zarvanka', 'ready made pastry'])(
    '%j after a comma is an item and not a note',
    (name) => {
      expect(parseRows(`milk, ${name}`)).toEqual(['milk', name]);
    },
  );

  test.each(['no sugar', 'in olive oil', 'skin on'])('%j after a comma is a note', (note) => {
    expect(parseText(`salmon, ${note}`, OPTIONS)).toMatchObject([{ name: 'salmon', note }]);
  });

  test.each(['milk - eggs - jam', '🥛 milk 🥚 eggs 🍓 jam', 'milk。eggs。jam'])(
    'marks within the line %j separate items',
    (text) => {
      expect(parseRows(text)).toEqual(['milk', 'eggs', 'jam']);
    },
  );

  test.each(['jajka i chleb', 'Brot am Stück vom Bäcker', 'Total 0% yogurt'])(
    'the line %j is not dropped',
    (line) => {
      expect(parseRows(`milk\n${line}`)).toEqual(['milk', line]);
    },
  );

  test('aisle headings are not items', () => {
    expect(parseRows('Produce\napples\npears\n\nSnacks\nchips')).toEqual([
      'apples',
      'pears',
      'chips',
    ]);
  });

  test.each([
    ['молоко, 2 кг картошки', ['молоко', '2 kg картошки']],
    ['牛奶、鸡蛋，面包', ['牛奶', '鸡蛋', '面包']],
    ['٢ حليب، خبز', ['2 حليب', 'خبز']],
  ])('keeps unknown names as written in %j', (text, expected) => {
    expect(parseRows(text)).toEqual(expected);
  });

  test('a closing number with two decimals is a price', () => {
    expect(parseText('Milk 3.49', OPTIONS)).toMatchObject([{ name: 'Milk', unitPriceMinor: 349 }]);
  });

  test('one instruction does not end a list', () => {
    expect(parseRows('milk\neggs\nbread\nwash the van\ntea')).toHaveLength(5);
  });

  test.each(['', ' \n\t', '---', '12, 13'])('%j has no items', (text) => {
    expect(parseRows(text)).toEqual([]);
  });
});

describe('tables', () => {
  test.each([
    'Item\tQty\tUnit\nMilk\t2\t\nFlour\t500\tg',
    'Week 2\n\nUnit;Product;Amount\n;Milk;2\ngrams;Flour;500',
    'Name,Quantity,Aisle\n"Milk",2,Dairy\nFlour,500 g,Baking\nTotal,502,',
    '| Item | Qty |\n| --- | --- |\n| Milk | 2 |\n| Flour | 500 g |',
    'Milk\t2\n500\tg\tFlour',
    'Milk,2\nFlour,500,g',
  ])('reads the cells of %j', (text) => {
    expect(parseRows(text)).toEqual(['2 Milk', '500 g Flour']);
  });

  test('reads the price and note columns', () => {
    const [entry] = parseText('Item\tQty\tPrice\tNotes\nMilk\t2\t$1.20\tBlue cap', OPTIONS);

    expect(entry).toMatchObject({ unitPriceMinor: 120, priceBasis: 'unit', note: 'Blue cap' });
  });

  test('a cell that is not valid for its column moves to the note', () => {
    const [entry] = parseText('Item\tQty\nMilk\tplenty', OPTIONS);

    expect(entry).toMatchObject({ quantity: 1, note: 'plenty' });
  });

  test('a row of names contains one item in each cell', () => {
    expect(parseRows('milk\teggs\tbread')).toEqual(['milk', 'eggs', 'bread']);
  });
});

describe('recipes', () => {
  const INTRODUCTION =
    'Barley soup\n\nWe make this when it is cold outside.\nPrep time: 10 min\nServes 4\n';
  const INGREDIENTS = [
    '1 cup pearl barley',
    '2 leeks, washed, dark parts removed',
    'Salt and pepper',
  ];
  const STEPS = ['Fry the leeks until soft.', 'Add the barley and simmer for 40 minutes.'];
  const addMarkers = (lines, marker) => lines.map((line) => `${marker} ${line}`);

  test.each([
    [
      'headings',
      [INTRODUCTION, 'Ingredients', ...INGREDIENTS, 'Method', ...STEPS, 'Notes', 'Bread'],
    ],
    ['markers', [INTRODUCTION, ...addMarkers(INGREDIENTS, '*'), '', ...addMarkers(STEPS, '1.')]],
    ['checkboxes', ['Ingredients', ...addMarkers(INGREDIENTS, '☐'), 'Method', ...STEPS]],
    ['no headings or markers', [INTRODUCTION, ...INGREDIENTS, ...STEPS]],
    [
      'parts',
      ['## Ingredients', 'For the soup', INGREDIENTS[0], 'Topping:', ...INGREDIENTS.slice(1)],
    ],
    ['one ingredient line', [`Ingredients: ${INGREDIENTS.join(', ')}`, `Method: ${STEPS[0]}`]],
  ])('a page with %s gives only its ingredients', (description, lines) => {
    expect(parseRows(lines.join('\n'))).toEqual([
      '1 cup pearl barley',
      '2 leeks',
      'Salt',
      'pepper',
    ]);
  });

  test('two recipes give the ingredients of both', () => {
    const text = 'Ingredients\n2 leeks\nMethod\nFry them.\n\nScones\nIngredients\n1 egg';

    expect(parseRows(text)).toEqual(['2 leeks', 'egg']);
  });
});

describe('limits', () => {
  test('the end of a long name moves to the note, and the row is marked', () => {
    const [entry] = parseText(`${'a'.repeat(70)} ${'b'.repeat(20)}`, OPTIONS);

    expect(entry).toMatchObject({
      name: `${'a'.repeat(70)}…`,
      note: 'b'.repeat(20),
      confidence: 0.3,
    });
  });

  test('text over the limit of a note continues in skipped entries', () => {
    const entries = parseText('z'.repeat(2000), { ...OPTIONS, includeSkipped: true });

    const text = entries.map(({ name, note = '' }) => name + note).join('');
    expect(text.replaceAll('…', '')).toBe('z'.repeat(2000));
  });
});

test('a line of digits is skipped text', () => {
  const entries = parseText('milk\n0171 555 1234\nbread', { includeSkipped: true });

  expect(entries[1]).toMatchObject({ name: '0171 555 1234', isSkipped: true });
});
