import { hide } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/shared/components/ErrorState';
import { Screen } from '@/shared/components/Screen';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  useEffect(() => {
    hide();
  }, []);

  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your saved builds are still on this phone. Try again, and if it keeps happening, close and reopen Vanloom."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
