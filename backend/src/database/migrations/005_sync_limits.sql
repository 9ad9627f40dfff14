-- Up Migration

-- Changes when the data may have lost commits: in another cluster, after a failover or a recovery
-- to a point in time, in another database, and when a restore creates the tables anew. The timeline
-- comes from the WAL file's name, because pg_control_checkpoint has it only after a checkpoint.
CREATE FUNCTION get_database_identity() RETURNS text
LANGUAGE sql
AS $$
  SELECT concat_ws(
    '/',
    (SELECT system_identifier FROM pg_control_system()),
    left(pg_walfile_name(pg_current_wal_lsn()), 8),
    (SELECT oid FROM pg_database WHERE datname = current_database()),
    'sync_epoch'::regclass::oid
  )
$$;

-- The identity of the database in which the epoch was issued.
ALTER TABLE sync_epoch ADD COLUMN database_identity text;

UPDATE sync_epoch SET database_identity = get_database_identity();

-- Issues a new epoch if the identity has changed. Of concurrent calls, only the first does.
CREATE FUNCTION rotate_outdated_epoch() RETURNS void
LANGUAGE plpgsql
AS $$
BEGIN
  -- A standby can neither write nor read its WAL position.
  IF current_setting('transaction_read_only')::boolean THEN
    RETURN;
  END IF;

  UPDATE sync_epoch SET epoch = gen_random_uuid(), database_identity = get_database_identity()
  WHERE database_identity IS DISTINCT FROM get_database_identity();
END $$;
