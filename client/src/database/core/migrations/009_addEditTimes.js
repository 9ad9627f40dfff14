export const ADD_EDIT_TIMES_SQL = `
  -- editedAt is the timestamp of an item's first unsent edit, so its fields with that timestamp or a
  -- later one are the edited ones. It is null for any other change, such as a check.
  ALTER TABLE unsent_changes ADD COLUMN editedAt INTEGER;
  UPDATE unsent_changes SET editedAt = 0 WHERE isEdit;
  ALTER TABLE unsent_changes DROP COLUMN isEdit;

  ALTER TABLE removed_items ADD COLUMN editedAt INTEGER NOT NULL DEFAULT 0;
`;
