export const ADD_DUE_DATES_SQL = `
  ALTER TABLE items ADD COLUMN dueDate TEXT;
  ALTER TABLE items ADD COLUMN dueTime TEXT;
  ALTER TABLE items ADD COLUMN repeat TEXT;
  ALTER TABLE items ADD COLUMN repeatDay INTEGER;
  ALTER TABLE items ADD COLUMN assigneeId TEXT;
  ALTER TABLE items ADD COLUMN position INTEGER;
  CREATE INDEX items_by_due_date ON items (dueDate) WHERE dueDate IS NOT NULL;`;
