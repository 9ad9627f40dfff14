// In the named statements, array and limit parameters are written as subqueries. This hides their
// values from the planner, which then reuses one plan instead of planning each call.

/** Returns the stored version of each of `records` that has one. */
export async function findStoredRecords(client, records) {
  const { rows } = await client.query({
    // Unnamed, because a plan cached while the table was small would scan it once for each key.
    // LIMIT keeps the planner from joining against the whole table instead.
    text: `SELECT record_json
           FROM unnest($1::uuid[], $2::text[], $3::text[]) AS keys (scope_id, type, id),
             LATERAL (
               SELECT record_json FROM records
               WHERE scope_id = keys.scope_id AND type = keys.type AND id = keys.id
               LIMIT 1
             ) AS stored`,
    values: [
      records.map(({ scopeId }) => scopeId),
      records.map(({ type }) => type),
      records.map(({ id }) => id),
    ],
  });
  return rows.map((row) => JSON.parse(row.record_json));
}

/**
 * Stores each of `writes`, `{ record, ownerId }`, under a new version, and makes those versions
 * visible to `memberIds`. `addedRecordCounts` maps an account id to its number of new records.
 */
export async function upsertRecords(client, { writes, memberIds, addedRecordCounts }) {
  await client.query({
    name: 'upsert-records',
    // JSON.stringify emits no line feed, and splitting on one is faster than escaping an array.
    text: `WITH written AS (
             INSERT INTO records (scope_id, type, id, owner_id, record_json)
             SELECT * FROM unnest(
               $1::uuid[], $2::text[], $3::text[], $4::uuid[], string_to_array($5, E'\\n')
             )
             ON CONFLICT (scope_id, type, id)
             DO UPDATE SET record_json = excluded.record_json, version = excluded.version
             RETURNING version
           )
           UPDATE accounts
           SET sync_version = (SELECT max(version) FROM written),
             record_count = record_count + ($7::integer[])[array_position($6::uuid[], id)]
           WHERE id = ANY ((SELECT $6::uuid[])::uuid[])`,
    values: [
      writes.map(({ record }) => record.scopeId),
      writes.map(({ record }) => record.type),
      writes.map(({ record }) => record.id),
      writes.map(({ ownerId }) => ownerId),
      writes.map(({ record }) => JSON.stringify(record)).join('\n'),
      memberIds,
      memberIds.map((id) => addedRecordCounts.get(id) ?? 0),
    ],
  });
}

/**
 * Returns the first `limit` rows of `{ version, recordJson }` in (`afterVersion`, `lastVersion`].
 * Each source is `{ ownerId, scopeId }`, where a null `scopeId` selects all of the owner's records.
 */
export async function listChangedRecords(client, { sources, afterVersion, lastVersion, limit }) {
  const { rows } = await client.query({
    name: 'list-changed-records',
    text: `SELECT version, record_json AS "recordJson"
           FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[])) AS sources (owner_id, scope_id),
             LATERAL (
               SELECT version, record_json FROM records
               WHERE owner_id = sources.owner_id AND version > $3 AND version <= $4
                 AND (sources.scope_id IS NULL OR scope_id = sources.scope_id)
               ORDER BY version LIMIT (SELECT $5::integer)
             ) AS changes
           ORDER BY version LIMIT (SELECT $5::integer)`,
    values: [
      sources.map(({ ownerId }) => ownerId),
      sources.map(({ scopeId }) => scopeId),
      afterVersion,
      lastVersion,
      limit,
    ],
  });
  return rows;
}

/** Gives new versions to the records of one list, so that every cursor precedes them. */
export async function renewListVersions(client, scopeId) {
  await client.query(
    `UPDATE records SET version = DEFAULT WHERE scope_id = $1 AND type IN ('list', 'item')`,
    [scopeId],
  );
}

export async function renewOwnerVersions(client, ownerId) {
  await client.query('UPDATE records SET version = DEFAULT WHERE owner_id = $1', [ownerId]);
}

export async function deleteScopeItems(client, { ownerId, scopeIds }) {
  await client.query(
    `WITH deleted AS (DELETE FROM records WHERE scope_id = ANY ($2) AND type = 'item' RETURNING id)
     UPDATE accounts SET record_count = record_count - (SELECT count(*) FROM deleted) WHERE id = $1`,
    [ownerId, scopeIds],
  );
}

export async function deleteOwnerRecords(client, ownerId) {
  await client.query('DELETE FROM records WHERE owner_id = $1', [ownerId]);
}
