import { expect, type Page } from '@playwright/test';

import type { Project } from '@/engine/project/project.schema';
import type { ProjectListResponse } from '@/lib/generated/api';

import { signIn, type Account } from './auth';
import { API_URL } from './environment';
import { seedProject } from './projects';

export const PROJECT_URL_PATTERN = `${API_URL}/projects/*`;

export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export async function listServerProjects(page: Page, { headers }: Account) {
  const response = await page.request.get(`${API_URL}/projects`, {
    headers,
    failOnStatusCode: true,
  });
  const { items }: ProjectListResponse = await response.json();
  return items;
}

/** Opens Builds as a new user with one project, once the server has it. */
export async function openSyncedProject(page: Page, overrides: Partial<Project> = {}) {
  const account = await signIn(page);
  const project = await seedProject(page, { name: 'Ski van', systemTier: 'budget', ...overrides });
  await page.goto('/builds');
  await expect(getVisibleText(page, 'All changes saved')).toBeVisible();
  return { account, project };
}

export async function openBuildsAs(page: Page, account: Account) {
  await signIn(page, account);
  await page.goto('/builds');
  await expect(getVisibleText(page, 'All changes saved')).toBeVisible();
}

/** Goes from Builds to a project's Configurator without a page load. */
export async function navigateToConfigurator(page: Page, projectName = 'Ski van') {
  await getVisibleText(page, projectName).click();
  await page.getByRole('button', { name: 'Appliances and tiers' }).click();
}

/** Opens the same project of a new account on two devices. */
export async function openConfiguratorOnDevices(page: Page, secondPage: Page) {
  const { account } = await openSyncedProject(page);
  await openBuildsAs(secondPage, account);
  await navigateToConfigurator(page);
  await navigateToConfigurator(secondPage);
  return account;
}

export async function returnToBuilds(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Appliances and tiers' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

export function getTierOption(page: Page, name: string) {
  return page.getByRole('radiogroup', { name: 'System tier' }).getByRole('radio', { name });
}
