import type { OrderResponse } from '@/lib/generated/api';
import {
  buildFailedOrder,
  buildOrder,
  buildPendingOrder,
  TEST_ADDRESS,
} from '@/testing/buildOrder';

import { seedGuestSession, signIn } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { openCardPage, openCart, openReviewStep, payByCard } from '../support/checkout';
import { API_URL } from '../support/environment';
import { seedProject } from '../support/projects';
import { test } from '../support/test';

const ORDER_LIST_URL = `${API_URL}/orders?*`;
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
  delivered: buildOrder({ status: 'delivered', ...SHIPMENT, deliveredAt: '2026-01-08T11:05:00Z' }),
  unpaid: buildPendingOrder(),
  confirming: buildPendingOrder({ isCharging: true }),
  failed: buildFailedOrder('declined'),
  refunded: buildOrder({
    status: 'refunded',
    refundedAt: '2026-01-09T15:00:00Z',
    projectName: 'The Llanfairpwllgwyngyllgogerychwyrndrobwll expedition wagon',
    address: {
      ...TEST_ADDRESS,
      recipientName: 'Alexandra Featherstonehaugh-Cholmondeley',
      city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    },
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
  await page.route(ORDER_LIST_URL, (route) => route.fulfill({ json: { items, nextCursor: null } }));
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
  await page.route(ORDER_LIST_URL, (route) => route.abort());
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
  await page.route(ORDER_LIST_URL, () => {});
  await page.goto('/orders');
  await page.getByLabel('Loading your orders').waitFor();
  await captureScreen(page, 'orders-loading');
});

test('order without data', async ({ page }) => {
  await signIn(page);
  await page.goto('/orders/unknown');
  await page.getByText('We can’t find that order').waitFor();
  await captureScreen(page, 'order-not-found');
  await page.route(`${API_URL}/orders/unknown`, (route) => route.abort());
  await page.reload();
  await page.getByText('We couldn’t load this order').waitFor();
  await captureScreen(page, 'order-error');
  await page.route(`${API_URL}/orders/unknown`, () => {});
  await page.reload();
  await page.getByLabel('Loading this order').waitFor();
  await captureScreen(page, 'order-loading');
});

test('interrupted payment', async ({ page, context }) => {
  await openCart(page);
  await openReviewStep(page);
  await openCardPage(page);
  await page.goto('/builds');
  await page.getByText('Not paid yet').waitFor();
  await captureScreen(page, 'order-interrupted');
  await page.getByText('Not paid yet').click();
  await page.getByRole('button', { name: 'Continue payment' }).waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'order-offline');
});

test('orders as a guest', async ({ page }) => {
  await seedGuestSession(page);
  await page.goto('/orders');
  await page.getByText('Sign in to see your orders').waitFor();
  await captureScreen(page, 'orders-guest');
});
