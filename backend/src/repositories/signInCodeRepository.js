/** A new code replaces the previous one that has the same `emailHash`. */
export async function replaceSignInCode(client, { emailHash, codeHash, lifetimeSeconds }) {
  await client.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [emailHash, codeHash, lifetimeSeconds],
  );
}

/** Counts one attempt and returns the count so far, or null without an unexpired code. */
export async function recordSignInAttempt(client, emailHash) {
  const { rows } = await client.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > now()
     RETURNING attempt_count AS "attemptCount"`,
    [emailHash],
  );
  return rows[0]?.attemptCount ?? null;
}

/** Deletes the rows of all `emailHashes` if one has an unexpired `codeHash`. Returns whether so. */
export async function redeemSignInCode(client, { emailHashes, codeHash }) {
  const { rows } = await client.query(
    `DELETE FROM sign_in_codes
     WHERE email_hash = ANY ($1) AND EXISTS (
       SELECT FROM sign_in_codes WHERE email_hash = ANY ($1) AND code_hash = $2 AND expires_at > now()
     )
     RETURNING code_hash AS "codeHash"`,
    [emailHashes, codeHash],
  );
  // A concurrent request may have deleted the matching row first.
  return rows.some((row) => row.codeHash === codeHash);
}

export async function deleteSignInCodes(client, emailHashes) {
  await client.query('DELETE FROM sign_in_codes WHERE email_hash = ANY ($1)', [emailHashes]);
}

export async function deleteExpiredSignInCodes(client) {
  await client.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
