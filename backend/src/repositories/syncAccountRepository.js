import { PULL_PAGE_BYTES } from '@tallybag/common';

export const CHANGE_CHANNEL = 'account_changes';

// Everything that decides what a pull returns, as columns of a query on accounts.
const SYNC_STATE_COLUMNS = `
  accounts.id AS "accountId",
  display_name AS "displayName",
  (SELECT epoch FROM sync_epoch),
  sync_version AS version,
  is_sync_paused AS "isPaused",
  EXISTS (
    SELECT FROM entitlements WHERE account_id = accounts.id AND expires_at > now()
  ) AS "isPro",
  ARRAY (
    SELECT json_build_object(
      'scopeId', scope_id,
      'isPaused', is_paused,
      'isOwnerPro', coalesce(
        (SELECT expires_at > now() FROM entitlements WHERE account_id = own.owner_id), false
      ),
      'guestCount', (SELECT count(*) FROM memberships WHERE scope_id = own.scope_id)
    )
    FROM memberships AS own WHERE account_id = accounts.id
  ) AS "joinedScopes",
  ARRAY (
    SELECT json_build_object('scopeId', scope_id, 'guestCount', count(*))
    FROM memberships WHERE owner_id = accounts.id GROUP BY scope_id
  ) AS "sharedScopes",
  ARRAY (
    SELECT json_build_object('scopeId', scope_id, 'reason', reason, 'version', version)
    FROM scope_removals WHERE account_id = accounts.id
  ) AS removals`;

const FIND_SYNC_STATE_SQL = `
  SELECT to_json(state) AS state
  FROM (SELECT ${SYNC_STATE_COLUMNS} FROM accounts WHERE id = $1) AS state`;

// The members of each shared list of the account, owner first, by list id.
const LIST_MEMBERS_COLUMN = `(
  SELECT coalesce(json_object_agg(scope_id, (
    SELECT json_agg(
      json_build_object('accountId', member.id, 'displayName', member.display_name)
      ORDER BY joined_at NULLS FIRST
    )
    FROM (
      SELECT shared.owner_id AS account_id, NULL AS joined_at
      UNION ALL SELECT account_id, joined_at FROM memberships WHERE scope_id = shared.scope_id
    ) AS members
    JOIN accounts AS member ON member.id = members.account_id
  )), '{}')
  FROM (
    SELECT scope_id, owner_id FROM memberships WHERE account_id = accounts.id
    UNION SELECT scope_id, owner_id FROM memberships WHERE owner_id = accounts.id
  ) AS shared
) AS "listMembers"`;

// A candidate that is not in the page shows that another page follows. octet_length reads only the
// header of a large value. The subqueries around $4 hide its value from the planner, which then
// reuses one plan instead of planning each call.
const FIND_SYNC_PAGE_SQL = `
  WITH account AS MATERIALIZED (
    SELECT ${SYNC_STATE_COLUMNS}, ${LIST_MEMBERS_COLUMN},
      CASE WHEN $2 = (SELECT epoch::text FROM sync_epoch) AND $3 <= sync_version
        THEN $3 ELSE 0
      END AS "afterVersion"
    FROM accounts WHERE id = (SELECT use_session($1))
  )
  SELECT to_json(account) AS state, page.*
  FROM account, LATERAL (
    SELECT string_agg(record_json, E'\\n') FILTER (WHERE is_in_page) AS record_lines,
      max(version) FILTER (WHERE is_in_page) AS last_version,
      coalesce(bool_or(NOT is_in_page), false) AS has_more
    FROM (
      SELECT changes.*,
        row_number() OVER running = 1 OR (
          row_number() OVER running <= (SELECT $4::integer)
          AND sum(octet_length(record_json)) OVER running <= ${PULL_PAGE_BYTES}
        ) AS is_in_page
      FROM (
        SELECT "accountId", NULL::uuid, 0 WHERE NOT "isPaused"
        UNION ALL
        SELECT owner_id, scope_id, joined_version FROM memberships
        WHERE account_id = "accountId" AND NOT is_paused
      ) AS sources (owner_id, scope_id, joined_version), LATERAL (
        SELECT version, record_json FROM records
        WHERE owner_id = sources.owner_id
          AND version > "afterVersion" AND version <= account.version
          AND (sources.scope_id IS NULL OR scope_id = sources.scope_id)
          AND (first_version IS NULL OR first_version > sources.joined_version)
        ORDER BY version LIMIT (SELECT $4::integer + 1)
      ) AS changes
      WINDOW running AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
      ORDER BY version LIMIT (SELECT $4::integer + 1)
    ) AS candidates
  ) AS page`;

/** Reads the sync state in one snapshot. Returns null when no account has `accountId`. */
export async function findSyncState(client, accountId) {
  const { rows } = await client.query({
    name: 'find-sync-state',
    text: FIND_SYNC_STATE_SQL,
    values: [accountId],
  });
  return rows[0]?.state ?? null;
}

/**
 * Reads, in one snapshot, the sync state of the session's account and its first `limit` records
 * after `cursor`, `{ epoch, version }`, within `PULL_PAGE_BYTES`. `state.afterVersion` is the
 * cursor's version, or 0 if this history of the database did not issue it. Returns null when no
 * session has `tokenHash`.
 */
export async function findSyncPage(client, { tokenHash, cursor, limit }) {
  const { rows } = await client.query({
    name: 'find-sync-page',
    text: FIND_SYNC_PAGE_SQL,
    values: [tokenHash, cursor.epoch, cursor.version, limit],
  });
  if (rows.length === 0) {
    return null;
  }
  const {
    state,
    record_lines: recordLines,
    last_version: lastVersion,
    has_more: hasMore,
  } = rows[0];
  return {
    state,
    recordJsons: recordLines?.split('\n') ?? [],
    lastVersion: hasMore ? Number(lastVersion) : state.version,
    hasMore,
  };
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

export async function readSyncEpoch(client) {
  const { rows } = await client.query('SELECT epoch FROM sync_epoch');
  return rows[0].epoch;
}
