-- Up Migration

CREATE TABLE invitations (
  code_hash text PRIMARY KEY,
  scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX invitations_scope_id_index ON invitations (scope_id);
