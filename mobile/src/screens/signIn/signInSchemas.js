import * as z from 'zod';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
    .pipe(z.email(EMAIL_MESSAGE)),
});

/** Reads "123456", "123 456" and "123-456" as the same code. */
export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\D/g, ''))
    .length(6, 'Enter the six digits from the email.'),
});
