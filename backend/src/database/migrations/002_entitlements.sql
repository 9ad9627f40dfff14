-- Up Migration

-- The state from the latest billing event. An account is Pro while expires_at is in the future.
CREATE TABLE entitlements (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  product_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  will_renew boolean NOT NULL,
  occurred_at timestamptz NOT NULL
);
