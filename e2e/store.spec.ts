import { buildDevStoreBaseUrl, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import { saveStoreItem } from '@freguesia/dev/testing/saveStoreItem';
import { CANDLE, createOrderRequestFixture, postOrder } from '@freguesia/dev/testing/storeFixtures';
import { createAccountFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { buildPrivacyUrl } from '@freguesia/domain/storeUrls';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { listServerDocuments } from './support/serverDocuments';
import { COLOGNE, ORDER, seedStore } from './support/storeFixture';
import {
  addToCart,
  dropReply,
  fillCheckout,
  getProductTile,
  getProductTiles,
  openCheckout,
  placeOrder,
  prepareOrder,
  readConfirmationNumber,
  searchStore,
  submitCheckout,
} from './support/storePage';
import { getStoreUrl } from './support/testEnvironment';

const STORE_BASE_URL = buildDevStoreBaseUrl(LOOPBACK_HOST);
const LAYOUTS = [
  { name: 'phone', viewport: { width: 390, height: 844 }, columnCount: 2, cartRole: 'navigation' },
  { name: 'desktop', viewport: { width: 1280, height: 800 }, columnCount: 4, cartRole: 'complementary' },
] as const;

for (const { name, viewport, columnCount, cartRole } of LAYOUTS) {
  test.describe(name, () => {
    test.use({ viewport });

    test('a shopper finds products by page, category and search', async ({ page }) => {
      const candles = Array.from({ length: 49 }, (_, index) => ({ ...CANDLE, id: `candle-${index}` }));
      await page.goto((await seedStore({ ownProducts: [COLOGNE, ...candles] })).storeUrl);
      const tiles = getProductTiles(page);
      await expect(tiles).toHaveCount(48);
      await expect(tiles.first()).toBeInViewport({ ratio: 1 });
      const tileTops = await tiles.evaluateAll((elements) => elements.map((element) => element.offsetTop));
      expect(tileTops.filter((top) => top === tileTops[0])).toHaveLength(columnCount);

      await page.getByRole('link', { name: 'Próxima página' }).click();
      await expect(tiles).toHaveCount(2);
      await expectNoAxeViolations(page);

      await page.getByRole('link', { name: 'Perfumaria', exact: true }).click();
      await expect(tiles).toHaveText([/Colônia/]);

      await searchStore(page, 'esmalte');
      await expect(page.getByRole('heading', { name: 'Nenhum produto encontrado' })).toBeVisible();
      await expectNoAxeViolations(page);

      await searchStore(page, 'IPE colonia');
      await expect(tiles).toHaveText([/Colônia/]);
    });

    test('acceptance 8: a cart with 2 items arrives as a new order', async ({ page }) => {
      const { accountId, storeUrl } = await seedStore();
      await prepareOrder(page, storeUrl, ORDER);
      await expectNoAxeViolations(page);

      await submitCheckout(page);

      const confirmationNumber = await readConfirmationNumber(page);
      expect(await listServerDocuments(accountId, 'orders')).toMatchObject([
        { status: 'new', confirmationNumber, totalCents: 22_600, lines: [{ quantity: 2 }, { quantity: 1 }] },
      ]);
      await expect(page.getByRole('region', { name: 'Resumo do pedido' })).toContainText('Total R$ 226,00');
      await expect(page.getByRole('link', { name: 'Avisar Márcia no WhatsApp' })).toHaveAttribute(
        'href',
        new RegExp(`phone=5511900000100&text=.*${confirmationNumber}`),
      );
      await expectNoAxeViolations(page);
    });

    test('the cart survives the product page, the back button and a reload', async ({ page }) => {
      await page.goto((await seedStore()).storeUrl);
      await addToCart(page, CANDLE.name);
      await getProductTile(page, COLOGNE.name).getByRole('link').click();
      await page.waitForURL('**/p/cologne');
      await page.getByRole('button', { name: `Adicionar ${COLOGNE.name}` }).click();
      await page.getByRole('button', { name: 'Adicionar ao carrinho' }).click();
      await expectNoAxeViolations(page);

      const cart = page.getByRole(cartRole, { name: 'carrinho' });
      await page.goBack();
      await expect(cart).toContainText('R$ 338,00');
      await page.reload();
      await expect(cart).toContainText('R$ 338,00');
      await expectNoAxeViolations(page);
    });

    test('a changed cart is shown and confirmed before any order exists', async ({ page }) => {
      const { accountId, storeUrl } = await seedStore();
      await prepareOrder(page, storeUrl, ORDER);
      await saveStoreItem(accountId, CANDLE.id, { priceOverrideCents: 4000 });
      await saveStoreItem(accountId, COLOGNE.id, { inStore: false });

      await submitCheckout(page);

      await expect(page.getByRole('region', { name: 'Seu carrinho mudou' }).getByRole('listitem')).toHaveText([
        'Vela de Baunilha subiu de R$ 38,00 para R$ 40,00.',
        'Colônia Flor de Ipê saiu da loja e do seu carrinho.',
      ]);
      expect(await listServerDocuments(accountId, 'orders')).toEqual([]);
      await expectNoAxeViolations(page);

      await page.getByRole('button', { name: 'Confirmar e enviar' }).click();
      await readConfirmationNumber(page);
      expect(await listServerDocuments(accountId, 'orders')).toMatchObject([{ totalCents: 8000 }]);
    });

    test('an offer shows the list price struck through', async ({ page }) => {
      const { accountId, storeUrl } = await seedStore();
      await saveStoreItem(accountId, CANDLE.id, { priceOverrideCents: 3000 });

      await page.goto(storeUrl);

      const tile = getProductTile(page, CANDLE.name);
      await expect(tile).toContainText('R$ 30,00');
      await expect(tile.getByText('R$ 38,00')).toHaveCSS('text-decoration-line', 'line-through');
      await expectNoAxeViolations(page);
    });

    for (const [description, photoKey] of [
      ['a missing photo', null],
      ['a photo that fails to load', 'unknown'],
    ]) {
      test(`${description} shows the placeholder`, async ({ page }) => {
        await page.goto((await seedStore({ ownProducts: [{ ...CANDLE, photoKey }] })).storeUrl);

        await expect(getProductTile(page, CANDLE.name).locator('.photo')).toHaveCSS('background-image', /svg/);
        await expectNoAxeViolations(page);
      });
    }

    test('checkout shows each error under its field until it is corrected', async ({ page }) => {
      await prepareOrder(page, (await seedStore()).storeUrl, { ...ORDER, shopper: { name: '', phone: '90000-0177' } });

      await submitCheckout(page);

      await expect(page.getByLabel('Seu nome')).toBeFocused();
      await expect(page.getByLabel('Seu nome')).toHaveAccessibleDescription('Digite seu nome.');
      await expect(page.getByLabel('Seu WhatsApp')).toHaveAccessibleDescription(/Falta o DDD/);
      await expectNoAxeViolations(page);
      await fillCheckout(page);
      await expect(page.getByLabel('Seu WhatsApp')).toHaveAccessibleDescription('');
    });

    test('a lost reply keeps the cart and the form, and a retry after a reload returns the same order', async ({
      page,
    }) => {
      const { accountId, storeUrl } = await seedStore();
      await prepareOrder(page, storeUrl, ORDER);
      await page.route('**/orders', dropReply, { times: 1 });

      await submitCheckout(page);
      await expect(page.getByRole('alert')).toContainText('Sem conexão');
      await expectNoAxeViolations(page);
      await page.reload();
      await submitCheckout(page);

      const confirmationNumber = await readConfirmationNumber(page);
      expect(await listServerDocuments(accountId, 'orders')).toMatchObject([{ confirmationNumber }]);
    });

    test('a shopper over the order limit is offered WhatsApp with her cart', async ({ page }) => {
      const { storeSlug, storeUrl } = await seedStore();
      for (let orderIndex = 0; orderIndex < 10; orderIndex += 1) {
        await postOrder(STORE_BASE_URL, storeSlug, createOrderRequestFixture());
      }
      await prepareOrder(page, storeUrl, ORDER);

      await submitCheckout(page);

      await expect(page.getByRole('alert')).toContainText('Você já enviou muitos pedidos');
      await expect(page.getByRole('link', { name: 'Pedir pelo WhatsApp' })).toHaveAttribute('href', /Baunilha/);
      await expectNoAxeViolations(page);
    });

    test('a returning shopper repeats her last order at current prices, with her details filled in', async ({
      page,
    }) => {
      const { accountId, storeUrl } = await seedStore();
      await placeOrder(page, storeUrl, ORDER);
      await saveStoreItem(accountId, CANDLE.id, { priceOverrideCents: 3000 });
      await saveStoreItem(accountId, COLOGNE.id, { inStore: false });

      await page.goto(storeUrl);
      await page.getByRole('button', { name: 'Repetir último pedido' }).click();
      await expect(page.getByText('A loja não tem mais Colônia Flor de Ipê.')).toBeVisible();
      await expectNoAxeViolations(page);
      await openCheckout(page);
      await submitCheckout(page);

      const confirmationNumber = await readConfirmationNumber(page);
      expect(await listServerDocuments(accountId, 'orders')).toContainEqual(
        expect.objectContaining({ confirmationNumber, shopperName: 'Renata Farias', totalCents: 6000 }),
      );
    });

    test('each page without products has its HTTP status and heading', async ({ page }) => {
      const emptyStore = await seedStore({ storeItems: [] });
      const suspendedStore = await seedStore({ account: [createAccountFixture({ status: 'suspended' })] });

      for (const [url, expectedStatus, expectedHeading] of [
        [emptyStore.storeUrl, 200, 'Novidades a caminho'],
        [`${emptyStore.storeUrl}/carrinho`, 200, 'Seu carrinho está vazio'],
        [`${emptyStore.storeUrl}/p/${CANDLE.id}`, 404, 'Este produto saiu da loja'],
        [getStoreUrl('unknown'), 404, 'Loja não encontrada'],
        [suspendedStore.storeUrl, 403, 'Loja indisponível'],
        [buildPrivacyUrl(STORE_BASE_URL), 200, 'Como excluir sua conta'],
      ] as const) {
        expect((await page.goto(url)).status()).toBe(expectedStatus);
        await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
        await expectNoAxeViolations(page);
      }
    });
  });
}
