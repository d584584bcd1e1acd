import type { AccountData } from '@freguesia/dev/demo/accountData';
import {
  createAccountFixture,
  createCustomerFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { hasError, parsePix } from 'pix-utils';
import { flushUpdates, renderApp } from './support/renderApp';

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

async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

async function savePixKey() {
  await fillField('Sua chave Pix', '11987650012');
  await fillField('Sua cidade', 'Campinas');
  await pressControl('button', 'Salvar chave');
}

test('acceptance 4: marking all 3 instalments paid closes the sale and moves 100.00 to received', async () => {
  await renderLedger('/sales');
  expect(screen.getByLabelText('Recebido: R$ 0,00')).toBeOnTheScreen();
  expect(screen.getByLabelText('A receber: R$ 100,00')).toBeOnTheScreen();

  await pressControl('button', /Ana Beatriz Souza/);
  for (const ordinal of ['1ª', '2ª', '3ª']) await pressControl('checkbox', `Paga: ${ordinal} de 3 parcelas`);
  await pressControl('button', 'Voltar');

  expect(screen.getByText('Paga')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recebido: R$ 100,00')).toBeOnTheScreen();
  expect(screen.getByLabelText('A receber: R$ 0,00')).toBeOnTheScreen();
});

test('acceptance 7: the copied code of a 33.34 instalment has the Pix scheme, the amount and a valid CRC', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('button', 'Cobrar 1ª de 3 parcelas');
  await pressControl('button', 'Copiar código Pix');

  const [pixCode = ''] = app.copiedTexts;
  expect(pixCode).toContain('br.gov.bcb.pix');
  expect(pixCode).toContain('540533.34');
  expect(hasError(parsePix(pixCode))).toBe(false);
});

test('the charge sheet sends the edited message and then the code alone', async () => {
  const app = await renderLedger(`${SALE_ROUTE}?charge=1`);

  await fillField('Mensagem', 'Oi, Ana & cia!');
  await pressControl('button', '1. Enviar mensagem');
  await pressControl('button', '2. Enviar código Pix');

  expect(app.openedUrls.map((url) => new URL(url).searchParams.get('text'))).toEqual([
    'Oi, Ana & cia!',
    expect.stringMatching(/^000201.*6304[0-9A-F]{4}$/),
  ]);
});

test('charging the full balance updates the amount in an edited message', async () => {
  await renderLedger(`${SALE_ROUTE}?charge=1`);

  await fillField('Mensagem', 'Ana, ficou R$\u00a033,34.');
  await pressControl('radio', /^Tudo/);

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

  await pressControl('button', /^Cobrar Ana/);
  await savePixKey();

  expect(screen.getByText('Cobrar Ana · 1ª de 3 parcelas')).toBeOnTheScreen();
});

test('leaving the Pix details without a key does not open the charge', async () => {
  const app = await renderLedger(SALE_ROUTE, { account: [createAccountFixture()] });

  await pressControl('button', 'Cobrar 1ª de 3 parcelas');
  expect(app.getPathname()).toBe('/profile/pix');
  await pressControl('button', 'Voltar');

  expect(app.getPathname()).toBe(SALE_ROUTE);
  expect(screen.queryByLabelText('Mensagem')).toBeNull();
});

test('"Desfazer" removes the payment of a marked instalment', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('checkbox', 'Paga: 2ª de 3 parcelas');
  await pressControl('button', 'Desfazer');

  expect(app.readSale()).toMatchObject({ payments: [] });
});

test('un-marking an instalment reopens the sale and keeps its earlier partial payment', async () => {
  const partialPayment = createPaymentFixture({ amountCents: 2000 });
  const closingPayment = createPaymentFixture({ paymentId: 'payment-2', amountCents: 8000 });
  const app = await renderLedger(SALE_ROUTE, {
    sales: [createSaleFixture({ payments: [partialPayment, closingPayment] })],
  });

  await pressControl('checkbox', 'Paga: parcela única');

  expect(screen.getByText('Ana Beatriz Souza ainda deve')).toBeOnTheScreen();
  expect(app.readSale()).toMatchObject({ payments: [partialPayment] });
});

test('the payment sheet changes the date and the method of a payment', async () => {
  const app = await renderLedger(SALE_ROUTE, { sales: [createSaleFixture({ payments: [createPaymentFixture()] })] });

  await pressControl('button', /Paga hoje, por Pix/);
  await pressControl('radio', 'Dinheiro');
  await pressControl('button', /^Data do pagamento/);
  await app.pickDate('2027-01-08');
  await pressControl('button', 'Salvar');

  expect(app.readSale()).toMatchObject({ payments: [{ paidDate: '2027-01-08', method: 'cash' }] });
});

test('the instalment sheet moves only its own due date', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('button', /Vence em 31 de jan/);
  await pressControl('button', 'Mudar vencimento');
  await app.pickDate('2027-02-05');
  await flushUpdates();

  expect(app.readSale()).toMatchObject({
    instalments: [{ dueDate: '2027-02-05' }, { dueDate: '2027-02-28' }, { dueDate: '2027-03-31' }],
  });
});

test('receiving more than the balance is refused with the balance named', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('button', 'Receber outro valor');
  await fillField('Valor recebido', '100,01');
  await pressControl('button', 'Confirmar');

  expect(screen.getByText('O valor passa do que falta pagar: R$ 100,00.')).toBeOnTheScreen();
  expect(app.readSale()).toMatchObject({ payments: [] });
});

test('the receive sheet keeps the typed amount when storage fails', async () => {
  const app = await renderLedger(SALE_ROUTE);
  await pressControl('button', 'Receber outro valor');
  await fillField('Valor recebido', '20');

  app.setFailing('storage', true);
  await pressControl('button', /^Confirmar/);

  expect(screen.getByText(/Não foi possível salvar no celular/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Valor recebido')).toHaveDisplayValue('20');
});

test('a sale of a deleted customer can be reassigned', async () => {
  const customers = [createTombstoneFixture(), createCustomerFixture({ id: 'customer-2', name: 'Bia Castro' })];
  const app = await renderLedger(SALE_ROUTE, { customers });
  expect(screen.getByText('Cliente removida ainda deve')).toBeOnTheScreen();

  await pressControl('button', 'Escolher outra');
  await pressControl('button', /Bia Castro/);

  expect(app.readSale()).toMatchObject({ customerId: 'customer-2' });
});

test('cancelling the delete confirmation keeps the sale', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('button', 'Mais opções');
  await pressControl('button', 'Excluir venda');
  await app.answerConfirmation(false);

  expect(app.readSale()).toMatchObject({ totalCents: 10_000 });
});

test('correcting an opening balance keeps its payment and splits the rest again', async () => {
  const payments = [createPaymentFixture({ amountCents: 3334 })];
  const app = await renderLedger(SALE_ROUTE, {
    sales: [createOpeningBalanceFixture({ id: 'sale-1', plan: PLAN, payments })],
  });

  await pressControl('button', 'Mais opções');
  await pressControl('button', 'Corrigir valor');
  await fillField('Total do saldo anterior', '133,34');
  await pressControl('button', 'Salvar');

  expect(app.readSale()).toMatchObject({
    payments,
    instalments: [3334, 5000, 5000].map((amountCents) => ({ amountCents })),
  });
});

test('the receipt sheet shares the receipt', async () => {
  const app = await renderLedger(SALE_ROUTE);

  await pressControl('button', 'Mais opções');
  await pressControl('button', 'Enviar comprovante');
  await pressControl('button', 'Compartilhar');

  expect(app.sharedTexts).toEqual([expect.stringMatching(/Falta pagar: R\$\s100,00/)]);
});
