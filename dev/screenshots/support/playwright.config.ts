import { defineConfig } from '@playwright/test';
import { findChromium } from '../../scripts/support/chromium';
import { resolveFromRoot } from '../../scripts/support/paths';
import { LARGE_PHONE } from './phoneScreens';

export default defineConfig({
  testDir: '..',
  testMatch: '*.screens.ts',
  outputDir: resolveFromRoot('test-results/screenshots'),
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_ORIGIN,
    launchOptions: findChromium(),
    actionTimeout: 20_000,
    viewport: LARGE_PHONE.viewport,
    locale: 'pt-BR',
    timezoneId: process.env.TZ,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
  },
});
