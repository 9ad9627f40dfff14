import { createBatchedQuery } from '../database/createBatchedQuery.js';

export async function insertSession(client, { tokenHash, accountId }) {
  await client.query('INSERT INTO sessions (token_hash, account_id) VALUES ($1, $2)', [
    tokenHash,
    accountId,
  ]);
}

async function findSessionAccounts(client, tokenHashes) {
  const { rows } = await client.query({
    name: 'find-session-accounts',
    // The subquery around $1 hides its value from the planner, which then reuses one plan.
    text: `SELECT (
             SELECT json_build_object(
               'id', id,
               'email', email,
               'isPro', EXISTS (
                 SELECT FROM entitlements WHERE account_id = accounts.id AND expires_at > now()
               )
             )
             FROM accounts WHERE id = (SELECT use_session(token_hash))
           ) AS account
           FROM unnest((SELECT $1::text[])) WITH ORDINALITY AS request (token_hash, index)
           ORDER BY index`,
    values: [tokenHashes],
  });
  return rows.map(({ account }) => account);
}

/**
 * Given `client` and `tokenHash`, returns `{ id, email, isPro }`, or null when no unexpired session
 * has that hash.
 */
export const findSessionAccount = createBatchedQuery(findSessionAccounts);

export async function deleteSession(client, tokenHash) {
  await client.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteOtherSessions(client, { accountId, tokenHash }) {
  await client.query('DELETE FROM sessions WHERE account_id = $1 AND token_hash <> $2', [
    accountId,
    tokenHash,
  ]);
}

/** Skips locked rows, so that it cannot deadlock with the deletion of an account. */
export async function deleteExpiredSessions(client) {
  await client.query(
    `DELETE FROM sessions WHERE token_hash IN (
       SELECT token_hash FROM sessions WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
     )`,
  );
}
