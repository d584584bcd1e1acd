import { createCustomerFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { pressControl } from './support/userActions';

function addServerCustomer(app) {
  const { id, ...fields } = createCustomerFixture({ name: 'Lia Duarte' });
  return app.applyChange(() => app.server.writeDocument(app.accountId, 'customers', id, fields));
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
