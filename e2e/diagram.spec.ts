import type { Page } from '@playwright/test';

import {
  getSharpLayer,
  getTextBox,
  openUnlockedSchematic,
  startDrag,
  tapDiagramText,
} from './support/schematic';
import { expect, test } from './support/test';

/** Returns the width of the sheet region that the sharp layer draws. */
async function getViewBoxWidth(page: Page) {
  return Number((await getSharpLayer(page).getAttribute('viewBox'))!.split(' ')[2]);
}

test.beforeEach(async ({ page }) => {
  await openUnlockedSchematic(page);
});

test('tapping a component shows its item and connections', async ({ page }) => {
  await tapDiagramText(page, 'Solar controller');

  await expect(page.getByText(/^SmartSolar MPPT/)).toBeVisible();
  await expect(page.getByRole('button', { name: /“BATT −” to negative busbar/ })).toBeVisible();
});

test('tapping a cable shows its details', async ({ page }) => {
  await tapDiagramText(page, 'W2');

  await expect(page.getByRole('heading', { name: 'Isolator to positive busbar' })).toBeVisible();
  await expect(page.getByText(/^Isolator: M10 lug on/)).toBeVisible();
});

test('dragging moves the diagram, and redraws it only on release', async ({ page }) => {
  const viewBox = (await getSharpLayer(page).getAttribute('viewBox'))!;
  const { x } = await getTextBox(page, 'Solar controller');

  await startDrag(page, -150, 0);
  await expect
    .poll(async () => (await getTextBox(page, 'Solar controller')).x)
    .toBeLessThan(x - 100);
  await expect(getSharpLayer(page)).toHaveAttribute('viewBox', viewBox);
  await page.mouse.up();

  await expect(getSharpLayer(page)).not.toHaveAttribute('viewBox', viewBox);
});

test('zooming in redraws a smaller region into a layer of the same size', async ({ page }) => {
  const viewBoxWidth = await getViewBoxWidth(page);
  const { width } = (await getSharpLayer(page).boundingBox())!;

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(() => getViewBoxWidth(page)).toBeCloseTo(viewBoxWidth / 1.5);
  await expect
    .poll(async () => (await getSharpLayer(page).boundingBox())!.width)
    .toBeCloseTo(width, 1);
});

test('a double tap doubles the zoom', async ({ page }) => {
  const viewBoxWidth = await getViewBoxWidth(page);

  await page.mouse.dblclick(200, 400);

  await expect.poll(() => getViewBoxWidth(page)).toBeCloseTo(viewBoxWidth / 2);
});

test('a pinch zooms in', async ({ page, context }) => {
  const viewBoxWidth = await getViewBoxWidth(page);
  const session = await context.newCDPSession(page);
  const listTouchPoints = (offset: number) => [
    { id: 0, x: 180 - offset, y: 400 },
    { id: 1, x: 180 + offset, y: 400 },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: listTouchPoints(30),
  });
  for (let offset = 40; offset <= 140; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: listTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getViewBoxWidth(page)).toBeLessThan(viewBoxWidth / 1.5);
});

test('a length edited in the cable table changes the cable’s row', async ({ page }) => {
  await page.getByRole('radio', { name: 'Cables' }).click();

  await page.getByRole('button', { name: 'Edit the length of W2, 0.5 m' }).click();
  await page.getByRole('textbox', { name: /Measured length/ }).fill('1.4');
  await page.getByRole('button', { name: 'Save length' }).click();

  await expect(page.getByRole('button', { name: /^W2, positive, .*, 1\.4 m/ })).toBeVisible();
});

test('the cable table keeps its scroll offset while a cable is open', async ({ page }) => {
  await page.getByRole('radio', { name: 'Cables' }).click();
  const row = page.getByRole('button', { name: /^W30,/ });
  await row.click();

  await page.getByRole('radio', { name: 'Cables' }).click();

  await expect(row).toBeInViewport();
});
