import type { Page } from '@playwright/test';

import { createEmail } from '../support/auth';
import {
  BACK_OFFICE_URL,
  deliverOrder,
  refundOrder,
  shipOrder,
  signInAsStaff,
  uploadProductPhoto,
} from '../support/backOffice';
import { captureWholePage } from '../support/captureWholePage';
import { API_URL } from '../support/environment';
import { prepareFullOrder } from '../support/fullOrder';
import { createPaidOrder, createPendingOrder } from '../support/orders';
import { expect, test } from '../support/test';

const EDITED_SKU = 'ASS030537010';

test.use({ deviceScaleFactor: 1 });
test.describe.configure({ timeout: 240_000 });

function capturePage(page: Page, name: string) {
  return captureWholePage(page, `back-office-${name}`);
}

async function capturePath(page: Page, path: string, name: string) {
  await page.goto(BACK_OFFICE_URL + path);
  await capturePage(page, name);
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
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

test('refund in progress', async ({ page }) => {
  const { account, request } = await prepareFullOrder(page);
  const { id } = await createPaidOrder(page, account, { projectId: request.projectId });
  await signInAsStaff(page);

  await page.request.post(`${API_URL}/dev/orders/${id}/unconfirmed-refund`);

  await capturePath(page, `/orders/${id}`, 'order-refunding');
  await expect(page.getByRole('heading', { name: 'Refund in progress' })).toBeVisible();
});

test('erased account', async ({ page }) => {
  const { account, request } = await prepareFullOrder(page);
  const lines = request.lines.slice(0, 3);
  const { id } = await createPaidOrder(page, account, { ...request, lines });
  await signInAsStaff(page);
  await refundOrder(page, id);

  await page.request.post(`${API_URL}/account/deletion`, { headers: account.headers });

  await expect(async () => {
    await page.reload();
    expect(await page.locator('address').innerText()).toContain('Erased');
  }).toPass();
  await capturePage(page, 'order-erased');
  await capturePath(page, `/orders/${id}/cut-sheet`, 'cut-sheet-erased');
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
  await uploadProductPhoto(page, EDITED_SKU, 'assets/icon.png');
  await uploadProductPhoto(page, EDITED_SKU, 'package.json');
  await capturePage(page, 'product-photo-error');
});

test('edit conflict', async ({ page }) => {
  const { account, request } = await prepareFullOrder(page);
  await signInAsStaff(page);
  await page.goto(`${BACK_OFFICE_URL}/catalogue/${EDITED_SKU}`);
  await createPendingOrder(page, account, { ...request, lines: [{ sku: EDITED_SKU, qty: 2 }] });

  await page.getByLabel('Available to sell').fill('75');
  await clickButton(page, 'Save changes');

  await expect(page.getByRole('alert')).toContainText('The stock has just changed');
  await capturePage(page, 'product-conflict');
});

test('oversized upload', async ({ page }) => {
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(12_000_000) };
  await signInAsStaff(page);
  await page.goto(`${BACK_OFFICE_URL}/catalogue/${EDITED_SKU}`);

  await page.getByLabel('JPEG, PNG or WebP').setInputFiles(photo);
  await clickButton(page, 'Upload photo');

  await expect(page.getByText('must not exceed 5 MB')).toBeVisible();
  await capturePage(page, 'upload-too-large');
});
