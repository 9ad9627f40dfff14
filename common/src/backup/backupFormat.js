import { z } from 'zod';

import { FIELD_GROUPS } from '../records/fieldGroups.js';
import { recordIdSchema, storableTextSchema, timestampSchema } from '../records/fieldSchemas.js';
import { RECORD_VALUE_SCHEMAS } from '../records/valueSchemas.js';
import { BackupError } from './BackupError.js';
import { flatMapBatches } from './batches.js';

export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;

const BACKUP_FORMAT = 'tallybag-backup';
const BACKUP_VERSION = 1;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

const COLLECTION_TYPES = {
  lists: 'list',
  items: 'item',
  purchases: 'purchase',
  categories: 'category',
};

const EXTRA_SHAPES = { list: { isJoined: z.boolean() }, item: { listId: recordIdSchema } };

const headerSchema = z.object({
  exportedAt: timestampSchema,
  // Record ids belong to the account that synchronized them, or to a joined list's owner.
  accountId: storableTextSchema.min(1).nullable(),
});

/** In the file, `timestamps` has only the fields whose timestamp differs from `updatedAt`. */
function createRecordSchema(type) {
  return RECORD_VALUE_SCHEMAS[type].extend({
    id: recordIdSchema,
    updatedAt: timestampSchema,
    timestamps: z.record(z.string(), timestampSchema),
    ...EXTRA_SHAPES[type],
  });
}

function compactTimestamps(fields, record) {
  const entries = fields
    .map((field) => [field, record.timestamps[field] ?? 0])
    .filter(([, timestamp]) => timestamp !== record.updatedAt);
  return { ...record, timestamps: Object.fromEntries(entries) };
}

function expandTimestamps(fields, record) {
  const entries = fields.map((field) => [field, record.timestamps[field] ?? record.updatedAt]);
  return { ...record, timestamps: Object.fromEntries(entries) };
}

/** Returns the text of a backup file. Properties that the format does not define are left out. */
export async function serializeBackup(content) {
  const document = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...headerSchema.parse(content),
  };
  for (const [collection, type] of Object.entries(COLLECTION_TYPES)) {
    const recordSchema = createRecordSchema(type);
    const fields = FIELD_GROUPS[type].flat();
    document[collection] = await flatMapBatches(content[collection], (records) =>
      records.map((record) => recordSchema.parse(compactTimestamps(fields, record))),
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
  const recordSchema = createRecordSchema(type);
  const fields = FIELD_GROUPS[type].flat();
  const records = await flatMapBatches(values, (batch) =>
    batch.map((value) => expandTimestamps(fields, parseValue(recordSchema, value, type))),
  );
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new BackupError('damaged_backup', `${type} ids must be unique`);
  }
  return records;
}

/** Returns the validated content of a backup file, or rejects with a `BackupError`. */
export async function parseBackup(text) {
  const document = parseDocument(text);
  const content = parseValue(headerSchema, document, 'header');
  for (const [collection, type] of Object.entries(COLLECTION_TYPES)) {
    content[collection] = await parseRecords(type, document[collection]);
  }
  const listIds = new Set(content.lists.map(({ id }) => id));
  if (content.items.some(({ listId }) => !listIds.has(listId))) {
    throw new BackupError('damaged_backup', 'the listId of every item must be in lists');
  }
  return content;
}
