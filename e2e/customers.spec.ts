import type { AccountData } from '@freguesia/dev/demo/accountData';
import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { generateContacts } from '@freguesia/dev/standIns/generatedContacts';
import {
  createCustomerFixture,
  createOrderFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listServerDocuments } from './support/serverDocuments';
import { getDemoOptions } from './support/testEnvironment';

const CUSTOMER = createCustomerFixture({ notes: 'Pele seca' });
const PROFILE_ROUTE = `/customers/${CUSTOMER.id}`;
const BULK_SYNC_OPTIONS = { timeout: 120_000, intervals: [2000] };

function buildAccount(documents: Partial<AccountData>): AccountData {
  return { ...buildEmptyAccount(getDemoOptions()), ...documents };
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function pressMenuItem(page: Page, name: string) {
  await pressButton(page, 'Mais opções');
  await pressButton(page, name);
}

async function listLiveDocuments(accountId: string, collectionName: string) {
  return (await listServerDocuments(accountId, collectionName)).filter((document) => !document.deleted);
}

test('a customer added offline is found by search and syncs on reconnecting', async ({ page, context, openApp }) => {
  const { accountId } = await openApp(buildAccount({ customers: [CUSTOMER] }), { path: '/customers' });
  await pressButton(page, 'Nova cliente');
  await context.setOffline(true);

  await page.getByRole('textbox', { name: 'Nome' }).fill('José da Silva');
  await page.getByRole('textbox', { name: 'Telefone' }).fill('011 98765 0012');
  await page.getByRole('textbox', { name: 'Dia' }).fill('29');
  await pressButton(page, 'Mês');
  await page.getByRole('radio', { name: 'Fevereiro' }).click();
  await pressButton(page, 'Salvar cliente');
  await expect(page.getByRole('heading', { name: 'José da Silva' })).toBeVisible();
  await pressButton(page, 'Voltar');
  await page.getByRole('searchbox').fill('silva jose');

  await expect(page.getByRole('button', { name: 'Ainda não comprou' })).toHaveText([/José da Silva/]);
  await context.setOffline(false);
  await expect
    .poll(() => listLiveDocuments(accountId, 'customers'))
    .toContainEqual(expect.objectContaining({ phone: '5511987650012', birthDay: 29, birthMonth: 2, birthYear: null }));
});

test('only the selected contacts reach the server', async ({ page, openApp }) => {
  const customers = [createCustomerFixture({ name: 'Ângela', phone: '5511976540102' })];
  const { accountId } = await openApp(buildAccount({ customers }), { path: '/customers/import' });
  await expect(page.getByText('Já é cliente')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Adriana Vizinha' }).click();
  await page.getByRole('searchbox').fill('edna');
  await page.getByRole('checkbox', { name: 'Edna Prima' }).click();
  await pressButton(page, 'Trazer 2 contatos');

  await expect(page.getByRole('group', { name: 'Sem telefone: 1' })).toBeVisible();
  await expect
    .poll(async () =>
      (await listLiveDocuments(accountId, 'customers')).map(({ name, birthDay }) => [name, birthDay]).sort(),
    )
    .toEqual([
      ['Adriana Vizinha', 14],
      ['Edna Prima', null],
      ['Ângela', null],
    ]);
});

test('1,000 contacts import offline and sync once each', async ({ page, context, openApp }) => {
  test.slow();
  const previewOptions = { contacts: generateContacts(1000) };
  const { accountId } = await openApp(buildAccount({}), { path: '/customers', previewOptions });
  await pressButton(page, 'Trazer da agenda');
  await context.setOffline(true);

  await pressButton(page, 'Marcar todos');
  await pressButton(page, 'Trazer 1.000 contatos');
  await pressButton(page, 'Ver clientes');

  await expect(page.getByText('1.000 clientes', { exact: true })).toBeVisible();
  await context.setOffline(false);
  await expect.poll(async () => (await listLiveDocuments(accountId, 'customers')).length, BULK_SYNC_OPTIONS).toBe(1000);
});

test('an opening balance is paid in part offline, and the statement shows the rest without the notes', async ({
  page,
  context,
  openApp,
}) => {
  const { accountId } = await openApp(buildAccount({ customers: [CUSTOMER] }), { path: PROFILE_ROUTE });
  await pressButton(page, 'Anotar saldo anterior');
  await context.setOffline(true);

  await page.getByLabel('Quanto falta pagar').fill('180');
  await pressButton(page, 'Salvar saldo');
  await pressButton(page, 'Receber');
  await page.getByLabel('Valor recebido').fill('50');
  await pressButton(page, 'Confirmar');
  await pressMenuItem(page, 'Enviar extrato');

  const statementField = page.getByRole('textbox', { name: 'Mensagem' });
  await expect(statementField).toHaveValue(/Falta pagar: R\$\s130,00/);
  await expect(statementField).not.toHaveValue(/Pele seca/);
  await context.setOffline(false);
  await expect
    .poll(() => listLiveDocuments(accountId, 'sales'))
    .toMatchObject([{ kind: 'openingBalance', totalCents: 18_000, payments: [{ amountCents: 5000 }] }]);
});

test('two duplicates merge offline, keeping both histories and notes', async ({ page, context, openApp }) => {
  const duplicate = createCustomerFixture({ id: 'customer-2', name: 'Aninha', notes: 'Recebe dia 20' });
  const sales = [createSaleFixture(), createSaleFixture({ id: 'sale-2', customerId: duplicate.id })];
  const { accountId } = await openApp(buildAccount({ customers: [CUSTOMER, duplicate], sales }), {
    path: PROFILE_ROUTE,
  });
  await pressButton(page, 'Juntar');
  await context.setOffline(true);

  await pressButton(page, 'Juntar cadastros');

  await expect(page.getByRole('group', { name: 'Compras: 2' })).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => listServerDocuments(accountId, 'customers'))
    .toMatchObject([{ notes: 'Pele seca\nRecebe dia 20\nOutro nome: Aninha' }, { mergedIntoCustomerId: CUSTOMER.id }]);
});

test('"Vender de novo" starts a sale of that product to her', async ({ page, openApp }) => {
  await openApp(buildAccount({ customers: [CUSTOMER], sales: [createSaleFixture()] }), { path: PROFILE_ROUTE });

  await page.getByRole('radio', { name: 'Produtos que usa' }).click();
  await pressButton(page, 'Vender de novo');

  await expect(page.getByRole('heading', { name: 'Nova venda' })).toBeVisible();
  await expect(page.getByRole('button', { name: CUSTOMER.name })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hidratante Castanha' }).first()).toBeVisible();
});

test('deleting a customer offline deletes her 60 sales and their orders', async ({ page, context, openApp }) => {
  test.slow();
  const orders = Array.from({ length: 60 }, (_, index) =>
    createOrderFixture({ id: `order-${index}`, status: 'converted' }),
  );
  const sales = orders.map(({ id }) => createSaleFixture({ id, orderId: id }));
  const { accountId } = await openApp(buildAccount({ customers: [CUSTOMER], orders, sales }), { path: '/customers' });
  await pressButton(page, CUSTOMER.name);
  await context.setOffline(true);

  await pressMenuItem(page, 'Excluir cliente');
  const confirmation = page.getByRole('alertdialog');
  await expect(confirmation).toContainText('60 vendas e 60 pedidos da loja, com R$ 6.000,00 em aberto');
  await confirmation.getByRole('button', { name: 'Excluir' }).click();

  await expect(page.getByRole('heading', { name: 'Sua freguesia começa aqui' })).toBeVisible();
  await context.setOffline(false);
  for (const collectionName of ['customers', 'sales', 'orders']) {
    await expect.poll(() => listLiveDocuments(accountId, collectionName), BULK_SYNC_OPTIONS).toEqual([]);
  }
});
