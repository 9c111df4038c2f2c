import type { Page } from '@playwright/test';

import { buildQuote, FUSE_SKU } from '@/testing/buildOrder';
import { createSingleLineOverrides } from '@/testing/cartProjects';

import { signIn } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import {
  fillAddress,
  getCheckoutButton,
  openCardPage,
  openCart,
  openReviewStep,
  payByCard,
  submitCheckoutStep,
} from '../support/checkout';
import { API_URL } from '../support/environment';
import { DECLINED_CARD_NUMBER } from '../support/orders';
import { seedProject } from '../support/projects';
import { test } from '../support/test';

const QUOTE_URL = `${API_URL}/orders/quote`;

async function captureEntryState(page: Page, expectedText: string, name: string) {
  await getCheckoutButton(page).click();
  await page.getByText(expectedText).or(page.getByLabel(expectedText)).waitFor();
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('checkout steps', async ({ page }) => {
  await openCart(page, { usage: 'offgrid' });
  await getCheckoutButton(page).click();
  await submitCheckoutStep(page, 'Continue');
  await captureScreen(page, 'checkout-delivery-error');
  await fillAddress(page);
  await captureScreen(page, 'checkout-delivery');
  await submitCheckoutStep(page, 'Continue');
  await page.getByRole('radio', { name: 'Made-to-measure' }).click();
  await submitCheckoutStep(page, 'Review and pay');
  await captureScreen(page, 'checkout-kit-unconfirmed');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'checkout-kit');
  await submitCheckoutStep(page, 'Review and pay');
  await captureScreen(page, 'checkout-review');
});

test('checkout failures at payment', async ({ page, context }) => {
  await openCart(page);
  await openReviewStep(page);
  await payByCard(page, DECLINED_CARD_NUMBER);
  await page.getByText('Your card was declined').waitFor();
  await captureScreen(page, 'checkout-declined');

  const cardPage = await openCardPage(page);
  await captureScreen(page, 'checkout-paying');
  await cardPage.close();
  await page.getByText('Payment cancelled').waitFor();
  await captureScreen(page, 'checkout-cancelled');

  const json = { code: 'price_changed', message: 'expectedTotalPence is stale' };
  await page.route(`${API_URL}/orders`, (route) => route.fulfill({ status: 409, json }));
  await page.getByRole('button', { name: /^Pay £/ }).click();
  await page.getByText('The price has changed').waitFor();
  await captureScreen(page, 'checkout-price-changed');

  await context.setOffline(true);
  await page.getByText("You're offline").waitFor();
  await captureScreen(page, 'checkout-offline');
});

test('checkout before the first step', async ({ page }) => {
  await openCart(page);
  const shortage = {
    sku: 'a',
    name: 'Lithium 200 Ah',
    requestedQty: 2,
    availableQty: 1,
    isKitMaterial: false,
  };
  const states = [
    ['out-of-stock', 'Not enough in stock', buildQuote({ shortages: [shortage] })],
    ['unavailable', 'Ordering is unavailable', buildQuote({ isOrderingAvailable: false })],
    ['unfinished', 'unfinished payment', buildQuote({ pendingOrderId: 'order-1' })],
  ] as const;
  for (const [name, expectedText, json] of states) {
    await page.route(QUOTE_URL, (route) => route.fulfill({ json }));
    await captureEntryState(page, expectedText, `checkout-${name}`);
  }
  await page.route(QUOTE_URL, (route) => route.abort());
  await captureEntryState(page, 'We couldn’t reach the shop', 'checkout-error');
  await page.route(QUOTE_URL, () => {});
  await captureEntryState(page, 'Pricing your order', 'checkout-loading');
});

test('checkout with nothing to pay for', async ({ page }) => {
  await signIn(page);
  const project = await seedProject(page, createSingleLineOverrides(FUSE_SKU, 0));
  await page.goto(`/builds/${project.id}/checkout`);
  await page.getByText('Nothing to pay for').waitFor();
  await captureScreen(page, 'checkout-empty');
});

test('checkout of a refused kit', async ({ page }) => {
  await signIn(page);
  const project = await seedProject(page);
  await page.goto(`/builds/${project.id}/checkout?kitOnly=true`);
  await fillAddress(page);
  await submitCheckoutStep(page, 'Continue');
  await submitCheckoutStep(page, 'Review and pay');
  await captureScreen(page, 'checkout-kit-refused');
});

test('checkout as a guest', async ({ page, context }) => {
  const project = await seedProject(page);
  await page.goto(`/builds/${project.id}/checkout`);
  await page.getByText('Sign in to order').waitFor();
  await captureScreen(page, 'checkout-guest');
  await context.setOffline(true);
  await page.getByText('Nothing has been ordered').waitFor();
  await captureScreen(page, 'checkout-offline-entry');
});
