import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

export const BACK_OFFICE_URL = `${API_URL}/backoffice`;
export const STAFF_EMAIL = 'staff@vanloom.test';

export async function signInAsStaff(page: Page) {
  await page.request.post(`${API_URL}/dev/staff-login`, { failOnStatusCode: true });
}

export async function shipOrder(page: Page, orderId: string, trackingRef: string) {
  await page.goto(`${BACK_OFFICE_URL}/orders/${orderId}`);
  await page.getByLabel('Tracking reference').fill(trackingRef);
  await page.getByRole('button', { name: 'Mark as shipped' }).click();
  await expect(page.getByRole('heading', { name: 'On its way' })).toBeVisible();
}

export async function deliverOrder(page: Page, orderId: string) {
  await page.goto(`${BACK_OFFICE_URL}/orders/${orderId}`);
  await page.getByRole('button', { name: 'Mark as delivered' }).click();
  await expect(page.getByRole('heading', { name: 'With the customer' })).toBeVisible();
}

export async function refundOrder(page: Page, orderId: string) {
  await page.goto(`${BACK_OFFICE_URL}/orders/${orderId}/refund`);
  await page.getByLabel('Reason').fill('Returned unused');
  await page.getByRole('button', { name: /^Refund £/ }).click();
  await expect(page.getByRole('heading', { name: 'Money returned' })).toBeVisible();
}

export async function uploadProductPhoto(page: Page, sku: string, filePath: string) {
  await page.goto(`${BACK_OFFICE_URL}/catalogue/${sku}`);
  await page.getByLabel('JPEG, PNG or WebP').setInputFiles(filePath);
  await page.getByRole('button', { name: 'Upload photo' }).click();
  await expect(page.getByRole('status').or(page.getByRole('alert'))).toBeVisible();
}
