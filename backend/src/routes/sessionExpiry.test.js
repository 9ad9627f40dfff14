import { createEmail, createTestBackend } from '../../test/createTestBackend.js';

let backend;
beforeAll(async () => {
  backend = await createTestBackend();
});
afterAll(() => backend.close());

async function advanceDays(dayCount) {
  await backend.pool.query(
    'UPDATE sessions SET expires_at = expires_at - make_interval(days => $1)',
    [dayCount],
  );
}

// A pull verifies its token in its own statement.
describe.each(['/billing/entitlement', '/sync/pull'])('GET %s', (path) => {
  test.each([
    [179, 200],
    [180, 401],
  ])('after %i days unused returns %i', async (dayCount, expectedStatus) => {
    const account = await backend.signInPro();

    await advanceDays(dayCount);

    expect((await backend.request('GET', path, { account })).statusCode).toBe(expectedStatus);
  });

  test('extends the session', async () => {
    const account = await backend.signInPro();
    await advanceDays(179);

    await backend.request('GET', path, { account });

    await advanceDays(179);
    expect((await backend.request('GET', path, { account })).statusCode).toBe(200);
  });
});

test('sending a sign-in code purges only the expired sessions', async () => {
  await backend.signIn();
  await advanceDays(180);
  const { accountId } = await backend.signIn();

  await backend.request('POST', '/auth/code', { body: { email: createEmail() } });

  const { rows } = await backend.pool.query('SELECT account_id FROM sessions');
  expect(rows).toEqual([{ account_id: accountId }]);
});
