import {
  amountMinorSchema,
  categoryIdSchema,
  getDefaultPriceBasis,
  itemNameSchema,
  itemSourceSchema,
  normalizeName,
  normalizeUnit,
  noteSchema,
  priceBasisSchema,
  quantitySchema,
  unitSchema,
} from '@tallybag/common';
import { z } from 'zod';

const storedUnitSchema = unitSchema.transform((unit) => normalizeUnit(unit));
const storedNoteSchema = noteSchema.transform((note) => note || null);

export const itemChangesSchema = z.object({
  name: itemNameSchema.optional(),
  quantity: quantitySchema.optional(),
  unit: storedUnitSchema.nullish(),
  unitPriceMinor: amountMinorSchema.nullish(),
  priceBasis: priceBasisSchema.optional(),
  categoryId: categoryIdSchema.optional(),
  note: storedNoteSchema.nullish(),
});

const entrySchema = z.object({
  name: itemNameSchema,
  quantity: quantitySchema.nullish(),
  unit: storedUnitSchema.nullish(),
  unitPriceMinor: amountMinorSchema.nullish(),
  priceBasis: priceBasisSchema.nullish(),
  categoryId: categoryIdSchema.nullish(),
  isCategoryChosen: z.boolean().nullish(),
  note: storedNoteSchema.nullish(),
  source: itemSourceSchema.nullish(),
});

/** Validates the description of an item to add, and fills in its defaults. */
export function parseEntry(input) {
  const entry = entrySchema.parse(input);
  const unit = entry.unit ?? null;
  const unitPriceMinor = entry.unitPriceMinor ?? null;
  const enteredBasis = unitPriceMinor === null ? null : entry.priceBasis;
  return {
    name: entry.name,
    normalizedName: normalizeName(entry.name),
    quantity: entry.quantity ?? 1,
    unit,
    unitPriceMinor,
    priceBasis: enteredBasis ?? getDefaultPriceBasis(unit),
    categoryId: entry.categoryId ?? null,
    isCategoryChosen: entry.isCategoryChosen ?? false,
    note: entry.note ?? null,
    source: entry.source ?? 'manual',
  };
}
