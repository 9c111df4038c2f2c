import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL, APP_URL, USES_RUNNING_SERVERS } from './e2e/support/environment';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'phone', testMatch: ['*.spec.ts', '*.screens.ts'] },
    {
      name: 'small-phone',
      testMatch: '*.screens.ts',
      use: { viewport: { width: 320, height: 568 } },
    },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 300_000 },
  ],
  webServer: USES_RUNNING_SERVERS
    ? []
    : [
        {
          command: 'npm run -s dev:server -- --temporary-database',
          env: { API_PORT: new URL(API_URL).port },
          url: `${API_URL}/health`,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
        },
        {
          command: `npx sirv build/preview --single --quiet --port ${new URL(APP_URL).port}`,
          url: APP_URL,
        },
      ],
});
