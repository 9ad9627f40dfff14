import { getDueInstant, getNextDue, isOverdue } from './dueDates.js';

const MONTHLY = { unit: 'month', interval: 1 };

afterEach(() => vi.unstubAllEnvs());

/** Returns the dates that follow when each occurrence is checked on its day. */
function listNextDates(task, count) {
  const dates = [];
  for (let current = task; dates.length < count; dates.push(current.dueDate)) {
    current = { ...current, ...getNextDue(current, getDueInstant(current)) };
  }
  return dates;
}

describe('the next occurrence', () => {
  test('of the 31st is the last day of a shorter month, and then the 31st again', () => {
    const dates = listNextDates({ dueDate: '2027-01-31', repeat: MONTHLY }, 4);

    expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']);
  });

  test('of the 28th of February is the 28th', () => {
    expect(listNextDates({ dueDate: '2027-02-28', repeat: MONTHLY }, 1)).toEqual(['2027-03-28']);
  });

  test('of a leap day returns to it in the next leap year', () => {
    const dates = listNextDates(
      { dueDate: '2028-02-29', repeat: { unit: 'year', interval: 1 } },
      4,
    );

    expect(dates).toEqual(['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
  });

  test("follows a date that was moved off the month's end", () => {
    const task = { dueDate: '2027-02-15', repeat: MONTHLY, repeatDay: 31 };

    expect(listNextDates(task, 1)).toEqual(['2027-03-15']);
  });

  test('of an overdue task skips the missed ones and keeps its weekday', () => {
    const task = { dueDate: '2026-12-22', repeat: { unit: 'week', interval: 1 } };

    expect(getNextDue(task, new Date(2027, 0, 13)).dueDate).toBe('2027-01-19');
  });

  test('of a task that is done early follows its due date', () => {
    const task = { dueDate: '2027-01-19', repeat: { unit: 'day', interval: 3 } };

    expect(getNextDue(task, new Date(2027, 0, 13)).dueDate).toBe('2027-01-22');
  });

  test.each([
    ['America/New_York', '2027-03-13', ['2027-03-14', '2027-03-15']],
    ['America/New_York', '2027-11-06', ['2027-11-07', '2027-11-08']],
    // This zone skips midnight itself.
    ['America/Santiago', '2027-09-04', ['2027-09-05', '2027-09-06']],
  ])('in %s after %s steps by one day across daylight saving', (timeZone, dueDate, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(listNextDates({ dueDate, repeat: { unit: 'day', interval: 1 } }, 2)).toEqual(expected);
  });
});

test.each([
  ['America/New_York', '2027-03-13', '19:00', '2027-03-14T00:00'],
  ['America/New_York', '2027-03-14', '19:00', '2027-03-14T23:00'],
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30'],
  ['Asia/Tokyo', '2027-03-14', '19:00', '2027-03-14T10:00'],
])('in %s, %s %s is at %s UTC', (timeZone, dueDate, dueTime, expected) => {
  vi.stubEnv('TZ', timeZone);

  expect(getDueInstant({ dueDate, dueTime })).toEqual(new Date(`${expected}Z`));
});

test.each([
  ['2027-01-11', null, true],
  ['2027-01-12', null, false],
  ['2027-01-12', '12:59', true],
  ['2027-01-12', '13:00', false],
  ['2027-01-13', '08:00', false],
])('at 13:00 on 2027-01-12, a task for %s %s is overdue: %s', (dueDate, dueTime, expected) => {
  expect(isOverdue({ dueDate, dueTime }, new Date(2027, 0, 12, 13))).toBe(expected);
});
