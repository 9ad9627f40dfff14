export const ADD_SECTIONS_SQL = `
  ALTER TABLE items ADD COLUMN section TEXT;
  ALTER TABLE lists ADD COLUMN sectionOrder TEXT;
  ALTER TABLE lists ADD COLUMN nightCount INTEGER;`;
