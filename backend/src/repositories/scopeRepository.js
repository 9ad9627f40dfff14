/** Creates the scopes that do not exist, except those to which `ownerId` once had guest access. */
export async function insertScopes(client, { ownerId, scopeIds }) {
  await client.query({
    name: 'insert-scopes',
    text: `INSERT INTO scopes (id, owner_id)
           SELECT id, $1 FROM unnest($2::uuid[]) AS id
           WHERE NOT EXISTS (SELECT FROM scope_removals WHERE account_id = $1 AND scope_id = id)
           ORDER BY id
           ON CONFLICT DO NOTHING`,
    values: [ownerId, scopeIds],
  });
}

/**
 * Locks the scopes, then `accountId` and the scopes' members, each in id order. A transaction calls
 * this before it takes a version, so the versions that one account sees are in commit order.
 * Returns `{ scopes, accounts }`, both maps by id, and the `epoch`.
 */
export async function lockScopes(client, { accountId, scopeIds }) {
  // The second statement starts after the first has its locks, so it reads the current members.
  const [scopeResult, accountResult] = await Promise.all([
    client.query({
      name: 'lock-scopes',
      text: `SELECT id, owner_id AS "ownerId", is_deleted AS "isDeleted"
             FROM scopes WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
      values: [scopeIds],
    }),
    client.query({
      name: 'lock-member-accounts',
      text: `SELECT id, record_count AS "recordCount",
               (SELECT epoch FROM sync_epoch),
               EXISTS (
                 SELECT FROM entitlements WHERE account_id = accounts.id AND expires_at > now()
               ) AS "isPro",
               ARRAY (
                 SELECT scope_id::text FROM memberships WHERE account_id = accounts.id
               ) AS "guestScopeIds"
             FROM accounts
             WHERE id = ANY (ARRAY (
               SELECT $1::uuid
               UNION ALL SELECT owner_id FROM scopes WHERE id = ANY ($2)
               UNION ALL SELECT account_id FROM memberships WHERE scope_id = ANY ($2)
             ))
             ORDER BY id FOR NO KEY UPDATE`,
      values: [accountId, scopeIds],
    }),
  ]);

  const scopes = new Map(scopeResult.rows.map((row) => [row.id, { ...row, guestIds: [] }]));
  for (const account of accountResult.rows) {
    account.guestScopeIds.forEach((scopeId) => scopes.get(scopeId)?.guestIds.push(account.id));
  }
  const accounts = new Map(accountResult.rows.map((row) => [row.id, row]));
  return { scopes, accounts, epoch: accounts.get(accountId)?.epoch };
}

/** Does what `lockScopes` does for every live scope that `accountId` owns or has joined. */
export async function lockAccountScopes(client, accountId) {
  const { rows } = await client.query(
    `SELECT id FROM scopes WHERE owner_id = $1 AND NOT is_deleted
     UNION ALL SELECT scope_id FROM memberships WHERE account_id = $1`,
    [accountId],
  );
  return lockScopes(client, { accountId, scopeIds: rows.map(({ id }) => id) });
}

export async function markScopesDeleted(client, scopeIds) {
  await client.query('UPDATE scopes SET is_deleted = true WHERE id = ANY ($1)', [scopeIds]);
}
