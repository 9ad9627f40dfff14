/**
 * Issues a new sync epoch if the database was restored or has failed over since the last one. Does
 * nothing before the migration that creates the SQL function.
 */
export async function rotateOutdatedEpoch(client) {
  await client.query(`
    DO $$ BEGIN
      IF to_regproc('rotate_outdated_epoch') IS NOT NULL THEN
        PERFORM rotate_outdated_epoch();
      END IF;
    END $$`);
}
