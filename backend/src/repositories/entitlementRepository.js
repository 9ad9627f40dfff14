export async function findEntitlement(client, accountId) {
  const { rows } = await client.query(
    `SELECT product_id, expires_at, will_renew, expires_at > now() AS is_pro
     FROM entitlements WHERE account_id = $1`,
    [accountId],
  );
  if (rows.length === 0) {
    return null;
  }
  const [row] = rows;
  return {
    isPro: row.is_pro,
    productId: row.product_id,
    expiresAt: row.expires_at.getTime(),
    willRenew: row.will_renew,
  };
}

/**
 * Stores the event's state unless the account is unknown or the stored event is at least as recent.
 * Returns whether it was stored.
 */
export async function upsertEntitlement(client, event) {
  const { accountId, productId, expiresAt, willRenew, occurredAt } = event;
  const { rowCount } = await client.query(
    `INSERT INTO entitlements (account_id, product_id, expires_at, will_renew, occurred_at)
     SELECT id, $2, $3, $4, $5 FROM accounts WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (account_id) DO UPDATE
     SET product_id = excluded.product_id, expires_at = excluded.expires_at,
         will_renew = excluded.will_renew, occurred_at = excluded.occurred_at
     WHERE entitlements.occurred_at < excluded.occurred_at`,
    [accountId, productId, new Date(expiresAt), willRenew, new Date(occurredAt)],
  );
  return rowCount > 0;
}
