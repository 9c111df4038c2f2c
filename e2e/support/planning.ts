import { expect, type Locator, type Page } from '@playwright/test';

import type { Project } from '@/engine/project/project.schema';

import { seedProject } from './projects';

const SCROLL_STEP_PX = 400;

/** Seeds a guest's project and opens the screen at `/builds/:projectId/<path>`. */
export async function openProjectScreen(
  page: Page,
  path: string,
  overrides: Partial<Project> = {},
) {
  const project = await seedProject(page, overrides);
  await page.goto(`/builds/${project.id}/${path}`);
  await expect(page.getByRole('heading').first()).toBeVisible();
  return project;
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Scrolls a virtualised list until it renders `target`, then aligns `target` with its top. */
export async function scrollToElement(page: Page, target: Locator) {
  await page.mouse.move(10, 250);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP_PX);
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [200] });
  await target.evaluate((element) => element.scrollIntoView());
}

export function getStatus(page: Page, name: string | RegExp) {
  return page.getByRole('status', { name });
}

/** Returns the number that the first group of `pattern` captures in the element's text. */
export async function readNumber(locator: Locator, pattern: RegExp) {
  return Number(pattern.exec(await locator.innerText())?.[1]?.replaceAll(',', ''));
}

/** Fills in the "I already have this" form without submitting it. */
export async function enterOwnedBattery(page: Page, capacityAh: number, maxDischargeA: number) {
  await page.getByRole('radio', { name: 'Another brand' }).click();
  await page.getByLabel('Make and model').fill('Battery from my last van');
  await page.getByLabel('Capacity of one battery').fill(String(capacityAh));
  await page.getByLabel('Continuous discharge current').fill(String(maxDischargeA));
  await page.getByLabel('Maximum charge current').fill('100');
}

export function getBatteryCard(page: Page) {
  return getButton(page, /^Battery .*\d+ Ah/);
}
