import type { ReactElement } from 'react';

import { ApiError } from '@/lib/apiError';
import { CardSkeletons } from '@/shared/components/CardSkeletons';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

interface OrderQueryStatusProps {
  /** Completes "Loading …", such as "your orders". */
  subject: string;
  error: Error | null;
  onRetry: () => void;
}

/** The offline, error or loading state of an order query that has no data. */
export function OrderQueryStatus({ subject, error, onRetry }: OrderQueryStatusProps): ReactElement {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <ErrorState
        variant="offline"
        title="You’re offline"
        message={`We’ll load ${subject} when you’re back online.`}
      />
    );
  }
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        icon="search-outline"
        title="We can’t find that order"
        message="Check that you’re signed in with the email address you ordered with."
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        title={`We couldn’t load ${subject}`}
        message="Check your connection and try again."
        onRetry={onRetry}
      />
    );
  }
  return <CardSkeletons label={`Loading ${subject}`} />;
}
