import { test } from './support/screenshotTest';

test('order list', async ({ app, page }) => {
  await app.open('/orders');
  await app.capture('orders/list');
  await page.evaluate(() => {
    const { server, accountId } = window.preview;
    const { id, ...order } = server.readDocument(accountId, 'orders', 'order-renata-farias');
    server.writeDocument(accountId, 'orders', `${id}-copy`, { ...order, shopperName: 'Lia Duarte' });
  });
  await app.capture('orders/list-new-order');

  await app.open('/orders');
  await page.evaluate(() => window.preview.setOnline(false));
  await page.getByRole('radio', { name: 'Vendidos' }).click();
  await app.capture('orders/list-converted-offline');
  await page.getByRole('button', { name: /Nº/ }).click();
  await app.capture('orders/detail-converted');

  await app.open('/orders', { scenario: 'empty' });
  await app.capture('orders/list-empty');
  await app.open('/orders', { scenario: 'overflow' });
  await app.capture('orders/list-overflow');
});

test('order detail', async ({ app, page }) => {
  await app.open('/orders/order-renata-farias');
  await app.capture('orders/detail');
  await page.getByRole('button', { name: 'Recusar' }).click();
  await app.capture('orders/detail-reject');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Recusar' }).click();
  await app.capture('orders/detail-reject-message');

  await app.open('/orders/order-renata-farias', { scenario: 'overflow' });
  await app.capture('orders/detail-overflow');
  await app.open('/orders/unknown');
  await app.capture('orders/detail-not-found');
});

test('rejected orders', async ({ app, page }) => {
  await app.open('/orders', { scenario: 'empty' });
  await page.getByRole('radio', { name: 'Recusados' }).click();
  await app.capture('orders/list-rejected-empty');

  await app.open('/orders');
  await page.evaluate(() => window.preview.setOnline(false));
  await page.getByRole('button', { name: /Renata Farias/ }).click();
  await page.getByRole('button', { name: 'Recusar' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Recusar' }).click();
  await page.getByRole('button', { name: 'Abrir no WhatsApp' }).click();
  await app.capture('orders/detail-rejected');
  await page.getByRole('button', { name: 'Voltar' }).click();
  await page.getByRole('radio', { name: 'Recusados' }).click();
  await app.capture('orders/list-pending');
  await page.evaluate(() => {
    window.preview.setOnline(true);
    window.preview.server.setMode('refusingWrites');
  });
  await page.getByRole('button', { name: 'Resolver' }).waitFor();
  await app.capture('orders/list-failed');
});

test('conversion of an order that another phone rejected', async ({ app, page }) => {
  await app.open('/orders');
  await page.evaluate(() => window.preview.setOnline(false));
  await page.getByRole('button', { name: /Renata Farias/ }).click();
  await page.getByRole('button', { name: 'Transformar em venda' }).click();
  await page.getByRole('button', { name: 'Salvar venda' }).click();
  await page.getByRole('button', { name: 'Voltar para a tela' }).click({ position: { x: 10, y: 10 } });
  await page.evaluate(() => {
    const { server, accountId } = window.preview;
    server.writeDocument(accountId, 'orders', 'order-renata-farias', { status: 'rejected' });
    window.preview.setOnline(true);
  });
  await page.getByText('Venda não encontrada').waitFor();
  await page.getByRole('button', { name: 'Voltar' }).last().click();
  await page.getByRole('heading', { name: /^Pedido n/ }).waitFor();
  await page.getByRole('button', { name: 'Voltar' }).first().click();
  await page.getByRole('button', { name: 'Resolver' }).click();
  await app.capture('orders/conversion-failed');
});
