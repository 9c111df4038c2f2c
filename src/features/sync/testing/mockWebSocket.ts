export class MockWebSocket {
  static instances: MockWebSocket[] = [];

  readonly send = jest.fn();
  readonly close = jest.fn();
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    MockWebSocket.instances.push(this);
  }

  receiveEvent(event: object): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

export function installMockWebSocket(): void {
  MockWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: MockWebSocket });
}

export function getLatestSocket(): MockWebSocket {
  const socket = MockWebSocket.instances.at(-1);
  if (!socket) {
    throw new Error('No WebSocket has been opened');
  }
  return socket;
}
