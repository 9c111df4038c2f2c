import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/lib/httpClient';

/** Answers every request with `status` and `data`. Returns the list that records the requests. */
export function mockHttpResponse(status: number, data: unknown = {}): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  httpClient.defaults.adapter = async (config) => {
    requests.push(config);
    const response = { status, statusText: '', data, headers: {}, config };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`Request failed with status ${status}`, undefined, config, {}, response);
    }
    return response;
  };
  return requests;
}
