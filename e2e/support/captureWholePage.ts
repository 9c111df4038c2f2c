import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const MAX_CAPTURE_HEIGHT_PX = 1500;

/** Captures the whole page at the project's width, and once at desktop width. */
export async function captureWholePage(page: Page, name: string) {
  const phoneViewport = test.info().project.use.viewport!;
  const desktopViewports = test.info().project.name === 'phone' ? [DESKTOP_VIEWPORT] : [];
  await page.waitForLoadState();
  for (const viewport of [...desktopViewports, phoneViewport]) {
    await page.setViewportSize(viewport);
    const { width, height } = await page
      .locator('html')
      .evaluate((html) => ({ width: html.scrollWidth, height: html.scrollHeight }));
    expect.soft(width, `content width of ${name}`).toBe(viewport.width);
    await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_CAPTURE_HEIGHT_PX) });
    await captureScreen(page, name);
  }
}
