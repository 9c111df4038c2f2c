import { FUSE_SKU } from '@/testing/buildOrder';
import { createSingleLineOverrides } from '@/testing/cartProjects';

import { signInThroughForm } from './support/auth';
import { refundOrder, signInAsStaff } from './support/backOffice';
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
import { createPaidOrder, DECLINED_CARD_NUMBER, listOrders } from './support/orders';
import { seedProject } from './support/projects';
import {
  getTierOption,
  getVisibleText,
  listServerProjects,
  navigateToConfigurator,
  openBuildsAs,
} from './support/sync';
import { expect, test } from './support/test';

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

test('a second order charges only for what was added', async ({ page }) => {
  const { account, project } = await openCart(page, createSingleLineOverrides(FUSE_SKU, 3));
  await createPaidOrder(page, account, { projectId: project.id });

  await openReviewStep(page);
  await payByCard(page);

  await expect(page.getByText('Order confirmed')).toBeVisible();
  expect((await listOrders(page, account))[0]).toMatchObject({ lines: [{ qty: 2 }] });
});

test('a refund returns the parts to the open shopping list', async ({ page, secondPage }) => {
  const { account, project } = await openCart(page);
  const order = await createPaidOrder(page, account, { projectId: project.id });
  await expect(getVisibleText(page, 'Already ordered')).toBeVisible();

  await signInAsStaff(secondPage);
  await refundOrder(secondPage, order.id);

  await expect(getVisibleText(page, 'Already ordered')).toBeHidden();
  await expect(getCheckoutButton(page)).toBeEnabled();
});

test('a device without live updates does not pay for parts that another has bought', async ({
  page,
}) => {
  await page.routeWebSocket(/\/events$/, () => {});
  const { account, project } = await openCart(page);
  await openReviewStep(page);
  const { id } = await createPaidOrder(page, account, { projectId: project.id });

  await page.getByRole('button', { name: /^Pay £/ }).click();

  await expect(page.getByText('Nothing to pay for')).toBeVisible();
  expect(await listOrders(page, account)).toMatchObject([{ id }]);
});

test('opening Checkout causes no conflict with an offline edit', async ({ page, secondPage }) => {
  const { account } = await openCart(page, { name: 'Ski van', systemTier: 'budget' });
  await openBuildsAs(secondPage, account);
  await navigateToConfigurator(secondPage);
  await secondPage.context().setOffline(true);
  await getTierOption(secondPage, 'Premium').click();
  await openReviewStep(page);

  await secondPage.context().setOffline(false);

  await expect
    .poll(() => listServerProjects(page, account))
    .toMatchObject([{ systemTier: 'premium' }]);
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
