import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/platform/ServicesContext';

import { CrashFallback } from './CrashFallback';

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();

  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => crashReporter.reportError(error as Error)}
    >
      {children}
    </ErrorBoundary>
  );
}
