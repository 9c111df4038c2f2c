import { z } from 'zod';

const settingsSchema = z.object({
  apiUrl: z.url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https URL' }),
  bugsnagApiKey: z
    .string({ error: 'EXPO_PUBLIC_BUGSNAG_API_KEY must be 32 hexadecimal digits' })
    .regex(/^[\da-f]{32}$/i),
});

/** Reads the production settings, which the bundler inlines at build time. */
export function readSettings(): z.infer<typeof settingsSchema> {
  const { data, error } = settingsSchema.safeParse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  });
  if (error) {
    throw new Error(error.issues.map(({ message }) => message).join('; '));
  }
  return data;
}
