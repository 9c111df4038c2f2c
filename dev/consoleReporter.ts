import type { CrashReporter } from '@/platform/services';

let currentUserId: string | null = null;

export const consoleReporter: CrashReporter = {
  reportError: (error) => console.info(`Crash report (userId=${currentUserId}):`, error),
  setUserId: (userId) => {
    currentUserId = userId;
  },
};
