import { LIMITS } from '@/engine/project/limits';
import { buildKettle, buildProject } from '@/engine/testing/buildProject';
import { buildRecord } from '@/stores/testing/buildRecord';

import { seedGuestSession, signIn } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { seedProject, seedRecords } from '../support/projects';
import { completeQuizSteps } from '../support/quiz';
import { test } from '../support/test';

test('projects without builds', async ({ page }) => {
  await seedGuestSession(page);
  await page.goto('/builds');
  await page.getByRole('button', { name: 'Start a plan' }).waitFor();
  await captureScreen(page, 'projects-empty');
  await page.getByRole('button', { name: 'Start a plan' }).click();
  await completeQuizSteps(page, 2);
  await page.getByRole('button', { name: 'Finish later' }).click();
  await captureScreen(page, 'projects-draft');
});

test('projects, hub and menu', async ({ page }) => {
  await seedProject(page, {
    name: 'Ski van',
    vanModel: 'Crafter',
    usage: 'ski',
    climate: 'winter',
    cooking: 'induction',
    systemTier: 'topspec',
  });
  await seedProject(page, {
    name: 'Weekender',
    vanModel: 'Transporter',
    wheelbase: 'short',
    systemTier: 'budget',
    schematicUnlocked: true,
  });
  await seedProject(page, { vanModel: 'Sprinter', wheelbase: 'long', usage: 'offgrid' });
  await page.goto('/builds');
  await page.getByRole('heading', { name: 'Your builds' }).waitFor();
  await captureScreen(page, 'projects');
  await page.getByRole('button', { name: /^Highlands tourer/ }).click();
  await captureScreen(page, 'projects-hub');
  await page.getByRole('button', { name: 'Build options' }).click();
  await captureScreen(page, 'projects-menu');
  await page.getByRole('button', { name: 'Rename' }).click();
  await captureScreen(page, 'projects-rename');
});

test('projects with a long name and large figures', async ({ page }) => {
  await seedProject(page, {
    name: 'The Llanfairpwllgwyngyllgogerychwyrndrobwll expedition wagon',
    vanModel: 'Mercedes-Benz Sprinter 317 CDI Premium L4 H3 all-wheel drive',
    appliances: [buildKettle({ watts: 5000, hoursPerDay: 24 })],
  });
  await page.goto('/builds');
  await page.getByRole('button', { name: /^Options for/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'projects-delete');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await captureScreen(page, 'projects-long-name');
  await page.getByRole('button', { name: /^The Llanfair/ }).click();
  await captureScreen(page, 'projects-hub-long-name');
});

test('projects during the first download, and offline', async ({ page, context }) => {
  await signIn(page);
  await page.route(`${API_URL}/projects`, () => {});
  await page.goto('/builds');
  await page.getByLabel('Loading your builds').waitFor();
  await captureScreen(page, 'projects-loading');
  await context.setOffline(true);
  await captureScreen(page, 'projects-offline');
});

test('projects after a failed first download', async ({ page }) => {
  await signIn(page);
  await page.route(`${API_URL}/projects`, (route) => route.abort());
  await page.goto('/builds');
  await page.getByText('We can’t load your builds').waitFor();
  await captureScreen(page, 'projects-error');
});

test('projects at the limit', async ({ page }) => {
  await seedRecords(
    page,
    Array.from({ length: LIMITS.projectCount.max }, (_, index) =>
      buildRecord(buildProject({ id: `project-${index}`, name: `Fleet van ${index + 1}` })),
    ),
  );
  await page.goto('/builds');
  await page.getByRole('button', { name: 'New build' }).click();
  await captureScreen(page, 'projects-limit');
});
