import { create } from 'zustand';

import type { SessionUser } from './storedSession';

interface SessionState {
  /** Null for a guest, and after the token expires. */
  user: SessionUser | null;
  accessToken: string | null;
  /** The user whose token expired or was refused. Their projects stay usable. */
  expiredUser: SessionUser | null;
  hasSeenWelcome: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  user: null,
  accessToken: null,
  expiredUser: null,
  hasSeenWelcome: false,
}));

/** The id of the account whose projects are shown. */
export function selectOwnerId({ user, expiredUser }: SessionState): string | null {
  return (user ?? expiredUser)?.id ?? null;
}
