import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { planSystem } from '@/engine/planSystem';
import { buildCart } from '@/engine/pricing/cart';
import { buildProject } from '@/engine/testing/buildProject';
import { testCatalogue } from '@/engine/testing/testCatalogue';

import { createAccount, createEmail } from '../support/auth';
import {
  BACK_OFFICE_URL,
  deliverOrder,
  refundOrder,
  shipOrder,
  signInAsStaff,
  uploadProductPhoto,
} from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { createPaidOrder, createPendingOrder } from '../support/orders';
import { expect, test } from '../support/test';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const MAX_CAPTURE_HEIGHT_PX = 1500;
const LONG_NAME = 'The very long Sprinter that we are building for the Hebrides';

test.use({ deviceScaleFactor: 1 });
test.describe.configure({ timeout: 240_000 });

/** Captures the whole page at the project's width, and once at desktop width. */
async function capturePage(page: Page, name: string) {
  const phoneViewport = test.info().project.use.viewport!;
  const desktopViewports = test.info().project.name === 'phone' ? [DESKTOP_VIEWPORT] : [];
  await page.waitForLoadState();
  for (const viewport of [...desktopViewports, phoneViewport]) {
    await page.setViewportSize(viewport);
    const { width, height } = await page
      .locator('html')
      .evaluate((html) => ({ width: html.scrollWidth, height: html.scrollHeight }));
    expect.soft(width, `content width of ${name}`).toBe(viewport.width);
    await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_CAPTURE_HEIGHT_PX) });
    await captureScreen(page, `back-office-${name}`);
  }
}

async function capturePath(page: Page, path: string, name: string) {
  await page.goto(BACK_OFFICE_URL + path);
  await capturePage(page, name);
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

/** Uploads a planned van, and returns the request for all of its parts and a kit. */
async function prepareFullOrder(page: Page) {
  const account = await createAccount(page);
  const project = buildProject({ id: randomUUID(), name: LONG_NAME, cooking: 'induction' });
  const plan = planSystem(project, testCatalogue);
  await page.request.put(`${API_URL}/projects/${project.id}`, {
    headers: account.headers,
    data: { ...project, cables: plan.cables, version: 1 },
    failOnStatusCode: true,
  });
  const request = {
    projectId: project.id,
    lines: buildCart(project, plan, testCatalogue).lines.map(({ sku, qty }) => ({ sku, qty })),
    kitOption: 'madeToMeasure' as const,
  };
  return { account, request };
}

test('sign-in', async ({ page }) => {
  await capturePath(page, '/sign-in', 'sign-in');
  await clickButton(page, 'Email me a code');
  await capturePage(page, 'sign-in-error');
  await page.getByLabel('Email address').fill(createEmail());
  await clickButton(page, 'Email me a code');
  await clickButton(page, 'Sign in');
  await capturePage(page, 'code-error');
});

test('paid order', async ({ page }) => {
  const { account, request } = await prepareFullOrder(page);
  const { id } = await createPaidOrder(page, account, request);
  await signInAsStaff(page);
  await capturePath(page, '/orders?status=all', 'queue');
  await capturePath(page, '/orders?status=all&search=nobody', 'queue-empty');
  await capturePath(page, `/orders/${id}`, 'order-paid');
  await capturePath(page, `/orders/${id}/pick-list`, 'pick-list');
  await capturePath(page, `/orders/${id}/cut-sheet`, 'cut-sheet');
  await capturePath(page, '/orders/unknown', 'not-found');
});

test('fulfilment', async ({ page }) => {
  const { account, request } = await prepareFullOrder(page);
  const lines = request.lines.slice(0, 3);
  const { id } = await createPaidOrder(page, account, { ...request, lines });
  await signInAsStaff(page);
  await shipOrder(page, id, 'AB 1234 5678 9GB');
  await capturePage(page, 'order-shipped');
  await deliverOrder(page, id);
  await capturePage(page, 'order-delivered');
  await capturePath(page, `/orders/${id}/refund`, 'refund');
  await refundOrder(page, id);
  await capturePage(page, 'order-refunded');
  await capturePath(page, '/activity', 'activity');
});

test('unpaid order and the test card page', async ({ page }) => {
  const { account, request } = await prepareFullOrder(page);
  const appRequest = { ...request, returnUrl: 'vanloom://payment-return' };
  const { id, paymentUrl } = await createPendingOrder(page, account, appRequest);
  await signInAsStaff(page);
  await capturePath(page, `/orders/${id}`, 'order-pending');
  await page.goto(paymentUrl!);
  await clickButton(page, 'Accepted');
  await capturePage(page, 'card-page');
  await page.getByLabel('Card number').fill('1234');
  await clickButton(page, /^Pay £/);
  await capturePage(page, 'card-page-error');
  await page.request.post(`${API_URL}/orders/${id}/charge`, { headers: account.headers });
  await page.goto(paymentUrl!);
  await capturePage(page, 'card-page-closed');
  await capturePath(page, `/orders/${id}`, 'order-failed');
});

test('catalogue', async ({ page }) => {
  await signInAsStaff(page);
  await capturePath(page, '/catalogue', 'catalogue');
  await capturePath(page, '/catalogue?search=teapot', 'catalogue-empty');
  await capturePath(page, '/catalogue/PMP122405010', 'product');
  await page.getByLabel('Price with VAT').fill('free');
  await page.getByLabel('From quantity').first().fill('5');
  await clickButton(page, 'Save changes');
  await capturePage(page, 'product-error');
  await uploadProductPhoto(page, 'ASS030537010', 'assets/icon.png');
  await uploadProductPhoto(page, 'ASS030537010', 'package.json');
  await capturePage(page, 'product-photo-error');
});
