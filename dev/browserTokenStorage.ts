import type { TokenStorage } from '@/platform/services';

export const BROWSER_TOKEN_KEY = 'vanloom.dev.accessToken';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(BROWSER_TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(BROWSER_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(BROWSER_TOKEN_KEY),
};
