import {
  createAccountFixture,
  createCustomerFixture,
  createPaymentFixture,
  createSaleFixture,
  createSaleLineFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { test } from './support/screenshotTest';

const OVERDUE_SALE_ROUTE = '/sales/sale-carla-nunes-64';
const PAID_SALE_ROUTE = '/sales/sale-tati-moreira-1';

test('sales tab', async ({ app, page }) => {
  await app.open('/sales');
  await app.capture('ledger/sales');
  await page.getByRole('radio', { name: 'Em aberto' }).click();
  await app.capture('ledger/sales-open');
  await page.getByRole('radio', { name: 'Pagas' }).click();
  await page.getByRole('button', { name: 'Mês: Janeiro' }).click();
  await app.capture('ledger/sales-month-picker');
  await page.getByRole('radio', { name: 'Dezembro de 2026' }).click();
  await app.capture('ledger/sales-paid-last-month');
  await page.getByRole('radio', { name: 'Todas' }).click();
  await page.getByRole('button', { name: 'Buscar' }).click();
  await page.getByRole('searchbox').fill('ana bea');
  await app.capture('ledger/sales-search');
  await page.getByRole('searchbox').fill('zuleica');
  await app.capture('ledger/sales-no-results');
});

test('empty ledger', async ({ app, page }) => {
  await app.open('/sales', { scenario: 'empty' });
  await app.capture('ledger/empty-sales');
  const sale = createSaleFixture({ date: '2026-11-03', payments: [createPaymentFixture({ paidDate: '2026-11-03' })] });
  await app.open('/sales', { scenario: 'empty', accountData: { customers: [createCustomerFixture()], sales: [sale] } });
  await app.capture('ledger/empty-month');
  await page.getByRole('radio', { name: 'Em aberto' }).click();
  await app.capture('ledger/empty-open');
  await page.getByRole('radio', { name: 'Pagas' }).click();
  await app.capture('ledger/empty-paid');
  await page.getByRole('button', { name: 'Quem me deve' }).click();
  await app.capture('ledger/empty-debtors');
  await app.open('/sales/unknown');
  await app.capture('ledger/empty-not-found');
});

test('sale detail and its menu', async ({ app, page }) => {
  await app.open(OVERDUE_SALE_ROUTE);
  await app.capture('ledger/detail');
  await page.getByRole('button', { name: 'Mais opções' }).click();
  await app.capture('ledger/sheet-menu');
  await page.getByRole('button', { name: 'Excluir venda' }).click();
  await app.capture('ledger/sheet-delete');
  await app.open(PAID_SALE_ROUTE);
  await app.capture('ledger/detail-paid');
  await page.getByRole('button', { name: 'Enviar comprovante' }).click();
  await app.capture('ledger/sheet-receipt');
});

test('instalment and payment sheets', async ({ app, page }) => {
  await app.open('/sales/sale-fabiana-reis-39');
  await app.capture('ledger/detail-partly-paid');
  await page.getByRole('button', { name: /^1ª/ }).click();
  await app.capture('ledger/sheet-instalment');
  await page.getByRole('button', { name: /Recebido/ }).click();
  await app.capture('ledger/sheet-payment');
});

test('other kinds of sale', async ({ app, page }) => {
  await app.open('/sales/sale-ana-beatriz-souza-23');
  await app.capture('ledger/detail-down-payment');
  await app.open('/sales/opening-balance-edna-barbosa');
  await app.capture('ledger/detail-opening-balance', { height: 1000 });
  await page.getByRole('button', { name: 'Mais opções' }).click();
  await page.getByRole('button', { name: 'Corrigir valor' }).click();
  await page.getByLabel('Total do saldo anterior').fill('10');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await app.capture('ledger/sheet-opening-balance');
  await app.open('/sales/sale-1', {
    accountData: {
      customers: [createTombstoneFixture(), createCustomerFixture({ id: 'customer-2' })],
      sales: [createSaleFixture()],
    },
  });
  await app.capture('ledger/detail-deleted-customer');
  await page.getByRole('button', { name: 'Escolher outra' }).click();
  await app.capture('ledger/sheet-reassign');
  const giftSale = createSaleFixture({ lines: [createSaleLineFixture({ productRef: null, unitPriceCents: 0 })] });
  await app.open('/sales/sale-1', { accountData: { customers: [createCustomerFixture()], sales: [giftSale] } });
  await app.capture('ledger/detail-gift');
});

test('charge sheet', async ({ app, page }) => {
  await app.open(OVERDUE_SALE_ROUTE);
  await page.getByRole('button', { name: 'Cobrar 2ª de 3 parcelas' }).click();
  await app.capture('ledger/charge');
  await page.getByRole('button', { name: '1. Enviar mensagem' }).click();
  await app.capture('ledger/charge-message-sent');
  await page.getByRole('button', { name: 'Ampliar o QR Code do Pix' }).click();
  await app.capture('ledger/charge-qr-code');
  const sale = createSaleFixture({ date: '2026-11-05', plan: { instalmentCount: 3, firstDueDate: '2026-12-05' } });
  await app.open('/sales/sale-1?charge=1', {
    accountData: { customers: [createCustomerFixture({ phone: null })], sales: [sale] },
  });
  await app.capture('ledger/charge-several-without-phone');
  await app.open(`${OVERDUE_SALE_ROUTE}?charge=1`, { accountData: { account: [createAccountFixture()] } });
  await app.capture('ledger/charge-without-key');
  await app.open(`${PAID_SALE_ROUTE}?charge=1`);
  await app.capture('ledger/charge-already-paid');
});

test('debtors and receiving', async ({ app, page }) => {
  await app.open('/debtors');
  await app.capture('ledger/debtors');
  await page.getByRole('button', { name: 'Ver todos os meses' }).click();
  await app.capture('ledger/debtors-expanded', { height: 1400 });
  await page.getByRole('button', { name: 'Receber de Carla Nunes' }).click();
  await app.capture('ledger/receive');
  await page.getByLabel('Valor recebido').fill('100');
  await app.capture('ledger/receive-partial');
  await page.getByLabel('Valor recebido').fill('200');
  await app.capture('ledger/receive-above-balance');
});

test('offline, pending and failed payments', async ({ app, page }) => {
  await app.open('/sales');
  await page.evaluate(() => window.preview.setOnline(false));
  await page.getByRole('button', { name: /Luana Dias/ }).click();
  await page.getByRole('checkbox').first().click();
  await app.capture('ledger/sync-detail-pending');
  await page.getByRole('button', { name: 'Voltar' }).click();
  await app.capture('ledger/sync-sales-pending');
  await page.evaluate(() => {
    window.preview.setOnline(true);
    window.preview.server.setMode('refusingWrites');
  });
  await page.getByRole('button', { name: 'Resolver' }).waitFor();
  await app.capture('ledger/sync-sales-failed');
});

test('payment removal after a change on another phone', async ({ app, page }) => {
  const sale = createSaleFixture({ payments: [createPaymentFixture()] });
  const accountData = { customers: [createCustomerFixture()], sales: [sale] };
  await app.open(`/sales/${sale.id}`, { scenario: 'empty', accountData });
  await page.evaluate(() => window.preview.setOnline(false));
  await page.getByRole('checkbox', { name: 'Paga: parcela única' }).click();
  await page.getByText('ainda deve').waitFor();
  const changedSale = createSaleFixture({
    lines: [createSaleLineFixture({ unitPriceCents: 20_000 })],
    payments: [createPaymentFixture({ amountCents: 20_000 })],
  });
  await page.evaluate(({ id, ...fields }) => {
    window.preview.server.writeDocument(window.preview.accountId, 'sales', id, fields);
    window.preview.setOnline(true);
  }, changedSale);
  await page.getByRole('button', { name: 'Resolver' }).click();
  await app.capture('ledger/payment-removal-failed');
});

test('long names and large amounts', async ({ app, page }) => {
  await app.open('/sales', { scenario: 'overflow' });
  await app.capture('ledger/overflow-sales', { height: 844 });
  await page.getByRole('button', { name: 'Quem me deve' }).click();
  await app.capture('ledger/overflow-debtors', { height: 844 });
  await page.getByRole('button', { name: /^Cobrar Carla/ }).click();
  await app.capture('ledger/overflow-charge');
  await app.open(OVERDUE_SALE_ROUTE, { scenario: 'overflow' });
  await app.capture('ledger/overflow-detail', { height: 844 });
  await page.getByRole('button', { name: 'Receber outro valor' }).click();
  await app.capture('ledger/overflow-receive');
});
