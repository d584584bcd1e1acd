import { buildPrivacyUrl } from '@freguesia/domain/storeUrls';
import type { Page } from '@playwright/test';
import { addToCart } from '../../e2e/support/storePage';
import { buildDemoAccount } from '../demo/demoAccount';
import { resolveFromRoot } from '../scripts/support/paths';
import { startMemoryStoreServer } from '../standIns/memoryStoreServer';
import { LARGE_PHONE } from './support/phoneScreens';
import { HIDE_PREVIEW_NOTICE_CSS, test } from './support/screenshotTest';
import { waitForStablePage } from './support/waitForStablePage';

const APP_ROUTES = ['/', '/customers/ana-beatriz-souza', '/repurchase'];
const COMPOSITE_CSS = `
  main { display: flex; gap: 24px; width: max-content; padding: 28px; border-radius: 28px; background: #ddd8d0 }
  img { width: ${LARGE_PHONE.viewport.width}px; border-radius: 32px }`;

test.use({ deviceScaleFactor: 2 });

async function captureImageTag(page: Page): Promise<string> {
  await waitForStablePage(page);
  const png = await page.screenshot({ style: HIDE_PREVIEW_NOTICE_CSS });
  return `<img src="data:image/png;base64,${png.toString('base64')}">`;
}

async function captureStoreWithCart(page: Page): Promise<string> {
  const server = await startMemoryStoreServer();
  const { storeUrl } = server.addStore(buildDemoAccount({ now: Date.now(), photoBaseUrl: server.photoBaseUrl }));
  // The fonts are optional, so a page uses them for certain only once they are cached.
  await page.goto(buildPrivacyUrl(server.storeBaseUrl));
  await page.goto(storeUrl);
  // Aligns the store's header with the app's, which starts under the status bar.
  await page.evaluate((top) => (document.body.style.paddingTop = `${top}px`), LARGE_PHONE.insets.top);
  await addToCart(page, 'Antissinais Noite 45+', 2);
  await addToCart(page, 'Eau de Parfum Flor de Ipê', 1);
  await page.mouse.move(0, 0);
  const imageTag = await captureImageTag(page);
  await server.close();
  return imageTag;
}

// docs/images/screens.png is this capture, reduced to 256 colors.
test('README image', async ({ app, page }) => {
  const imageTags = [];
  for (const route of APP_ROUTES) {
    await app.open(route);
    imageTags.push(await captureImageTag(page));
  }
  imageTags.push(await captureStoreWithCart(page));

  // A blank page has none of the store's content security policy.
  await page.goto('about:blank');
  await page.setContent(`<style>${COMPOSITE_CSS}</style><main>${imageTags.join('')}</main>`);
  await page.locator('main').screenshot({ path: resolveFromRoot('screenshots/readme.png'), omitBackground: true });
});
