import type { Page } from '@playwright/test';

import { LIMITS } from '@/engine/project/limits';
import { buildAppliance } from '@/engine/testing/buildProject';

import type { Account } from './support/auth';
import { seedProject } from './support/projects';
import {
  getTierOption,
  getVisibleText,
  listServerProjects,
  navigateToConfigurator,
  openBuildsAs,
  openConfiguratorOnDevices,
  openSyncedProject,
  PROJECT_URL_PATTERN,
  returnToBuilds,
} from './support/sync';
import { expect, test } from './support/test';

function getCoolBoxSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Compressor cool box' });
}

function expectServerTiers(page: Page, account: Account, tiersByName: Record<string, string>) {
  return expect
    .poll(async () => {
      const projects = await listServerProjects(page, account);
      return Object.fromEntries(projects.map(({ name, systemTier }) => [name, systemTier]));
    })
    .toEqual(tiersByName);
}

async function deleteProject(page: Page) {
  await page.getByRole('button', { name: 'Options for Ski van' }).click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await page.getByRole('button', { name: 'Delete build', exact: true }).click();
}

test('acceptance 11: a project edited on device A has the same appliances and tier on device B', async ({
  page,
  secondPage,
}) => {
  const { account } = await openSyncedProject(page);
  await navigateToConfigurator(page);
  await getCoolBoxSwitch(page).click();
  await getTierOption(page, 'Top-spec').click();
  await expectServerTiers(page, account, { 'Ski van': 'topspec' });

  await openBuildsAs(secondPage, account);
  await navigateToConfigurator(secondPage);

  await expect(getTierOption(secondPage, 'Top-spec')).toBeChecked();
  await expect(getCoolBoxSwitch(secondPage)).toBeChecked();
});

test('device B shows an edit without a refresh', async ({ page, secondPage }) => {
  await openConfiguratorOnDevices(page, secondPage);

  await getTierOption(page, 'Premium').click();

  await expect(getTierOption(secondPage, 'Premium')).toBeChecked();
});

test('a guest keeps an edit across an immediate restart', async ({ page }) => {
  const project = await seedProject(page, { systemTier: 'budget' });
  await page.goto(`/builds/${project.id}/appliances`);
  await getTierOption(page, 'Premium').click();

  await page.reload();

  await expect(getTierOption(page, 'Premium')).toBeChecked();
});

test('an offline edit uploads when the connection returns', async ({ page, context }) => {
  const { account } = await openSyncedProject(page);
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Offline · saved on this phone')).toBeVisible();
  await navigateToConfigurator(page);
  await getTierOption(page, 'Premium').click();

  await context.setOffline(false);

  await expectServerTiers(page, account, { 'Ski van': 'premium' });
});

test('a lost response and a restart cause no conflict copy', async ({ page }) => {
  const { account } = await openSyncedProject(page);
  await navigateToConfigurator(page);
  await page.route(PROJECT_URL_PATTERN, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getTierOption(page, 'Premium').click();
  await expectServerTiers(page, account, { 'Ski van': 'premium' });
  await getTierOption(page, 'Top-spec').click();

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/builds');

  await expectServerTiers(page, account, { 'Ski van': 'topspec' });
});

test('a conflict loads the newer copy and keeps the other as a project', async ({
  page,
  secondPage,
}) => {
  const account = await openConfiguratorOnDevices(page, secondPage);
  await secondPage.context().setOffline(true);
  await getTierOption(secondPage, 'Premium').click();
  await getTierOption(page, 'Top-spec').click();
  await expectServerTiers(page, account, { 'Ski van': 'topspec' });

  await secondPage.context().setOffline(false);

  await expect(getVisibleText(secondPage, 'Newer copy loaded')).toBeVisible();
  await expect(getTierOption(secondPage, 'Top-spec')).toBeChecked();
  await expectServerTiers(page, account, {
    'Ski van': 'topspec',
    'Ski van (other version)': 'premium',
  });
});

test('an offline copy with a higher version wins, and the other is kept', async ({
  page,
  secondPage,
}) => {
  const account = await openConfiguratorOnDevices(page, secondPage);
  await secondPage.context().setOffline(true);
  await getTierOption(secondPage, 'Premium').click();
  await getCoolBoxSwitch(secondPage).click();
  await getTierOption(page, 'Top-spec').click();
  await expectServerTiers(page, account, { 'Ski van': 'topspec' });

  await secondPage.context().setOffline(false);

  await expectServerTiers(page, account, {
    'Ski van': 'premium',
    'Ski van (other version)': 'topspec',
  });
});

test('a delete reaches device B', async ({ page, secondPage }) => {
  const { account } = await openSyncedProject(page);
  await openBuildsAs(secondPage, account);

  await deleteProject(page);

  await expect(getVisibleText(secondPage, 'No builds yet – start a plan')).toBeVisible();
});

test('offline edits to a deleted project become a new project', async ({ page, secondPage }) => {
  const { account } = await openSyncedProject(page);
  await openBuildsAs(secondPage, account);
  await navigateToConfigurator(secondPage);
  await secondPage.context().setOffline(true);
  await getTierOption(secondPage, 'Premium').click();
  await returnToBuilds(secondPage);
  await deleteProject(page);
  await expectServerTiers(page, account, {});

  await secondPage.context().setOffline(false);

  await expectServerTiers(page, account, { 'Ski van (recovered)': 'premium' });
});

test('an offline delete does not remove newer edits from device B', async ({
  page,
  secondPage,
}) => {
  const { account } = await openSyncedProject(page);
  await openBuildsAs(secondPage, account);
  await page.context().setOffline(true);
  await deleteProject(page);
  await navigateToConfigurator(secondPage);
  await getTierOption(secondPage, 'Premium').click();
  await expectServerTiers(secondPage, account, { 'Ski van': 'premium' });

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Restored')).toBeVisible();
});

test('a project that the server rejects is marked and blocks no other', async ({ page }) => {
  const { account } = await openSyncedProject(page);
  await seedProject(page, { name: 'Invalid', vanModel: 'NUL \0 character' });
  await seedProject(page, { name: 'Valid', systemTier: 'premium' });

  await page.reload();

  await expect(getVisibleText(page, 'Not synced')).toBeVisible();
  await expectServerTiers(page, account, { 'Ski van': 'budget', Valid: 'premium' });
});

test('the largest valid project syncs', async ({ page }) => {
  const appliances = Array.from({ length: LIMITS.applianceCount.max }, (_, index) =>
    buildAppliance({
      id: `custom-${index}`,
      name: '電'.repeat(LIMITS.nameLength.max),
      kind: 'DC',
      watts: 60,
      qty: LIMITS.applianceQty.max,
    }),
  );

  const { account } = await openSyncedProject(page, { appliances });

  expect(await listServerProjects(page, account)).toMatchObject([{ appliances }]);
});
