import { LIST_TEMPLATES } from './listTemplates.js';
import { createTemplateEntries, parseTravelers } from './templateEntries.js';

const BEACH_TRIP = LIST_TEMPLATES.find(({ id }) => id === 'beach_trip');

function findEntries(name, { travelers = [], nightCount = 7 }) {
  const answers = { travelers, nightCount, sharedSection: 'Shared' };
  return createTemplateEntries(BEACH_TRIP.items, answers).filter((entry) => entry.name === name);
}

test.each([
  ['Sam, Alex and Mia', ['Sam', 'Alex', 'Mia']],
  ['Sam,Alex, and Mia & Sandy ', ['Sam', 'Alex', 'Mia', 'Sandy']],
  ['Mary Ann; Andy', ['Mary Ann', 'Andy']],
  ['Mia, mia', ['Mia']],
  [' , ', []],
])('the travelers of %j are %j', (text, expected) => {
  expect(parseTravelers(text)).toEqual(expected);
});

test('each traveler gets a personal item in their own section', () => {
  expect(findEntries('T-shirts', { travelers: ['Sam', 'Mia'] })).toMatchObject([
    { section: 'Sam', quantity: 7 },
    { section: 'Mia', quantity: 7 },
  ]);
});

test('a shared item is packed once', () => {
  expect(findEntries('Sunscreen', { travelers: ['Sam', 'Mia'] })).toMatchObject([
    { section: 'Shared', quantity: 1 },
  ]);
});

test('without travelers there are no sections', () => {
  expect(findEntries('T-shirts', {})).toMatchObject([{ section: null, quantity: 7 }]);
});

test.each([
  ['T-shirts', 2, 2],
  ['T-shirts', 30, 10],
  ['Underwear', 2, 3],
  ['Shorts', 1, 1],
  ['Toothbrush', 14, 1],
])('%s for %i nights has the quantity %i', (name, nightCount, quantity) => {
  expect(findEntries(name, { nightCount })).toMatchObject([{ quantity }]);
});
