import { LIST_CONTENT_TYPES } from '@tallybag/common';

/**
 * Returns the `type` column of a record. A list's id can equal an account's, so shared history has
 * a type of its own, which keeps it from overwriting that account's private records.
 */
export function getStoredType({ type, isShared }) {
  return isShared ? `shared_${type}` : type;
}

/**
 * Returns the query that stores `plans`, each `{ writes, memberIds, addedCounts, writerId }`, which
 * must have no member in common. Each of `writes`, `{ record, ownerId, isAsSent }`, gets a new
 * version, which becomes visible to `memberIds`. The pulls of `writerId` omit those with `isAsSent`.
 * `addedCounts` comes from `createRecordQuota`.
 */
export function createUpsertQuery(plans) {
  const writes = plans.flatMap((plan) => plan.writes);
  const members = plans.flatMap(({ memberIds, addedCounts }) =>
    memberIds.map((id) => ({ id, addedCounts })),
  );
  return {
    name: 'upsert-records',
    // JSON.stringify emits no line feed, and splitting on one is faster than escaping an array.
    // The subqueries around $6 and $9 hide their values from the planner, which then reuses one plan.
    text: `WITH written AS (
             INSERT INTO records (
               scope_id, type, id, owner_id, record_json,
               version, first_version, writer_id, writer_version
             )
             SELECT scope_id, type, id, owner_id, record_json,
               version, CASE WHEN starts_with(type, 'shared_') THEN version END,
               writer_id, CASE WHEN is_as_sent THEN version END
             FROM (
               SELECT *, nextval('sync_versions') AS version
               FROM unnest(
                 $1::uuid[], $2::text[], $3::text[], $4::uuid[], string_to_array($5, E'\\n'),
                 $11::boolean[], $12::uuid[]
               ) AS pushed (scope_id, type, id, owner_id, record_json, is_as_sent, writer_id)
             ) AS versioned
             ON CONFLICT (scope_id, type, id)
             DO UPDATE SET record_json = excluded.record_json, version = excluded.version,
               writer_id = excluded.writer_id, writer_version = excluded.writer_version
             RETURNING version
           ), counted AS (
             UPDATE scopes
             SET guest_record_count =
               guest_record_count + ($10::integer[])[array_position($9::uuid[], id)]
             WHERE id = ANY ((SELECT $9::uuid[])::uuid[])
           )
           UPDATE accounts
           SET sync_version = (SELECT max(version) FROM written),
             record_count = record_count + ($7::integer[])[array_position($6::uuid[], id)],
             guest_record_count =
               guest_record_count + ($8::integer[])[array_position($6::uuid[], id)]
           WHERE id = ANY ((SELECT $6::uuid[])::uuid[])`,
    values: [
      writes.map(({ record }) => record.scopeId),
      writes.map(({ record }) => getStoredType(record)),
      writes.map(({ record }) => record.id),
      writes.map(({ ownerId }) => ownerId),
      writes.map(({ record }) => JSON.stringify(record)).join('\n'),
      members.map(({ id }) => id),
      members.map(({ id, addedCounts }) => addedCounts.own.get(id) ?? 0),
      members.map(({ id, addedCounts }) => addedCounts.guestByOwnerId.get(id) ?? 0),
      plans.flatMap(({ addedCounts }) => [...addedCounts.guestByScopeId.keys()]),
      plans.flatMap(({ addedCounts }) => [...addedCounts.guestByScopeId.values()]),
      writes.map(({ isAsSent }) => isAsSent),
      plans.flatMap((plan) => plan.writes.map(() => plan.writerId)),
    ],
  };
}

/** Gives new versions to the records of one list, so that every cursor precedes them. */
export async function renewListVersions(client, scopeId) {
  await client.query(
    'UPDATE records SET version = DEFAULT WHERE scope_id = $1 AND type = ANY ($2)',
    [scopeId, ['list', ...LIST_CONTENT_TYPES]],
  );
}

export async function renewHistoryVersions(client, scopeId) {
  await client.query(
    'UPDATE records SET version = DEFAULT WHERE scope_id = $1 AND first_version IS NOT NULL',
    [scopeId],
  );
}

export async function renewOwnerVersions(client, ownerId) {
  await client.query('UPDATE records SET version = DEFAULT WHERE owner_id = $1', [ownerId]);
}

/**
 * Frees the quota of the owner and of its guests. The shared history stays, for the owner's devices
 * that have yet to pull it, and then counts as the owner's. `markScopesDeleted` must follow.
 */
export async function deleteListContents(client, { ownerId, scopeIds }) {
  await client.query(
    `WITH deleted AS (
       DELETE FROM records WHERE scope_id = ANY ($2) AND type = ANY ($3) RETURNING id
     ), guest_records AS (
       SELECT sum(guest_record_count) AS count FROM scopes WHERE id = ANY ($2)
     )
     UPDATE accounts
     SET record_count = record_count - ((SELECT count(*) FROM deleted) - guest_records.count),
       guest_record_count = guest_record_count - guest_records.count
     FROM guest_records WHERE id = $1`,
    [ownerId, scopeIds, LIST_CONTENT_TYPES],
  );
}

export async function deleteOwnerRecords(client, ownerId) {
  await client.query('DELETE FROM records WHERE owner_id = $1', [ownerId]);
}
