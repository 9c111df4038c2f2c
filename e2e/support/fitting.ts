import type { Page } from '@playwright/test';

import type { Project } from '@/engine/project/project.schema';

import { seedProject } from './projects';

export async function openFittingGuide(page: Page, project: Project) {
  const { id } = await seedProject(page, project);
  await page.goto(`/builds/${id}/fitting-guide`);
  await page.getByRole('heading', { name: 'Fitting guide' }).waitFor();
}
