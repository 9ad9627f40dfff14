export const CHANGE_CHANNEL = 'account_changes';

/** Reads, in one snapshot, everything that decides what a pull returns. Null for no account. */
export async function findSyncState(client, accountId) {
  const { rows } = await client.query({
    name: 'find-sync-state',
    text: `SELECT (SELECT epoch FROM sync_epoch),
             sync_version AS version,
             is_sync_paused AS "isPaused",
             EXISTS (
               SELECT FROM entitlements WHERE account_id = $1 AND expires_at > now()
             ) AS "isPro",
             (SELECT coalesce(json_agg(joined), '[]') FROM (
               SELECT scope_id AS "scopeId", owner_id AS "ownerId", is_paused AS "isPaused",
                 EXISTS (
                   SELECT FROM entitlements WHERE account_id = own.owner_id AND expires_at > now()
                 ) AS "isOwnerPro",
                 (SELECT count(*) FROM memberships WHERE scope_id = own.scope_id) AS "guestCount"
               FROM memberships AS own WHERE account_id = $1
             ) AS joined) AS "joinedScopes",
             (SELECT coalesce(json_agg(shared), '[]') FROM (
               SELECT scope_id AS "scopeId", count(*) AS "guestCount"
               FROM memberships WHERE owner_id = $1 GROUP BY scope_id
             ) AS shared) AS "sharedScopes",
             (SELECT coalesce(json_agg(removal), '[]') FROM (
               SELECT scope_id AS "scopeId", reason, version
               FROM scope_removals WHERE account_id = $1
             ) AS removal) AS removals
           FROM accounts WHERE id = $1`,
    values: [accountId],
  });
  return rows.length === 0 ? null : { ...rows[0], version: Number(rows[0].version) };
}

/** Makes the versions that this transaction has taken visible to the pulls of `accountIds`. */
export async function advanceSyncVersions(client, accountIds) {
  await client.query(
    `UPDATE accounts SET sync_version = nextval('sync_versions') WHERE id = ANY ($1)`,
    [accountIds],
  );
}

export async function setAccountPaused(client, { accountId, isPaused }) {
  await client.query('UPDATE accounts SET is_sync_paused = $2 WHERE id = $1', [
    accountId,
    isPaused,
  ]);
}

/** Notifies every backend process. Inside a transaction, delivery waits for the commit. */
export async function notifyAccounts(client, accountIds) {
  await client.query({
    name: 'notify-accounts',
    text: 'SELECT pg_notify($1, id) FROM unnest($2::text[]) AS id',
    values: [CHANGE_CHANNEL, accountIds],
  });
}
