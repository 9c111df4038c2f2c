import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildProject } from '@/engine/testing/buildProject';
import { ApiError } from '@/lib/apiError';
import type { OrderResponse } from '@/lib/generated/api';
import { cancelOrder, chargeOrder, fetchOrder } from '@/shared/services/order.service';
import { seedProjects, seedSession } from '@/stores/testing/seedStores';
import { buildFailedOrder, buildOrder, buildPendingOrder } from '@/testing/buildOrder';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@/shared/services/order.service');

async function renderOrder(order: OrderResponse) {
  jest.mocked(fetchOrder).mockResolvedValue(order);
  const app = await renderApp('OrderDetail', { orderId: order.id });
  await screen.findByText('Order VL-10482');
  return app;
}

beforeEach(() => seedSession());

test('explains how to reach support', async () => {
  await renderOrder(buildOrder());

  expect(screen.getByText(/Reply to your order email/)).toBeOnTheScreen();
});

test('copies the tracking reference', async () => {
  await renderOrder(buildOrder({ status: 'shipped', trackingRef: 'AB123456789GB' }));

  await pressButton('Copy tracking reference');

  expect(setStringAsync).toHaveBeenCalledWith('AB123456789GB');
});

test('expands a long list of items', async () => {
  const line = buildOrder().lines[0]!;
  const lines = ['a', 'b', 'c', 'd', 'e'].map((sku) => ({ ...line, sku, name: `Part ${sku}` }));
  await renderOrder(buildOrder({ lines }));

  await pressButton('Show all 5 items');

  expect(screen.getByText('Part e')).toBeOnTheScreen();
});

test('opens the schematic of an unlocked project', async () => {
  seedProjects(buildProject({ schematicUnlocked: true }));
  const { navigation } = await renderOrder(buildOrder());

  await pressButton('Open your schematic');

  expect(navigation.getCurrentRoute()?.name).toBe('Schematic');
});

test('offers no schematic for a deleted project', async () => {
  await renderOrder(buildOrder());

  expect(screen.queryByRole('button', { name: 'Open your schematic' })).toBeNull();
});

test('omits the milestones that a refunded order never reached', async () => {
  await renderOrder(buildOrder({ status: 'refunded', refundedAt: '2026-01-05T12:00:00Z' }));

  expect(screen.queryByText('Shipped')).toBeNull();
});

test('resolves a charge that started before the app closed', async () => {
  jest.mocked(chargeOrder).mockResolvedValue(buildOrder());

  await renderOrder(buildPendingOrder({ isCharging: true }));

  expect(screen.getByText('Order confirmed')).toBeOnTheScreen();
});

test('offers no second payment while a charge is unconfirmed', async () => {
  const order = buildPendingOrder({ isCharging: true });
  jest.mocked(chargeOrder).mockResolvedValue(order);

  await renderOrder(order);

  expect(screen.queryByRole('button', { name: 'Continue payment' })).toBeNull();
});

test('cancels an unpaid order', async () => {
  await renderOrder(buildPendingOrder());
  jest.mocked(cancelOrder).mockResolvedValue(buildFailedOrder('cancelled'));
  jest.mocked(fetchOrder).mockResolvedValue(buildFailedOrder('cancelled'));

  await pressButton('Cancel order');

  expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
});

test('reports an order that the account cannot see', async () => {
  jest.mocked(fetchOrder).mockRejectedValue(new ApiError(404, { code: 'not_found', message: '' }));

  await renderApp('OrderDetail', { orderId: 'order-9' });

  expect(await screen.findByText('We can’t find that order')).toBeOnTheScreen();
});
