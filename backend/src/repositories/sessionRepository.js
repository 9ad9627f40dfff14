export async function insertSession(client, { tokenHash, accountId }) {
  await client.query('INSERT INTO sessions (token_hash, account_id) VALUES ($1, $2)', [
    tokenHash,
    accountId,
  ]);
}

/** Returns `{ id, email, isPro }`, or null when no unexpired session has `tokenHash`. */
export async function findSessionAccount(client, tokenHash) {
  const { rows } = await client.query({
    name: 'find-session-account',
    text: `SELECT accounts.id, accounts.email,
             coalesce(entitlements.expires_at > now(), false) AS "isPro"
           FROM accounts
           LEFT JOIN entitlements ON entitlements.account_id = accounts.id
           WHERE accounts.id = (SELECT use_session($1))`,
    values: [tokenHash],
  });
  return rows[0] ?? null;
}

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
