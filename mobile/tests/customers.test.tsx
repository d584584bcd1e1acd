import { createCustomerFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

const CUSTOMER = createCustomerFixture();
const PROFILE_ROUTE = `/customers/${CUSTOMER.id}`;

function renderCustomers(route, accountData = {}) {
  return renderApp({ route, scenario: 'empty', accountData: { customers: [CUSTOMER], ...accountData } });
}

function renderProfileWithoutPhone() {
  return renderCustomers(PROFILE_ROUTE, { customers: [{ ...CUSTOMER, phone: null }] });
}

function readCustomer(app) {
  return app.server.readDocument(app.accountId, 'customers', CUSTOMER.id);
}

test('acceptance 11: WhatsApp and Call are disabled for a customer without a phone', async () => {
  await renderProfileWithoutPhone();

  expect(screen.getByRole('button', { name: 'WhatsApp' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Ligar' })).toBeDisabled();
});

test('adding a missing phone returns to the profile, where WhatsApp and Call use it', async () => {
  const app = await renderProfileWithoutPhone();

  await pressControl('Adicionar');
  await fillField('Telefone', '11 98765 0012');
  await pressControl('Salvar cliente');
  await pressControl('WhatsApp');
  await pressControl('Ligar');

  expect(app.openedUrls).toEqual(['https://api.whatsapp.com/send?phone=5511987650012', 'tel:+5511987650012']);
});

test('a call that fails to open says so', async () => {
  const app = await renderCustomers(PROFILE_ROUTE);
  app.setFailing('openUrl', true);

  await pressControl('Ligar');

  expect(screen.getByText('Não foi possível fazer a ligação.')).toBeOnTheScreen();
});

test("another customer's phone offers to open her", async () => {
  const app = await renderCustomers('/customers/new');

  await fillField('Telefone', '+55 (11) 90000-0142');
  await pressControl('Abrir cadastro');

  expect(app.getPathname()).toBe(PROFILE_ROUTE);
});

test('a search without results fills the new customer form', async () => {
  await renderCustomers('/customers');

  await fillField(/^Buscar/, 'Zuleide & Cia');
  await pressControl('Cadastrar cliente');

  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Zuleide & Cia');
});

test('the form keeps its text when the save fails', async () => {
  const app = await renderCustomers('/customers/new');
  app.setFailing('storage', true);

  await fillField('Nome', 'Zuleide');
  await pressControl('Salvar cliente');

  expect(screen.getByText(/Não foi possível salvar no celular/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Zuleide');
});

test('an edit keeps a field that another phone changed while the form was open', async () => {
  const app = await renderCustomers(`${PROFILE_ROUTE}/edit`);
  await app.applyChange(() =>
    app.server.writeDocument(app.accountId, 'customers', CUSTOMER.id, { notes: 'Pele seca' }),
  );

  await fillField('Nome', 'Ana Bia');
  await pressControl('Salvar cliente');

  expect(readCustomer(app)).toMatchObject({ name: 'Ana Bia', notes: 'Pele seca' });
});

test('a history row keeps the name of a deleted product', async () => {
  await renderCustomers(PROFILE_ROUTE, { sales: [createSaleFixture()], networkProducts: [] });

  expect(screen.getByText('Hidratante Castanha')).toBeOnTheScreen();
});

test('a history row opens its sale', async () => {
  const app = await renderCustomers(PROFILE_ROUTE, { sales: [createSaleFixture()] });

  await pressControl(/Hidratante Castanha/);

  expect(app.getPathname()).toBe('/sales/sale-1');
});

test('a merge is refused, with the reason, when the notes do not fit together', async () => {
  const customers = [
    { ...CUSTOMER, notes: 'a'.repeat(2100) },
    { ...CUSTOMER, id: 'customer-2', notes: 'b'.repeat(2100) },
  ];
  await renderCustomers(PROFILE_ROUTE, { customers });

  await pressControl('Juntar');

  expect(screen.getByText(/Apague 201 letras/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Juntar cadastros' })).toBeDisabled();
});

test('an offline merge fails, with the reason, after another phone wrote notes on one of the two', async () => {
  const app = await renderCustomers(PROFILE_ROUTE, { customers: [CUSTOMER, { ...CUSTOMER, id: 'customer-2' }] });
  await app.setOnline(false);
  await pressControl('Juntar');
  await pressControl('Juntar cadastros');
  app.server.writeDocument(app.accountId, 'customers', 'customer-2', { notes: 'Alergia a lavanda' });

  await app.setOnline(true);
  await pressControl('Resolver');

  expect(screen.getByText(/Um dos dois cadastros mudou/)).toBeOnTheScreen();
});

test('a cancelled deletion keeps the customer', async () => {
  const app = await renderCustomers(PROFILE_ROUTE);

  await pressControl('Mais opções');
  await pressControl('Excluir cliente');
  await app.answerConfirmation(false);

  expect(readCustomer(app)).toMatchObject({ name: CUSTOMER.name });
});

test('a denied contacts permission offers the system settings', async () => {
  const app = await renderApp({ route: '/customers/import', scenario: 'empty', permissions: { contacts: 'denied' } });

  await pressControl('Abrir ajustes');

  expect(app.deviceCalls).toContain('openSystemSettings');
});

test('extending a limited contacts permission lists the added contacts', async () => {
  await renderApp({ route: '/customers/import', scenario: 'empty', permissions: { contacts: 'limited' } });

  await pressControl('Liberar mais');

  expect(screen.getByText('6 contatos')).toBeOnTheScreen();
});

test('retrying an import that filled the storage creates each customer once', async () => {
  const contacts = Array.from({ length: 150 }, (_, index) => ({
    id: `contact-${index}`,
    name: `Contato ${1000 + index}`,
    phoneTexts: [],
    birthday: null,
  }));
  const app = await renderApp({ route: '/customers/import', scenario: 'empty', contacts });
  const { setItem } = app.services.storage;
  const storageSpy = jest
    .spyOn(app.services.storage, 'setItem')
    .mockImplementation((key, value) =>
      value.includes('Contato 1149') ? Promise.reject(new Error('Storage is full')) : setItem(key, value),
    );
  await pressControl('Marcar todos');
  await pressControl('Trazer 150 contatos');

  storageSpy.mockRestore();
  await pressControl('Trazer 50 contatos');

  expect(app.server.listDocuments(app.accountId, 'customers')).toHaveLength(150);
  expect(screen.getByText('150 clientes novas')).toBeOnTheScreen();
});
