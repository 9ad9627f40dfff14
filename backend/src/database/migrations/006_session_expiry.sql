-- Up Migration

-- Existing sessions get the default, so their 180 days start at this migration.
ALTER TABLE sessions ADD COLUMN expires_at timestamptz NOT NULL DEFAULT now() + interval '180 days';

CREATE INDEX sessions_expires_at_index ON sessions (expires_at);
CREATE INDEX invitations_expires_at_index ON invitations (expires_at);

-- Returns the account id of an unexpired session, or null, and extends the session. The row is
-- written at most once a day, so that other requests only read.
CREATE FUNCTION use_session(session_token_hash text) RETURNS uuid LANGUAGE plpgsql AS $$
DECLARE
  session_row sessions;
BEGIN
  SELECT * INTO session_row FROM sessions
  WHERE token_hash = session_token_hash AND expires_at > now();

  IF session_row.expires_at < now() + interval '179 days'
    AND NOT current_setting('transaction_read_only')::boolean
  THEN
    UPDATE sessions SET expires_at = DEFAULT WHERE token_hash = session_token_hash;
  END IF;
  RETURN session_row.account_id;
END
$$;
