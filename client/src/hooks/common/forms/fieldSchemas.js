import {
  amountMinorSchema,
  formatMoney,
  formatMoneyInput,
  formatQuantity,
  LIMITS,
  parseMoney,
  parseQuantity,
  quantitySchema,
} from '@tallybag/common';
import { z } from 'zod';

// These wrap the shared storage schemas with parsing of typed text and messages for users.
// Each takes a context of `{ t, locale, currency }`.

const EXAMPLE_AMOUNT_MINOR = 1250;

/** Applies `storageSchema` to the field's value and reports a failure as `getMessage(issue, value)`. */
function createSchemaWithMessages(storageSchema, getMessage) {
  return z.unknown().transform((value, context) => {
    const result = storageSchema.safeParse(value);
    if (result.success) {
      return result.data;
    }
    context.addIssue({ code: 'custom', message: getMessage(result.error.issues[0], value) });
    return z.NEVER;
  });
}

export function createTextSchema(storageSchema, { t }) {
  return createSchemaWithMessages(storageSchema, (issue, text) => {
    if (issue.code === 'too_small') {
      return t('common:validation.nameRequired');
    }
    if (issue.code === 'too_big') {
      return t('common:validation.tooLong', { limit: issue.maximum, length: text.trim().length });
    }
    return t('common:validation.unsupportedCharacter');
  });
}

/** Blank text is null. */
export function createOptionalTextSchema(storageSchema, context) {
  return z.preprocess(
    (text) => text.trim() || null,
    createTextSchema(storageSchema.nullable(), context),
  );
}

export function createQuantitySchema({ t, locale }) {
  return createSchemaWithMessages(quantitySchema, () =>
    t('common:validation.quantity', {
      min: formatQuantity(LIMITS.minQuantity, { locale }),
      max: LIMITS.maxQuantity.toLocaleString(locale),
    }),
  );
}

export function createQuantityTextSchema(context) {
  return z.preprocess((text) => parseQuantity(text, context), createQuantitySchema(context));
}

/** Accepts minor units, or null for no amount. */
export function createAmountSchema({ t, locale, currency }) {
  return createSchemaWithMessages(amountMinorSchema.nullable(), (issue) =>
    issue.code === 'too_big'
      ? t('common:validation.amountTooLarge', {
          max: formatMoney(LIMITS.amountMinor, { currency, locale }),
        })
      : t('common:validation.amount', {
          example: formatMoneyInput(EXAMPLE_AMOUNT_MINOR, { currency, locale }),
        }),
  );
}

/** Blank text is no amount; unreadable text is an error. */
export function createAmountTextSchema(context) {
  const parseAmount = (text) => (text.trim() ? (parseMoney(text, context) ?? NaN) : null);
  return z.preprocess(parseAmount, createAmountSchema(context));
}

export function formatAmountField(amountMinor, context) {
  return amountMinor === null ? '' : formatMoneyInput(amountMinor, context);
}

/**
 * Returns the entries of `values` that differ from `original`, so that other devices' edits
 * are preserved. If one of `dependentFields` differs, all of them are returned.
 */
export function pickChangedValues(values, original, dependentFields = []) {
  // The form copies a value that is an object.
  const isChanged = (field) => JSON.stringify(values[field]) !== JSON.stringify(original[field]);
  const changedFields = Object.keys(values).filter(isChanged);
  const fields = dependentFields.some(isChanged)
    ? [...changedFields, ...dependentFields]
    : changedFields;
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}
