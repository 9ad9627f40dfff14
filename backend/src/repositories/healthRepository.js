/** True on a standby, and when `default_transaction_read_only` is set. */
export async function isDatabaseReadOnly(client) {
  const { rows } = await client.query(
    `SELECT current_setting('transaction_read_only')::boolean AS "isReadOnly"`,
  );
  return rows[0].isReadOnly;
}
