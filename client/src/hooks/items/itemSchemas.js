import {
  itemNameSchema,
  normalizeUnit,
  noteSchema,
  priceBasisSchema,
  unitSchema,
} from '@tallybag/common';
import { z } from 'zod';
import {
  createAmountField,
  createAmountValue,
  createQuantityField,
  createQuantityValue,
  createTextField,
} from '../common/forms/fieldSchemas.js';

/** Validates an entry that has already been parsed from quick-add text. */
export function createEntrySchema(context) {
  return z.object({
    name: createTextField(itemNameSchema, context),
    quantity: createQuantityValue(context).optional(),
    unit: createTextField(unitSchema.nullable(), context).optional(),
    unitPriceMinor: createAmountValue(context).optional(),
  });
}

/** Converts the item editor's text fields to an item's values. */
export function createItemFormSchema(context) {
  return z.object({
    name: createTextField(itemNameSchema, context),
    quantity: createQuantityField(context),
    unit: createTextField(unitSchema, context).transform(normalizeUnit),
    unitPriceMinor: createAmountField(context),
    priceBasis: priceBasisSchema,
    categoryId: z.string(),
    note: createTextField(noteSchema, context).transform((note) => note || null),
  });
}
