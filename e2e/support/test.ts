import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

const METRO_SOCKET_URL = /\/(hot|message)$/;

interface Fixtures {
  /** A page in a second browser context, with its own storage. */
  secondPage: Page;
}

/** Runs `runTest`, then fails if the app threw an uncaught error in `context`. */
async function monitorContext(context: BrowserContext, runTest: () => Promise<void>) {
  const errorMessages: string[] = [];
  context.on('weberror', (webError) => errorMessages.push(webError.error().message));
  // Against a running Metro, saving a file would reload the page in the middle of a test.
  await context.routeWebSocket(METRO_SOCKET_URL, () => {});
  await runTest();
  expect(errorMessages).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  context: ({ context }, provide) => monitorContext(context, () => provide(context)),
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await monitorContext(context, async () => provide(await context.newPage()));
    await context.close();
  },
});

export { expect };
