import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

/** Outputs the trimmed, lower-case address, which is the identity of an account. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** Outputs the digits alone: a pasted code often contains spaces or a hyphen. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/, 'Expected digits only');
