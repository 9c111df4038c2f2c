import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  variant?: 'error' | 'offline';
  onRetry?: () => void;
}

export function ErrorState({
  title,
  message,
  variant = 'error',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      title={title}
      message={message}
      icon={variant === 'offline' ? 'cloud-offline-outline' : 'flash-off-outline'}
      iconTone={variant === 'offline' ? 'warning' : 'error'}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
