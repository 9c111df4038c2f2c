import type { Locator, Page } from '@playwright/test';

import { FUSE_SKU } from '@/testing/buildOrder';
import { createSingleLineOverrides } from '@/testing/cartProjects';

import { getButton, getStatus, openProjectScreen } from './support/planning';
import { expect, test } from './support/test';

const SWIPE_STEP_COUNT = 8;

function getLine(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name });
}

async function swipeLeft(page: Page, line: Locator, distancePx: number) {
  const box = (await line.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: box.x + box.width - 10 - (distancePx * step) / SWIPE_STEP_COUNT, y: box.y + 25 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 7: ten of an item with the tier {10, 10%} get a 10% discount', async ({
  page,
}) => {
  await openProjectScreen(page, 'shopping-list', createSingleLineOverrides(FUSE_SKU, 10));

  const line = getLine(page, 'blade fuse 10A');

  await expect(line).toContainText('£0.40 each');
  await expect(line).toContainText('10% off for 10+');
  await expect(line).toContainText('£3.60');
  await expect(getStatus(page, 'Total')).toContainText('£3.60');
});

test('a swipe removes a line, and Undo restores its quantity', async ({ page }) => {
  await openProjectScreen(page, 'shopping-list', createSingleLineOverrides(FUSE_SKU, 5));

  await swipeLeft(page, getLine(page, 'blade fuse 10A'), 220);
  await expect(page.getByText('Your list is empty')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getLine(page, 'blade fuse 10A')).toBeInViewport({ ratio: 1 });
  await expect(getStatus(page, 'Total')).toContainText('£2.00');
});

test('a short swipe returns the line to its position', async ({ page }) => {
  await openProjectScreen(page, 'shopping-list');
  const line = getLine(page, /^Lithium/);
  const expectedBox = await line.boundingBox();

  await swipeLeft(page, line, 70);

  await expect.poll(() => line.boundingBox()).toEqual(expectedBox);
});

test('a part added by search appears with its typed quantity', async ({ page }) => {
  await openProjectScreen(page, 'shopping-list');
  await getButton(page, 'Remove all').click();

  await getButton(page, 'Add a part').click();
  await page.getByLabel('Search parts').fill('blade 10 amp');
  await getButton(page, 'Add ATOF blade fuse 10A').click();
  await getButton(page, /^Done/).click();
  await getButton(page, /^10 A fuse/).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('20');
  await getButton(page, /^Save/).click();

  await expect(getStatus(page, 'Total')).toContainText('£7.20');
});
