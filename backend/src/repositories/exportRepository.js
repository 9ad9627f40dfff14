// With records of at most 16 KB, a batch is at most a few megabytes.
const BATCH_SIZE = 250;

/** Makes the transaction's later statements read one snapshot. It must be the first statement. */
export async function startSnapshot(client) {
  await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
}

/**
 * Yields the records of `type` in the scopes of `ownerId`, oldest version first, in batches. Each
 * element of a batch is an array of the records that share an id, which differ in their scope.
 * `client` must be in a transaction.
 */
export async function* readOwnerRecords(client, { ownerId, type }) {
  await client.query(
    `DECLARE owner_records NO SCROLL CURSOR FOR
     SELECT json_agg(record_json::json ORDER BY version) AS records FROM records AS record
     WHERE owner_id = $1 AND type IN ($2, 'shared_' || $2) AND (
       scope_id = owner_id
       -- An item can be stored before its list.
       OR EXISTS (
         SELECT FROM records
         WHERE scope_id = record.scope_id AND type = 'list' AND id = record.scope_id::text
       )
     )
     GROUP BY id ORDER BY min(version)`,
    [ownerId, type],
  );
  for (;;) {
    const { rows } = await client.query(`FETCH ${BATCH_SIZE} FROM owner_records`);
    if (rows.length === 0) {
      break;
    }
    yield rows.map(({ records }) => records);
  }
  await client.query('CLOSE owner_records');
}
