import {
  LIMITS,
  nightCountSchema,
  parseQuantity,
  parseTravelers,
  sectionSchema,
} from '@tallybag/common';
import { z } from 'zod';

/** Returns the number of nights in `text`, or null if it is not a valid one. */
export function parseNightCount(text, { locale }) {
  return nightCountSchema.safeParse(parseQuantity(text, { locale })).data ?? null;
}

export function createNightCountTextSchema({ t, locale }) {
  return z.preprocess(
    (text) => parseNightCount(text, { locale }),
    z.number(t('templates:nights.invalid', { limit: LIMITS.nightCount })),
  );
}

export function createTravelersTextSchema({ t }) {
  const isValidName = (name) => sectionSchema.safeParse(name).success;
  return z
    .string()
    .transform(parseTravelers)
    .refine(
      (names) => names.length <= LIMITS.travelerCount,
      t('templates:travelers.tooMany', { limit: LIMITS.travelerCount }),
    )
    .refine(
      (names) => names.every(isValidName),
      t('templates:travelers.tooLong', { limit: LIMITS.sectionLength }),
    );
}
