import { OPTIONS, parseRows } from '../../../test/parseRows.js';
import { parseText } from './parseText.js';

describe('messages', () => {
  test('greetings and thanks are not items', () => {
    const text =
      'Hey! Can you grab milk and 2 loaves of bread on your way home? Thanks. Love you x';

    expect(parseRows(text)).toEqual(['milk', '2 loaf bread']);
  });

  test('a clause after an item becomes its note', () => {
    expect(parseText('could you get bread if they have it', OPTIONS)).toMatchObject([
      { name: 'bread', note: 'if they have it' },
    ]);
  });

  test('a product in any other sentence is skipped, with the sentence as its note', () => {
    expect(parseText('I dropped the eggs', { ...OPTIONS, includeSkipped: true })).toMatchObject([
      { name: 'eggs', note: 'I dropped the eggs', isSkipped: true },
    ]);
  });

  test.each(["we don't need eggs", 'I already have rice', 'How was work?'])(
    '%j gives no items',
    (text) => {
      expect(parseRows(text)).toEqual([]);
    },
  );

  test('an exported chat gives only the requested items', () => {
    const text = [
      "[10/01/27, 14:32] Ana: we're out of coffee",
      '[10/01/27, 14:33] Bo: sure',
      '10/01/27, 2:34 PM - Ana: and batteries',
      '[10/01/27, 14:35] Ana: see you at 6',
    ].join('\n');

    expect(parseRows(text)).toEqual(['coffee', 'batteries']);
  });
});

describe('speech', () => {
  test.each([
    [
      'two litres of milk a dozen eggs some basil and dog treats',
      ['2 l milk', '12 eggs', 'basil', 'dog treats'],
    ],
    ['milk eggs peanut butter hot dog buns', ['milk', 'eggs', 'peanut butter', 'hot dog buns']],
    ['2 litres of milk 6 eggs 500 grams of flour', ['2 l milk', '6 eggs', '500 g flour']],
    ['um bananas and uh udon noodles bread thanks', ['bananas', 'udon noodles', 'bread']],
    ['two zarvankas three quillos', ['2 zarvankas', '3 quillos']],
  ])('segments the dictation %j', (text, expected) => {
    expect(parseRows(text)).toEqual(expected);
  });

  test.each([
    'shelf peg',
    'rhubarb chutney',
    'zarvanka butter',
    'note pad',
    'seating list',
    'Best Buy voucher',
  ])('%j is one item', (text) => {
    expect(parseRows(text)).toEqual([text]);
  });

  test.each([
    'could you add rice to the weekend list',
    "we're running low on rice",
    'make a camping list with rice',
    'to my list add rice please',
    'rice needs to be added to the list',
    "i'm out of rice put it on the list",
    'put rice at the bottom of my list',
    'take tea off the list and add rice',
    'remove the tea and add rice',
    'computer could you add rice to the list for me',
    'remind me at five pm to pick up rice',
    'remind me to buy rice tomorrow morning',
    "if you're going out we need rice by friday",
    'do you mind adding rice to the list',
    'go to my list and add rice',
    'dad says to get rice in two hours',
    "hey assistant i'd like you to put rice on my list",
    'stick some rice on the list',
    'add an item to the list rice',
    "we're all out of rice too 🙏",
  ])('finds the item in the request %j', (text) => {
    expect(parseRows(text)).toEqual(['rice']);
  });

  test.each([
    'create a list called camping',
    'put a new item on the list',
    'add a task to my to do list',
    'remove rice from my list',
    "what's on my list",
  ])('the request %j names no item', (text) => {
    expect(parseRows(text)).toEqual([]);
  });

  test('an unknown name before a request is kept', () => {
    expect(parseRows('zarvanka we need milk')).toEqual(['zarvanka', 'milk']);
  });

  test('a new list can name its items', () => {
    expect(parseRows('create a list for milk and bread')).toEqual(['milk', 'bread']);
  });

  test('text that is added to a to-do list is one entry', () => {
    expect(parseRows('add book a table to my to do list')).toEqual(['book a table']);
  });
});

describe('tasks', () => {
  const TASK_OPTIONS = { ...OPTIONS, listType: 'tasks' };

  test('each line is one task, with no amount', () => {
    const text = 'To do\n- Call Ana, then Bo\n- 2 letters to post\nBuy milk and eggs';

    expect(parseRows(text, TASK_OPTIONS)).toEqual([
      'Call Ana, then Bo',
      '2 letters to post',
      'Buy milk and eggs',
    ]);
  });

  test('a transcript gives one task for each pause before a verb', () => {
    const text = 'call the bank, buy milk, eggs and bread, and then pay rent';

    expect(parseRows(text, TASK_OPTIONS)).toEqual([
      'call the bank',
      'buy milk, eggs and bread',
      'pay rent',
    ]);
  });

  test('a spoken reminder gives its task', () => {
    expect(parseRows('remind me to water the plants', TASK_OPTIONS)).toEqual(['water the plants']);
  });
});
