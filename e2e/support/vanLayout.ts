import type { Page } from '@playwright/test';

/** Drags the marker named `name` by `offset` CSS pixels. */
export async function dragMarker(page: Page, name: string, offset: { x: number; y: number }) {
  const marker = page.getByRole('radio', { name });
  await marker.hover();
  const { x, y, width, height } = (await marker.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 12 });
  await page.mouse.up();
}
