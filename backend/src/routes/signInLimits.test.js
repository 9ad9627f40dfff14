import { createEmail, createTestBackend } from '../../test/createTestBackend.js';

const SHORT_CODE_PATTERN = /^\d{6}$/;
const LONG_CODE_PATTERN = /^\d{4}(-\d{4}){4}$/;

let backend;
beforeAll(async () => {
  backend = await createTestBackend();
});
afterAll(() => backend.close());

function requestCode(email, remoteAddress = '192.0.2.1') {
  return backend.app.inject({ method: 'POST', url: '/auth/code', body: { email }, remoteAddress });
}

async function receiveCode(email, remoteAddress) {
  await requestCode(email, remoteAddress);
  return backend.mailSink.getLatestMail(email).code;
}

function verifyCode(email, code) {
  return backend.request('POST', '/auth/verify', { body: { email, code } });
}

function sendConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

function addTag(email, tag) {
  return email.replace('@', `+${tag}@`);
}

/** Ends the window of every limit but the daily one. */
async function expireShortWindows() {
  await backend.pool.query(
    "UPDATE rate_limits SET expire = 0 WHERE key NOT LIKE 'sign_in_failure:%'",
  );
}

/** Requests a code and sends `count` incorrect ones. Returns the code. */
async function guessIncorrectly(email, count) {
  await expireShortWindows();
  const code = await receiveCode(email);
  await sendConcurrently(count, () => verifyCode(email, code === '000000' ? '000001' : '000000'));
  return code;
}

async function spendGuesses(email, guessCount) {
  for (let remainingCount = guessCount; remainingCount > 0; remainingCount -= 5) {
    await guessIncorrectly(email, Math.min(5, remainingCount));
  }
}

describe('guesses', () => {
  test('attempts with no code pending are not counted', async () => {
    const email = createEmail();

    await sendConcurrently(60, () => verifyCode(email, '000000'));

    expect(await receiveCode(email)).toMatch(SHORT_CODE_PATTERN);
  });

  test.each([
    [49, SHORT_CODE_PATTERN],
    [50, LONG_CODE_PATTERN],
  ])('after %i incorrect guesses the mail carries a valid %s', async (count, expectedPattern) => {
    const email = createEmail();
    await spendGuesses(email, count);

    const code = await receiveCode(email);

    expect(code).toMatch(expectedPattern);
    expect((await verifyCode(email, code)).statusCode).toBe(200);
  });

  test('the 51st guess is rejected even when it is correct', async () => {
    const email = createEmail();
    await spendGuesses(email, 49);
    const code = await guessIncorrectly(email, 1);

    expect((await verifyCode(email, code)).json().code).toBe('too_many_attempts');
  });

  test('a successful sign-in is not counted', async () => {
    const email = createEmail();
    await spendGuesses(email, 49);

    await verifyCode(email, await receiveCode(email));

    expect(await receiveCode(email)).toMatch(SHORT_CODE_PATTERN);
  });

  test('guesses at a plus-address count for the whole mailbox', async () => {
    const email = createEmail();

    await spendGuesses(addTag(email, 'shop'), 50);

    expect(await receiveCode(email)).toMatch(LONG_CODE_PATTERN);
  });
});

describe('after five codes in 15 minutes', () => {
  let email;
  beforeEach(async () => {
    email = createEmail();
    await sendConcurrently(5, () => requestCode(email));
  });

  test('the response announces a long code', async () => {
    expect((await requestCode(email)).json()).toEqual({ expiresInSeconds: 600, isLongCode: true });
  });

  test('further requests succeed without another mail', async () => {
    const code = await receiveCode(email);

    const response = await requestCode(email);

    expect([response.statusCode, backend.mailSink.getLatestMail(email).code]).toEqual([200, code]);
  });

  test('incorrect attempts leave the long code valid', async () => {
    const code = await receiveCode(email);

    await sendConcurrently(60, (index) => verifyCode(email, '0'.repeat(index % 2 ? 6 : 20)));

    expect((await verifyCode(email, code)).statusCode).toBe(200);
  });

  test('a later six-digit code leaves the long code valid', async () => {
    const code = await receiveCode(email);
    await expireShortWindows();

    await requestCode(email);

    expect((await verifyCode(email, code)).statusCode).toBe(200);
  });

  test('the long code works once under concurrent requests', async () => {
    const code = await receiveCode(email);

    const responses = await sendConcurrently(3, () => verifyCode(email, code));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 401, 401]);
  });

  test('a second device signs in straight after the first', async () => {
    await verifyCode(email, await receiveCode(email));

    expect((await verifyCode(email, await receiveCode(email))).statusCode).toBe(200);
  });

  test("a plus-address's long code does not sign in to the plain address", async () => {
    const code = await receiveCode(addTag(email, 'shop'));

    expect((await verifyCode(email, code)).statusCode).toBe(401);
  });
});

describe('after five codes for plus-addresses of one mailbox', () => {
  let email;
  beforeEach(async () => {
    email = createEmail();
    await sendConcurrently(5, (index) => requestCode(addTag(email, index)));
  });

  test('a sixth from the same IP address returns 429 with retryAfterSeconds', async () => {
    const response = await requestCode(addTag(email, 'shop'));

    expect([response.statusCode, response.json()]).toMatchObject([
      429,
      { code: 'rate_limited', retryAfterSeconds: Number(response.headers['retry-after']) },
    ]);
  });

  test('a sixth from another IP address gets a long code', async () => {
    expect(await receiveCode(addTag(email, 'shop'), '192.0.2.2')).toMatch(LONG_CODE_PATTERN);
  });

  test('the plain address gets a long code', async () => {
    expect(await receiveCode(email)).toMatch(LONG_CODE_PATTERN);
  });
});
