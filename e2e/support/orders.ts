import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { OrderResponse, QuoteRequest } from '@/lib/generated/api';
import { FUSE_SKU, TEST_ADDRESS } from '@/testing/buildOrder';

import type { Account } from './auth';
import { API_URL, APP_URL } from './environment';

export const ACCEPTED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';

async function postJson(page: Page, account: Account, path: string, data?: object) {
  const headers = { ...account.headers, 'Idempotency-Key': randomUUID() };
  const response = await page.request.post(`${API_URL}${path}`, {
    headers,
    data,
    failOnStatusCode: true,
  });
  return response.json();
}

/** Waits for the app to upload the project, then orders one fuse unless `lines` is given. */
export async function createPendingOrder(
  page: Page,
  account: Account,
  quoteRequest: QuoteRequest,
): Promise<OrderResponse> {
  const request = { lines: [{ sku: FUSE_SKU, qty: 1 }], ...quoteRequest };
  let expectedTotalPence = 0;
  await expect(async () => {
    expectedTotalPence = (await postJson(page, account, '/orders/quote', request)).totalPence;
  }).toPass();
  return postJson(page, account, '/orders', {
    ...request,
    address: TEST_ADDRESS,
    returnUrl: `${APP_URL}/payment-return`,
    expectedTotalPence,
  });
}

export async function createPaidOrder(
  page: Page,
  account: Account,
  quoteRequest: QuoteRequest,
): Promise<OrderResponse> {
  const order = await createPendingOrder(page, account, quoteRequest);
  await page.request.post(order.paymentUrl!, {
    form: { cardNumber: ACCEPTED_CARD_NUMBER },
    maxRedirects: 0,
  });
  return postJson(page, account, `/orders/${order.id}/charge`);
}

/** Newest first. */
export async function listOrders(page: Page, { headers }: Account): Promise<OrderResponse[]> {
  const response = await page.request.get(`${API_URL}/orders`, { headers, failOnStatusCode: true });
  return (await response.json()).items;
}
