export const queryKeys = {
  catalogue: ['catalogue'],
  /** The prefix of every order query. */
  orders: ['orders'],
  orderList: ['orders', 'list'],
  order: (orderId: string): readonly string[] => ['orders', 'detail', orderId],
} as const;
