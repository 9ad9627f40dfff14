import { planTrip } from './planTrip.js';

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
