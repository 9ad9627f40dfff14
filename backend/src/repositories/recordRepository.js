/** Returns the stored version of each of `records` that has one. */
export async function findStoredRecords(client, records) {
  const { rows } = await client.query({
    name: 'find-stored-records',
    // LIMIT keeps the planner to one index lookup for each key, whatever the table statistics say.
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

/** Stores each `{ record, ownerId }` under a new version. */
export async function upsertRecords(client, writes) {
  await client.query({
    name: 'upsert-records',
    // JSON.stringify emits no line feed, and splitting on one is faster than escaping an array.
    text: `INSERT INTO records (scope_id, type, id, owner_id, record_json)
           SELECT * FROM unnest(
             $1::uuid[], $2::text[], $3::text[], $4::uuid[], string_to_array($5, E'\\n')
           )
           ON CONFLICT (scope_id, type, id)
           DO UPDATE SET record_json = excluded.record_json, version = excluded.version`,
    values: [
      writes.map(({ record }) => record.scopeId),
      writes.map(({ record }) => record.type),
      writes.map(({ record }) => record.id),
      writes.map(({ ownerId }) => ownerId),
      writes.map(({ record }) => JSON.stringify(record)).join('\n'),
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
           FROM unnest($1::uuid[], $2::uuid[]) AS sources (owner_id, scope_id),
             LATERAL (
               SELECT version, record_json FROM records
               WHERE owner_id = sources.owner_id AND version > $3 AND version <= $4
                 AND (sources.scope_id IS NULL OR scope_id = sources.scope_id)
               ORDER BY version LIMIT $5
             ) AS changes
           ORDER BY version LIMIT $5`,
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

/** Returns the number of items deleted. */
export async function deleteScopeItems(client, scopeIds) {
  const { rowCount } = await client.query(
    `DELETE FROM records WHERE scope_id = ANY ($1) AND type = 'item'`,
    [scopeIds],
  );
  return rowCount;
}

export async function deleteOwnerRecords(client, ownerId) {
  await client.query('DELETE FROM records WHERE owner_id = $1', [ownerId]);
}
