/**
 * Locks the scopes, then `accountId` and the scopes' members. A transaction calls this before it
 * takes a version, so the versions that one account sees are in commit order. Those of
 * `ownScopeIds` that do not exist are created for `accountId` first.
 * Returns `{ scopes, accounts }`, both maps by id, and the `epoch`.
 */
export async function lockScopes(client, { accountId, scopeIds, ownScopeIds = [] }) {
  const { rows } = await client.query({
    name: 'lock-scopes',
    text: 'SELECT lock_scopes($1, $2, $3) AS locked',
    values: [accountId, scopeIds, ownScopeIds],
  });
  const { locked } = rows[0];

  const scopes = new Map(locked.scopes.map((scope) => [scope.id, { ...scope, guestIds: [] }]));
  for (const account of locked.accounts) {
    account.guestScopeIds.forEach((scopeId) => scopes.get(scopeId)?.guestIds.push(account.id));
  }
  const accounts = new Map(locked.accounts.map((account) => [account.id, account]));
  return { scopes, accounts, epoch: locked.epoch };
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
