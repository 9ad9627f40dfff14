export async function insertMembership(client, { scopeId, accountId, ownerId }) {
  await client.query(
    `WITH cleared AS (DELETE FROM scope_removals WHERE scope_id = $1 AND account_id = $2)
     INSERT INTO memberships (scope_id, account_id, owner_id) VALUES ($1, $2, $3)`,
    [scopeId, accountId, ownerId],
  );
}

/** Ends the access of `accountId`, or of every guest if it is null, and records `reason`. */
export async function removeMemberships(client, { scopeIds, accountId = null, reason }) {
  await client.query(
    `WITH removed AS (
       DELETE FROM memberships WHERE scope_id = ANY ($1) AND ($2::uuid IS NULL OR account_id = $2)
       RETURNING account_id, scope_id
     )
     INSERT INTO scope_removals (account_id, scope_id, reason)
     SELECT account_id, scope_id, $3 FROM removed`,
    [scopeIds, accountId, reason],
  );
}

export async function setMembershipPaused(client, { scopeId, accountId, isPaused }) {
  await client.query(
    'UPDATE memberships SET is_paused = $3 WHERE scope_id = $1 AND account_id = $2',
    [scopeId, accountId, isPaused],
  );
}

/** Returns `{ accountId, email, role }` for the owner of a live scope, then for each guest. */
export async function listScopeMembers(client, scopeId) {
  const { rows } = await client.query(
    `SELECT accounts.id AS "accountId", accounts.email, members.role,
       accounts.display_name AS "displayName"
     FROM (
       SELECT owner_id AS account_id, 'owner' AS role, NULL AS joined_at
       FROM scopes WHERE id = $1 AND NOT is_deleted
       UNION ALL SELECT account_id, 'guest', joined_at FROM memberships WHERE scope_id = $1
     ) AS members
     JOIN accounts ON accounts.id = members.account_id
     ORDER BY members.joined_at NULLS FIRST`,
    [scopeId],
  );
  return rows;
}

/** Returns `{ listId, emails }` for the guests who left a live scope of `ownerId` unacknowledged. */
export async function listOwnerDepartures(client, ownerId) {
  const { rows } = await client.query(
    `SELECT scopes.id AS "listId", array_agg(accounts.email ORDER BY version) AS emails
     FROM scopes
     JOIN scope_removals ON scope_removals.scope_id = scopes.id
     JOIN accounts ON accounts.id = scope_removals.account_id
     WHERE owner_id = $1 AND NOT is_deleted AND reason = 'left' AND NOT is_acknowledged
     GROUP BY scopes.id ORDER BY max(version)`,
    [ownerId],
  );
  return rows;
}

export async function acknowledgeDepartures(client, scopeId) {
  await client.query(
    `UPDATE scope_removals SET is_acknowledged = true
     WHERE scope_id = $1 AND reason = 'left' AND NOT is_acknowledged`,
    [scopeId],
  );
}
