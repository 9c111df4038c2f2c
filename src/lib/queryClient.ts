import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { ApiError } from './apiError';
import { DEVICE_SCOPE } from './queryKeys';

const MAX_RETRY_COUNT = 1;

function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: shouldRetry },
    // A paused mutation would place an order long after the builder left Checkout.
    mutations: { networkMode: 'always' },
  },
});

/** Keeps the device's queries, because a mounted observer of a removed query never refetches. */
export function clearAccountQueries(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== DEVICE_SCOPE });
  queryClient.getMutationCache().clear();
}

/** Drives TanStack Query's online and focus state from the device. */
export function subscribeToDeviceState(): void {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
