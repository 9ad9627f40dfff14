export const ADD_RETRACTED_CHECKS_SQL = `
  ALTER TABLE items ADD COLUMN retractedCheckedAt INTEGER;
  CREATE INDEX items_with_retracted_check ON items (id) WHERE checkedAt = retractedCheckedAt;`;
