import type { Page } from '@playwright/test';

import type { Project } from '@/engine/project/project.schema';
import { FUSE_SKU, TEST_ADDRESS } from '@/testing/buildOrder';
import { createSingleLineOverrides } from '@/testing/cartProjects';

import { signIn } from './auth';
import { ACCEPTED_CARD_NUMBER } from './orders';
import { seedProject } from './projects';

/** Overrides that leave one fuse in the cart, so that a test does not use up scarce stock. */
export function buildSingleFuseCart(): Partial<Project> {
  return createSingleLineOverrides(FUSE_SKU, 1);
}

/** Signs in to a new account and opens a project's shopping list. */
export async function openCart(page: Page, overrides = buildSingleFuseCart()) {
  const account = await signIn(page);
  const project = await seedProject(page, overrides);
  await page.goto(`/builds/${project.id}/shopping-list`);
  await getCheckoutButton(page).waitFor();
  return { account, project };
}

export function getCheckoutButton(page: Page) {
  return page.getByRole('button', { name: 'Checkout' });
}

export async function fillAddress(page: Page) {
  await page.getByRole('textbox', { name: 'Full name' }).fill(TEST_ADDRESS.recipientName);
  await page.getByRole('textbox', { name: 'House and street' }).fill(TEST_ADDRESS.line1);
  await page.getByRole('textbox', { name: 'Town or city' }).fill(TEST_ADDRESS.city);
  await page.getByRole('textbox', { name: 'Postcode' }).fill('bs14dj');
}

export function submitCheckoutStep(page: Page, label: 'Continue' | 'Review and pay') {
  return page.getByRole('button', { name: label, exact: true }).click();
}

export async function openKitStep(page: Page) {
  await getCheckoutButton(page).click();
  await fillAddress(page);
  await submitCheckoutStep(page, 'Continue');
}

export async function openReviewStep(page: Page) {
  await openKitStep(page);
  await submitCheckoutStep(page, 'Review and pay');
}

export async function openCardPage(page: Page) {
  const [cardPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: /^(Pay £|Continue payment)/ }).click(),
  ]);
  return cardPage;
}

export async function payByCard(page: Page, cardNumber?: string) {
  await submitCard(await openCardPage(page), cardNumber);
}

export async function submitCard(cardPage: Page, cardNumber = ACCEPTED_CARD_NUMBER) {
  await cardPage.getByLabel('Card number').fill(cardNumber);
  await Promise.all([
    cardPage.waitForEvent('close'),
    cardPage.getByRole('button', { name: /^Pay £/ }).click(),
  ]);
}
