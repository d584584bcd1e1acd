import { buildPrivacyUrl } from '@freguesia/domain/storeUrls';
import { expect, test, type Page } from '@playwright/test';
import {
  addToCart,
  dropReply,
  fillCheckout,
  getProductTiles,
  openCheckout,
  prepareOrder,
  readConfirmationNumber,
  retryWithNote,
  searchStore,
  submitCheckout,
} from '../../e2e/support/storePage';
import type { DemoOptions } from '../demo/accountData';
import { buildDemoAccount } from '../demo/demoAccount';
import { DEMO_PRODUCT_REFS } from '../demo/demoCatalog';
import { ACCOUNT_SIZES, generateAccount } from '../demo/generatedAccount';
import { buildOverflowAccount } from '../demo/overflowAccount';
import { resolveFromRoot } from '../scripts/support/paths';
import { startMemoryStoreServer, type MemoryStoreServer } from '../standIns/memoryStoreServer';
import { LARGE_PHONE, SMALL_PHONE } from './support/phoneScreens';
import { waitForStablePage } from './support/waitForStablePage';

/** The last one is the viewport that the journeys run at. */
const VIEWPORTS = [{ width: 1280, height: 800 }, SMALL_PHONE.viewport, LARGE_PHONE.viewport];
const LOTION = { productName: 'Hidratante Castanha 400 ml', quantity: 2 };
const SUNSCREEN = { productName: 'Protetor Solar FPS 50', quantity: 1 };
const ORDER = { items: [LOTION, SUNSCREEN] };

let server: MemoryStoreServer;
test.beforeAll(async () => {
  server = await startMemoryStoreServer();
});
test.afterAll(() => server.close());
// The fonts are optional, so a page uses them for certain only once they are cached.
test.beforeEach(({ page }) => page.goto(buildPrivacyUrl(server.storeBaseUrl)));

function getDemoOptions(): DemoOptions {
  return { now: Date.now(), photoBaseUrl: server.photoBaseUrl };
}

async function captureStore(
  page: Page,
  name: string,
  { isScrolledToEnd = false, isReloaded = false } = {},
): Promise<void> {
  await page.mouse.move(0, 0);
  // `waitForStablePage` waits for every image, and a lazy one far down the page never loads.
  await page.locator('img').evaluateAll((images) => images.forEach((image) => image.removeAttribute('loading')));
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    if (isReloaded) await page.reload();
    await page.evaluate((isAtEnd) => window.scrollTo(0, isAtEnd ? document.body.scrollHeight : 0), isScrolledToEnd);
    await waitForStablePage(page);
    await page.screenshot({
      path: resolveFromRoot('screenshots', `${viewport.width}x${viewport.height}`, `store-${name}.png`),
    });
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `the width of ${name}`).toBe(viewport.width);
  }
}

test('store: browsing', async ({ page }) => {
  const { storeUrl } = server.addStore(buildDemoAccount(getDemoOptions()));
  await page.goto(storeUrl);
  await captureStore(page, 'home');
  await searchStore(page, 'esmalte');
  await captureStore(page, 'no-results');
  await page.goto(`${storeUrl}/p/${DEMO_PRODUCT_REFS.floralCologne}`);
  await captureStore(page, 'product');
  await page.goto(`${storeUrl}/p/${DEMO_PRODUCT_REFS.antiAgingCream}`);
  await page.getByRole('button', { name: 'Adicionar ao carrinho' }).click();
  await captureStore(page, 'product-in-cart');
  await page.goto(storeUrl);
  await searchStore(page, 'castanha');
  await addToCart(page, LOTION.productName, LOTION.quantity);
  await captureStore(page, 'search-with-cart');
});

test('store: pagination', async ({ page }) => {
  const accountData = generateAccount({ ...getDemoOptions(), ...ACCOUNT_SIZES.usual, seed: 1 });
  await page.goto(`${server.addStore(accountData).storeUrl}?pagina=2`);
  await captureStore(page, 'pagination', { isScrolledToEnd: true });
  await page.getByRole('link', { name: 'Perfumaria', exact: true }).click();
  await page.waitForURL(/categoria/);
  await captureStore(page, 'category', { isReloaded: true });
});

test('store: ordering', async ({ page }) => {
  const { storeUrl } = server.addStore(buildDemoAccount(getDemoOptions()));
  await page.goto(`${storeUrl}/carrinho`);
  await captureStore(page, 'cart-empty');
  await prepareOrder(page, storeUrl, ORDER);
  await captureStore(page, 'cart');
  await submitCheckout(page);
  await readConfirmationNumber(page);
  await captureStore(page, 'order-sent');
  await page.goto(storeUrl);
  await captureStore(page, 'returning-shopper');
  await page.getByRole('button', { name: 'Repetir último pedido' }).click();
  await page.getByText('Seu último pedido está no carrinho').waitFor();
  await captureStore(page, 'order-repeated');
});

test('store: refused orders', async ({ page, context }) => {
  const accountData = buildDemoAccount(getDemoOptions());
  await prepareOrder(page, server.addStore(accountData).storeUrl, {
    ...ORDER,
    shopper: { name: '', phone: '90000-0177' },
  });
  await submitCheckout(page);
  await captureStore(page, 'cart-field-errors');

  await fillCheckout(page);
  await context.setOffline(true);
  await submitCheckout(page);
  await page.getByText('Sem conexão').waitFor();
  await captureStore(page, 'cart-offline');
  await context.setOffline(false);

  const json = { errorCode: 'tooManyOrders', retryAfterSeconds: 2500 };
  await page.route('**/orders', (route) => route.fulfill({ status: 429, json }), { times: 1 });
  await page.getByRole('button', { name: 'Tentar de novo' }).click();
  await page.getByText('muitos pedidos').waitFor();
  await captureStore(page, 'cart-too-many-orders');

  accountData.storeItems = [
    { id: DEMO_PRODUCT_REFS.bodyLotion, inStore: true, priceOverrideCents: 6990, repurchaseDaysOverride: null },
  ];
  accountData.account = accountData.account.map((account) => ({ ...account, storeVersion: 'changed' }));
  await page.getByRole('button', { name: 'Tentar de novo' }).click();
  await page.getByText('Seu carrinho mudou').waitFor();
  await captureStore(page, 'cart-changed');
});

test('store: lost replies', async ({ page }) => {
  await prepareOrder(page, server.addStore(buildDemoAccount(getDemoOptions())).storeUrl, ORDER);
  await retryWithNote(page, dropReply, 'Vou pagar no Pix');
  await page.getByText('A loja já recebeu').waitFor();
  await captureStore(page, 'cart-earlier-order');

  await page.route('**/pedido/*', (route) => route.abort());
  await page.getByRole('button', { name: 'Enviar mais um pedido' }).click();
  await readConfirmationNumber(page);
  await captureStore(page, 'order-sent-without-summary');
});

test('store: pages without products', async ({ page }) => {
  const accountData = buildDemoAccount(getDemoOptions());
  const { storeUrl } = server.addStore({ ...accountData, storeItems: [] });
  const deletedStore = server.addStore({
    ...accountData,
    account: [{ id: 'current', status: 'deleted', storeSlug: 'marcia' }],
  });
  const urlsByName = {
    empty: storeUrl,
    'product-gone': `${storeUrl}/p/${DEMO_PRODUCT_REFS.candle}`,
    'order-not-found': `${storeUrl}/pedido/unknown`,
    'not-found': `${server.storeBaseUrl}/unknown`,
    unavailable: deletedStore.storeUrl,
    privacy: buildPrivacyUrl(server.storeBaseUrl),
  };
  for (const [name, url] of Object.entries(urlsByName)) {
    await page.goto(url);
    await captureStore(page, name);
  }
});

test('store: server failure', async ({ page }) => {
  const failingServer = await startMemoryStoreServer();
  failingServer.repository.findAccountId = () => Promise.reject(new Error('Simulated Firestore outage'));
  await page.goto(buildPrivacyUrl(failingServer.storeBaseUrl));
  await page.goto(`${failingServer.storeBaseUrl}/marcia`);
  await captureStore(page, 'server-error');
  await failingServer.close();
});

test('store: photos that fail to load', async ({ page }) => {
  const accountData = buildDemoAccount({ now: Date.now(), photoBaseUrl: `${server.photoBaseUrl}/missing` });
  await page.goto(server.addStore(accountData).storeUrl);
  await captureStore(page, 'broken-photos');
});

for (const [name, fontSize] of Object.entries({ overflow: 16, 'overflow-large-text': 21 })) {
  test(`store: ${name}`, async ({ page, context }) => {
    const devToolsSession = await context.newCDPSession(page);
    await devToolsSession.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    const { storeUrl } = server.addStore(buildOverflowAccount(getDemoOptions()));
    await page.goto(`${storeUrl}/p/${DEMO_PRODUCT_REFS.bodyLotion}`);
    await captureStore(page, `${name}-product`);
    await page.getByRole('button', { name: 'Adicionar ao carrinho' }).click();
    await page.goto(storeUrl);
    await getProductTiles(page).first().getByRole('button', { name: 'Adicionar' }).click({ clickCount: 12 });
    await captureStore(page, `${name}-home`);
    await openCheckout(page);
    await fillCheckout(page);
    await captureStore(page, `${name}-cart`);
    await submitCheckout(page);
    await readConfirmationNumber(page);
    await captureStore(page, `${name}-order-sent`);
  });
}
