-- Up Migration

-- Set when a push stored the record exactly as it was sent. The pulls of that writer omit the record
-- while version equals writer_version, so whatever gives it a new version also ends the omission.
ALTER TABLE records ADD COLUMN writer_id uuid, ADD COLUMN writer_version bigint;

-- A guest's pull reads one list in version order, without the owner's other records.
CREATE INDEX records_scope_id_version_index ON records (scope_id, version);
