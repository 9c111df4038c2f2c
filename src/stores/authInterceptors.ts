import { HttpStatusCode } from 'axios';

import { ApiError } from '@/lib/apiError';
import { httpClient } from '@/lib/httpClient';
import type { Services } from '@/platform/services';

import { expireSession } from './sessionActions';
import { useSessionStore } from './sessionStore';

/** Sends the session's token with each request that has none, and signs out on a 401. */
export function installAuthInterceptors(services: Services): void {
  httpClient.interceptors.request.use((config) => {
    const { accessToken } = useSessionStore.getState();
    if (accessToken) {
      config.headers.Authorization ??= `Bearer ${accessToken}`;
    }
    return config;
  });

  httpClient.interceptors.response.use(undefined, async (error: unknown) => {
    const isUnauthorized =
      error instanceof ApiError && error.status === HttpStatusCode.Unauthorized;
    if (isUnauthorized && useSessionStore.getState().user) {
      await expireSession(services);
    }
    throw error;
  });
}
