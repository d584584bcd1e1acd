import { createCustomerFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { pressControl } from './support/userActions';

function addServerCustomer(app) {
  const { id, ...fields } = createCustomerFixture({ name: 'Lia Duarte' });
  return app.applyChange(() => app.server.writeDocument(app.accountId, 'customers', id, fields));
}

function addServerSale(app) {
  const { id, ...fields } = createSaleFixture();
  return app.applyChange(() => app.server.writeDocument(app.accountId, 'sales', id, fields));
}

function renderCustomerList() {
  return renderApp({ scenario: 'empty', route: '/customers', accountData: { customers: [createCustomerFixture()] } });
}

test('the selected tab shows a change at once', async () => {
  const app = await renderApp({ scenario: 'empty' });
  await pressControl('Clientes', 'tab');

  await addServerCustomer(app);

  expect(screen.getByText('Lia Duarte')).toBeOnTheScreen();
});

test('a tab shows a change that was made while it was hidden', async () => {
  const app = await renderApp({ scenario: 'empty', route: '/customers' });
  await pressControl('Hoje', 'tab');
  await addServerCustomer(app);

  await pressControl('Clientes', 'tab');

  expect(screen.getByText('Lia Duarte')).toBeOnTheScreen();
});

test("a customer's row shows the balance of a new sale at once", async () => {
  const app = await renderCustomerList();

  await addServerSale(app);

  expect(screen.getByText('R$ 100,00')).toBeOnTheScreen();
});

test("a customer's row shows the balance of a sale that was made while her tab was hidden", async () => {
  const app = await renderCustomerList();
  await pressControl('Catálogo', 'tab');
  await addServerSale(app);

  await pressControl('Clientes', 'tab');

  expect(screen.getByText('R$ 100,00')).toBeOnTheScreen();
});
