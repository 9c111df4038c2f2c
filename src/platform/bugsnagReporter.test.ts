import Bugsnag from '@bugsnag/expo';
import axios from 'axios';

import { startBugsnagReporter } from './bugsnagReporter';

const fetchMock = jest.fn(async () => ({ ok: true, text: async () => '' }));
const probeSpy = jest.spyOn(axios, 'head');
global.fetch = fetchMock;
const reporter = startBugsnagReporter('0123456789abcdef0123456789abcdef');

/** Resolves to the events that the real SDK posted. */
async function deliverError() {
  Bugsnag.notify(new Error('failed'));
  await jest.runAllTimersAsync();
  return fetchMock.mock.calls
    .filter(([url]) => url === 'https://notify.bugsnag.com')
    .flatMap(([, { body }]) => JSON.parse(body).events);
}

beforeEach(() => {
  fetchMock.mockClear();
  probeSpy.mockResolvedValue({ status: 200 });
});

it('tags a report with the user id', async () => {
  reporter.setUserId('user-1');

  const [event] = await deliverError();

  expect(event.user).toEqual({ id: 'user-1' });
});

it('sends no identifier for a guest', async () => {
  reporter.setUserId(null);

  const [event] = await deliverError();

  expect([event.user.id, event.device.id]).toEqual([undefined, undefined]);
});

it('drops the report when Bugsnag is unreachable', async () => {
  probeSpy.mockRejectedValue(new Error('Network Error'));

  expect(await deliverError()).toEqual([]);
});
