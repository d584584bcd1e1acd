import type { Page } from '@playwright/test';
import { test } from './support/screenshotTest';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function pickPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Galeria');
  await (await chooser).setFiles('dev/public/demo-photos/soap-box.jpg');
  await page.getByRole('button', { name: 'Remover foto' }).waitFor();
}

async function linkNetwork(page: Page) {
  await pressButton(page, 'Escolher marcas');
  await pressButton(page, /Aurora/);
  await page.getByRole('textbox').fill('30');
  await pressButton(page, 'Adicionar marca');
  await pressButton(page, 'Voltar');
}

test('catalog grid', async ({ app, page }) => {
  await app.open('/catalog');
  await app.capture('catalog/grid');
  await pressButton(page, 'Categoria');
  await app.capture('catalog/grid-category-sheet');
  await page.getByRole('radio', { name: 'Perfumaria' }).click();
  await page.getByRole('checkbox', { name: 'Na minha loja' }).click();
  await app.capture('catalog/grid-filtered');
  await page.getByRole('searchbox').fill('baunilha');
  await app.capture('catalog/grid-no-filter-results');
  await pressButton(page, 'Limpar filtros');
  await app.capture('catalog/grid-no-results');
  await pressButton(page, 'Ver 1 em Meus produtos');
  await pressButton(page, 'Limpar busca');
  await app.capture('catalog/grid-own');

  await app.open('/catalog', { scenario: 'overflow' });
  await app.capture('catalog/grid-overflow');
  await pressButton(page, 'Marca');
  await page.getByRole('radio', { name: 'Aurora' }).click();
  await app.capture('catalog/grid-overflow-filtered');
});

test('catalog selection', async ({ app, page }) => {
  await app.open('/catalog');
  await pressButton(page, 'Selecionar');
  await page.getByRole('checkbox', { name: 'Anticaspa' }).click();
  await app.capture('catalog/selection');
  await pressButton(page, 'Marcar vários');
  await app.capture('catalog/selection-groups');
  await pressButton(page, /Toda a marca Aurora/);
  await page.evaluate(() => window.preview.setOnline(false));
  await pressButton(page, 'Tirar da loja');
  await app.capture('catalog/selection-saved-offline');
  await page.evaluate(() => {
    window.preview.setOnline(true);
    window.preview.server.setMode('refusingWrites');
  });
  await app.capture('catalog/selection-failed');
});

test('catalog without products', async ({ app, page }) => {
  await app.open('/catalog', { scenario: 'empty' });
  await app.capture('catalog/empty-networks');
  await page.getByRole('tab', { name: 'Meus produtos' }).click();
  await app.capture('catalog/empty-own');
  await page.getByRole('tab', { name: 'Marcas' }).click();
  await page.evaluate(() => window.preview.server.setMode('stalled'));
  await linkNetwork(page);
  await app.capture('catalog/empty-loading');
  await page.evaluate(() => window.preview.setOnline(false));
  await app.capture('catalog/empty-loading-offline');

  await app.open('/catalog', { scenario: 'empty' });
  await page.evaluate(() => window.preview.server.setMode('unreachable'));
  await linkNetwork(page);
  await app.capture('catalog/empty-loading-failed');

  await app.open('/catalog', { accountData: { networkProducts: [] } });
  await app.capture('catalog/empty-linked-networks');
});

test('product detail', async ({ app, page }) => {
  await app.open('/products/aurora_20418');
  await app.capture('catalog/detail');
  await pressButton(page, /Quem compra/);
  await app.capture('catalog/detail-buyers');
  await pressButton(page, 'Fechar');
  await pressButton(page, /Dura cerca de/);
  await app.capture('catalog/detail-days');
  await pressButton(page, 'Salvar duração');
  await pressButton(page, /Usar outro preço/);
  await page.getByRole('textbox', { name: 'Seu preço' }).fill('39,90');
  await app.capture('catalog/detail-price');
  await pressButton(page, 'Salvar preço');
  await app.capture('catalog/detail-loss');
  await pressButton(page, 'Esconder custo e lucro');
  await page.getByRole('switch').click();
  await pressButton(page, 'Enviar no WhatsApp');
  await app.capture('catalog/detail-add-to-store');
  await pressButton(page, 'Cancelar');
  await page.evaluate(() => window.preview.setOnline(false));
  await pressButton(page, 'Enviar no WhatsApp');
  await app.capture('catalog/detail-costs-hidden-offline');
});

test('product detail edge cases', async ({ app, page }) => {
  await app.open('/products/cesta-de-presente');
  await app.capture('catalog/detail-no-photo-or-cost');
  await pressButton(page, 'Excluir produto');
  await app.capture('catalog/detail-delete');
  await app.open('/products/aurora_20418', { scenario: 'overflow' });
  await app.capture('catalog/detail-overflow');
  await app.open('/products/unknown');
  await app.capture('catalog/detail-not-found');
});

test('product form', async ({ app, page }) => {
  await app.open('/catalog', { permissions: { camera: 'denied' } });
  await page.getByRole('tab', { name: 'Meus produtos' }).click();
  await pressButton(page, 'Novo produto');
  await app.capture('catalog/form');
  await pressButton(page, 'Tirar foto');
  await pressButton(page, 'Salvar produto');
  await app.capture('catalog/form-denied-and-errors');
  await pickPhoto(page);
  await page.getByLabel('Nome do produto').fill('Barra de Sabonete Artesanal');
  await page.getByLabel('Preço de venda').fill('18');
  await page.getByLabel('Você paga').fill('6,50');
  await app.capture('catalog/form-filled', { height: 1140 });

  await page.evaluate(() => window.preview.setFailing('upload', true));
  await pressButton(page, 'Salvar produto');
  await app.capture('catalog/form-upload-failed');
  await pressButton(page, 'Voltar');
  await page.evaluate(() => window.preview.setOnline(false));
  await app.capture('catalog/form-upload-offline');

  await app.open('/products/vela-de-baunilha/edit', { scenario: 'overflow' });
  await page.evaluate(() => window.preview.setFailing('photos', true));
  await pressButton(page, 'Galeria');
  await app.capture('catalog/form-overflow-unreadable-photo');
});
