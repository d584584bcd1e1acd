import { test } from './support/screenshotTest';

const REPEAT_SALE_ROUTE = '/sales/new?customerId=ana-beatriz-souza&productRefs=aurora_20418';

test('pickers and payment', async ({ app, page }) => {
  await app.open('/sales/new');
  await app.capture('sale-form/customer-picker');
  await page.getByRole('searchbox').fill('Zuleide');
  await app.capture('sale-form/customer-picker-no-results');
  await page.getByRole('searchbox').fill('ana bea');
  await page.getByRole('button', { name: /^Ana Beatriz/ }).click();
  await page
    .getByRole('button', { name: /^Somar Hidratante Castanha/ })
    .first()
    .click();
  await app.capture('sale-form/product-picker');
  await page.getByRole('searchbox').fill('Esmalte');
  await app.capture('sale-form/product-picker-no-results');
  await page.getByRole('searchbox').fill('maos pitanga');
  await page.getByRole('button', { name: /^Creme de Mãos Pitanga/ }).click();
  await app.capture('sale-form/paid');
  await page.getByRole('radio', { name: 'Fiado' }).click();
  await page.getByRole('button', { name: 'Aumentar parcelas' }).click({ clickCount: 2 });
  await app.capture('sale-form/credit');
  await page.getByRole('button', { name: 'Recebi uma entrada' }).click();
  await page.getByRole('textbox', { name: 'Quanto você recebeu?' }).fill('30');
  await app.capture('sale-form/down-payment');
  await page.getByRole('button', { name: 'Confirmar' }).click();
  await page.getByRole('button', { name: 'Dar desconto' }).click();
  await page.getByRole('radio', { name: '10%' }).click();
  await app.capture('sale-form/discount');
  await page.getByRole('button', { name: 'Aplicar' }).click();
  await app.capture('sale-form/credit-with-down-payment');
  await page.getByRole('button', { name: /^Hidratante Castanha/ }).click();
  await app.capture('sale-form/line');
  await page.getByRole('button', { name: 'Confirmar' }).click();
  await page.getByRole('button', { name: /Data da venda/ }).click();
  await app.capture('sale-form/date');
});

test('new customer with an existing phone', async ({ app, page }) => {
  await app.open('/sales/new');
  await page.getByRole('button', { name: 'Nova cliente' }).click();
  await page.getByRole('textbox', { name: 'Nome', exact: true }).fill('Lia Souza');
  await page.getByRole('textbox', { name: 'Telefone (opcional)' }).fill('11 90000-0142');
  await app.capture('sale-form/new-customer-existing-phone');
});

test('empty account', async ({ app, page }) => {
  await app.open('/sales/new', { scenario: 'empty' });
  await app.capture('sale-form/customer-picker-empty');
  await page.getByRole('button', { name: 'Nova cliente' }).click();
  await page.getByRole('textbox', { name: 'Nome' }).fill('Lia Duarte');
  await app.capture('sale-form/new-customer');
  await page.getByRole('button', { name: 'Continuar' }).click();
  await app.capture('sale-form/product-picker-empty');
  await page.getByRole('button', { name: /^Outro produto/ }).click();
  await page.getByRole('button', { name: 'Adicionar à venda' }).click();
  await app.capture('sale-form/custom-line-invalid');
  await page.getByRole('button', { name: 'Voltar para a tela' }).click({ position: { x: 10, y: 10 } });
  await page.getByRole('button', { name: 'Salvar venda' }).click();
  await app.capture('sale-form/invalid');
});

test('conversion and edit', async ({ app }) => {
  await app.open('/sales/new?orderId=order-renata-farias');
  await app.capture('sale-form/conversion');
  await app.open('/sales/new?orderId=unknown');
  await app.capture('sale-form/conversion-refused');
  await app.open('/sales/sale-carla-nunes-64/edit');
  await app.capture('sale-form/edit');
  await app.open(REPEAT_SALE_ROUTE, { scenario: 'overflow' });
  await app.capture('sale-form/overflow');
});

test('line without a cost', async ({ app, page }) => {
  await app.open(REPEAT_SALE_ROUTE);
  await page.getByRole('button', { name: 'Adicionar produto' }).click();
  await page.getByRole('searchbox').fill('cesta');
  await page.getByRole('button', { name: /^Cesta de Presente/ }).click();
  await app.capture('sale-form/missing-cost');
});

test('failed save', async ({ app, page }) => {
  await app.open(REPEAT_SALE_ROUTE);
  await page.evaluate(() => window.preview.setFailing('storage', true));
  await page.getByRole('button', { name: 'Salvar venda' }).click();
  await app.capture('sale-form/save-failed');
});

test('correcting a paid sale', async ({ app, page }) => {
  await app.open('/sales');
  await page
    .getByRole('button', { name: /^Sônia Alves/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Mais opções' }).click();
  await page.getByRole('button', { name: 'Editar venda' }).click();
  await app.capture('sale-form/edit-paid');
  await page.getByRole('radio', { name: 'Fiado' }).click();
  await app.capture('sale-form/edit-paid-to-credit');
});
