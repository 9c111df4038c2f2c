/** The first element of each key whose query does not depend on the session. */
export const DEVICE_SCOPE = 'device';

export const queryKeys = {
  catalogue: [DEVICE_SCOPE, 'catalogue'],
  storedValue: (key: string): readonly string[] => [DEVICE_SCOPE, 'storedValue', key],
  /** The prefix of every order query. */
  orders: ['orders'],
  orderList: ['orders', 'list'],
  order: (orderId: string): readonly string[] => ['orders', 'detail', orderId],
  interruptedOrder: (userId: string): readonly string[] => ['orders', 'interrupted', userId],
  quote: (inputs: object): readonly unknown[] => ['orders', 'quote', inputs],
  latestAddress: (userId: string): readonly string[] => ['latestAddress', userId],
} as const;

export const mutationKeys = { payment: ['payment'] } as const;
