import { z } from 'zod';

import { FIELD_GROUPS } from '../records/fieldGroups.js';
import { recordIdSchema, storableTextSchema, timestampSchema } from '../records/fieldSchemas.js';
import { RECORD_VALUE_SCHEMAS } from '../records/valueSchemas.js';
import { BackupError } from './BackupError.js';

export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;

const BACKUP_FORMAT = 'tallybag-backup';
const BACKUP_VERSION = 1;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

function hasUniqueIds(records) {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

function hasListOfEveryItem({ lists, items }) {
  const listIds = new Set(lists.map(({ id }) => id));
  return items.every(({ listId }) => listIds.has(listId));
}

function createRecordsSchema(type, extraShape = {}) {
  const timestampsShape = Object.fromEntries(
    FIELD_GROUPS[type].flat().map((field) => [field, timestampSchema.default(0)]),
  );
  const recordSchema = RECORD_VALUE_SCHEMAS[type].extend({
    id: recordIdSchema,
    timestamps: z.object(timestampsShape),
    ...extraShape,
  });
  return z.array(recordSchema).refine(hasUniqueIds, { message: `${type} ids must be unique` });
}

function createContentSchema() {
  return z
    .object({
      exportedAt: timestampSchema,
      // Record ids belong to the account that synchronized them, or to a joined list's owner.
      accountId: storableTextSchema.min(1).nullable(),
      lists: createRecordsSchema('list', { isJoined: z.boolean() }),
      items: createRecordsSchema('item', { listId: recordIdSchema }),
      purchases: createRecordsSchema('purchase'),
      categories: createRecordsSchema('category'),
    })
    .refine(hasListOfEveryItem, { message: 'the listId of every item must be in lists' });
}

/** Returns the text of a backup file. Properties that the format does not define are left out. */
export function serializeBackup(content) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...createContentSchema().parse(content),
  });
}

function parseJson(text) {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch (error) {
    const code = text.includes(BACKUP_FORMAT) ? 'damaged_backup' : 'foreign_backup';
    throw new BackupError(code, `backup text is not JSON: ${error.message}`);
  }
}

/** Returns the validated content of a backup file, or throws a `BackupError` with the cause. */
export function parseBackup(text) {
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
  const result = createContentSchema().safeParse(document);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new BackupError('damaged_backup', `backup is invalid at ${path.join('.')}: ${message}`);
  }
  return result.data;
}
