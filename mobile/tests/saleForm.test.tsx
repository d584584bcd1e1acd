import { createPaymentFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { CUSTOMER, renderAccount } from './support/singleCustomerAccount';
import { fillField, pressControl } from './support/userActions';

const ORDER_ID = 'order-renata-farias';

function listSales(app) {
  return app.server.listDocuments(app.accountId, 'sales');
}

async function addCustomLine() {
  await pressControl(/Outro produto/);
  await fillField('Produto', 'Kit de presente');
  await fillField('Preço de cada', '100');
  await pressControl('Adicionar à venda');
}

/** Fills a sale of R$ 100,00 to a new customer, with a line that is in no catalog. */
async function fillCustomSale() {
  const app = await renderApp({ route: '/sales/new', scenario: 'empty' });
  await pressControl('Nova cliente');
  await fillField('Nome', 'Lia Duarte');
  await pressControl('Continuar');
  await addCustomLine();
  return app;
}

/** Saves a sale after typing a new customer with the phone of `CUSTOMER` and pressing `buttonLabel`. */
async function saveSaleWithExistingPhone(buttonLabel) {
  const app = await renderAccount({}, { route: '/sales/new' });
  await pressControl('Nova cliente');
  await fillField('Nome', 'Lia Duarte');
  await fillField('Telefone (opcional)', CUSTOMER.phone);
  await pressControl(buttonLabel);
  await addCustomLine();
  await pressControl('Salvar venda');
  return app;
}

function readSaleCustomer(app) {
  return app.server.readDocument(app.accountId, 'customers', listSales(app)[0].customerId);
}

test('acceptance 3: a credit sale of 100.00 in 3 instalments from 31 January is split by the rule', async () => {
  const app = await fillCustomSale();
  await pressControl('Fiado', 'radio');
  await pressControl('Aumentar parcelas');
  await pressControl('Aumentar parcelas');
  await pressControl(/Primeiro vencimento/);
  await app.pickDate('2027-01-31');

  await pressControl('Salvar venda');

  expect(listSales(app)[0].instalments).toEqual([
    { instalmentNumber: 1, amountCents: 3334, dueDate: '2027-01-31' },
    { instalmentNumber: 2, amountCents: 3333, dueDate: '2027-02-28' },
    { instalmentNumber: 3, amountCents: 3333, dueDate: '2027-03-31' },
  ]);
});

test('a Pix sale is paid on save, on the date of the sale', async () => {
  const app = await fillCustomSale();
  await pressControl('Data da venda: Hoje');
  await pressControl(/Ontem/);

  await pressControl('Salvar venda');

  expect(listSales(app)[0].payments).toMatchObject([{ amountCents: 10_000, method: 'pix', paidDate: '2027-01-11' }]);
});

test('a sale with "Já recebi" off stays open', async () => {
  const app = await fillCustomSale();
  await pressControl(/Já recebi/, 'switch');

  await pressControl('Salvar venda');

  expect(listSales(app)[0].payments).toEqual([]);
});

test('a down payment is saved as a paid instalment 0', async () => {
  const app = await fillCustomSale();
  await pressControl('Fiado', 'radio');
  await pressControl('Recebi uma entrada');
  await fillField('Quanto você recebeu?', '30');
  await pressControl('Confirmar');

  await pressControl('Salvar venda');

  expect(listSales(app)[0].payments).toMatchObject([{ instalmentNumber: 0, amountCents: 3000 }]);
});

test('a percentage discount lowers the total', async () => {
  await fillCustomSale();
  await pressControl('Dar desconto');
  await pressControl('15%', 'radio');

  await pressControl('Aplicar');

  expect(screen.getByLabelText('Total da venda')).toHaveTextContent(/R\$ 85,00/);
});

test('the form says that a line without a cost has no profit', async () => {
  await fillCustomSale();

  expect(screen.getByText('Lucro: falta o custo')).toBeOnTheScreen();
});

test('a new customer can share the phone of an existing one', async () => {
  const app = await saveSaleWithExistingPhone('Cadastrar mesmo assim');

  expect(readSaleCustomer(app)).toMatchObject({ name: 'Lia Duarte', phone: CUSTOMER.phone });
});

test('the customer who has the typed phone can take the sale instead of a new one', async () => {
  const app = await saveSaleWithExistingPhone('Usar essa cliente');

  expect(readSaleCustomer(app).name).toBe(CUSTOMER.name);
});

test('closing a filled form asks first, and stays when she cancels', async () => {
  const app = await fillCustomSale();

  await pressControl('Fechar');
  await app.answerConfirmation(false);

  expect(screen.getByText('Kit de presente')).toBeOnTheScreen();
});

test('closing the form asks first when it has only a new customer', async () => {
  const app = await renderApp({ route: '/sales/new', scenario: 'empty' });
  await pressControl('Nova cliente');
  await fillField('Nome', 'Lia Duarte');
  await pressControl('Continuar');
  await pressControl('Voltar para a tela');

  await pressControl('Fechar');

  expect(app.confirmations).toMatchObject([{ title: 'Sair sem salvar?' }]);
});

test.each([
  ['Dar desconto', 'Valor do desconto'],
  ['Recebi uma entrada', 'Quanto você recebeu?'],
])('dismissing the sheet of "%s" with a typed amount asks first', async (buttonName, fieldLabel) => {
  const app = await fillCustomSale();
  await pressControl('Fiado', 'radio');
  await pressControl(buttonName);
  await fillField(fieldLabel, '30');

  await pressControl('Voltar para a tela');

  expect(app.confirmations).toMatchObject([{ title: 'Sair sem salvar?' }]);
});

test('backing out of a conversion leaves the order new and creates no customer', async () => {
  const app = await renderApp({ route: `/orders/${ORDER_ID}` });
  const customers = app.server.listDocuments(app.accountId, 'customers');

  await pressControl('Transformar em venda');
  await pressControl('Fechar');

  expect(app.server.readDocument(app.accountId, 'orders', ORDER_ID).status).toBe('new');
  expect(app.server.listDocuments(app.accountId, 'customers')).toEqual(customers);
});

test('a conversion is refused when another phone resolved the order while the form was open', async () => {
  const app = await renderApp({ route: `/sales/new?orderId=${ORDER_ID}` });
  await app.applyChange(() => app.server.writeDocument(app.accountId, 'orders', ORDER_ID, { status: 'converted' }));

  await pressControl('Salvar venda');

  expect(screen.getByText('Esse pedido já virou venda ou foi recusado.')).toBeOnTheScreen();
});

test('correcting a paid sale to credit removes its payment and makes it due in a month', async () => {
  const app = await fillCustomSale();
  await pressControl('Salvar venda');
  await app.restartApp(`/sales/${listSales(app)[0].id}/edit`);

  await pressControl('Fiado', 'radio');
  await pressControl('Salvar venda');

  expect(listSales(app)).toMatchObject([
    { payments: [], instalments: [{ amountCents: 10_000, dueDate: '2027-02-12' }] },
  ]);
});

test('returning to "Fiado" in the edit of a credit sale keeps its payment', async () => {
  const payments = [createPaymentFixture()];
  const app = await renderAccount({ sales: [createSaleFixture({ payments })] }, { route: '/sales/sale-1/edit' });
  await pressControl('Pix', 'radio');
  await pressControl('Fiado', 'radio');

  await pressControl('Salvar venda');

  expect(listSales(app)).toMatchObject([{ payments }]);
});
