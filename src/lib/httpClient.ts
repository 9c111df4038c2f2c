import { create, isAxiosError, isCancel } from 'axios';

import { convertAxiosError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

interface HttpClientOptions {
  baseUrl: string;
  reportError: (error: Error) => void;
}

let reportFailure: HttpClientOptions['reportError'] | undefined;

/** The app's one axios instance. A failed request rejects with an `ApiError`. */
export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

httpClient.interceptors.response.use(undefined, (error: Error) => {
  if (isCancel(error as unknown) || !isAxiosError(error)) {
    throw error;
  }
  const apiError = convertAxiosError(error);
  if (apiError.isTransient) {
    reportFailure?.(apiError);
  }
  throw apiError;
});

export function configureHttpClient({ baseUrl, reportError }: HttpClientOptions): void {
  httpClient.defaults.baseURL = baseUrl;
  reportFailure = reportError;
}
