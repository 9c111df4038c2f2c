import { getLatestSocket, installMockWebSocket, MockWebSocket } from '../testing/mockWebSocket';
import { subscribeToEvents } from './events.service';

const ABNORMAL_CLOSURE = { code: 1006 };

beforeEach(() => installMockWebSocket());

function startSubscription() {
  const handlers = { onEvent: jest.fn(), onUnauthorized: jest.fn() };
  const options = { apiUrl: 'https://api.example.com', accessToken: 'secret', ...handlers };
  return { ...handlers, unsubscribe: subscribeToEvents(options) };
}

it('sends the token in a message, not in the URL', () => {
  startSubscription();

  getLatestSocket().onopen?.();

  expect(getLatestSocket().url).toBe('wss://api.example.com/events');
  expect(getLatestSocket().send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('forwards known events and ignores others', () => {
  const { onEvent } = startSubscription();

  getLatestSocket().receiveEvent({ type: 'project', id: 'van' });
  getLatestSocket().receiveEvent({ type: 'unknown' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'project', id: 'van' }]]);
});

it('reconnects after the connection drops', () => {
  startSubscription();

  getLatestSocket().onclose?.(ABNORMAL_CLOSURE);
  jest.advanceTimersByTime(1000);

  expect(MockWebSocket.instances).toHaveLength(2);
});

it('reconnects when no message arrives for 60 s', () => {
  startSubscription();

  jest.advanceTimersByTime(61_000);

  expect(MockWebSocket.instances).toHaveLength(2);
});

it('reports close code 4401 and does not reconnect', () => {
  const { onUnauthorized } = startSubscription();

  getLatestSocket().onclose?.({ code: 4401 });
  jest.runOnlyPendingTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(MockWebSocket.instances).toHaveLength(1);
});

it('cancels a scheduled reconnect on unsubscribe', () => {
  const { unsubscribe } = startSubscription();
  getLatestSocket().onclose?.(ABNORMAL_CLOSURE);

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(MockWebSocket.instances).toHaveLength(1);
});

it('closes a socket that opens after unsubscribe, without sending the token', () => {
  startSubscription().unsubscribe();

  getLatestSocket().onopen?.();

  expect(getLatestSocket().close).toHaveBeenCalledTimes(2);
  expect(getLatestSocket().send).not.toHaveBeenCalled();
});
