import { PULL_PAGE_BYTES } from '@tallybag/common';
import { createBatchedQuery } from '../database/createBatchedQuery.js';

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

// One more than the limit, since a candidate that is not in the page shows that another follows.
const CANDIDATE_LIMIT_SQL = 'ORDER BY version LIMIT request.record_limit + 1';

const CHANGED_RECORDS_SQL = `
  SELECT version, record_json FROM records
  WHERE version > "afterVersion" AND version <= account.version
    AND (records.writer_id = request.writer_id AND writer_version = version) IS NOT TRUE`;

// A list's id can equal another account's, so the owner is compared too. IS NOT DISTINCT FROM cannot
// use an index, which keeps the planner from reading all of the owner's records through theirs.
const OWN_AND_JOINED_CHANGES_SQL = `
  (${CHANGED_RECORDS_SQL} AND owner_id = "accountId" AND NOT "isPaused" ${CANDIDATE_LIMIT_SQL})
  UNION ALL
  SELECT joined_changes.* FROM memberships AS joined, LATERAL (
    ${CHANGED_RECORDS_SQL}
      AND scope_id = joined.scope_id AND owner_id IS NOT DISTINCT FROM joined.owner_id
      AND (first_version IS NULL OR first_version > joined_version)
    ${CANDIDATE_LIMIT_SQL}
  ) AS joined_changes
  WHERE account_id = "accountId" AND NOT is_paused`;

// The page of one row of `request`. octet_length reads only the header of a large value.
const PAGE_SQL = `
  WITH account AS MATERIALIZED (
    SELECT ${SYNC_STATE_COLUMNS}, ${LIST_MEMBERS_COLUMN},
      CASE WHEN request.epoch = (SELECT epoch::text FROM sync_epoch)
        AND request.version <= sync_version
        THEN request.version ELSE 0
      END AS "afterVersion"
    FROM accounts WHERE id = (SELECT use_session(request.token_hash))
  )
  SELECT to_json(account) AS state, page.*
  FROM account, LATERAL (
    SELECT string_agg(record_json, E'\\n') FILTER (WHERE is_in_page) AS record_lines,
      max(version) FILTER (WHERE is_in_page) AS last_version,
      coalesce(bool_or(NOT is_in_page), false) AS has_more
    FROM (
      SELECT changes.*,
        row_number() OVER running = 1 OR (
          row_number() OVER running <= request.record_limit
          AND sum(octet_length(record_json)) OVER running <= ${PULL_PAGE_BYTES}
        ) AS is_in_page
      FROM (${OWN_AND_JOINED_CHANGES_SQL}) AS changes
      WINDOW running AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
      ${CANDIDATE_LIMIT_SQL}
    ) AS candidates
  ) AS page`;

// The subqueries hide the parameters' values from the planner, which then reuses one plan.
const FIND_SYNC_PAGES_SQL = `
  SELECT result.*
  FROM unnest(
    (SELECT $1::text[]), (SELECT $2::text[]), (SELECT $3::bigint[]), (SELECT $4::integer[]),
    (SELECT $5::uuid[])
  ) WITH ORDINALITY AS request (token_hash, epoch, version, record_limit, writer_id, index)
  LEFT JOIN LATERAL (${PAGE_SQL}) AS result ON true
  ORDER BY request.index`;

/** Reads the sync state in one snapshot. Returns null when no account has `accountId`. */
export async function findSyncState(client, accountId) {
  const { rows } = await client.query({
    name: 'find-sync-state',
    text: FIND_SYNC_STATE_SQL,
    values: [accountId],
  });
  return rows[0]?.state ?? null;
}

function parsePageRow(row) {
  const { state, record_lines: recordLines, last_version: lastVersion, has_more: hasMore } = row;
  return {
    state,
    recordJsons: recordLines?.split('\n') ?? [],
    lastVersion: hasMore ? Number(lastVersion) : state.version,
    hasMore,
  };
}

async function findSyncPages(client, queries) {
  const { rows } = await client.query({
    name: 'find-sync-pages',
    text: FIND_SYNC_PAGES_SQL,
    values: [
      queries.map(({ tokenHash }) => tokenHash),
      queries.map(({ cursor }) => cursor.epoch),
      queries.map(({ cursor }) => cursor.version),
      queries.map(({ limit }) => limit),
      queries.map(({ writerId }) => writerId),
    ],
  });
  return rows.map((row) => (row.state === null ? null : parsePageRow(row)));
}

/**
 * Given `client` and `{ tokenHash, cursor, limit, writerId }`, reads in one snapshot the sync state
 * of the session's account and its first `limit` records after `cursor`, `{ epoch, version }`,
 * within `PULL_PAGE_BYTES`. `state.afterVersion` is the cursor's version, or 0 if this history of
 * the database did not issue it. Omits the records that are stored as `writerId` sent them. Returns
 * null when no session has `tokenHash`.
 */
export const findSyncPage = createBatchedQuery(findSyncPages);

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

/**
 * Notifies every backend process. Each of `payloads` is an account id, optionally followed by a space
 * and the id of a socket to skip. Inside a transaction, delivery waits for the commit.
 */
export async function notifyAccounts(client, payloads) {
  await client.query({
    name: 'notify-accounts',
    text: 'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
    values: [CHANGE_CHANNEL, payloads],
  });
}

export async function readSyncEpoch(client) {
  const { rows } = await client.query('SELECT epoch FROM sync_epoch');
  return rows[0].epoch;
}
