import { suggestCorrections, suggestItems } from './suggestItems.js';

function createOwnItem(name, { categoryId = 'other', useCount = 1 } = {}) {
  return { name, normalizedName: name.toLowerCase(), categoryId, useCount };
}

function getNames(suggestions) {
  return suggestions.map((suggestion) => suggestion.name);
}

describe('suggestItems', () => {
  test('suggests an accented name for unaccented text', () => {
    expect(suggestItems('jalapen')).toEqual([
      { name: 'Jalapeños', categoryId: 'produce', emoji: '🌶️', ownItem: null },
    ]);
  });

  test('suggests pet items first for "dog"', () => {
    const suggestions = suggestItems('dog', { limit: 3 });

    expect(getNames(suggestions)).toEqual(['Dog food', 'Dog treats', 'Dog chews']);
  });

  test('matches the prefixes of words in any order', () => {
    expect(getNames(suggestItems('tre dog'))).toEqual(['Dog treats']);
  });

  test('does not match inside a word', () => {
    expect(suggestItems('ananas')).toEqual([]);
  });

  test('finds a plural name from its singular', () => {
    expect(getNames(suggestItems('blueberry'))).toEqual(['Blueberries']);
  });

  test('ranks a whole name above more popular longer names', () => {
    expect(suggestItems('toilet')[0].name).toBe('Toilet');
  });

  test.each([
    ['shopping', 'Pasta'],
    ['travel', 'Passport'],
    ['event', 'Paper plates'],
    ['tasks', 'Pay bills'],
  ])('on a %s list, "pa" suggests %s first', (listType, expectedName) => {
    expect(suggestItems('pa', { listType })[0].name).toBe(expectedName);
  });

  test('ranks own items by use count, before the catalog', () => {
    const ownItems = [createOwnItem('Mirabelles'), createOwnItem('Milo', { useCount: 8 })];

    const suggestions = suggestItems('mi', { ownItems, limit: 3 });

    expect(getNames(suggestions)).toEqual(['Milo', 'Mirabelles', 'Milk']);
  });

  test('an own item replaces its catalog entry and takes its emoji', () => {
    const ownItem = createOwnItem('jalapeno', { categoryId: 'pantry' });

    expect(suggestItems('jalap', { ownItems: [ownItem] })).toEqual([
      { name: 'jalapeno', categoryId: 'pantry', emoji: '🌶️', ownItem },
    ]);
  });

  test('suggests own items in other scripts', () => {
    const ownItems = [createOwnItem('Молоко')];

    expect(getNames(suggestItems('мол', { ownItems }))).toEqual(['Молоко']);
  });

  test.each(['', '  ', '.*'])('suggests nothing for %j', (query) => {
    expect(suggestItems(query)).toEqual([]);
  });
});

describe('suggestCorrections', () => {
  test.each([
    ['brocoli', 'Broccoli'],
    ['avacado', 'Avocados'],
    ['mlik', 'Milk'],
    ['toilt paper', 'Toilet paper'],
  ])('corrects %s to %s', (query, expectedName) => {
    expect(suggestCorrections(query)[0].name).toBe(expectedName);
  });

  test('corrects to an own item first', () => {
    const ownItems = [createOwnItem('Broccoli bites')];

    expect(suggestCorrections('brocoli', { ownItems })[0].name).toBe('Broccoli bites');
  });

  test.each(['xqzvk', 'zq', 'a sentence that is far too long to be a typo'])(
    'suggests nothing for %j',
    (query) => {
      expect(suggestCorrections(query)).toEqual([]);
    },
  );
});
