import { z } from 'zod';

import { defineRecord } from '../defineRecord.js';
import {
  amountMinorSchema,
  categoryIconSchema,
  categoryOrderSchema,
  currencySchema,
  listNameSchema,
  listTypeSchema,
  nightCountSchema,
  sectionOrderSchema,
  timestampSchema,
} from '../fieldSchemas.js';

export const LIST_DEFINITION = defineRecord({
  table: 'lists',
  scopeField: 'id',
  // `sortOrder` is the position on the owner's Home, and `homePosition` the one on a guest's.
  localDefaults: { role: 'owner', homePosition: null },
  fields: {
    name: { schema: listNameSchema },
    type: { schema: listTypeSchema, defaultValue: 'shopping' },
    emoji: { schema: categoryIconSchema.nullable() },
    budgetMinor: { schema: amountMinorSchema.nullable(), group: 'budget' },
    currency: {
      schema: currencySchema,
      group: 'budget',
      defaultValue: 'USD',
      isRequiredInGroup: true,
    },
    sortOrder: { schema: z.int(), defaultValue: 0, isInternal: true, isOwnerOnly: true },
    categoryOrder: { schema: categoryOrderSchema.nullable(), isReference: true },
    // Names the sections that have a position, which includes those without items.
    sectionOrder: { schema: sectionOrderSchema.nullable() },
    // The length of the trip that a travel list's quantities are for.
    nightCount: { schema: nightCountSchema.nullable() },
    createdAt: { schema: timestampSchema, defaultValue: 0, isInternal: true },
  },
});
