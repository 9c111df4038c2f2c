import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** Reanimated drives transitions from JavaScript, where Playwright cannot finish them early. */
const TRANSITION_DURATION_MS = 600;

/** Saves the page as `<width>/<name>.png`, and fails if axe finds a WCAG A or AA violation. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${page.viewportSize()?.width}/${name}.png` });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failures, `axe violations in ${name}`).toEqual([]);
}
