import { parseQuickAdd } from '../itemText/parseQuickAdd.js';
import { splitDuePhrase } from './splitDuePhrase.js';

// A Tuesday.
const NOW = new Date(2027, 0, 12, 13, 0);
const OPTIONS = { locale: 'en-US', now: NOW };

test.each([
  ['Dentist tomorrow', 'Dentist', '2027-01-13'],
  ['Dentist tomorrow 3pm', 'Dentist', '2027-01-13', '15:00'],
  ['DENTIST TOMORROW AT 3 PM', 'DENTIST', '2027-01-13', '15:00'],
  ['Dentist, tomorrow', 'Dentist', '2027-01-13'],
  ['Dentist on Friday.', 'Dentist', '2027-01-15'],
  ['Dentist 4:30', 'Dentist', '2027-01-12', '16:30'],
  ['Dentist at 9 tomorrow', 'Dentist', '2027-01-13', '09:00'],
  ['Pay Ana $12 tomorrow', 'Pay Ana $12', '2027-01-13'],
  ['Read chapter 7 on Friday', 'Read chapter 7', '2027-01-15'],
  ['Dentist (Friday)', 'Dentist', '2027-01-15'],
  ['Friday: dentist', 'dentist', '2027-01-15'],
  ['dentist tomorrow at three thirty p m', 'dentist', '2027-01-13', '15:30'],
  ['Tomorrow call Ana at 5', 'call Ana', '2027-01-13', '17:00'],
  ['Call Ana tomorrow about the car', 'Call Ana about the car', '2027-01-13'],
  ['Call Ana on Friday about the car', 'Call Ana about the car', '2027-01-15'],
  ['Call May tomorrow', 'Call May', '2027-01-13'],
  ['Call May at 5', 'Call May', '2027-01-12', '17:00'],
  ['Call Sun at 5pm', 'Call Sun', '2027-01-12', '17:00'],
  ['Mow the lawn on Sun', 'Mow the lawn', '2027-01-17'],
  ['Bins Tuesday', 'Bins', '2027-01-12'],
  ['Bins Tuesday 9am', 'Bins', '2027-01-19', '09:00'],
  ['Run at 9', 'Run', '2027-01-13', '09:00'],
  ['Run tomorrow 06:30', 'Run', '2027-01-13', '06:30'],
  ['Run tomorrow morning', 'Run', '2027-01-13', '09:00'],
  ['Run tomorrow morning at 6', 'Run', '2027-01-13', '06:00'],
  ['Lock up tonight at 8', 'Lock up', '2027-01-12', '20:00'],
  ['Check the oven in 20 minutes', 'Check the oven', '2027-01-12', '13:20'],
  ['Renew passport next month', 'Renew passport', '2027-02-12'],
  ['Tax return by April 15', 'Tax return', '2027-04-15'],
  ['Tax return due 15th of April', 'Tax return', '2027-04-15'],
  ['Book the hall May 5', 'Book the hall', '2027-05-05'],
  ['Send the card Jan 12', 'Send the card', '2027-01-12'],
  ['Send the card Jan 5', 'Send the card', '2028-01-05'],
  ['Pay rent on the 5th', 'Pay rent', '2027-02-05'],
  ['Pay rent on 3/4', 'Pay rent', '2027-03-04'],
  ['Pay rent 2027-03-04', 'Pay rent', '2027-03-04'],
  ['Friday call the bank', 'call the bank', '2027-01-15'],
  ['Dentist Thursday at half past 3', 'Dentist', '2027-01-14', '15:30'],
  ['Dentist at half nine tomorrow', 'Dentist', '2027-01-13', '09:30'],
  ['Dentist tomorrow quarter to 1', 'Dentist', '2027-01-13', '12:45'],
  ['Dinner with Jo Friday 7', 'Dinner with Jo', '2027-01-15', '19:00'],
  ['Dentist tomorrow 9', 'Dentist', '2027-01-13', '09:00'],
  ['Dentist @ 3', 'Dentist', '2027-01-12', '15:00'],
  ['Dentist a week on Friday', 'Dentist', '2027-01-22'],
  ['Dentist two weeks tomorrow', 'Dentist', '2027-01-27'],
  ['Swim twice a week on Friday', 'Swim twice a week', '2027-01-15'],
  ['Parents evening on Thursday', 'Parents evening', '2027-01-14'],
  ['Movie night tomorrow 8pm', 'Movie night', '2027-01-13', '20:00'],
  ['Workshop Friday 3-4pm', 'Workshop Friday 3-4pm', '2027-01-15', '15:00'],
])('reads %j', (text, name, dueDate, dueTime = undefined) => {
  expect(splitDuePhrase(text, OPTIONS)).toEqual({ text: name, due: { dueDate, dueTime } });
});

test.each([
  ['Bins every Tuesday 7pm', 'week', 1, '2027-01-12', '19:00'],
  ['Bins every other Friday', 'week', 2, '2027-01-15'],
  ['Bins on Mondays', 'week', 1, '2027-01-18'],
  ['Bins every 3 days', 'day', 3, '2027-01-12'],
  ['Bins daily at 8am', 'day', 1, '2027-01-13', '08:00'],
  ['Bins every night', 'day', 1, '2027-01-12', '20:00'],
  ['Bins every evening at 9', 'day', 1, '2027-01-12', '21:00'],
  ['Bins every two weeks from Friday', 'week', 2, '2027-01-15'],
  ['Bins on the 31st monthly', 'month', 1, '2027-01-31'],
  ['Bins monthly on the 31st at 9am', 'month', 1, '2027-01-31', '09:00'],
  ['Bins on the 1st of every month', 'month', 1, '2027-02-01'],
  ['Bins 1st of each month', 'month', 1, '2027-02-01'],
  ['Bins on the last day of every month', 'month', 1, '2027-01-31'],
  ['Bins everyday', 'day', 1, '2027-01-12'],
  ['Bins every fortnight', 'week', 2, '2027-01-12'],
  ['Bins once a week on Friday', 'week', 1, '2027-01-15'],
  ['Bins every weekend', 'week', 1, '2027-01-16'],
  ['Bins Saturdays 10am', 'week', 1, '2027-01-16', '10:00'],
  ['Bins every 15th', 'month', 1, '2027-01-15'],
  ['Bins every year on March 3', 'year', 1, '2027-03-03'],
])('reads the repeat in %j', (text, unit, interval, dueDate, dueTime = undefined) => {
  expect(splitDuePhrase(text, OPTIONS)).toEqual({
    text: 'Bins',
    due: { dueDate, dueTime, repeat: { unit, interval } },
  });
});

test.each([
  'Call May',
  'Email April about the flat',
  'Lunch in May with June',
  'Call Sun',
  'Buy sun cream',
  'Study for the SAT',
  'Buy the Sunday paper',
  'Shop for Black Friday',
  'Buy beef for Sunday lunch',
  'Write weekly report',
  'Morning run',
  'Run for 30 minutes',
  'Do it now',
  "Pack tomorrow's lunch",
  'Send the notes from Monday',
  'Read John 3:16',
  'Read 2-3 pages',
  'Buy pipe 3/4',
  'Look at one of the flats',
  'Clean the windows on the 3rd floor',
  'Gym every Monday and Thursday',
  'Gym every weekday',
  'Gym every 2nd Tuesday',
  'Eat 5 a day',
  'Sunday roast ingredients',
  'Buy everyday shoes',
  'Watch half 2',
  'Buy Capri Sun 10',
  'Find a gym open 24/7',
  'Stretch every 0 days',
  'Tomorrow',
])('finds no date in %j', (text) => {
  expect(splitDuePhrase(text, OPTIONS)).toBeNull();
});

test('reads the day first where the locale writes it first', () => {
  const { due } = splitDuePhrase('Pay rent on 3/4', { locale: 'en-GB', now: NOW });

  expect(due.dueDate).toBe('2027-04-03');
});

test('reads the month first when only Intl has moved to an earlier time zone', () => {
  const spy = vi.spyOn(Date.prototype, 'toLocaleDateString');
  spy.mockImplementation(function (locale, options) {
    return new Intl.DateTimeFormat(locale, { timeZone: 'Etc/GMT+12', ...options }).format(this);
  });

  // A locale that no other test uses, because the parser is cached by locale.
  const { due } = splitDuePhrase('Pay rent on 3/4', { locale: 'en-PH', now: NOW });
  spy.mockRestore();

  expect(due.dueDate).toBe('2027-03-04');
});

test('starts a monthly 31st on the last day of February', () => {
  const { due } = splitDuePhrase('Rent on the 31st monthly', { now: new Date(2027, 1, 10) });

  expect(due).toMatchObject({ dueDate: '2027-02-28', repeatDay: 31 });
});

test('skips February for a single 31st', () => {
  const { due } = splitDuePhrase('Rent on the 31st', { now: new Date(2027, 1, 10) });

  expect(due).toEqual({ dueDate: '2027-03-31' });
});

test.each([
  ['tasks', 'Dentist tomorrow', [{ name: 'Dentist', dueDate: '2027-01-13' }]],
  ['tasks', 'Dentist 3/4', [{ name: 'Dentist', dueDate: '2027-03-04' }]],
  ['event', '2 cakes Jan 20, 3pm', [{ name: 'cakes', quantity: 2, dueTime: '15:00' }]],
  ['event', 'Sam: ice by Friday', [{ name: 'ice', section: 'Sam', dueDate: '2027-01-15' }]],
  ['event', 'cake Friday, ice Saturday', [{ dueDate: '2027-01-15' }, { dueDate: '2027-01-16' }]],
  ['event', 'cheddar 3.49', [{ name: 'cheddar', unitPriceMinor: 349 }]],
  ['shopping', 'bread tomorrow', [{ name: 'bread tomorrow' }]],
])('quick add on a %s list reads %j', (listType, text, expected) => {
  expect(parseQuickAdd(text, { ...OPTIONS, listType, currency: 'USD' })).toMatchObject(expected);
});

test('quick add keeps the phrase in the name with keepsDateText', () => {
  const [entry] = parseQuickAdd('Read Tomorrow', { listType: 'tasks', keepsDateText: true });

  expect(entry.name).toBe('Read Tomorrow');
});
