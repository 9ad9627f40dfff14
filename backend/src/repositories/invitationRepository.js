export async function insertInvitation(client, { codeHash, scopeId, expiresAt }) {
  await client.query(
    'INSERT INTO invitations (code_hash, scope_id, expires_at) VALUES ($1, $2, $3)',
    [codeHash, scopeId, new Date(expiresAt)],
  );
}

/** Returns `{ scopeId, isExpired }`, or null. */
export async function findInvitation(client, codeHash) {
  const { rows } = await client.query(
    `SELECT scope_id AS "scopeId", expires_at <= now() AS "isExpired"
     FROM invitations WHERE code_hash = $1`,
    [codeHash],
  );
  return rows[0] ?? null;
}

export async function countValidInvitations(client, scopeId) {
  const { rows } = await client.query(
    'SELECT count(*)::integer FROM invitations WHERE scope_id = $1 AND expires_at > now()',
    [scopeId],
  );
  return rows[0].count;
}

export async function deleteInvitations(client, scopeIds) {
  await client.query('DELETE FROM invitations WHERE scope_id = ANY ($1)', [scopeIds]);
}

/** Skips locked rows, so that it cannot deadlock with a revocation. */
export async function deleteInvitationsExpiredBefore(client, time) {
  await client.query(
    `DELETE FROM invitations WHERE code_hash IN (
       SELECT code_hash FROM invitations WHERE expires_at < $1 FOR UPDATE SKIP LOCKED
     )`,
    [new Date(time)],
  );
}
