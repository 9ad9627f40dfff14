/** An address has one code at a time: a new code replaces the previous one. */
export async function replaceSignInCode(client, { emailHash, codeHash, lifetimeSeconds }) {
  await client.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [emailHash, codeHash, lifetimeSeconds],
  );
}

/**
 * Counts one attempt and returns `{ codeHash, attemptCount }`, or null without an unexpired code.
 * The row stays locked until the transaction ends, which serializes concurrent attempts.
 */
export async function recordSignInAttempt(client, emailHash) {
  const { rows } = await client.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > now()
     RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [emailHash],
  );
  return rows[0] ?? null;
}

export async function deleteSignInCode(client, emailHash) {
  await client.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
}

export async function deleteExpiredSignInCodes(client) {
  await client.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
