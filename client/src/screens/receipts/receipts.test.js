import { getReceiptFingerprint } from '@tallybag/common';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeCamera } from '../../../test/fakeMedia.js';
import { createReceipt } from '../../../test/receiptFixtures.js';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';
import { buyItem } from '../../../test/tripFixtures.js';
import { listPurchases } from '../../database/spending/purchases.js';
import { finishTrip } from '../../database/trips/finishTrip.js';

const LIST = {
  items: [
    { name: 'Milk', checked: true },
    { name: 'Lemonade', checked: true },
  ],
};
const RECEIPT = createReceipt([
  ['WHOLE MILK', 179],
  ['ZESTO ORIG', 299],
]);
const NO_PRICES = { Milk: null, Lemonade: null };

const respondWith = (data) => () => ({ data });

async function openScan(options) {
  const app = await renderList(LIST, options);
  await pressControl('Finish shop');
  await pressControl('Scan the receipt');
  return app;
}

async function scanReceipt(handleRequest, camera = createFakeCamera()) {
  const routes = { 'POST /ai/parse-receipt': handleRequest };
  const app = await openScan({ isPro: true, routes, services: { camera } });
  await pressControl('Choose from library');
  return app;
}

async function getPrices(database) {
  const purchases = await listPurchases(database);
  return Object.fromEntries(purchases.map(({ name, unitPriceMinor }) => [name, unitPriceMinor]));
}

test('a free user gets the paywall', async () => {
  await openScan({ isPro: false });

  expect(await screen.findByText(/every price is filled in/)).toBeOnTheScreen();
});

test.each([
  ['no_receipt', 'That doesn’t look like a receipt'],
  ['other_currency', 'This receipt isn’t in USD'],
  ['refund', 'This is a refund'],
  ['no_total', 'No total yet'],
])('the problem %s is named, keeps the photo and writes nothing', async (problem, message) => {
  const { database } = await scanReceipt(respondWith({ ...RECEIPT, problem, totalMinor: null }));

  await screen.findByText(message);

  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  expect(await getPrices(database)).toEqual(NO_PRICES);
});

test('a receipt of another day is named with its year', async () => {
  await scanReceipt(respondWith({ ...RECEIPT, date: '2021-11-24' }));

  expect(await screen.findByText('This receipt is dated November 24, 2021')).toBeOnTheScreen();
});

test('a retry sends only the photo that failed', async () => {
  const handleRequest = jest
    .fn(respondWith(RECEIPT))
    .mockImplementationOnce(respondWith({ ...RECEIPT, problem: 'no_total', totalMinor: null }))
    .mockImplementationOnce(() => ({ status: 504, data: { code: 'ai_timeout' } }));
  const camera = { ...createFakeCamera(), pickPhotos: async () => ['file:///1', 'file:///2'] };
  await scanReceipt(handleRequest, camera);

  await pressControl('Try again');

  await screen.findByText('Adds up to $4.78');
  expect(handleRequest).toHaveBeenCalledTimes(3);
});

test('two taps assign a line to an item', async () => {
  const { database } = await scanReceipt(respondWith(RECEIPT));

  await pressControl('Zesto orig');
  await pressControl('Lemonade', 'radio');
  await pressControl('Save and finish');

  await findControl('Undo');
  expect(await getPrices(database)).toEqual({ Milk: 179, Lemonade: 299 });
});

test('an edited amount shows by how much the lines differ from the total', async () => {
  await scanReceipt(respondWith(RECEIPT));

  await pressControl('$1.79');
  await typeText('Paid for this line', '1.29');
  await pressControl('Apply');

  expect(await screen.findByText('$0.50 short of $4.78')).toBeOnTheScreen();
});

test('Undo on the summary takes the prices back', async () => {
  const { database } = await scanReceipt(respondWith(RECEIPT));
  await pressControl('Save and finish');

  await pressControl('Undo');

  await waitFor(async () => expect(await getPrices(database)).toEqual(NO_PRICES));
});

test('a receipt that another shop has is saved only after a question', async () => {
  const { database, list } = await openScan({
    isPro: true,
    routes: { 'POST /ai/parse-receipt': respondWith(RECEIPT) },
    services: { camera: createFakeCamera() },
  });
  await act(async () => {
    await finishTrip(database, list.id, { receiptFingerprint: getReceiptFingerprint(RECEIPT) });
    await buyItem(database, list, { name: 'Milk' });
  });
  await pressControl('Choose from library');

  await pressControl('Save and finish');

  expect(await screen.findByText('Save this receipt twice?')).toBeOnTheScreen();
});

test('Back asks before it discards an edit', async () => {
  await scanReceipt(respondWith(RECEIPT));
  await pressControl('Zesto orig', 'checkbox');

  await pressControl('Back');

  expect(await findControl('Discard')).toBeOnTheScreen();
});
