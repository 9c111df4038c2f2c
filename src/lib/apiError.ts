import type { AxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });
type ErrorBody = z.infer<typeof errorBodySchema>;

const MIN_SERVER_ERROR_STATUS = 500;

/** A failed API request. Without a response, `status` is null and `code` is `timeout` or `unreachable`. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly body: ErrorBody;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.body = body;
  }

  /** True when the server may have applied the request, and repeating it may succeed. */
  get isTransient(): boolean {
    return this.status === null || this.status >= MIN_SERVER_ERROR_STATUS;
  }
}

export function convertAxiosError({ response, code, message }: AxiosError): ApiError {
  if (!response?.status) {
    return new ApiError(null, { code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', message });
  }
  // A proxy in front of the API answers in its own format.
  const body = errorBodySchema.catch({ code: 'unexpectedResponse', message }).parse(response.data);
  return new ApiError(response.status, body);
}
