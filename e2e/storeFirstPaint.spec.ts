import { CANDLE } from '@freguesia/dev/testing/storeFixtures';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { seedStore } from './support/storeFixture';
import { addToCart, getProductTile, getProductTiles, searchStore } from './support/storePage';

const PRODUCT_COUNT = 20;
const LAST_PRODUCT_NAME = 'Vela z"></noscript><b>grande</b>';

let storeUrl: string;

test.use({ viewport: { width: 390, height: 844 } });

test.beforeAll(async () => {
  const ownProducts = Array.from({ length: PRODUCT_COUNT }, (_, index) => ({
    ...CANDLE,
    id: `candle-${index}`,
    name: index === 0 ? LAST_PRODUCT_NAME : `Vela ${index}`,
  }));
  storeUrl = (await seedStore({ ownProducts })).storeUrl;
});

/** Defers animation frame callbacks until a `releaseframe` event. */
async function openFirstPaint(page: Page) {
  await page.addInitScript(() => {
    window.requestAnimationFrame = (callback) => window.addEventListener('releaseframe', callback);
  });
  await page.goto(storeUrl);
  await expect(getProductTiles(page)).toHaveCount(6);
}

test('the cart works at the first paint', async ({ page }) => {
  await openFirstPaint(page);

  await addToCart(page, 'Vela 1');

  await expect(page.getByRole('link', { name: 'Ver carrinho · 1 item' })).toBeVisible();
});

test('the tiles of the first paint stay where they are when the others are inserted', async ({ page }) => {
  await openFirstPaint(page);
  const initialBox = await getProductTiles(page).nth(5).boundingBox();

  await page.evaluate(() => window.dispatchEvent(new Event('releaseframe')));

  await expect(getProductTiles(page)).toHaveCount(PRODUCT_COUNT);
  expect(await getProductTiles(page).nth(5).boundingBox()).toEqual(initialBox);
});

test('a product below the first screen goes into the cart', async ({ page }) => {
  await page.goto(storeUrl);

  await addToCart(page, LAST_PRODUCT_NAME);

  await expect(page.getByRole('link', { name: 'Ver carrinho · 1 item' })).toBeVisible();
});

test('a product below the first screen shows its quantity on the next visit', async ({ page }) => {
  await page.goto(storeUrl);
  await addToCart(page, LAST_PRODUCT_NAME, 2);

  await page.goto(`${storeUrl}?busca=vela`);

  await expect(getProductTile(page, LAST_PRODUCT_NAME).locator('.stepper')).toHaveText('2');
});

test('a search shows the products below the first screen, with markup in a name as text', async ({ page }) => {
  await page.goto(`${storeUrl}?busca=esmalte`);

  await searchStore(page, 'vela');

  await expect(getProductTiles(page)).toHaveCount(PRODUCT_COUNT);
  await expect(getProductTiles(page).last()).toContainText(LAST_PRODUCT_NAME);
});

test('the back button returns to a product below the first screen', async ({ page }) => {
  await page.goto(storeUrl);
  await getProductTile(page, LAST_PRODUCT_NAME).getByRole('link').click();
  await page.waitForURL('**/p/candle-0');

  await page.goBack();

  await expect(getProductTile(page, LAST_PRODUCT_NAME)).toBeInViewport();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the store shows every product', async ({ page }) => {
    await page.goto(storeUrl);

    await expect(page.locator('.tile').filter({ visible: true })).toHaveCount(PRODUCT_COUNT);
  });
});
