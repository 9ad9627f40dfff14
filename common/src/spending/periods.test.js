import { getComparisonPeriod, getMonthRange, listWeeks } from './periods.js';

test.each([
  ['2027-01', ['1-3', '4-10', '11-17', '18-24', '25-31']],
  ['2027-02', ['1-7', '8-14', '15-21', '22-28']],
  ['2027-08', ['1-1', '2-8', '9-15', '16-22', '23-29', '30-31']],
])('the weeks of %s start on Mondays', (month, expectedWeeks) => {
  const weeks = listWeeks(getMonthRange(Date.parse(`${month}-15T12:00`)));

  expect(weeks.map(({ firstDay, lastDay }) => `${firstDay}-${lastDay}`)).toEqual(expectedWeeks);
});

test.each([
  ['the current month with the same days', '2027-03-24', '2027-02-25'],
  ['the 31st with all of a shorter month', '2027-03-31', '2027-03-01'],
  ['a past month with a whole month', '2027-04-02', '2027-03-01'],
])('Spending compares %s', (_, today, expectedEnd) => {
  const march = getMonthRange(Date.parse('2027-03-15T12:00'));

  expect(getComparisonPeriod(march, Date.parse(`${today}T12:00`))).toEqual({
    start: Date.parse('2027-02-01T00:00'),
    end: Date.parse(`${expectedEnd}T00:00`),
  });
});
