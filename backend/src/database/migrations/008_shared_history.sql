-- Up Migration

-- Set for shared history only: the version under which the record was first stored.
ALTER TABLE records ADD COLUMN first_version bigint;

-- A guest receives the shared history that was first stored after this version.
ALTER TABLE memberships ADD COLUMN joined_version bigint NOT NULL DEFAULT nextval('sync_versions');
