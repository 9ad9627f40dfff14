import { createTemporaryDatabase } from '../../backend/test/createTemporaryDatabase.js';
import { createEmail } from '../../backend/test/createTestBackend.js';
import { startDevServer } from './startDevServer.js';

let database;
let server;
beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = await startDevServer({ databaseUrl: database.url, logLevel: 'silent' });
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

async function sendRequest(path, { body, account, origin = server.url } = {}) {
  const response = await fetch(origin + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${account?.token}` },
    body: JSON.stringify(body),
  });
  return response.json();
}

function logIn({ isPro }) {
  return sendRequest('/dev/login', { body: { email: createEmail(), isPro } });
}

function parseText(account) {
  return sendRequest('/ai/parse-text', { account, body: { text: '3 lemons' } });
}

test('the code that arrived over SMTP signs in', async () => {
  await sendRequest('/auth/code', { body: { email: 'ada@example.com' } });
  const { code } = await sendRequest('/dev/codes?email=ada@example.com');

  const session = await sendRequest('/auth/verify', { body: { email: 'ada@example.com', code } });

  expect(session).toHaveProperty('token');
});

test.each(['ada@example.org', 'ada@mail.example.com', 'ada@tallybag.test'])(
  'a test login as %s returns a token',
  async (email) => {
    expect(await sendRequest('/dev/login', { body: { email } })).toHaveProperty('token');
  },
);

test.each(['ada@mail.invalid', 'ada@example.com.invalid', 'ada@notexample.com'])(
  'a test login as %s is rejected',
  async (email) => {
    const response = await sendRequest('/dev/login', { body: { email } });

    expect(response.message).toMatch('Expected a test address');
  },
);

test('the code of an address outside the test domains is not returned', async () => {
  await sendRequest('/auth/code', { body: { email: 'ada@mail.invalid' } });

  const response = await sendRequest('/dev/codes?email=ada@mail.invalid');

  expect(response.message).toMatch('Expected a test address');
});

test('a Pro login is valid on a second instance of the same database', async () => {
  const secondServer = await startDevServer({ databaseUrl: database.url });
  onTestFinished(secondServer.close);
  const account = await logIn({ isPro: true });

  const entitlement = await sendRequest('/billing/entitlement', {
    account,
    origin: secondServer.url,
  });

  expect(entitlement.isPro).toBe(true);
});

test.each([
  ['grant', { isPro: true, willRenew: true }],
  ['cancel', { isPro: true, willRenew: false }],
  ['lapse', { isPro: false, willRenew: false }],
])('the billing action %s changes the entitlement', async (action, expected) => {
  const account = await logIn({ isPro: true });

  await sendRequest('/dev/billing', { body: { accountId: account.accountId, action } });

  expect(await sendRequest('/billing/entitlement', { account })).toMatchObject(expected);
});

test('submitting the checkout form grants the selected plan', async () => {
  const account = await logIn({ isPro: false });
  const { checkoutUrl } = await sendRequest('/billing/plans');

  await fetch(`${checkoutUrl}?accountId=${account.accountId}&productId=pro_monthly`, {
    method: 'POST',
    body: new URLSearchParams(),
  });

  const entitlement = await sendRequest('/billing/entitlement', { account });
  expect(entitlement).toMatchObject({ isPro: true, productId: 'pro_monthly' });
});

test.each([
  [{ mode: 'fixed' }, [{ name: 'eggs' }, { name: 'flour' }, { name: 'milk' }]],
  [{ mode: 'delay', delayMs: 1 }, [{ name: 'eggs' }, { name: 'flour' }, { name: 'milk' }]],
  [{ mode: 'empty' }, []],
  [{ mode: 'fail' }, { code: 'internal_error' }],
])('the AI setting %j selects the fixed engine', async (body, expected) => {
  const account = await logIn({ isPro: true });

  await sendRequest('/dev/ai', { account, body });

  expect(await parseText(account)).toMatchObject(expected);
});

test("one account's AI mode does not affect another account", async () => {
  await sendRequest('/dev/ai', { account: await logIn({ isPro: true }), body: { mode: 'fail' } });

  const entries = await parseText(await logIn({ isPro: true }));

  expect(entries).toMatchObject([{ quantity: 3, categoryId: 'produce' }]);
});
