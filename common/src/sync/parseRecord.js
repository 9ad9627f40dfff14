import { z } from 'zod';

import { FALLBACK_CATEGORY_ID } from '../enums.js';
import { FIELD_GROUPS, RECORD_TYPES } from '../records/fieldGroups.js';
import {
  categoryIdSchema,
  itemNameSchema,
  recordIdSchema,
  timestampSchema,
} from '../records/fieldSchemas.js';
import { RECORD_VALUE_SCHEMAS } from '../records/valueSchemas.js';
import { createTombstone, getGroupTimestamp } from './mergeRecords.js';
import { isPrivateType } from './protocol.js';

/** The value of each field that a client may omit from a field group that it sends. */
const OMITTED_FIELD_VALUES = {
  list: { budgetMinor: null },
  item: {
    unit: null,
    unitPriceMinor: null,
    priceBasis: 'unit',
    priceUnit: null,
    priceCurrency: null,
    categoryLabel: null,
    categoryIcon: null,
  },
  purchase: {
    listType: 'shopping',
    unit: null,
    unitPriceMinor: null,
    priceBasis: 'unit',
    currency: 'USD',
  },
  category: {},
};

/** The value of each field whose whole group a client may omit from a new record. */
const INITIAL_FIELD_VALUES = {
  list: {
    ...OMITTED_FIELD_VALUES.list,
    type: 'shopping',
    currency: 'USD',
    sortOrder: 0,
    categoryOrder: null,
    createdAt: 0,
  },
  item: {
    ...OMITTED_FIELD_VALUES.item,
    quantity: 1,
    categoryId: FALLBACK_CATEGORY_ID,
    note: null,
    checkedAt: null,
    source: 'manual',
    createdAt: 0,
  },
  purchase: {
    ...OMITTED_FIELD_VALUES.purchase,
    quantity: 1,
    categoryId: FALLBACK_CATEGORY_ID,
    isReversed: false,
  },
  category: { createdAt: 0 },
};

function createRecordSchema(type) {
  const uuidSchema = recordIdSchema.toLowerCase();
  const extraShape = type === 'purchase' ? { normalizedName: itemNameSchema } : {};
  const valuesSchema = RECORD_VALUE_SCHEMAS[type].extend(extraShape).partial();
  const fields = Object.keys(valuesSchema.shape);
  const timestampShape = Object.fromEntries(fields.map((field) => [field, timestampSchema]));
  return z.object({
    type: z.literal(type),
    id: type === 'category' ? categoryIdSchema : uuidSchema,
    scopeId: isPrivateType(type) ? z.string().nullish() : uuidSchema,
    deletedAt: timestampSchema.nullish(),
    values: valuesSchema.default({}),
    timestamps: z.object(timestampShape).partial().default({}),
  });
}

let recordSchema;

function getRecordSchema() {
  recordSchema ??= z.discriminatedUnion('type', RECORD_TYPES.map(createRecordSchema));
  return recordSchema;
}

/** The smallest valid purchase has a `normalizedName`, but neither a `name` nor an `itemId`. */
function completePurchase({ id, values, timestamps }) {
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

/**
 * Validates a pushed record. Returns it without unknown or derived fields, and with each field
 * group either absent or complete under one timestamp. Returns null if it is invalid.
 */
export function parseRecord(input, { privateScopeId }) {
  const { data } = getRecordSchema().safeParse(input);
  if (!data || (data.type === 'list' && data.scopeId !== data.id)) {
    return null;
  }
  const { type, id, deletedAt = null } = data;
  const scopeId = isPrivateType(type) ? privateScopeId : data.scopeId;
  if (deletedAt !== null) {
    return createTombstone({ type, id, scopeId }, deletedAt);
  }

  const { values, timestamps } = type === 'purchase' ? completePurchase(data) : data;
  const record = { type, id, scopeId, deletedAt, values: {}, timestamps: {} };
  for (const group of FIELD_GROUPS[type]) {
    if (group.every((field) => values[field] === undefined)) {
      continue;
    }
    const timestamp = Math.max(0, getGroupTimestamp(timestamps, group));
    for (const field of group) {
      const value = values[field] === undefined ? OMITTED_FIELD_VALUES[type][field] : values[field];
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
 * Gives the absent fields of a parsed record their initial values, at a timestamp that any edit
 * supersedes. Returns null if an absent field, such as a name, has no initial value.
 */
export function completeNewRecord(record) {
  const initialValues = INITIAL_FIELD_VALUES[record.type];
  const absentFields = FIELD_GROUPS[record.type]
    .flat()
    .filter((field) => !(field in record.values));
  if (record.deletedAt !== null || absentFields.length === 0) {
    return record;
  }
  if (!absentFields.every((field) => field in initialValues)) {
    return null;
  }
  const initialTimestamps = Object.fromEntries(absentFields.map((field) => [field, 0]));
  return {
    ...record,
    values: { ...initialValues, ...record.values },
    timestamps: { ...initialTimestamps, ...record.timestamps },
  };
}
