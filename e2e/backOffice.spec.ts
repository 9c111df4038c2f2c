import { receiveSignInCode, signIn } from './support/auth';
import {
  BACK_OFFICE_URL,
  shipOrder,
  signInAsStaff,
  STAFF_EMAIL,
  uploadProductPhoto,
} from './support/backOffice';
import { createPaidOrder } from './support/orders';
import { openProjectScreen } from './support/planning';
import { seedProject } from './support/projects';
import { expect, test } from './support/test';

const TRACKING_REF = 'AB 1234 5678 9GB';
/** No plan contains this part, so its photo affects no other test. */
const UNPLANNED_SKU = 'ASS000100000';

test('staff sign in with an emailed code', async ({ page }) => {
  await page.goto(BACK_OFFICE_URL);
  await page.getByLabel('Email address').fill(STAFF_EMAIL);
  const code = await receiveSignInCode(page, STAFF_EMAIL, () =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );

  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
});

test('shipping an order shows its tracking reference in the open app', async ({
  page,
  secondPage,
}) => {
  const account = await signIn(page);
  const project = await seedProject(page);
  await page.goto('/orders');
  const order = await createPaidOrder(page, account, { projectId: project.id });
  await page.getByRole('button', { name: order.number }).click();
  await expect(page.getByRole('heading', { name: `Order ${order.number}` })).toBeVisible();

  await signInAsStaff(secondPage);
  await shipOrder(secondPage, order.id, TRACKING_REF);

  await expect(page.getByText(TRACKING_REF, { exact: true })).toBeVisible();
});

test('the app shows a product photo that staff upload', async ({ page, secondPage }) => {
  await signInAsStaff(secondPage);
  await uploadProductPhoto(secondPage, UNPLANNED_SKU, 'assets/icon.png');

  await openProjectScreen(page, 'add-part');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill(UNPLANNED_SKU);

  await expect(page.locator('img[src*="/catalogue/images/"]')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});
