import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
/** 66 bits: too many to guess, so attempts at a long code need no limit. */
export const LONG_SIGN_IN_CODE_LENGTH = 20;

const MAX_EMAIL_LENGTH = 254;

/** Outputs the trimmed, lower-case address, which is the identity of an account. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** Outputs the digits alone: a pasted code often contains spaces or hyphens. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d+$/, 'Expected digits only')
  .refine(
    (code) => code.length === SIGN_IN_CODE_LENGTH || code.length === LONG_SIGN_IN_CODE_LENGTH,
    `Expected ${SIGN_IN_CODE_LENGTH} or ${LONG_SIGN_IN_CODE_LENGTH} digits`,
  );

/** Returns the `digits` of a whole or partly typed long code in hyphenated groups of four. */
export function formatLongSignInCode(digits) {
  return digits.replace(/(\d{4})(?=\d)/g, '$1-');
}
