import { createTestDatabase } from '../../../test/createTestDatabase.js';
import { listTombstones } from '../../../test/databaseFixtures.js';
import { countRecords } from '../backup/countRecords.js';
import { exportBackup } from '../backup/exportBackup.js';
import { restoreBackup } from '../backup/restoreBackup.js';
import { readPreference, readPreferences, writePreference } from './preferences.js';
import { undoAction, writeUndoable } from './undo.js';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function chooseCategory(subject, value) {
  return writeUndoable(database, (transaction) =>
    writePreference(transaction, 'category', subject, value),
  );
}

function getCategory(subject, source = database) {
  return source.read((reader) => readPreference(reader, 'category', subject));
}

test('a preference that was never set is null', async () => {
  expect(await getCategory('tofu')).toBeNull();
});

test('a key holds the last value written', async () => {
  await chooseCategory('tofu', 'deli');
  await chooseCategory('tofu', 'dairy');

  expect(await getCategory('tofu')).toBe('dairy');
});

test('readPreferences leaves out unset values and other kinds', async () => {
  await chooseCategory('tofu', 'deli');
  await chooseCategory('honey', 'pantry');
  await chooseCategory('honey', null);
  await database.write((transaction) => writePreference(transaction, 'restockDismissal', 'tea', 5));

  const values = await database.read((reader) => readPreferences(reader, 'category'));

  expect([...values]).toEqual([['tofu', 'deli']]);
});

test('a value that does not fit its kind is rejected', async () => {
  await expect(chooseCategory('tofu', 5)).rejects.toThrow();
});

test('Undo of the first write unsets the value without a tombstone', async () => {
  const { undoToken } = await chooseCategory('tofu', 'deli');

  await undoAction(database, undoToken);

  expect(await getCategory('tofu')).toBeNull();
  expect(await listTombstones(database)).toEqual([]);
});

test('a backup holds preferences', async () => {
  await chooseCategory('tofu', 'deli');
  const otherDatabase = await createTestDatabase();

  await restoreBackup(otherDatabase, await exportBackup(database));

  expect(await getCategory('tofu', otherDatabase)).toBe('deli');
});

test('an unset preference is not counted', async () => {
  await chooseCategory('tofu', 'deli');
  await chooseCategory('miso', null);

  expect(await countRecords(database)).toMatchObject({ preferenceCount: 1 });
});
