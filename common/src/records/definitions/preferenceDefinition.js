import { z } from 'zod';

import { defineRecord } from '../defineRecord.js';
import { storableTextSchema } from '../fieldSchemas.js';

const MAX_TEXT_LENGTH = 500;
const MAX_ARRAY_LENGTH = 1000;

const textSchema = storableTextSchema.max(MAX_TEXT_LENGTH);

// The schema is the same for every kind, so that an app stores the kinds that a newer one adds.
const valueSchema = z.union([textSchema, z.number(), z.array(textSchema).max(MAX_ARRAY_LENGTH)]);

/** One choice of the user, under the key `kind` and `subject`. Its `value` is null while unset. */
export const PREFERENCE_DEFINITION = defineRecord({
  table: 'preferences',
  hasDerivedId: true,
  fields: {
    kind: { schema: textSchema.min(1), group: 'key' },
    subject: { schema: textSchema, group: 'key' },
    value: { schema: valueSchema.nullable(), isReference: true },
  },
});
