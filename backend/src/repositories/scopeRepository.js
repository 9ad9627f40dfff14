import { getStoredType } from './recordRepository.js';

function parseLockedScopes(locked) {
  const scopes = new Map(locked.scopes.map((scope) => [scope.id, { ...scope, guestIds: [] }]));
  for (const account of locked.accounts) {
    account.guestScopeIds.forEach((scopeId) => scopes.get(scopeId)?.guestIds.push(account.id));
  }
  const accounts = new Map(locked.accounts.map((account) => [account.id, account]));
  return { scopes, accounts, newScopeIds: locked.newScopeIds, epoch: locked.epoch };
}

/**
 * Locks the scopes, then `accountId` and the scopes' members. A transaction calls this before it
 * takes a version, so the versions that one account sees are in commit order. Those of
 * `ownScopeIds` that do not exist are created for `accountId` first.
 * Returns `{ scopes, accounts }`, both maps by id, the `newScopeIds` and the `epoch`.
 */
export async function lockScopes(client, { accountId, scopeIds, ownScopeIds = [] }) {
  const { rows } = await client.query({
    name: 'lock-scopes',
    text: 'SELECT lock_scopes($1, $2, $3) AS locked',
    values: [accountId, scopeIds, ownScopeIds],
  });
  return parseLockedScopes(rows[0].locked);
}

/**
 * Does what `lockScopes` does for all `requests` at once. Each has the options of `lockScopes`, and
 * `records`. The result also has `storedRecords`, the stored versions of those.
 */
export async function lockRecords(client, requests) {
  const records = requests.flatMap((request) => request.records);
  const { rows } = await client.query({
    name: 'lock-records',
    text: 'SELECT locked, stored_records FROM lock_records($1, $2, $3, $4, $5, $6, $7)',
    values: [
      requests.map(({ accountId }) => accountId),
      requests.flatMap(({ scopeIds }) => scopeIds),
      requests.flatMap(({ ownScopeIds }) => ownScopeIds),
      requests.flatMap(({ accountId, ownScopeIds }) => ownScopeIds.map(() => accountId)),
      records.map(({ scopeId }) => scopeId),
      records.map(getStoredType),
      records.map(({ id }) => id),
    ],
  });
  const [row] = rows;
  return { ...parseLockedScopes(row.locked), storedRecords: JSON.parse(row.stored_records) };
}

/**
 * Does what `lockScopes` does for every scope that `accountId` owns or has joined. The advisory lock
 * keeps the account from gaining a scope meanwhile, which would be locked out of order.
 */
export async function lockAccountScopes(client, accountId) {
  await client.query('SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))', [accountId]);
  const { rows } = await client.query(
    `SELECT id FROM scopes WHERE owner_id = $1
     UNION ALL SELECT scope_id FROM memberships WHERE account_id = $1`,
    [accountId],
  );
  return lockScopes(client, { accountId, scopeIds: rows.map(({ id }) => id) });
}

export async function markScopesDeleted(client, scopeIds) {
  await client.query(
    'UPDATE scopes SET is_deleted = true, guest_record_count = 0 WHERE id = ANY ($1)',
    [scopeIds],
  );
}

export async function deleteScopes(client, scopeIds) {
  await client.query('DELETE FROM scopes WHERE id = ANY ($1)', [scopeIds]);
}
