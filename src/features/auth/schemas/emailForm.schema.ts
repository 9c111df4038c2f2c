import { z } from 'zod';

/** RFC 5321, section 4.5.3.1. */
const MAX_EMAIL_LENGTH = 254;
const FORMAT_MESSAGE = 'Enter an email address like name@example.com';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address')
    .max(MAX_EMAIL_LENGTH, `Use no more than ${MAX_EMAIL_LENGTH} characters`)
    .pipe(z.email(FORMAT_MESSAGE)),
});
