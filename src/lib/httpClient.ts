import { type AxiosResponse, create, HttpStatusCode, isAxiosError } from 'axios';

import { ApiError, convertAxiosError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

interface HttpClientOptions {
  baseUrl: string;
  reportError: (error: Error) => void;
}

interface Authentication {
  getAccessToken: () => string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized: () => Promise<void>;
}

let reportFailure: HttpClientOptions['reportError'] | undefined;
let authentication: Authentication | undefined;

/** The app's one axios instance. A failed request rejects with an `ApiError`. */
export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function configureHttpClient({ baseUrl, reportError }: HttpClientOptions): void {
  httpClient.defaults.baseURL = baseUrl;
  reportFailure = reportError;
}

export function configureAuthentication(options: Authentication): void {
  authentication = options;
}

function getAuthorizationHeader(): string | undefined {
  const accessToken = authentication?.getAccessToken();
  return accessToken ? `Bearer ${accessToken}` : undefined;
}

/** A captive portal or a proxy can answer 200 to a request that never reached the API. */
function rejectNonJsonBody(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') {
    const message = `The body of a ${response.status} response is not JSON`;
    throw new ApiError(null, { code: 'unreachable', message });
  }
  return response;
}

async function handleFailure(error: unknown): Promise<never> {
  if (!isAxiosError(error)) {
    throw error;
  }
  const apiError = convertAxiosError(error);
  if (apiError.isTransient) {
    reportFailure?.(apiError);
  }
  // A late 401 for an earlier session's token must not end the current session.
  const sentHeader = error.config?.headers.Authorization;
  const isCurrentToken = Boolean(sentHeader) && sentHeader === getAuthorizationHeader();
  if (apiError.status === HttpStatusCode.Unauthorized && isCurrentToken) {
    await authentication?.onUnauthorized();
  }
  throw apiError;
}

httpClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
});
httpClient.interceptors.response.use(rejectNonJsonBody, handleFailure);
