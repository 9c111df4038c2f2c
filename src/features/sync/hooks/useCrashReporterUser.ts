import { useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { useSessionStore } from '@/stores/sessionStore';

/** Tags crash reports with the signed-in user's id. */
export function useCrashReporterUser(): void {
  const { crashReporter } = useServices();
  const userId = useSessionStore((state) => state.user?.id ?? null);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);
}
