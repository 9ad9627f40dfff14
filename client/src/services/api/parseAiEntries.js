import {
  CATEGORY_IDS,
  FALLBACK_CATEGORY_ID,
  getDefaultPriceBasis,
  itemEntrySchema,
  matchCategory,
  normalizeUnit,
} from '@tallybag/common';
import { z } from 'zod';

// Other fields, such as `isSkipped` and `recipeTitle`, pass through to Review.
const aiEntrySchema = itemEntrySchema
  .omit({ source: true })
  .extend({
    categoryId: z.unknown().optional(),
    confidence: z.number().min(0).max(1).nullish(),
  })
  .loose();

/** Recipes and transcripts are in lower case. A name with its own capitals, like "iPad", stays. */
function capitalizeName(name) {
  const isLowerCase = name === name.toLowerCase();
  return isLowerCase ? name.replace(/^[a-zà-ÿ]/, (letter) => letter.toUpperCase()) : name;
}

function applyDefaults(entry) {
  const unit = normalizeUnit(entry.unit ?? '');
  const hasCategory =
    CATEGORY_IDS.includes(entry.categoryId) && entry.categoryId !== FALLBACK_CATEGORY_ID;
  return {
    ...entry,
    name: capitalizeName(entry.name),
    quantity: entry.quantity ?? 1,
    unit,
    categoryId: hasCategory ? entry.categoryId : matchCategory(entry.name),
    note: entry.note || null,
    confidence: entry.confidence ?? 1,
    unitPriceMinor: entry.unitPriceMinor ?? null,
    priceBasis: entry.priceBasis ?? getDefaultPriceBasis(unit),
  };
}

/**
 * Returns the valid entries of an AI response with every field set. A missing value gets its
 * default, so only a wrong one drops an entry. Throws if `responseBody` is not an array.
 */
export function parseAiEntries(responseBody) {
  if (!Array.isArray(responseBody)) {
    throw new TypeError(`responseBody must be an array, received ${typeof responseBody}`);
  }
  return responseBody
    .map((entry) => aiEntrySchema.safeParse(entry))
    .filter(({ success }) => success)
    .map(({ data }) => applyDefaults(data));
}
