import type { OrderResponse } from '@/lib/generated/api';
import { buildFailedOrder, buildOrder, buildPendingOrder } from '@/testing/buildOrder';

import { seedGuestSession, signIn } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { openCart, openReviewStep, payByCard } from '../support/checkout';
import { API_URL } from '../support/environment';
import { seedProject } from '../support/projects';
import { test } from '../support/test';

const SHIPMENT = { shippedAt: '2026-01-07T09:40:00Z', trackingRef: 'AB 1234 5678 9GB' };
const KIT = {
  kitOption: 'madeToMeasure',
  kitCableCount: 28,
  kitPence: 41280,
  totalPence: 41400,
  vatPence: 6900,
} as const;

const ORDERS_BY_STATE: Record<string, OrderResponse> = {
  shipped: buildOrder({ status: 'shipped', ...SHIPMENT, ...KIT }),
  unpaid: buildPendingOrder(),
  confirming: buildPendingOrder({ isCharging: true }),
  failed: buildFailedOrder('declined'),
  refunded: buildOrder({
    status: 'refunded',
    refundedAt: '2026-01-09T15:00:00Z',
    projectName: 'The Llanfairpwllgwyngyllgogerychwyrndrobwll expedition wagon',
  }),
};

test('paid order', async ({ page }) => {
  await openCart(page, { usage: 'offgrid' });
  await openReviewStep(page);
  await payByCard(page);
  await page.getByRole('button', { name: 'Open your schematic' }).waitFor();
  await captureScreen(page, 'order-paid');
});

test('orders in each status', async ({ page }) => {
  await signIn(page);
  const project = await seedProject(page);
  const items = Object.entries(ORDERS_BY_STATE).map(([id, order], index) => ({
    ...order,
    id,
    number: `VL-${10482 - index}`,
    projectId: project.id,
  }));
  await page.route(`${API_URL}/orders`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.goto('/orders');
  await page.getByText('VL-10482').waitFor();
  await captureScreen(page, 'orders');

  for (const order of items) {
    await page.route(`${API_URL}/orders/${order.id}{,/charge}`, (route) =>
      route.fulfill({ json: order }),
    );
    await page.getByRole('button', { name: order.number }).click();
    await page.getByRole('heading', { name: order.number }).waitFor();
    await captureScreen(page, `order-${order.id}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('orders without data', async ({ page, context }) => {
  await signIn(page);
  await page.route(`${API_URL}/orders`, (route) => route.abort());
  await page.goto('/orders');
  await page.getByText('We couldn’t load your orders').waitFor();
  await captureScreen(page, 'orders-error');
  await context.setOffline(true);
  await page.getByRole('heading', { name: 'You’re offline' }).waitFor();
  await captureScreen(page, 'orders-offline');
  await page.unrouteAll();
  await context.setOffline(false);
  await page.getByText('No orders yet').waitFor();
  await captureScreen(page, 'orders-empty');
});

test('orders loading', async ({ page }) => {
  await signIn(page);
  await page.route(`${API_URL}/orders`, () => {});
  await page.goto('/orders');
  await page.getByLabel('Loading your orders').waitFor();
  await captureScreen(page, 'orders-loading');
});

test('orders as a guest', async ({ page }) => {
  await seedGuestSession(page);
  await page.goto('/orders');
  await page.getByText('Sign in to see your orders').waitFor();
  await captureScreen(page, 'orders-guest');
});
