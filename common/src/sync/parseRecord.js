import { z } from 'zod';

import { RECORD_DEFINITIONS } from '../records/definitions/index.js';
import { itemNameSchema, recordIdSchema, timestampSchema } from '../records/fieldSchemas.js';
import { applyFieldDefaults, DEFAULT_VALUE_TIMESTAMP } from '../records/fieldValues.js';
import { RECORD_TYPES } from '../records/recordTypes.js';
import { createTombstone, getGroupTimestamp } from './mergeRecords.js';
import { getRecordIdentity, isPrivateRecord } from './protocol.js';

// PostgreSQL returns a UUID in lower case.
const uuidSchema = recordIdSchema.toLowerCase();

function createRecordSchema(type) {
  const definition = RECORD_DEFINITIONS[type];
  const extraShape = type === 'purchase' ? { normalizedName: itemNameSchema } : {};
  const valuesSchema = definition.valuesSchema.extend(extraShape).partial();
  const fields = Object.keys(valuesSchema.shape);
  const timestampShape = Object.fromEntries(fields.map((field) => [field, timestampSchema]));
  return z.object({
    type: z.literal(type),
    id: definition.idSchema === recordIdSchema ? uuidSchema : definition.idSchema,
    scopeId: z.string().nullish(),
    isShared: z.boolean().nullish(),
    deletedAt: timestampSchema.nullish(),
    values: valuesSchema.default({}),
    timestamps: z.object(timestampShape).partial().default({}),
  });
}

let recordSchema;

function getRecordSchema() {
  recordSchema ??= z.compile(z.discriminatedUnion('type', RECORD_TYPES.map(createRecordSchema)));
  return recordSchema;
}

/** The smallest valid purchase has a `normalizedName`, but neither a `name` nor an `itemId`. */
function applyPurchaseFallbacks({ id, values, timestamps }) {
  const defaultItemId = values.completedAt === undefined ? undefined : id;
  return {
    values: {
      ...values,
      name: values.name ?? values.normalizedName,
      itemId: values.itemId ?? defaultItemId,
    },
    timestamps: { ...timestamps, name: timestamps.name ?? timestamps.normalizedName },
  };
}

/** Returns the value of a field that was omitted from a pushed group, or undefined if it cannot be. */
function getOmittedValue({ fields, defaultValues }, field) {
  return fields[field].isRequiredInGroup ? undefined : defaultValues[field];
}

/**
 * Validates a pushed record. Returns it without unknown or derived fields, and with each field
 * group either absent or whole under one timestamp. Returns null if it is invalid.
 */
export function parseRecord(input, { privateScopeId }) {
  const { data } = getRecordSchema().safeParse(input);
  if (!data) {
    return null;
  }
  const { type, id, deletedAt = null } = data;
  const scopeId = isPrivateRecord(data) ? privateScopeId : uuidSchema.safeParse(data.scopeId).data;
  if (scopeId === undefined || (type === 'list' && scopeId !== id)) {
    return null;
  }
  const identity = getRecordIdentity({ type, id, scopeId, isShared: data.isShared });
  if (deletedAt !== null) {
    return createTombstone(identity, deletedAt);
  }

  const definition = RECORD_DEFINITIONS[type];
  const { values, timestamps } = type === 'purchase' ? applyPurchaseFallbacks(data) : data;
  const record = { ...identity, deletedAt, values: {}, timestamps: {} };
  for (const group of definition.groups) {
    if (group.every((field) => values[field] === undefined)) {
      continue;
    }
    const timestamp = Math.max(DEFAULT_VALUE_TIMESTAMP, getGroupTimestamp(timestamps, group));
    for (const field of group) {
      const value =
        values[field] === undefined ? getOmittedValue(definition, field) : values[field];
      if (value === undefined) {
        return null;
      }
      record.values[field] = value;
      record.timestamps[field] = timestamp;
    }
  }
  return record;
}

/**
 * Returns a parsed record that is not stored yet with the defaults of its absent fields, or null if
 * an absent field, such as a name, has no default.
 */
export function initializeRecord(record) {
  if (record.deletedAt !== null) {
    return record;
  }
  const { values, timestamps } = applyFieldDefaults(record.type, record);
  return Object.values(values).includes(undefined) ? null : { ...record, values, timestamps };
}
