import { isFeeText } from './isFeeText.js';

test.each([
  '+Deposit',
  'PAPER BAG FEE',
  'CRV 6PK UNDER 24OZ',
  'BTL DEP .05',
  'CARRIER BAG',
  'Service charge 10%',
  'Einwegpfand 0,25',
])('%s is a fee', (text) => {
  expect(isFeeText(text)).toBe(true);
});

test.each(['COFFEE', 'SIRLOIN TIP', 'TRASH BAGS', 'SALAD BAG', 'CHARGE CABLE', ''])(
  '"%s" is not a fee',
  (text) => {
    expect(isFeeText(text)).toBe(false);
  },
);
