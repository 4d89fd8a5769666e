import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/server/chromium';

const port = process.env.PREVIEW_PORT ?? '8099';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScenes.ts', use: { deviceScaleFactor: 2 } },
  ],
  globalSetup: './e2e/support/buildPreview.ts',
  webServer: {
    command: `npm run dev -- --port ${port} --no-interactive`,
    url: `${baseURL}/status`,
    // A server on the default port may belong to another checkout.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 120_000,
  },
});
