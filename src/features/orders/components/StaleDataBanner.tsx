import type { ReactElement } from 'react';

import { Banner } from '@/shared/components/Banner';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

interface StaleDataBannerProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown above cached orders that cannot be refreshed. */
export function StaleDataBanner({ error, onRetry }: StaleDataBannerProps): ReactElement | null {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        message="You’re offline. This will update when you reconnect."
      />
    );
  }
  return (
    error && (
      <Banner
        tone="warning"
        message="This may be out of date. Tap to try again."
        onPress={onRetry}
      />
    )
  );
}
