export const queryKeys = {
  catalogue: ['catalogue'],
  /** The prefix of every order query. */
  orders: ['orders'],
  orderList: ['orders', 'list'],
  order: (orderId: string): readonly string[] => ['orders', 'detail', orderId],
  quote: (inputs: object): readonly unknown[] => ['orders', 'quote', inputs],
  latestAddress: (userId: string): readonly string[] => ['latestAddress', userId],
  storedValue: (key: string): readonly string[] => ['storedValue', key],
} as const;
