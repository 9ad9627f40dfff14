import {
  getDefaultPriceBasis,
  itemEntrySchema,
  getProductKey,
  getStoreKey,
  normalizeUnit,
  noteSchema,
  RECORD_DEFINITIONS,
  storeNameSchema,
  unitSchema,
} from '@tallybag/common/core';
import { z } from 'zod';

const NORMALIZING_SHAPE = {
  unit: unitSchema.transform((unit) => normalizeUnit(unit)).nullish(),
  note: noteSchema.transform((note) => note || null).nullish(),
  store: z
    .string()
    .transform((store) => (getStoreKey(store) ? store : null))
    .pipe(storeNameSchema.nullable())
    .nullish(),
};

export const itemChangesSchema = RECORD_DEFINITIONS.item.inputSchema
  .omit({ source: true })
  .partial()
  .extend(NORMALIZING_SHAPE);

const entrySchema = itemEntrySchema.extend({
  ...NORMALIZING_SHAPE,
  isCategoryChosen: z.boolean().nullish(),
  hasAmount: z.boolean().nullish(),
});

function omitNullishValues(object) {
  const entries = Object.entries(object);
  return Object.fromEntries(entries.filter(([, value]) => value !== null && value !== undefined));
}

/**
 * Validates the description of an item to add. The result always has an amount, a price, a category
 * and a source. It has another field, such as `note`, only if `input` gives it a value.
 * `hasAmount` is false if the quantity is only the default of 1.
 */
export function parseEntry(input) {
  const entry = omitNullishValues(entrySchema.parse(input));
  const { quantity = 1, unit = null, unitPriceMinor = null } = entry;
  const isQuantityGiven = entry.hasAmount ?? entry.quantity !== undefined;
  const enteredBasis = unitPriceMinor === null ? null : entry.priceBasis;
  return {
    categoryId: null,
    isCategoryChosen: false,
    source: 'manual',
    ...entry,
    normalizedName: getProductKey(entry.name),
    hasAmount: isQuantityGiven || quantity !== 1 || unit !== null,
    quantity,
    unit,
    unitPriceMinor,
    priceBasis: enteredBasis ?? getDefaultPriceBasis(unit),
  };
}
