import { getStoredType } from './recordRepository.js';

// With records of at most 16 KB, a batch is at most a few megabytes.
const BATCH_SIZE = 250;

/** Makes the transaction's later statements read one snapshot. It must be the first statement. */
export async function startSnapshot(client) {
  await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
}

/**
 * Yields the records of `type` in the scopes of `accountId`, and in the shared history that it can
 * see, in batches. Each element of a batch is an array of the records that share an id, oldest
 * version first. `client` must be in a transaction.
 */
export async function* readAccountRecords(client, { accountId, type }) {
  await client.query(
    `DECLARE exported_records NO SCROLL CURSOR FOR
     SELECT json_agg(record_json::json ORDER BY version) AS records FROM (
       SELECT id, version, record_json FROM records AS record
       WHERE owner_id = $1 AND type IN ($2, $3) AND (
         scope_id = owner_id
         -- An item can be stored before its list.
         OR EXISTS (
           SELECT FROM records
           WHERE scope_id = record.scope_id AND type = 'list' AND id = record.scope_id::text
         )
       )
       UNION ALL
       SELECT id, version, record_json FROM memberships JOIN records USING (scope_id)
       WHERE account_id = $1 AND type = $3 AND first_version > joined_version
     ) AS account_records
     GROUP BY id ORDER BY min(version)`,
    [accountId, type, getStoredType({ type, isShared: true })],
  );
  for (;;) {
    const { rows } = await client.query(`FETCH ${BATCH_SIZE} FROM exported_records`);
    if (rows.length === 0) {
      break;
    }
    yield rows.map(({ records }) => records);
  }
  await client.query('CLOSE exported_records');
}
