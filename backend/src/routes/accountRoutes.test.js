import { randomInt } from 'node:crypto';
import { createEmail, createTestBackend } from '../../test/createTestBackend.js';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

let backend;
beforeAll(async () => {
  backend = await createTestBackend();
});
afterAll(() => backend.close());

function requestCode(email) {
  return backend.request('POST', '/auth/code', { body: { email } });
}

async function receiveCode(email) {
  await requestCode(email);
  return backend.mailSink.getLatestMail(email).code;
}

function verifyCode(email, code) {
  return backend.request('POST', '/auth/verify', { body: { email, code } });
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function repeatRequest(count, sendRequest) {
  for (let index = 0; index < count; index += 1) {
    await sendRequest();
  }
}

function getEntitlement(account) {
  return backend.request('GET', '/billing/entitlement', { account });
}

/** Returns the content of every table as text. */
async function dumpDatabase() {
  const { rows } = await backend.pool.query(`SELECT schema_to_xml('public', true, false, '') xml`);
  return rows[0].xml;
}

describe('sign-in', () => {
  test('the emailed code gives a token that authorizes requests', async () => {
    const email = createEmail();

    const response = await verifyCode(email, await receiveCode(email));

    expect((await getEntitlement(response.json())).statusCode).toBe(200);
  });

  test.each(['subject', 'text', 'html'])('the mail %s keeps leading zeros', async (part) => {
    const email = createEmail();
    randomInt.mockReturnValueOnce(42);

    await requestCode(email);

    expect(backend.mailSink.getLatestMail(email)[part]).toContain('000042');
  });

  test('the mail is marked as automatic', async () => {
    const email = createEmail();

    await requestCode(email);

    const { headers } = backend.mailSink.getLatestMail(email);
    expect(headers.get('auto-submitted')).toBe('auto-generated');
  });

  test('an address is compared without case or surrounding spaces', async () => {
    const { accountId } = await backend.signIn('ada@example.com');

    const response = await verifyCode('ADA@example.com', await receiveCode(' Ada@Example.com '));

    expect(response.json().accountId).toBe(accountId);
  });

  test('a code pasted with spaces is accepted', async () => {
    const email = createEmail();
    randomInt.mockReturnValueOnce(123456);
    await requestCode(email);

    expect((await verifyCode(email, ' 123 456\n')).statusCode).toBe(200);
  });

  test('known and unknown addresses get the same response', async () => {
    const { email } = await backend.signIn();

    const responses = [await requestCode(email), await requestCode(createEmail())];

    expect(responses.map((response) => response.body)).toEqual([
      '{"expiresInSeconds":600}',
      '{"expiresInSeconds":600}',
    ]);
  });

  test('the database contains neither a token nor an unverified address', async () => {
    const { token } = await backend.signIn();
    await requestCode('unverified@example.com');

    expect(await dumpDatabase()).not.toMatch(new RegExp(`${token}|unverified@`));
  });
});

describe('rejected codes', () => {
  test('an incorrect code returns 401', async () => {
    const email = createEmail();

    const response = await verifyCode(email, getIncorrectCode(await receiveCode(email)));

    expect([response.statusCode, response.json().code]).toEqual([401, 'invalid_code']);
  });

  test("another address's code returns 401", async () => {
    const code = await receiveCode(createEmail());

    expect((await verifyCode(createEmail(), code)).statusCode).toBe(401);
  });

  test.each([
    ['9 minutes', 200],
    ['10 minutes', 401],
  ])('a code that is %s old returns %i', async (age, expectedStatus) => {
    const email = createEmail();
    const code = await receiveCode(email);

    await backend.pool.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [
      age,
    ]);

    expect((await verifyCode(email, code)).statusCode).toBe(expectedStatus);
  });

  test('a reused code returns 401', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await verifyCode(email, code);

    expect((await verifyCode(email, code)).statusCode).toBe(401);
  });

  test('a new code invalidates the previous one', async () => {
    const email = createEmail();
    randomInt.mockReturnValueOnce(111111).mockReturnValueOnce(222222);
    await repeatRequest(2, () => requestCode(email));

    expect((await verifyCode(email, '111111')).statusCode).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i failed attempts the correct code returns %i',
    async (attemptCount, expectedStatus) => {
      const email = createEmail();
      const code = await receiveCode(email);
      await repeatRequest(attemptCount, () => verifyCode(email, getIncorrectCode(code)));

      expect((await verifyCode(email, code)).statusCode).toBe(expectedStatus);
    },
  );

  test('a new code has five new attempts', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await repeatRequest(6, () => verifyCode(email, getIncorrectCode(code)));

    expect((await verifyCode(email, await receiveCode(email))).statusCode).toBe(200);
  });
});

describe('the limit per IP address, behind a proxy', () => {
  const PROXY_ADDRESS = '10.0.0.1';
  let limitedBackend;
  beforeAll(async () => {
    limitedBackend = await createTestBackend({
      databaseUrl: backend.databaseUrl,
      config: { signInRequestsPerIp: 1, trustProxy: PROXY_ADDRESS },
    });
  });
  afterAll(() => limitedBackend.close());

  function verifyCodeFromAddress(remoteAddress, forwardedAddress) {
    return limitedBackend.app.inject({
      method: 'POST',
      url: '/auth/verify',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedAddress },
      body: { email: createEmail(), code: '000000' },
    });
  }

  test('one client is limited across email addresses', async () => {
    await verifyCodeFromAddress(PROXY_ADDRESS, '192.0.2.1');

    expect((await verifyCodeFromAddress(PROXY_ADDRESS, '192.0.2.1')).statusCode).toBe(429);
  });

  test('two clients have separate limits', async () => {
    await verifyCodeFromAddress(PROXY_ADDRESS, '192.0.2.2');

    expect((await verifyCodeFromAddress(PROXY_ADDRESS, '192.0.2.3')).statusCode).toBe(401);
  });

  test('X-Forwarded-For from another sender is ignored', async () => {
    await verifyCodeFromAddress('192.0.2.4', '192.0.2.5');

    expect((await verifyCodeFromAddress('192.0.2.4', '192.0.2.6')).statusCode).toBe(429);
  });
});

describe('sign-out and deletion', () => {
  test('sign-out revokes only the token that was sent', async () => {
    const firstSession = await backend.signIn();
    const secondSession = await backend.signIn(firstSession.email);

    await backend.request('POST', '/auth/sign-out', { account: firstSession });

    const responses = [await getEntitlement(firstSession), await getEntitlement(secondSession)];
    expect(responses.map((response) => response.statusCode)).toEqual([401, 200]);
  });

  test("signing out others revokes only that account's other tokens", async () => {
    const account = await backend.signIn();
    const sessions = [account, await backend.signIn(account.email), await backend.signIn()];

    await backend.request('POST', '/auth/sign-out-others', { account });

    const responses = await Promise.all(sessions.map(getEntitlement));
    expect(responses.map((response) => response.statusCode)).toEqual([200, 401, 200]);
  });

  test('deletion leaves the database as it was before the account', async () => {
    await backend.pool.query('TRUNCATE rate_limits, sign_in_codes');
    const initialDump = await dumpDatabase();
    const account = await backend.signInPro();
    await verifyCode(account.email, getIncorrectCode(await receiveCode(account.email)));
    await backend.request('POST', '/ai/parse-text', { account, body: { text: 'milk' } });

    await backend.request('DELETE', '/account', { account });

    // The counter of the IP address belongs to no account.
    await backend.pool.query("DELETE FROM rate_limits WHERE key LIKE 'sign_in_ip:%'");
    expect(await dumpDatabase()).toBe(initialDump);
  });

  test('deletion leaves other accounts signed in', async () => {
    const otherAccount = await backend.signIn();

    await backend.request('DELETE', '/account', { account: await backend.signIn() });

    expect((await getEntitlement(otherAccount)).statusCode).toBe(200);
  });
});
