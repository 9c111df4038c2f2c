import { z } from 'zod';

import { createStorageKey } from '@/lib/storageKeys';

export const SESSION_KEY = createStorageKey('session');

const sessionUserSchema = z.object({ id: z.string(), email: z.string() });

/** The access token is not here: it is only in the token storage. */
export const storedSessionSchema = z.object({
  hasSeenWelcome: z.boolean(),
  /** The account whose projects are shown. It outlives an expired token. */
  user: sessionUserSchema.nullable(),
});

export type SessionUser = z.infer<typeof sessionUserSchema>;
export type StoredSession = z.infer<typeof storedSessionSchema>;
