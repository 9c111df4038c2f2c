import { z } from 'zod';

const settingsSchema = z.object({
  apiUrl: z.url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https URL' }),
  bugsnagApiKey: z.string({ error: 'EXPO_PUBLIC_BUGSNAG_API_KEY must be set' }).min(1),
});

/** Reads the production settings, which the bundler inlines at build time. */
export function readSettings(): z.infer<typeof settingsSchema> {
  return settingsSchema.parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  });
}
