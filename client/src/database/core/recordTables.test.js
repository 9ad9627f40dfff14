import { RECORD_TYPES } from '@tallybag/common';

import { createTestDatabase } from '../../../test/createTestDatabase.js';
import { getValueColumns, METADATA_COLUMNS, RECORD_TABLES } from './recordTables.js';

test.each(RECORD_TYPES)('the migrations give a %s the columns of its definition', async (type) => {
  const database = await createTestDatabase();

  const columns = await database.read((reader) =>
    reader.getAll('SELECT name FROM pragma_table_info(?) ORDER BY name', [RECORD_TABLES[type]]),
  );

  const expectedNames = [...getValueColumns(type), ...METADATA_COLUMNS].sort();
  expect(columns.map(({ name }) => name)).toEqual(expectedNames);
});
