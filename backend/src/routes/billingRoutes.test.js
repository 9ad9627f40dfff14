import { randomUUID } from 'node:crypto';
import { signBillingEvent } from '../../../dev/server/billingEvents.js';
import { createTestBackend } from '../../test/createTestBackend.js';

const YEAR_2100 = 4_102_444_800_000;

let backend;
let account;
beforeAll(async () => {
  backend = await createTestBackend({ config: { billingPortalUrl: 'https://example.com/portal' } });
});
beforeEach(async () => {
  account = await backend.signIn();
});
afterAll(() => backend.close());

function createEvent(overrides) {
  return {
    accountId: account.accountId,
    productId: 'pro_yearly',
    expiresAt: YEAR_2100,
    willRenew: true,
    occurredAt: 2000,
    ...overrides,
  };
}

function signEvent(overrides, sentAt) {
  return signBillingEvent(createEvent(overrides), backend.config.billingWebhookSecret, sentAt);
}

function sendEvent(overrides) {
  return backend.app.inject(signEvent(overrides));
}

async function getEntitlement(session = account) {
  return (await backend.request('GET', '/billing/entitlement', { account: session })).json();
}

test('the plans and the configured URLs need no account', async () => {
  const response = await backend.request('GET', '/billing/plans');

  expect(response.json()).toEqual({
    plans: [
      { productId: 'pro_yearly', interval: 'year', priceMinor: 1999, currency: 'USD' },
      { productId: 'pro_monthly', interval: 'month', priceMinor: 299, currency: 'USD' },
    ],
    checkoutUrl: null,
    portalUrl: 'https://example.com/portal',
  });
});

test('a new account is not Pro', async () => {
  expect(await getEntitlement()).toMatchObject({ isPro: false, productId: null, expiresAt: null });
});

test('a signed event makes the account Pro on another device', async () => {
  await sendEvent();

  expect(await getEntitlement(await backend.signIn(account.email))).toEqual({
    isPro: true,
    productId: 'pro_yearly',
    expiresAt: YEAR_2100,
    willRenew: true,
    lastVerifiedAt: expect.any(Number),
  });
});

test('a cancelled plan stays Pro until it expires', async () => {
  await sendEvent();

  await sendEvent({ willRenew: false, occurredAt: 3000 });

  expect(await getEntitlement()).toMatchObject({ isPro: true, willRenew: false });
});

test('an expired plan is not Pro', async () => {
  await sendEvent({ expiresAt: 5000 });

  expect(await getEntitlement()).toMatchObject({ isPro: false, productId: 'pro_yearly' });
});

test.each([
  ['no signature', () => ({ ...signEvent(), headers: { 'content-type': 'application/json' } })],
  ['another secret', () => signBillingEvent(createEvent(), btoa('another secret'))],
  ['an altered body', () => ({ ...signEvent({ expiresAt: 1 }), payload: signEvent().payload })],
  ['an hour-old signature', () => signEvent({}, new Date(Date.now() - 3_600_000))],
])('an event with %s returns 401 and changes nothing', async (_, createRequest) => {
  const response = await backend.app.inject(createRequest());

  expect([response.statusCode, (await getEntitlement()).isPro]).toEqual([401, false]);
});

test('a repeated event is acknowledged without effect', async () => {
  await sendEvent();

  const response = await sendEvent();

  expect([response.statusCode, response.json()]).toEqual([200, { isApplied: false }]);
});

test('an older event does not overwrite a newer one', async () => {
  await sendEvent({ expiresAt: 5000, occurredAt: 3000 });

  await sendEvent({ occurredAt: 2000 });

  expect((await getEntitlement()).isPro).toBe(false);
});

test('the latest of concurrent events is stored', async () => {
  const times = [3, 9, 1, 7, 5];

  await Promise.all(times.map((time) => sendEvent({ occurredAt: time, expiresAt: time })));

  expect((await getEntitlement()).expiresAt).toBe(9);
});

test('an event for an unknown account is acknowledged without effect', async () => {
  const response = await sendEvent({ accountId: randomUUID() });

  expect([response.statusCode, response.json()]).toEqual([200, { isApplied: false }]);
});

test.each([
  ['accountId', 'not-a-uuid'],
  ['productId', 'pro\u0000'],
  ['expiresAt', Number.MAX_SAFE_INTEGER],
  ['willRenew', 'yes'],
  ['occurredAt', undefined],
])('a signed event with an invalid %s returns 400 naming it', async (field, value) => {
  const response = await sendEvent({ [field]: value });

  expect([response.statusCode, response.json().message]).toEqual([
    400,
    expect.stringContaining(`body.${field}`),
  ]);
});
