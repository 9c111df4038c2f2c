import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Project } from '@/engine/project/project.schema';

import { seedProject } from './projects';

export function getDiagram(page: Page) {
  return page.getByRole('img', { name: /^Wiring diagram/ });
}

/** The diagram's top layer, which is redrawn at full resolution after each gesture. */
export function getSharpLayer(page: Page) {
  return getDiagram(page).locator('svg').last();
}

export async function openUnlockedSchematic(
  page: Page,
  overrides: Partial<Project> = {},
  cableId?: string,
) {
  const project = await seedProject(page, {
    ...overrides,
    id: randomUUID(),
    schematicUnlocked: true,
  });
  const query = cableId ? `?cableId=${encodeURIComponent(cableId)}` : '';
  await page.goto(`/builds/${project.id}/schematic${query}`);
  await expect(getDiagram(page)).toBeVisible();
  return project;
}

export async function getTextBox(page: Page, text: string) {
  return (await getSharpLayer(page).getByText(text, { exact: true }).boundingBox())!;
}

/** The diagram's shapes take no pointer events, so a locator cannot tap them. */
export async function tapDiagramText(page: Page, text: string) {
  const { x, y, width, height } = await getTextBox(page, text);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

/** Presses near the diagram's centre and drags by (`deltaX`, `deltaY`), without releasing. */
export async function startDrag(page: Page, deltaX: number, deltaY: number, stepCount = 10) {
  const start = { x: 300, y: 500 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: stepCount });
}
