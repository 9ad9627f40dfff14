import { formatLocalDate } from './formatLocalDate.js';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Etc/GMT+12', new Date(2027, 2, 1), 'March 1'],
  ['Etc/GMT-14', new Date(2027, 2, 31, 23, 59), 'March 31'],
])('the day is unchanged when only Intl has moved to %s', (timeZone, date, expected) => {
  jest.spyOn(Date.prototype, 'toLocaleDateString').mockImplementation(function (language, options) {
    return new Intl.DateTimeFormat(language, { timeZone, ...options }).format(this);
  });

  expect(formatLocalDate(date.getTime(), 'en', { month: 'long', day: 'numeric' })).toBe(expected);
});
