import { defineRecord } from '../defineRecord.js';
import {
  categoryIconSchema,
  categoryIdSchema,
  categoryLabelSchema,
  timestampSchema,
} from '../fieldSchemas.js';

export const CATEGORY_DEFINITION = defineRecord({
  table: 'categories',
  idSchema: categoryIdSchema,
  fields: {
    label: { schema: categoryLabelSchema },
    icon: { schema: categoryIconSchema },
    createdAt: { schema: timestampSchema, defaultValue: 0, isInternal: true },
  },
});
