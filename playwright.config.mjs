import { defineConfig } from '@playwright/test';
import { ensureChromium, launchOptions } from './scripts/chromium.mjs';

const PORT = Number(process.env.TEST_PORT ?? 8391);

ensureChromium();
// Tests name times on the wall clock, so they share the browser's zone.
process.env.TZ = 'America/New_York';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: 'test-results/browser',
  snapshotPathTemplate: '{testDir}/pictures/{arg}{ext}',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    launchOptions: launchOptions(),
  },
  // With no fallback page, like the plainest static host.
  webServer: { command: `npx sirv dist --dev --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});
