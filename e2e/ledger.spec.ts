import type { AccountData } from '@freguesia/dev/demo/accountData';
import { buildEmptyAccount } from '@freguesia/dev/demo/emptyAccount';
import { addDays, toCalendarDate } from '@freguesia/domain/calendarDate';
import type { Sale } from '@freguesia/domain/documents/sale';
import {
  createAccountFixture,
  createCustomerFixture,
  createOrderFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { openSignedIn } from './support/appSession';
import { expect, test } from './support/fixtures';
import { readServerDocument } from './support/serverDocuments';
import { getDemoOptions } from './support/testEnvironment';

const getPastDate = (dayCount: number) => addDays(toCalendarDate(Date.now()), -dayCount);

/** R$ 100,00 in three instalments, the first one overdue. */
const createInstalmentSale = () =>
  createSaleFixture({ date: getPastDate(40), plan: { instalmentCount: 3, firstDueDate: getPastDate(5) } });

/** An account without a Pix key, whose only customer is Ana. */
function buildAccount(sales: Sale[], overrides: Partial<AccountData> = {}) {
  return {
    ...buildEmptyAccount(getDemoOptions()),
    account: [createAccountFixture()],
    customers: [createCustomerFixture()],
    sales,
    ...overrides,
  };
}

test('a partial payment and three marked instalments close the sale', async ({ page, openApp }) => {
  const { accountId } = await openApp(buildAccount([createInstalmentSale()]), { path: '/sales' });
  await page.getByRole('radio', { name: 'Em aberto' }).click();
  await page.getByRole('button', { name: /Ana Beatriz Souza.*Em atraso/ }).click();

  await page.getByRole('button', { name: 'Receber outro valor' }).click();
  await page.getByLabel('Valor recebido').fill('20');
  await expect(page.getByText('Ainda falta R$ 13,34')).toBeVisible();
  await page.getByRole('button', { name: 'Confirmar R$ 20,00' }).dblclick();
  for (const ordinal of ['1ª', '2ª', '3ª']) {
    await page.getByRole('checkbox', { name: `Paga: ${ordinal} de 3 parcelas` }).click();
  }

  await expect(page.getByText('Tudo pago')).toBeVisible();
  await expect
    .poll(() => readServerDocument(`accounts/${accountId}/sales/sale-1`))
    .toMatchObject({ payments: [2000, 1334, 3333, 3333].map((amountCents) => ({ amountCents })) });
});

test('R$ 150 from a debtor pays three sales, oldest due date first', async ({ page, openApp }) => {
  const sales = [10, 30, 20].map((dayCount) =>
    createSaleFixture({
      id: `overdue-${dayCount}`,
      date: getPastDate(dayCount + 30),
      lines: [createSaleLineFixture({ unitPriceCents: 6000 })],
      plan: { instalmentCount: 1, firstDueDate: getPastDate(dayCount) },
    }),
  );
  const { accountId } = await openApp(buildAccount(sales), { path: '/sales' });

  await page.getByRole('button', { name: 'Quem me deve' }).click();
  await page.getByRole('button', { name: 'Receber de Ana Beatriz Souza' }).click();
  await page.getByLabel('Valor recebido').fill('150');
  await expect(page.getByText('Fica paga')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Dinheiro' }).click();
  await page.getByRole('button', { name: 'Confirmar R$ 150,00' }).click();

  await expect
    .poll(() => Promise.all(sales.map(({ id }) => readServerDocument(`accounts/${accountId}/sales/${id}`))))
    .toMatchObject([3000, 6000, 6000].map((amountCents) => ({ payments: [{ amountCents, method: 'cash' }] })));
});

test('a charge without a key asks for the key and then opens', async ({ page, openApp }) => {
  await openApp(buildAccount([createInstalmentSale()]), { path: '/debtors' });

  await page.getByRole('button', { name: 'Cobrar Ana Beatriz Souza' }).click();
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'Chave' }).fill('marcia@example.com');
  await page.getByRole('textbox', { name: 'Cidade' }).fill('São Paulo');
  await page.getByRole('button', { name: 'Salvar chave' }).click();
  await page.getByRole('button', { name: '1. Enviar mensagem' }).click();
  await page.getByRole('button', { name: '2. Enviar código Pix' }).click();

  const openedUrls = await page.evaluate(() => window.preview.openedUrls);
  expect(openedUrls.map((url) => new URL(url).searchParams.get('text'))).toEqual([
    expect.stringMatching(/^Oi, Ana!.*R\$\s33,34/),
    expect.stringMatching(/^000201.*marcia@example\.com.*540533\.34/),
  ]);
});

test('an instalment marked on two phones is counted once', async ({ page, context, openApp, createPage }) => {
  const { accountId } = await openApp(buildAccount([createInstalmentSale()]), { path: '/sales/sale-1' });
  const secondPage = await createPage();
  await openSignedIn(secondPage, accountId, { path: '/sales/sale-1' });
  const readSale = () => readServerDocument(`accounts/${accountId}/sales/sale-1`);
  await expect(page.getByRole('checkbox')).toHaveCount(3);

  await context.setOffline(true);
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('img', { name: 'Aguardando envio' })).toBeVisible();
  await secondPage.getByRole('checkbox').first().click();
  await expect.poll(readSale).toMatchObject({ payments: [{ amountCents: 3334 }] });
  await context.setOffline(false);

  await expect(page.getByRole('img', { name: /Aguardando envio|Não foi salvo/ })).toBeHidden({ timeout: 30_000 });
  expect(await readSale()).toMatchObject({ payments: [{ amountCents: 3334 }] });
});

test('deleting a converted sale states its amount and deletes its order too', async ({ page, openApp }) => {
  const sale = { ...createInstalmentSale(), id: 'order-1', orderId: 'order-1' };
  const orders = [createOrderFixture({ status: 'converted' })];
  const { accountId } = await openApp(buildAccount([sale], { orders }), { path: '/sales/order-1' });

  await page.getByRole('button', { name: 'Mais opções' }).click();
  await page.getByRole('button', { name: 'Excluir venda' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('R$ 100,00, sai do total a receber');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Excluir' }).click();

  await expect.poll(() => readServerDocument(`accounts/${accountId}/sales/order-1`)).toMatchObject({ deleted: true });
  expect(await readServerDocument(`accounts/${accountId}/orders/order-1`)).toMatchObject({ deleted: true });
});
