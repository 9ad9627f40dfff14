import { formatLineName } from './formatLineName.js';

test.each([
  ['PAPER BAG FEE', 'Paper bag fee'],
  ['TIDE PODS 42CT', 'Tide pods'],
  ['7UP 2L', '7up'],
  ['BIO ÄPFEL', 'Bio äpfel'],
  ['0041220 576', null],
  ['', null],
])('names the line "%s"', (text, expectedName) => {
  expect(formatLineName(text)).toBe(expectedName);
});
