import type { AccountData } from '@freguesia/dev/demo/accountData';
import {
  createAccountFixture,
  createCustomerFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { hasError, parsePix } from 'pix-utils';
import { flushUpdates, renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

const PLAN = { instalmentCount: 3, firstDueDate: '2027-01-31' };
const SALE_ROUTE = '/sales/sale-1';

/** Ana owes R$ 100,00 in three instalments, and the account has a Pix key. */
async function renderLedger(route: string, overrides: Partial<AccountData> = {}) {
  const app = await renderApp({
    route,
    scenario: 'empty',
    accountData: {
      account: [createAccountFixture({ pixKey: 'marcia@example.com', pixKeyType: 'email', city: 'Campinas' })],
      customers: [createCustomerFixture()],
      sales: [createSaleFixture({ plan: PLAN })],
      ...overrides,
    },
  });
  return { ...app, readSale: () => app.server.readDocument(app.accountId, 'sales', 'sale-1') };
}

async function savePixKey() {
  await fillField('Sua chave Pix', '11987650012');
  await fillField('Sua cidade', 'Campinas');
  await pressControl('Salvar chave');
}

test('acceptance 4: marking all 3 instalments paid closes the sale and moves 100.00 to received', async () => {
  await renderLedger('/sales');
  expect(screen.getByLabelText('Recebido: R$ 0,00')).toBeOnTheScreen();
  expect(screen.getByLabelText('A receber: R$ 100,00')).toBeOnTheScreen();

  await pressControl(/Ana Beatriz Souza/);
  for (const ordinal of ['1ª', '2ª', '3ª']) await pressControl(`Paga: ${ordinal} de 3 parcelas`, 'checkbox');
  await pressControl('Voltar');

  expect(screen.getByText('Paga')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recebido: R$ 100,00')).toBeOnTheScreen();
  expect(screen.getByLabelText('A receber: R$ 0,00')).toBeOnTheScreen();
});

test('acceptance 7: the copied code of a 33.34 instalment has the Pix scheme, the amount and a valid CRC', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('Cobrar 1ª de 3 parcelas');
  await pressControl('Copiar código Pix');

  const [pixCode = ''] = app.copiedTexts;
  expect(pixCode).toContain('br.gov.bcb.pix');
  expect(pixCode).toContain('540533.34');
  expect(hasError(parsePix(pixCode))).toBe(false);
});

test('the charge sheet sends the edited message and then the code alone', async () => {
  const app = await renderLedger(`${SALE_ROUTE}?charge=1`);

  await fillField('Mensagem', 'Oi, Ana & cia!');
  await pressControl('1. Enviar mensagem');
  await pressControl('2. Enviar código Pix');

  expect(app.openedUrls.map((url) => new URL(url).searchParams.get('text'))).toEqual([
    'Oi, Ana & cia!',
    expect.stringMatching(/^000201.*6304[0-9A-F]{4}$/),
  ]);
});

test('the charge sheet names a customer whose name starts with a title', async () => {
  await renderLedger(`${SALE_ROUTE}?charge=1`, { customers: [createCustomerFixture({ name: 'Dona Cida Ramos' })] });

  expect(screen.getByText(/^Cobrar Dona Cida/)).toBeOnTheScreen();
});

test('charging the full balance updates the amount in an edited message', async () => {
  await renderLedger(`${SALE_ROUTE}?charge=1`);

  await fillField('Mensagem', 'Ana, ficou R$\u00a033,34.');
  await pressControl(/^Tudo/, 'radio');

  expect(screen.getByLabelText('Mensagem')).toHaveDisplayValue('Ana, ficou R$ 100,00.');
});

test('a charge requested on arrival opens after the Pix key is saved', async () => {
  const app = await renderLedger('/sales', { account: [createAccountFixture()] });

  await app.applyChange(() => router.navigate(`${SALE_ROUTE}?charge=1`));
  await savePixKey();

  expect(screen.getByText('Cobrar Ana · 1ª de 3 parcelas')).toBeOnTheScreen();
});

test('a charge requested on a tab opens after the Pix key is saved', async () => {
  const overdueSale = createSaleFixture({ plan: { ...PLAN, firstDueDate: '2027-01-05' } });
  await renderLedger('/', { account: [createAccountFixture()], sales: [overdueSale] });

  await pressControl(/^Cobrar Ana/);
  await savePixKey();

  expect(screen.getByText('Cobrar Ana · 1ª de 3 parcelas')).toBeOnTheScreen();
});

test('leaving the Pix details without a key does not open the charge', async () => {
  const app = await renderLedger(SALE_ROUTE, { account: [createAccountFixture()] });

  await pressControl('Cobrar 1ª de 3 parcelas');
  expect(app.getPathname()).toBe('/profile/pix');
  await pressControl('Voltar');

  expect(app.getPathname()).toBe(SALE_ROUTE);
  expect(screen.queryByLabelText('Mensagem')).toBeNull();
});

test('"Desfazer" removes the payment of a marked instalment', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('Paga: 2ª de 3 parcelas', 'checkbox');
  await pressControl('Desfazer');

  expect(app.readSale()).toMatchObject({ payments: [] });
});

test('un-marking an instalment reopens the sale', async () => {
  await renderLedger(SALE_ROUTE, { sales: [createSaleFixture({ payments: [createPaymentFixture()] })] });

  await pressControl('Paga: parcela única', 'checkbox');

  expect(screen.getByText('Ana Beatriz Souza ainda deve')).toBeOnTheScreen();
});

test('un-marking an instalment keeps its earlier partial payment', async () => {
  const partialPayment = createPaymentFixture({ amountCents: 2000 });
  const closingPayment = createPaymentFixture({ paymentId: 'payment-2', amountCents: 8000 });
  const app = await renderLedger(SALE_ROUTE, {
    sales: [createSaleFixture({ payments: [partialPayment, closingPayment] })],
  });

  await pressControl('Paga: parcela única', 'checkbox');

  expect(app.readSale()).toMatchObject({ payments: [partialPayment] });
});

test('un-marking an instalment removes its latest payment, not the last one recorded', async () => {
  const closingPayment = createPaymentFixture({ amountCents: 8000 });
  const earlierPayment = createPaymentFixture({ paymentId: 'payment-2', amountCents: 2000, paidDate: '2027-01-05' });
  const app = await renderLedger(SALE_ROUTE, {
    sales: [createSaleFixture({ date: '2027-01-01', payments: [closingPayment, earlierPayment] })],
  });

  await pressControl('Paga: parcela única', 'checkbox');

  expect(app.readSale()).toMatchObject({ payments: [earlierPayment] });
});

test('the payment sheet changes the date and the method of a payment', async () => {
  const app = await renderLedger(SALE_ROUTE, {
    sales: [createSaleFixture({ date: '2027-01-05', payments: [createPaymentFixture()] })],
  });

  await pressControl(/Paga hoje, por Pix/);
  await pressControl('Dinheiro', 'radio');
  await pressControl(/^Data do pagamento/);
  await app.pickDate('2027-01-08');
  await pressControl('Salvar');

  expect(app.readSale()).toMatchObject({ payments: [{ paidDate: '2027-01-08', method: 'cash' }] });
});

test('the instalment sheet moves only its own due date', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl(/Vence em 31 de jan/);
  await pressControl('Mudar vencimento');
  await app.pickDate('2027-02-05');
  await flushUpdates();

  expect(app.readSale()).toMatchObject({
    instalments: [{ dueDate: '2027-02-05' }, { dueDate: '2027-02-28' }, { dueDate: '2027-03-31' }],
  });
});

test('receiving more than the balance is refused with the balance named', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('Receber outro valor');
  await fillField('Valor recebido', '100,01');
  await pressControl('Confirmar');

  expect(screen.getByText('O valor passa do que falta pagar: R$ 100,00.')).toBeOnTheScreen();
  expect(app.readSale()).toMatchObject({ payments: [] });
});

test('the receive sheet keeps the typed amount when storage fails', async () => {
  const app = await renderLedger(SALE_ROUTE);
  await pressControl('Receber outro valor');
  await fillField('Valor recebido', '20');

  app.setFailing('storage', true);
  await pressControl(/^Confirmar/);

  expect(screen.getByText(/Não foi possível salvar no celular/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Valor recebido')).toHaveDisplayValue('20');
});

test('a sale of a deleted customer can be reassigned', async () => {
  const customers = [createTombstoneFixture(), createCustomerFixture({ id: 'customer-2', name: 'Bia Castro' })];
  const app = await renderLedger(SALE_ROUTE, { customers });
  expect(screen.getByText('Cliente removida ainda deve')).toBeOnTheScreen();

  await pressControl('Escolher outra');
  await pressControl(/Bia Castro/);

  expect(app.readSale()).toMatchObject({ customerId: 'customer-2' });
});

test('cancelling the delete confirmation keeps the sale', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('Mais opções');
  await pressControl('Excluir venda');
  await app.answerConfirmation(false);

  expect(app.readSale()).toMatchObject({ totalCents: 10_000 });
});

test('correcting an opening balance keeps its payment and splits the rest again', async () => {
  const payments = [createPaymentFixture({ amountCents: 3334 })];
  const app = await renderLedger(SALE_ROUTE, {
    sales: [createOpeningBalanceFixture({ id: 'sale-1', plan: PLAN, payments })],
  });

  await pressControl('Mais opções');
  await pressControl('Corrigir valor');
  await fillField('Total do saldo anterior', '133,34');
  await pressControl('Salvar');

  expect(app.readSale()).toMatchObject({
    payments,
    instalments: [3334, 5000, 5000].map((amountCents) => ({ amountCents })),
  });
});

test('the receipt sheet shares the receipt', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('Mais opções');
  await pressControl('Enviar comprovante');
  await pressControl('Compartilhar');

  expect(app.sharedTexts).toEqual([expect.stringMatching(/Falta pagar: R\$\s100,00/)]);
});

test('a link with an invalid monthDate shows the current month', async () => {
  await renderLedger('/sales?monthDate=janeiro');

  expect(screen.getByRole('button', { name: 'Mês: Janeiro' })).toBeOnTheScreen();
});
