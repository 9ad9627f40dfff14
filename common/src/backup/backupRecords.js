import { z } from 'zod';

import { RECORD_DEFINITIONS } from '../records/definitions/index.js';
import { recordIdSchema, timestampSchema } from '../records/fieldSchemas.js';
import { applyFieldDefaults, DEFAULT_VALUE_TIMESTAMP } from '../records/fieldValues.js';
import { LIST_CONTENT_TYPES } from '../records/recordTypes.js';

function getListShape(type) {
  if (type === 'list') {
    return { isJoined: z.boolean() };
  }
  return LIST_CONTENT_TYPES.includes(type) ? { listId: recordIdSchema } : {};
}

/** Fields are added in whole groups, so a part of a group is damage and not an older format. */
function hasWholeGroups(record, groups) {
  return groups.every((group) => {
    const isAbsent = record[group[0]] === undefined;
    return group.every((field) => (record[field] === undefined) === isAbsent);
  });
}

/** Returns the schema of a record in the file, which may lack the groups that have defaults. */
export function createBackupRecordSchema(type) {
  const { valuesSchema, idSchema, defaultValues, groups } = RECORD_DEFINITIONS[type];
  const optionalMask = Object.fromEntries(Object.keys(defaultValues).map((field) => [field, true]));
  const multiFieldGroups = groups.filter((group) => group.length > 1);
  return valuesSchema
    .partial(optionalMask)
    .extend({
      id: idSchema,
      updatedAt: timestampSchema,
      timestamps: z.record(z.string(), timestampSchema),
      ...getListShape(type),
    })
    .refine((record) => hasWholeGroups(record, multiFieldGroups), {
      message: 'each field group must be whole or absent',
    });
}

/** In the file, `timestamps` has only the fields whose timestamp differs from `updatedAt`. */
export function compactTimestamps(type, record) {
  const entries = RECORD_DEFINITIONS[type].fieldNames
    .map((field) => [field, record.timestamps[field] ?? DEFAULT_VALUE_TIMESTAMP])
    .filter(([, timestamp]) => timestamp !== record.updatedAt);
  return { ...record, timestamps: Object.fromEntries(entries) };
}

/** Returns a record of the file with a value and a timestamp for every field. */
export function expandRecord(type, record) {
  const fileTimestamps = {};
  for (const field of RECORD_DEFINITIONS[type].fieldNames) {
    fileTimestamps[field] = record.timestamps[field] ?? record.updatedAt;
  }
  const { values, timestamps } = applyFieldDefaults(type, {
    values: record,
    timestamps: fileTimestamps,
  });
  return { ...record, ...values, timestamps };
}
