-- Up Migration

-- Pushes call the overload for several callers. The overload of lock_scopes for one caller stays,
-- since sharing and account deletion call it.
DROP FUNCTION lock_records(uuid, uuid[], uuid[], uuid[], text[], text[]);
