import { formatListAsText } from '@tallybag/common';

import { parseText } from './parseText.js';

// A Tuesday.
const NOW = new Date(2027, 0, 12, 13, 0);
const OPTIONS = { listType: 'tasks', locale: 'en-US', currency: 'USD', now: NOW };

function parseDues(text, options) {
  return parseText(text, { ...OPTIONS, ...options }).map(({ name, dueDate, dueTime }) =>
    [name, dueDate, dueTime].filter(Boolean).join(' | '),
  );
}

test.each([
  [
    'Dentist tomorrow 3pm\nCall May\nPay rent on Friday',
    ['Dentist | 2027-01-13 | 15:00', 'Call May', 'Pay rent | 2027-01-15'],
  ],
  [
    '- [ ] Bins every Tuesday 7pm\n- [ ] Dentist Friday 10:30',
    ['Bins | 2027-01-12 | 19:00', 'Dentist | 2027-01-15 | 10:30'],
  ],
  [
    'remind me to call mom tomorrow at five p m, pay rent on friday',
    ['call mom | 2027-01-13 | 17:00', 'pay rent | 2027-01-15'],
  ],
  ['Dentist tomorrow 3pm', ['Dentist | 2027-01-13 | 15:00']],
])('reads the dates of the tasks in %j', (text, expected) => {
  expect(parseDues(text)).toEqual(expected);
});

test('reads a date on an event list apart from the amount', () => {
  const entries = parseText('2 cakes by Jan 20\nballoons', { ...OPTIONS, listType: 'event' });

  expect(entries).toMatchObject([
    { name: 'cakes', quantity: 2, dueDate: '2027-01-20' },
    { name: 'balloons' },
  ]);
});

test("keeps the phrase in the name without the device's time", () => {
  expect(parseDues('- Dentist tomorrow', { now: undefined })).toEqual(['Dentist tomorrow']);
});

describe.each(['tasks', 'event'])('a list of type %s that is sent as text', (type) => {
  function sendAndImport(...fieldsList) {
    const defaults = { quantity: 1, unit: null, unitPriceMinor: null, categoryId: 'other' };
    const items = fieldsList.map((fields) => ({ ...defaults, ...fields }));
    const list = { name: 'Home', type, currency: 'USD' };
    const text = formatListAsText({
      list,
      items,
      getCategory: () => ({ id: 'other', label: 'Other' }),
    });
    return parseText(text, { ...OPTIONS, listType: type });
  }

  test.each([
    { dueDate: '2026-12-24' },
    { dueDate: '2027-01-19', dueTime: '06:05', repeat: { unit: 'week', interval: 2 } },
    { dueDate: '2027-02-28', repeat: { unit: 'month', interval: 1 }, repeatDay: 31 },
  ])('keeps %j', (due) => {
    expect(sendAndImport({ name: 'Rent', ...due })).toMatchObject([{ name: 'Rent', ...due }]);
  });

  test('keeps the first of several items', () => {
    const items = [{ name: 'Bins' }, { name: 'Rent' }];

    expect(sendAndImport(...items)).toMatchObject(items);
  });

  test('keeps a date phrase in a name as text', () => {
    const [entry] = sendAndImport({ name: 'Bins every Tuesday' });

    expect(entry).toMatchObject({ name: 'Bins every Tuesday' });
  });
});
