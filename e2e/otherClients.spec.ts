import { randomUUID } from 'node:crypto';

import { createAccount } from './support/auth';
import { API_URL } from './support/environment';
import {
  getTierOption,
  listServerProjects,
  navigateToConfigurator,
  openBuildsAs,
} from './support/sync';
import { expect, test } from './support/test';

const REQUIRED_FIELDS = {
  name: '🚐'.repeat(60),
  vanModel: 'Ford\nTransit',
  wheelbase: 'medium',
  roofAreaM2: 2,
  usage: 'weekend',
  tripDays: 3,
  offGridDays: 2,
  climate: 'mild',
  cooking: 'gas',
  alternatorA: 140,
  systemTier: 'budget',
  monitorTier: 'shunt',
  version: 1,
};

test('the app edits a project that was stored with only the required fields', async ({ page }) => {
  const account = await createAccount(page);
  await page.request.put(`${API_URL}/projects/${randomUUID()}`, {
    headers: account.headers,
    data: REQUIRED_FIELDS,
    failOnStatusCode: true,
  });
  await openBuildsAs(page, account);

  await navigateToConfigurator(page, REQUIRED_FIELDS.name);
  await getTierOption(page, 'Premium').click();

  await expect
    .poll(() => listServerProjects(page, account))
    .toMatchObject([{ ...REQUIRED_FIELDS, systemTier: 'premium', version: 2 }]);
});
