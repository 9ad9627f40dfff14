import { z } from 'zod';

import { RECORD_DEFINITIONS } from '../records/definitions/index.js';
import { storableTextSchema, timestampSchema } from '../records/fieldSchemas.js';
import { LIST_CONTENT_TYPES, RECORD_TYPES } from '../records/recordTypes.js';
import { BackupError } from './BackupError.js';
import { createBackupRecordSchema, compactTimestamps, expandRecord } from './backupRecords.js';
import { flatMapBatches } from './batches.js';

export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;

const BACKUP_FORMAT = 'tallybag-backup';
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

const VERSION_1_FIELD_COUNT = 36;
const FIELD_COUNT = RECORD_TYPES.flatMap((type) => RECORD_DEFINITIONS[type].fieldNames).length;

/** Rises with each new field, so that an older app rejects a backup instead of dropping that field. */
export const BACKUP_VERSION = 1 + FIELD_COUNT - VERSION_1_FIELD_COUNT;

const headerSchema = z.object({
  exportedAt: timestampSchema,
  // Record ids belong to the account that synchronized them, or to a joined list's owner.
  accountId: storableTextSchema.min(1).nullable(),
  // Only in the backend's export: the epoch under which it stores these records.
  syncEpoch: z.guid().optional(),
});

/** Returns the fields of a backup file that precede its collections. */
export function createBackupHeader(content) {
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...headerSchema.parse(content) };
}

/** Returns a function that converts a record of `type` to its form in a backup file. */
export function createBackupRecordConverter(type) {
  const recordSchema = createBackupRecordSchema(type);
  return (record) => recordSchema.parse(compactTimestamps(type, record));
}

/** Returns the text of a backup file. Properties that the format does not define are left out. */
export async function serializeBackup(content) {
  const document = createBackupHeader(content);
  for (const type of RECORD_TYPES) {
    const { table } = RECORD_DEFINITIONS[type];
    const convertRecord = createBackupRecordConverter(type);
    document[table] = await flatMapBatches(content[table] ?? [], (records) =>
      records.map(convertRecord),
    );
  }
  return JSON.stringify(document);
}

function parseJson(text) {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch (error) {
    const code = text.includes(BACKUP_FORMAT) ? 'damaged_backup' : 'foreign_backup';
    throw new BackupError(code, `backup text is not JSON: ${error.message}`);
  }
}

/** Returns the JSON document of a backup whose format and version this app reads. */
function parseDocument(text) {
  if (text.length > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'backup_too_large',
      `backup length must be at most ${MAX_BACKUP_BYTES}, received ${text.length}`,
    );
  }
  const document = parseJson(text);
  if (document?.format !== BACKUP_FORMAT) {
    throw new BackupError('foreign_backup', `backup format must be "${BACKUP_FORMAT}"`);
  }
  if (!Number.isInteger(document.version) || document.version < 1) {
    throw new BackupError('damaged_backup', 'backup version must be a positive integer');
  }
  if (document.version > BACKUP_VERSION) {
    throw new BackupError(
      'newer_backup',
      `backup version must be at most ${BACKUP_VERSION}, received ${document.version}`,
    );
  }
  return document;
}

function parseValue(schema, value, label) {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    const location = [label, ...path].join('.');
    throw new BackupError('damaged_backup', `backup is invalid at ${location}: ${message}`);
  }
  return result.data;
}

async function parseRecords(type, values) {
  if (!Array.isArray(values)) {
    throw new BackupError('damaged_backup', `${type} records must be an array`);
  }
  const recordSchema = createBackupRecordSchema(type);
  const records = await flatMapBatches(values, (batch) =>
    batch.map((value) => expandRecord(type, parseValue(recordSchema, value, type))),
  );
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new BackupError('damaged_backup', `${type} ids must be unique`);
  }
  return records;
}

function assertListsExist(content) {
  const listIds = new Set(content.lists.map(({ id }) => id));
  for (const type of LIST_CONTENT_TYPES) {
    if (content[RECORD_DEFINITIONS[type].table].some(({ listId }) => !listIds.has(listId))) {
      throw new BackupError('damaged_backup', `the listId of every ${type} must be in lists`);
    }
  }
}

/**
 * Returns the validated content of a backup file, or rejects with a `BackupError`. Fields that are
 * newer than the file have their defaults, and newer collections are empty.
 */
export async function parseBackup(text) {
  const document = parseDocument(text);
  const content = parseValue(headerSchema, document, 'header');
  for (const type of RECORD_TYPES) {
    const { table } = RECORD_DEFINITIONS[type];
    const isNewerType = document[table] === undefined && document.version < BACKUP_VERSION;
    content[table] = isNewerType ? [] : await parseRecords(type, document[table]);
  }
  assertListsExist(content);
  return content;
}
