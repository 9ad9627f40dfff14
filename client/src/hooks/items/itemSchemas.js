import {
  dueDateSchema,
  dueTimeSchema,
  itemNameSchema,
  normalizeUnit,
  noteSchema,
  priceBasisSchema,
  repeatSchema,
  sectionSchema,
  storeNameSchema,
  unitSchema,
} from '@tallybag/common';
import { z } from 'zod';
import {
  createAmountSchema,
  createAmountTextSchema,
  createOptionalTextSchema,
  createQuantitySchema,
  createQuantityTextSchema,
  createTextSchema,
} from '../common/forms/fieldSchemas.js';

/** Validates an entry that has already been parsed from quick-add text. */
export function createEntrySchema(context) {
  return z.object({
    name: createTextSchema(itemNameSchema, context),
    quantity: createQuantitySchema(context).optional(),
    unit: createTextSchema(unitSchema.nullable(), context).optional(),
    unitPriceMinor: createAmountSchema(context).optional(),
  });
}

/** Converts the item editor's text fields to an item's values. */
export function createItemFormSchema(context) {
  return z.object({
    name: createTextSchema(itemNameSchema, context),
    quantity: createQuantityTextSchema(context),
    unit: createTextSchema(unitSchema, context).transform(normalizeUnit),
    unitPriceMinor: createAmountTextSchema(context),
    priceBasis: priceBasisSchema,
    categoryId: z.string(),
    section: createOptionalTextSchema(sectionSchema, context),
    store: createOptionalTextSchema(storeNameSchema, context),
    note: createTextSchema(noteSchema, context).transform((note) => note || null),
    dueDate: dueDateSchema.nullable(),
    dueTime: dueTimeSchema.nullable(),
    repeat: repeatSchema.nullable(),
    assigneeId: z.string().nullable(),
  });
}
