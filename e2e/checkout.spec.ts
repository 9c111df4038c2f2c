import { signInThroughForm } from './support/auth';
import {
  buildSingleFuseCart,
  fillAddress,
  getCheckoutButton,
  openCardPage,
  openCart,
  openReviewStep,
  payByCard,
  submitCheckoutStep,
} from './support/checkout';
import {
  createPaidOrder,
  createPendingOrder,
  DECLINED_CARD_NUMBER,
  listOrders,
} from './support/orders';
import { seedProject } from './support/projects';
import { expect, test } from './support/test';

const CHARGE_URL = '**/orders/*/charge';

test('acceptance 9: paying for one fuse unlocks the schematic and its cable table', async ({
  page,
}) => {
  const { account } = await openCart(page);
  await openReviewStep(page);

  await payByCard(page);
  await page.getByRole('button', { name: 'Open your schematic' }).click();
  await page.getByRole('radio', { name: 'Cables' }).click();

  await expect(page.getByTestId('cable-table')).toContainText('mm²');
  expect(await listOrders(page, account)).toMatchObject([{ status: 'paid', lines: [{ qty: 1 }] }]);
});

test('acceptance 10: a declined payment fails the order and keeps the cart', async ({ page }) => {
  const { account } = await openCart(page, {});
  const cartTotal = page.getByRole('status', { name: /^Total £/ });
  const expectedTotal = await cartTotal.getAttribute('aria-label');
  await openReviewStep(page);

  await payByCard(page, DECLINED_CARD_NUMBER);
  await expect(page.getByText('Your card was declined')).toBeVisible();
  await page.getByRole('button', { name: 'Back to shopping list' }).click();

  await expect(cartTotal).toHaveAccessibleName(expectedTotal!);
  expect(await listOrders(page, account)).toMatchObject([{ status: 'failed' }]);
});

test('acceptance 12: Checkout offline shows the offline message and creates no order', async ({
  page,
  context,
}) => {
  const { account } = await openCart(page);
  await context.setOffline(true);

  await getCheckoutButton(page).click();

  await expect(page.getByText("You're offline – ordering needs a connection")).toBeVisible();
  await context.setOffline(false);
  expect(await listOrders(page, account)).toEqual([]);
});

test('a guest signs in and returns to the same cart', async ({ page }) => {
  const project = await seedProject(page, buildSingleFuseCart());
  await page.goto(`/builds/${project.id}/checkout`);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await signInThroughForm(page);
  await fillAddress(page);
  await submitCheckoutStep(page, 'Continue');
  await submitCheckoutStep(page, 'Review and pay');

  await expect(page.getByText('ATOF blade fuse 10A')).toBeVisible();
});

test('closing the card page cancels the order', async ({ page }) => {
  const { account } = await openCart(page);
  await openReviewStep(page);

  await (await openCardPage(page)).close();

  await expect(page.getByText('Payment cancelled')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ failureReason: 'cancelled' }]);
});

test('a lost charge response resolves to one paid order', async ({ page }) => {
  const { account } = await openCart(page);
  await openReviewStep(page);
  await page.route(CHARGE_URL, (route) => route.fetch().then(() => route.abort()));

  await payByCard(page);

  await expect(page.getByText('Order confirmed')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ status: 'paid' }]);
});

test('a restart completes a charge that never reached the server', async ({ page }) => {
  const { account } = await openCart(page);
  await openReviewStep(page);
  await page.route(CHARGE_URL, (route) => route.abort());
  await payByCard(page);
  await page.getByText('Confirming your payment').waitFor();
  const orderUrl = page.url();

  await page.goto('about:blank');
  await page.unroute(CHARGE_URL);
  await page.goto(orderUrl);

  await expect(page.getByText('Order confirmed')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ status: 'paid' }]);
});

test('Checkout continues an unpaid order instead of creating another', async ({ page }) => {
  const { account, project } = await openCart(page);
  const { id } = await createPendingOrder(page, account, { projectId: project.id });

  await getCheckoutButton(page).click();
  await page.getByRole('button', { name: 'See that order' }).click();
  await payByCard(page);

  await expect(page.getByText('Order confirmed')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ id, status: 'paid' }]);
});

test('a kit alone is ordered later, to the address of the last order', async ({ page }) => {
  const { account, project } = await openCart(page, {});
  await createPaidOrder(page, account, { projectId: project.id });

  await page.goto(`/builds/${project.id}/checkout?kitOnly=true`);
  await submitCheckoutStep(page, 'Continue');
  await page.getByRole('checkbox').click();
  await submitCheckoutStep(page, 'Review and pay');
  await payByCard(page);

  await expect(page.getByText('Order confirmed')).toBeVisible();
  expect((await listOrders(page, account))[0]).toMatchObject({
    kitOption: 'madeToMeasure',
    lines: [],
  });
});
