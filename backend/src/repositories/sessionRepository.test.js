import { createTestBackend } from '../../test/createTestBackend.js';
import { withTransaction } from '../database/pool.js';
import { hashToken } from '../services/sessionService.js';
import { findSessionAccount } from './sessionRepository.js';

let backend;

beforeAll(async () => {
  backend = await createTestBackend();
});
afterAll(() => backend.close());

function findAccount({ token }) {
  return findSessionAccount(backend.pool, hashToken(token));
}

test('each lookup of a batch returns the account of its own token', async () => {
  const [proSession, freeSession] = [await backend.signInPro(), await backend.signIn()];

  const accounts = await Promise.all(
    [proSession, { token: 'unknown' }, freeSession].map(findAccount),
  );

  expect(accounts).toMatchObject([
    { id: proSession.accountId, isPro: true },
    null,
    { id: freeSession.accountId, isPro: false },
  ]);
});

test('a lookup does not wait for the lock on a session that is due to be extended', async () => {
  const session = await backend.signIn();
  await backend.pool.query(`UPDATE sessions SET expires_at = now() + interval '1 day'`);

  const account = await withTransaction(backend.pool, async (client) => {
    await client.query('SELECT FROM sessions FOR UPDATE');
    return findAccount(session);
  });

  expect(account.id).toBe(session.accountId);
});
