import { RECORD_DEFINITIONS } from './definitions/index.js';

/** The timestamp of a value that nobody entered. Every edit supersedes it. */
export const DEFAULT_VALUE_TIMESTAMP = 0;

export function pickFields(record, fields) {
  const values = {};
  for (const field of fields) {
    values[field] = record[field];
  }
  return values;
}

/**
 * Returns `values` and `timestamps` with exactly the fields of `type`. A field that `values` lacks,
 * because its record predates the field or was pushed without it, has its default.
 */
export function applyFieldDefaults(type, { values, timestamps }) {
  const { fieldNames, defaultValues } = RECORD_DEFINITIONS[type];
  const result = { values: {}, timestamps: {} };
  for (const field of fieldNames) {
    const isAbsent = values[field] === undefined;
    const timestamp = isAbsent ? undefined : timestamps[field];
    result.values[field] = isAbsent ? defaultValues[field] : values[field];
    result.timestamps[field] = timestamp ?? DEFAULT_VALUE_TIMESTAMP;
  }
  return result;
}
