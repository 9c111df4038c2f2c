import type { Locator, Page } from '@playwright/test';

/** Covers the work that follows the first frame, such as list batches and the savings search. */
const SETTLE_DURATION_MS = 700;
const CONTENT_TIMEOUT_MS = 15_000;

/** Resolves to the time from the next click until the frame that shows `content` has rendered. */
function observeContent({ content, timeoutMs }: { content: string; timeoutMs: number }) {
  const hasContent = () =>
    [...document.querySelectorAll('[role="main"], [aria-modal]')].some(
      (screen) => !screen.closest('[aria-hidden="true"]') && screen.textContent.includes(content),
    );
  if (hasContent()) throw new Error(`content "${content}" is visible before the click`);

  let startMs = Number.NaN;
  addEventListener('click', (event) => (startMs = event.timeStamp), { capture: true, once: true });
  const durationMs = new Promise<number>((resolve, reject) => {
    setTimeout(
      reject,
      timeoutMs,
      new Error(`content "${content}" is absent after ${timeoutMs} ms`),
    );
    new MutationObserver((_, observer) => {
      if (!hasContent()) return;
      observer.disconnect();
      // A message posted from an animation frame arrives after that frame's layout and paint.
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(performance.now() - startMs);
      requestAnimationFrame(() => port2.postMessage(null));
    }).observe(document, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
  });
  return { durationMs };
}

/**
 * Clicks `control`. `durationMs` is the elapsed time until the text `content` is painted, and
 * `cpuMs` is the main thread's CPU time until the screen has settled.
 */
export async function measureOpening(page: Page, control: Locator, content: string) {
  // Locators run on the page's main thread, so the pointer is positioned before counting starts.
  await control.hover();
  const observation = await page.evaluateHandle(observeContent, {
    content,
    timeoutMs: CONTENT_TIMEOUT_MS,
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });

  await page.mouse.down();
  await page.mouse.up();
  const durationMs = await observation.evaluate((result) => result.durationMs);
  await page.waitForTimeout(SETTLE_DURATION_MS);

  const { metrics } = await session.send('Performance.getMetrics');
  await session.detach();
  return { durationMs, cpuMs: metrics.find(({ name }) => name === 'TaskDuration')!.value * 1000 };
}
