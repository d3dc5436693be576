// The rules of the sign-in fields, which the form and the server share.
import * as z from 'zod';

const MAX_EMAIL_LENGTH = 254;

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** Reads "123456", "123 456" and "123-456" as the same code. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));
