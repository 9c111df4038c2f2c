import { z } from 'zod';

import { getRetryDelayMs } from '@/lib/backoff';
import { parseJson } from '@/lib/parseJson';

const UNAUTHORIZED_CLOSE_CODE = 4401;
/** Two missed server heartbeats. A mobile network can drop a connection without closing it. */
const IDLE_TIMEOUT_MS = 60_000;

const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.enum(['project', 'order']), id: z.string() }),
]);

export type ServerEvent = z.infer<typeof serverEventSchema>;

interface SubscriptionOptions {
  apiUrl: string;
  accessToken: string;
  onEvent: (event: ServerEvent) => void;
  onUnauthorized: () => void;
}

/** Returns a function that closes the socket without calling `onDisconnect`. */
function openSocket(options: SubscriptionOptions, onDisconnect: () => void): () => void {
  const { apiUrl, accessToken, onEvent, onUnauthorized } = options;
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`);
  let idleTimer = setTimeout(handleIdleTimeout, IDLE_TIMEOUT_MS);

  function closeSocket(): void {
    clearTimeout(idleTimer);
    // On Android, `close` does nothing while the socket is connecting.
    socket.onopen = (): void => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleIdleTimeout(): void {
    closeSocket();
    onDisconnect();
  }

  // The token is the first message, because a URL can end up in access logs.
  socket.onopen = (): void => socket.send(JSON.stringify({ token: accessToken }));
  socket.onmessage = ({ data }): void => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleIdleTimeout, IDLE_TIMEOUT_MS);
    const event = parseJson(data, serverEventSchema);
    if (event) {
      onEvent(event);
    }
  };
  socket.onclose = ({ code }): void => {
    clearTimeout(idleTimer);
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized();
    } else {
      onDisconnect();
    }
  };
  return closeSocket;
}

/** Keeps one socket open, reconnecting with backoff, until the returned function is called. */
export function subscribeToEvents(options: SubscriptionOptions): () => void {
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: () => void;

  function handleEvent(event: ServerEvent): void {
    retryCount = 0;
    options.onEvent(event);
  }

  function connectSocket(): void {
    closeSocket = openSocket({ ...options, onEvent: handleEvent }, () => {
      retryTimer = setTimeout(connectSocket, getRetryDelayMs(retryCount));
      retryCount += 1;
    });
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimer);
    closeSocket();
  };
}
