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

export async function findDisplayName(client, accountId) {
  const { rows } = await client.query('SELECT display_name FROM accounts WHERE id = $1', [
    accountId,
  ]);
  return rows[0]?.display_name ?? null;
}

export async function updateChosenName(client, { accountId, chosenName }) {
  await client.query('UPDATE accounts SET chosen_name = $2 WHERE id = $1', [accountId, chosenName]);
}
