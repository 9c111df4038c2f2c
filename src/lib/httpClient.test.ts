import { AxiosError } from 'axios';

import { configureHttpClient, httpClient } from './httpClient';

const reportError = jest.fn();

function sendFailingRequest(code, response) {
  const adapter = (config) => Promise.reject(new AxiosError('failed', code, config, {}, response));
  return httpClient.get('/health', { adapter }).catch((error) => error);
}

beforeEach(() => {
  reportError.mockClear();
  configureHttpClient({ baseUrl: 'http://localhost:8000', reportError });
});

it('rejects with the code of the error body', async () => {
  const error = await sendFailingRequest('ERR_BAD_REQUEST', {
    status: 409,
    data: { code: 'priceChanged', message: 'changed' },
  });

  expect(error).toMatchObject({ status: 409, code: 'priceChanged', isTransient: false });
});

it('rejects with unexpectedResponse for a body in another format', async () => {
  const error = await sendFailingRequest('ERR_BAD_RESPONSE', { status: 502, data: '<html>' });

  expect(error).toMatchObject({ status: 502, code: 'unexpectedResponse', isTransient: true });
});

it.each([
  ['ETIMEDOUT', 'timeout'],
  ['ERR_NETWORK', 'unreachable'],
])('converts %s to the code %s', async (axiosCode, expectedCode) => {
  expect(await sendFailingRequest(axiosCode)).toMatchObject({ status: null, code: expectedCode });
});

it('rejects a 200 response whose body is not JSON as unreachable', async () => {
  const adapter = async (config) => ({ status: 200, data: '<html>', headers: {}, config });

  await expect(httpClient.post('/account/deletion', null, { adapter })).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('reports a network failure', async () => {
  const error = await sendFailingRequest('ERR_NETWORK');

  expect(reportError).toHaveBeenCalledWith(error);
});

it('does not report a 4xx response', async () => {
  await sendFailingRequest('ERR_BAD_REQUEST', { status: 422, data: {} });

  expect(reportError).not.toHaveBeenCalled();
});
