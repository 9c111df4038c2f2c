import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

/** Writes `entries` before the next page load only, so that a reload keeps the app's own writes. */
export async function seedStorage(
  page: Page,
  entries: Record<string, string>,
  { overwrite = true } = {},
) {
  await page.addInitScript(
    (seed) => {
      // `about:blank` has no storage.
      if (!location.protocol.startsWith('http') || localStorage.getItem(seed.markerKey)) {
        return;
      }
      localStorage.setItem(seed.markerKey, 'applied');
      for (const [key, value] of Object.entries(seed.entries)) {
        if (seed.overwrite || localStorage.getItem(key) === null) {
          localStorage.setItem(key, value);
        }
      }
    },
    { entries, overwrite, markerKey: `seed/${randomUUID()}` },
  );
}
