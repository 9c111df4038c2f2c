import { signInThroughForm } from './support/auth';
import {
  getCheckoutButton,
  openCart,
  openReviewStep,
  payByCard,
  submitCard,
} from './support/checkout';
import { API_URL } from './support/environment';
import { createPendingOrder, listOrders } from './support/orders';
import { getVisibleText } from './support/sync';
import { expect, test } from './support/test';

const CHARGE_URL = '**/orders/*/charge';

test('a lost charge response resolves to one paid order', async ({ page }) => {
  const { account } = await openCart(page);
  await openReviewStep(page);
  await page.route(CHARGE_URL, (route) => route.fetch().then(() => route.abort()));

  await payByCard(page);

  await expect(getVisibleText(page, 'Order confirmed')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ status: 'paid' }]);
});

test('a lost order response leads to that order', async ({ page }) => {
  await openCart(page);
  await openReviewStep(page);
  await page.route(`${API_URL}/orders`, (route) => route.fetch().then(() => route.abort()));

  await page.getByRole('button', { name: /^Pay £/ }).click();

  await expect(page.getByText('You have an unfinished payment')).toBeVisible();
});

test('a restart completes a charge that never reached the server', async ({ page }) => {
  const { account } = await openCart(page);
  await openReviewStep(page);
  await page.route(CHARGE_URL, (route) => route.abort());
  await payByCard(page);
  await getVisibleText(page, 'Confirming your payment').waitFor();

  await page.goto('about:blank');
  await page.unroute(CHARGE_URL);
  await page.goto('/');

  await expect(page.getByText('Order confirmed')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ status: 'paid' }]);
});

test('signing in again completes a charge that got a 401', async ({ page }) => {
  const { account } = await openCart(page);
  await openReviewStep(page);
  const json = { code: 'unauthorized', message: 'The token has expired' };
  await page.route(CHARGE_URL, (route) => route.fulfill({ status: 401, json }), { times: 1 });
  await payByCard(page);

  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await signInThroughForm(page, account.user.email);

  await expect.poll(() => listOrders(page, account)).toMatchObject([{ status: 'paid' }]);
});

test('a double tap on Pay makes one paid order', async ({ page }) => {
  const { account } = await openCart(page);
  await openReviewStep(page);

  const [cardPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: /^Pay £/ }).dblclick(),
  ]);
  await submitCard(cardPage);

  await expect(page.getByText('Order confirmed')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ status: 'paid' }]);
});

test('Checkout continues an unpaid order instead of creating another', async ({ page }) => {
  const { account, project } = await openCart(page);
  const { id } = await createPendingOrder(page, account, { projectId: project.id });

  await getCheckoutButton(page).click();
  await page.getByRole('button', { name: 'See that order' }).click();
  await payByCard(page);

  await expect(getVisibleText(page, 'Order confirmed')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ id, status: 'paid' }]);
});
