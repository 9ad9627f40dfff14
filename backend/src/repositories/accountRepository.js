/** Returns the id of the account with `email`, creating the account if there is none. */
export async function upsertAccount(client, email) {
  const { rows } = await client.query(
    `INSERT INTO accounts (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email],
  );
  return rows[0].id;
}

/** Every table that refers to an account cascades from this deletion. */
export async function deleteAccountRow(client, accountId) {
  await client.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}

export async function hasAccountRow(client, accountId) {
  const { rowCount } = await client.query('SELECT FROM accounts WHERE id = $1', [accountId]);
  return rowCount > 0;
}
