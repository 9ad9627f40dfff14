import { z } from 'zod';

import { ITEM_DEFINITION } from './definitions/itemDefinition.js';

const { name: nameSchema, ...detailSchemas } = ITEM_DEFINITION.inputSchema.shape;

/** The description of an item to add: its name, and any other field that the user sets. */
export const itemEntrySchema = z.object({
  name: nameSchema,
  ...Object.fromEntries(
    Object.entries(detailSchemas).map(([field, schema]) => [field, schema.nullish()]),
  ),
});
