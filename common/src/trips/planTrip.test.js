import { findCurrentShopStart, planTrip, selectFinishedItems } from './planTrip.js';

const MILK = { name: 'Milk', store: 'Market', buyerId: null };
const BEER = { name: 'Beer', store: 'Discounter', buyerId: null };
const SALT = { name: 'Salt', store: null, buyerId: null };

function planShop(options) {
  return planTrip({ listType: 'shopping', openItems: [], storeName: 'Market', ...options });
}

test.each([
  ["its store's lines and those without a store", {}, [MILK, SALT]],
  ['the same for a name in another case', { storeName: 'MARKET' }, [MILK, SALT]],
  ['every line when it has no store', { storeName: null }, [MILK, BEER, SALT]],
  ['every line when other stores are included', { includesOtherStores: true }, [MILK, BEER, SALT]],
  ['every line when none matches', { lines: [BEER] }, [BEER]],
])('a trip covers %s', (_, options, expectedLines) => {
  expect(planShop({ lines: [MILK, BEER, SALT], ...options }).lines).toEqual(expectedLines);
});

test('a line without a store belongs to the store under whose chip it was checked', () => {
  const lines = [MILK, { ...SALT, selectedStore: 'Discounter' }];

  expect(planShop({ lines }).lines).toEqual([MILK]);
});

test('a line without a store goes with the store in which its buyer shopped', () => {
  const ownMilk = { ...MILK, buyerId: 'sam' };
  const lines = [ownMilk, { ...BEER, buyerId: 'alex' }, { ...SALT, buyerId: 'alex' }];

  expect(planShop({ lines }).lines).toEqual([ownMilk]);
});

test.each([
  ["another store's item is open", { openItems: [BEER] }, false],
  [
    "another store's item is open and the trip has no store",
    { openItems: [BEER], storeName: null },
    false,
  ],
  ["another store's shop is unfinished", { lines: [MILK, BEER] }, false],
  ["only this store's item is open", { openItems: [MILK] }, true],
  ['only an item without a store is open', { openItems: [SALT] }, true],
])('whether checked rows are cleared when %s', (_, options, isCleared) => {
  expect(planShop({ lines: [MILK], ...options }).clearsCheckedItems).toBe(isCleared);
});

function parseLocalTime(dayAndTime) {
  return new Date(`2027-01-${dayAndTime}`).getTime();
}

const TODAY = parseLocalTime('19T00:10');
const CHECKED_ROW = { id: 'salmon', store: 'Market', checked: true, checkedAt: TODAY };
const OPEN_ROW = { id: 'beer', store: 'Aldi', checked: false, checkedAt: null };
const EARLIER_ROW = { ...CHECKED_ROW, checkedAt: 0 };
const LATE_ROW = { ...CHECKED_ROW, checkedAt: parseLocalTime('18T23:50') };
const UNFINISHED_ROW = { ...OPEN_ROW, checked: true, checkedAt: TODAY };

test.each([
  ['every checked row is in a trip', [CHECKED_ROW], [CHECKED_ROW]],
  ['another store is open today', [CHECKED_ROW, OPEN_ROW], []],
  ['another store was skipped on an earlier day', [EARLIER_ROW, OPEN_ROW], [EARLIER_ROW]],
  ['another store is open just after midnight', [LATE_ROW, OPEN_ROW], []],
  ['the next shop has begun', [EARLIER_ROW, UNFINISHED_ROW], [EARLIER_ROW]],
  ['a row of the same day is in no trip', [CHECKED_ROW, UNFINISHED_ROW], []],
  ['an earlier row is in no trip', [EARLIER_ROW, { ...UNFINISHED_ROW, checkedAt: 0 }], []],
  ['no row is checked', [OPEN_ROW], []],
])('the rows that outlast their shop when %s', (_, items, expected) => {
  const shop = { listType: 'shopping', items, finishedItemIds: ['salmon'], now: TODAY };

  expect(selectFinishedItems(shop)).toEqual(expected);
});

test.each([
  ['now, after checks on an earlier day', ['18T17:00'], '19T09:00', '19T09:00'],
  ['with the first check of today', ['18T17:00', '19T08:00', '19T15:00'], '19T18:00', '19T08:00'],
  ['before midnight while it goes on', ['18T23:50', '19T00:01'], '19T00:05', '18T23:50'],
  ['after an earlier shop of that day', ['18T09:00', '18T23:50'], '19T00:05', '18T23:50'],
  ['now, hours after a shop across midnight', ['18T23:50', '19T00:01'], '19T18:00', '19T18:00'],
])('the current shop starts %s', (_, checkTimes, now, expectedTime) => {
  const startTime = findCurrentShopStart(checkTimes.map(parseLocalTime), parseLocalTime(now));

  expect(startTime).toBe(parseLocalTime(expectedTime));
});
