import { test as baseTest, type Page } from '@playwright/test';
import type { PreviewOptions } from '../../preview/previewWindow';
import { resolveFromRoot } from '../../scripts/support/paths';
import { STAND_IN_DEFAULTS } from '../../standIns/scenarios';
import { LARGE_PHONE, SMALL_PHONE, type PhoneScreen } from './phoneScreens';
import { waitForStablePage } from './waitForStablePage';

export const HIDE_PREVIEW_NOTICE_CSS = '.preview-notice { display: none }';

interface ScreenshotApp {
  /** Starts the app afresh at `route`, on the in-memory stand-ins, with its clock at `STAND_IN_DEFAULTS.now`. */
  open(route: string, options?: PreviewOptions): Promise<void>;
  /** Writes `screenshots/<size>/<name>.png` for each phone. `height` extends the screen, to show a long page whole. */
  capture(name: string, options?: { height?: number }): Promise<void>;
}

async function createScreenshotApp(page: Page): Promise<ScreenshotApp> {
  const devToolsSession = await page.context().newCDPSession(page);

  async function emulateScreen({ viewport, insets }: PhoneScreen, height = viewport.height): Promise<void> {
    await page.setViewportSize({ width: viewport.width, height });
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  return {
    async open(route, { scenario = 'demo', ...options } = {}) {
      const previewOptions: PreviewOptions = { ...STAND_IN_DEFAULTS, ...options };
      const initScript = await page.addInitScript(`window.previewOptions = ${JSON.stringify(previewOptions)}`);
      await emulateScreen(LARGE_PHONE);
      await page.goto(`${route}${route.includes('?') ? '&' : '?'}scenario=${scenario}`);
      await initScript.dispose();
      await page.locator('#root', { hasText: /\S/ }).waitFor();
      await waitForStablePage(page);
    },
    async capture(name, { height } = {}) {
      for (const screen of [LARGE_PHONE, SMALL_PHONE]) {
        const sizeName = `${screen.viewport.width}x${screen.viewport.height}`;
        await emulateScreen(screen, height);
        await waitForStablePage(page);
        await page.screenshot({
          path: resolveFromRoot('screenshots', sizeName, `${name}.png`),
          style: HIDE_PREVIEW_NOTICE_CSS,
        });
      }
      await emulateScreen(LARGE_PHONE);
      await waitForStablePage(page);
    },
  };
}

/** Playwright's `test` with the `app` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ app: ScreenshotApp }>({
  app: async ({ page }, runTest) => {
    await runTest(await createScreenshotApp(page));
    baseTest.expect(await page.pageErrors()).toEqual([]);
  },
});
