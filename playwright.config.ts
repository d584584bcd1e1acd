import { buildDevAppOrigin, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { findChromium } from '@freguesia/dev/scripts/support/chromium';
import { defineConfig } from '@playwright/test';

const TIME_ZONE = 'America/Sao_Paulo';

// The tests date their seed data in Node, which must agree with the browser on today's date.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: buildDevAppOrigin(LOOPBACK_HOST),
    viewport: { width: 390, height: 844 },
    locale: 'pt-BR',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: findChromium(),
  },
});
