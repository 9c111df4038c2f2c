import type { Page } from '@playwright/test';

import { completeStepsBefore } from '@/engine/fitting/testing/completeSteps';
import { buildAppliance, buildProject } from '@/engine/testing/buildProject';

import { captureScreen } from '../support/captureScreen';
import { openFittingGuide } from '../support/fitting';
import { test } from '../support/test';

const project = buildProject({ usage: 'offgrid', schematicUnlocked: true });

async function captureNextStep(page: Page, name: string) {
  await page.getByRole('button', { name: 'Continue at step' }).click();
  await captureScreen(page, name);
}

test('locked', async ({ page }) => {
  await openFittingGuide(page, { ...project, schematicUnlocked: false });
  await captureScreen(page, 'fitting-locked');
});

test('overview, settings and a cable step', async ({ page }) => {
  await openFittingGuide(page, completeStepsBefore(project, 'cable:inverter:positive'));
  await captureScreen(page, 'fitting-steps');
  await page.getByRole('radio', { name: 'Settings' }).click();
  await captureScreen(page, 'fitting-settings');
  await captureNextStep(page, 'fitting-cable-step');
});

test('a meter check and its fuse', async ({ page }) => {
  await openFittingGuide(page, completeStepsBefore(project, 'check:fuse:battery1'));
  await captureNextStep(page, 'fitting-check-step');
  await page.getByRole('button', { name: 'Mark done' }).click();
  await captureScreen(page, 'fitting-fuse-step');
});

test('a changed step with a red run and a long name', async ({ page }) => {
  const name = 'Roof-mounted twelve volt air conditioner with heat pump mode';
  const fittedProject = {
    ...project,
    name,
    appliances: [buildAppliance({ name, watts: 1100, hoursPerDay: 1 })],
  };
  await openFittingGuide(page, {
    ...completeStepsBefore(fittedProject, 'cable:mains:inlet'),
    measuredLengthsM: { 'appliance:custom-1': 20 },
  });
  await captureScreen(page, 'fitting-changed');
  await captureNextStep(page, 'fitting-red-run');
});

test('finished', async ({ page }) => {
  await openFittingGuide(page, completeStepsBefore(project));
  await captureScreen(page, 'fitting-finished');
});
