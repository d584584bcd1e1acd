import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { runCatalogImport } from '@freguesia/dev/testing/runCatalogImport';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listServerDocuments } from './support/serverDocuments';
import { getProductTile } from './support/storePage';
import { getDemoOptions, getStoreUrl } from './support/testEnvironment';

const PRODUCT_NAME = 'Vela de Alecrim';

/** Returns the store link at the end of the message that the app sent to WhatsApp. */
async function readSharedLink(page: Page) {
  const whatsappUrl = await (await page.waitForFunction(() => window.preview.openedUrls[0])).jsonValue();
  return new URL(whatsappUrl).searchParams.get('text').split('\n').pop();
}

async function importProduct(networkName: string, priceText: string) {
  const filePath = test.info().outputPath('catalog.csv');
  await writeFile(filePath, `Código;Produto;Preço\n00101;${PRODUCT_NAME};${priceText}\n`);
  await runCatalogImport([filePath, '--network', networkName]);
}

test('a photo goes from the form to the store, and leaves with its product', async ({ page, openApp, createPage }) => {
  const { accountId, storeSlug } = await openApp(buildEmptyAccount(getDemoOptions()), { path: '/products/new' });
  const shopperPage = await createPage();

  await test.step('she saves a product with a photo', async () => {
    await page.getByLabel('Nome do produto').fill(PRODUCT_NAME);
    await page.getByLabel('Preço de venda').fill('42,50');
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Galeria' }).click();
    await (await chooser).setFiles('dev/public/demo-photos/candle.jpg');
    await expect(page.getByRole('button', { name: 'Remover foto' })).toBeVisible();
    await page.getByRole('button', { name: 'Salvar produto' }).click();
    await expect
      .poll(() => listServerDocuments(accountId, 'ownProducts'))
      .toMatchObject([{ photoKey: expect.any(String) }]);
  });

  await test.step('the store shows its thumbnail', async () => {
    await shopperPage.goto(getStoreUrl(storeSlug));
    const thumbnail = getProductTile(shopperPage, PRODUCT_NAME).locator('img');
    await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  });

  await test.step("the shared link's preview is the photo", async () => {
    await page.getByRole('button', { name: 'Enviar no WhatsApp' }).click();
    await shopperPage.goto(await readSharedLink(page));
    const previewUrl = await shopperPage.locator('meta[property="og:image"]').getAttribute('content');
    const [{ photoKey }] = await listServerDocuments(accountId, 'ownProducts');
    const photo = (await listServerDocuments(accountId, 'media')).find(({ id }) => id === photoKey);
    expect(await (await shopperPage.request.get(previewUrl)).body()).toEqual(photo.bytes);
  });

  await test.step('deleting the product removes it and its photo', async () => {
    await page.getByRole('button', { name: 'Excluir produto' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Excluir' }).click();
    await expect.poll(() => listServerDocuments(accountId, 'media')).toHaveLength(0);
    await shopperPage.goto(getStoreUrl(storeSlug));
    await expect(shopperPage.getByText(PRODUCT_NAME)).toHaveCount(0);
  });
});

test('an imported price reaches the app and the store', async ({ page, openApp, createPage }) => {
  // Networks are shared by every account, so this test imports into one of its own.
  const networkName = `Marca ${randomUUID().slice(0, 8)}`;
  await importProduct(networkName, 'R$ 100,00');
  const { accountId, storeSlug } = await openApp(buildEmptyAccount(getDemoOptions()), { path: '/catalog' });
  const shopperPage = await createPage();

  await test.step('she adds the network with a 30% discount', async () => {
    await page.getByRole('button', { name: 'Escolher marcas' }).click();
    await page.getByRole('button', { name: networkName }).click();
    await page.getByRole('textbox', { name: 'Seu desconto' }).fill('30');
    await page.getByRole('button', { name: 'Adicionar marca', exact: true }).click();
    await page.getByRole('button', { name: 'Voltar', exact: true }).click();
    await page.getByRole('button', { name: PRODUCT_NAME }).click();
    await expect(page.getByRole('group', { name: 'Você paga' })).toContainText('R$ 70,00');
  });

  await test.step('she puts the product in her store', async () => {
    await page.getByRole('switch', { name: 'Mostrar na minha loja' }).click();
    await expect.poll(() => listServerDocuments(accountId, 'storeItems')).toHaveLength(1);
    await shopperPage.goto(getStoreUrl(storeSlug));
    await expect(getProductTile(shopperPage, PRODUCT_NAME)).toContainText('R$ 100,00');
  });

  await test.step('the curator imports a new price', async () => {
    await importProduct(networkName, 'R$ 1.234,56');
    await expect(page.getByRole('group', { name: 'Preço' })).toContainText('R$ 1.234,56');
    await shopperPage.reload();
    await expect(getProductTile(shopperPage, PRODUCT_NAME)).toContainText('R$ 1.234,56');
  });
});
