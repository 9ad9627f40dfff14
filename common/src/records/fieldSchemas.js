import { z } from 'zod';

import { ITEM_SOURCES, LIST_TYPES, PRICE_BASES, REPEAT_UNITS } from '../enums.js';
import { LIMITS } from '../limits.js';
import { normalizeName, normalizeWhitespace } from '../normalizeName.js';

const MAX_CATEGORY_ID_LENGTH = 64;
const MAX_CATEGORY_ICON_LENGTH = 32;
const MAX_CATEGORY_ORDER_LENGTH = 1000;
const MIN_DUE_DATE = '1970-01-01';
const MAX_DATE_MS = 8_640_000_000_000_000;

// With the `u` flag a surrogate pair is one code point, so this range matches lone surrogates only.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** A string that SQLite and PostgreSQL both store unchanged. */
export const storableTextSchema = z
  .string()
  .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), {
    message: 'text must not contain NUL or a lone surrogate',
  });

const singleLineSchema = storableTextSchema.overwrite(normalizeWhitespace);

function hasSupportedDecimals(quantity) {
  return Number(quantity.toFixed(LIMITS.quantityDecimals)) === quantity;
}

export const listNameSchema = singleLineSchema.min(1).max(LIMITS.listNameLength);

export const itemNameSchema = singleLineSchema.min(1).max(LIMITS.itemNameLength);

export const storeNameSchema = singleLineSchema.min(1).max(LIMITS.storeNameLength);

/** Accepts the empty string, which the repositories store as null. */
export const unitSchema = singleLineSchema.max(LIMITS.unitLength);

/** Accepts the empty string, which the repositories store as null. Line breaks are kept. */
export const noteSchema = storableTextSchema.trim().max(LIMITS.noteLength);

export const quantitySchema = z
  .number()
  .min(LIMITS.minQuantity)
  .max(LIMITS.maxQuantity)
  .refine(hasSupportedDecimals, {
    message: `quantity must have at most ${LIMITS.quantityDecimals} decimals`,
  });

export const amountMinorSchema = z.int().min(0).max(LIMITS.amountMinor);

/** Checks the format only, so that a list outlives the withdrawal of its currency from ISO 4217. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const categoryIdSchema = storableTextSchema.min(1).max(MAX_CATEGORY_ID_LENGTH);

export const categoryLabelSchema = singleLineSchema.min(1).max(LIMITS.categoryLabelLength);

export const categoryIconSchema = storableTextSchema.trim().min(1).max(MAX_CATEGORY_ICON_LENGTH);

export const categoryOrderSchema = z.array(categoryIdSchema).max(MAX_CATEGORY_ORDER_LENGTH);

export const sectionSchema = singleLineSchema.min(1).max(LIMITS.sectionLength);

export const sectionOrderSchema = z.array(sectionSchema).max(LIMITS.sectionCount);

export const nightCountSchema = z.int().min(1).max(LIMITS.nightCount);

export const listTypeSchema = z.enum(LIST_TYPES);

export const itemSourceSchema = z.enum(ITEM_SOURCES);

export const priceBasisSchema = z.enum(PRICE_BASES);

/** A local calendar date, YYYY-MM-DD. */
export const dueDateSchema = z.iso.date().refine((date) => date >= MIN_DUE_DATE, {
  message: `dueDate must not be before ${MIN_DUE_DATE}`,
});

/** A local time of day, HH:mm. */
export const dueTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const repeatSchema = z.object({
  unit: z.enum(REPEAT_UNITS),
  interval: z.int().min(1).max(LIMITS.repeatInterval),
});

export const dayOfMonthSchema = z.int().min(1).max(31);

export const positionSchema = z.int().nonnegative();

export const recordIdSchema = z.guid();

/** Epoch milliseconds within the range of `Date`. */
export const timestampSchema = z.int().min(0).max(MAX_DATE_MS);

export const checkCountSchema = z.int().nonnegative();
/** As long as the longest email address, from which it can be derived. */
export const displayNameSchema = z.string().min(1).max(254);

/** A display name that the user types. One of invisible characters counts as empty. */
export const chosenNameSchema = singleLineSchema
  .overwrite((name) => (normalizeName(name) === '' ? '' : name))
  .min(1)
  .max(LIMITS.displayNameLength);
