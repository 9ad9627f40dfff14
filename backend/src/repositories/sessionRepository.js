export async function insertSession(client, { tokenHash, accountId }) {
  await client.query('INSERT INTO sessions (token_hash, account_id) VALUES ($1, $2)', [
    tokenHash,
    accountId,
  ]);
}

/** Returns `{ id, email, isPro }`, or null when no session has `tokenHash`. */
export async function findSessionAccount(client, tokenHash) {
  const { rows } = await client.query({
    name: 'find-session-account',
    text: `SELECT accounts.id, accounts.email,
             coalesce(entitlements.expires_at > now(), false) AS "isPro"
           FROM sessions
           JOIN accounts ON accounts.id = sessions.account_id
           LEFT JOIN entitlements ON entitlements.account_id = accounts.id
           WHERE sessions.token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0] ?? null;
}

export async function deleteSession(client, tokenHash) {
  await client.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
