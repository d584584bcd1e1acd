import { buildDemoAccount } from '@freguesia/dev/demo/demoAccount';
import type { Page } from '@playwright/test';
import { openSignedIn } from './support/appSession';
import { expect, test } from './support/fixtures';
import { listServerDocuments, readServerDocument } from './support/serverDocuments';
import { placeOrder } from './support/storePage';
import { getDemoOptions, getStoreUrl } from './support/testEnvironment';

const ORDER_ID = 'order-renata-farias';
const ORDER_PATH = `/orders/${ORDER_ID}`;

async function convertOrder(page: Page) {
  await page.getByRole('button', { name: 'Transformar em venda' }).click();
  await page.getByRole('button', { name: 'Salvar venda' }).click();
  await expect(page.getByRole('button', { name: /Enviar código Pix/ })).toBeVisible();
}

test('acceptance 8: a cart of 2 items appears in the app as a new order', async ({ page, openApp, createPage }) => {
  const { storeSlug } = await openApp(
    { ...buildDemoAccount(getDemoOptions()), orders: [], sales: [] },
    { path: '/orders' },
  );
  await expect(page.getByText('Nenhum pedido novo')).toBeVisible();

  const confirmationNumber = await placeOrder(await createPage(), getStoreUrl(storeSlug), {
    items: [{ productName: 'Batom Matte Rubi' }, { productName: 'Vela de Baunilha' }],
  });

  await expect(page.getByRole('radio', { name: 'Novos 1' })).toBeChecked();
  await expect(page.getByRole('button', { name: `Nº ${confirmationNumber}` })).toContainText('2 itens');
});

test('acceptance 9: an order converts to a sale with its lines, and an offline second conversion is refused', async ({
  page,
  openApp,
  createPage,
}) => {
  const { accountId } = await openApp(buildDemoAccount(getDemoOptions()), { path: ORDER_PATH });
  const secondPhone = await createPage();
  await openSignedIn(secondPhone, accountId, { path: ORDER_PATH });
  await expect(secondPhone.getByRole('button', { name: 'Transformar em venda' })).toBeVisible();
  await secondPhone.context().setOffline(true);
  await convertOrder(secondPhone);

  await convertOrder(page);
  const order = await readServerDocument(`accounts/${accountId}/orders/${ORDER_ID}`);
  await expect
    .poll(() => readServerDocument(`accounts/${accountId}/sales/${ORDER_ID}`))
    .toMatchObject({ lines: order.lines });
  await secondPhone.context().setOffline(false);
  await secondPhone.goto(new URL('/sync', secondPhone.url()).href);

  await expect(secondPhone.getByText('Esse pedido já virou venda ou foi recusado.')).toBeVisible();
  const customers = await listServerDocuments(accountId, 'customers');
  expect(customers.filter(({ phone }) => phone === order.shopperPhone)).toHaveLength(1);
});
