import { completeStepsBefore } from '@/engine/fitting/testing/completeSteps';
import { buildProject } from '@/engine/testing/buildProject';

import { openFittingGuide } from './support/fitting';
import { createPaidOrder } from './support/orders';
import { openBuildsAs, openSyncedProject } from './support/sync';
import { expect, test } from './support/test';

const project = buildProject({ schematicUnlocked: true });

test('fitting progress survives a restart', async ({ page }) => {
  await openFittingGuide(page, project);
  await page.getByRole('button', { name: 'Start fitting' }).click();
  await page.getByRole('button', { name: 'Mark done' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('checkbox', { name: 'Read this first' })).toBeChecked();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Continue at step 2' })).toBeVisible();
});

test('a cable step opens its cable in the diagram offline, and is still open on return', async ({
  page,
}) => {
  await openFittingGuide(page, completeStepsBefore(project, 'cable:appliance:waterPump:positive'));
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Continue at step' }).click();

  await page.getByRole('button', { name: 'Show in the diagram' }).click();
  await expect(page.getByText('Carries up to 7.5 A.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('Red · 4 mm² · 4.0 m')).toBeVisible();
});

test('a paid order unlocks the guide, and a tick reaches a second device', async ({
  page,
  secondPage,
}) => {
  const {
    account,
    project: { id },
  } = await openSyncedProject(page);
  await createPaidOrder(page, account, { projectId: id, kitOption: 'raw' });
  await page.goto(`/builds/${id}/fitting-guide`);
  await page.getByRole('checkbox', { name: 'Gather your tools' }).click();

  await openBuildsAs(secondPage, account);
  await secondPage.goto(`/builds/${id}/fitting-guide`);

  await expect(secondPage.getByRole('checkbox', { name: 'Gather your tools' })).toBeChecked();
});
