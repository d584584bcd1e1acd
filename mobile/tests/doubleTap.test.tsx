import {
  createOwnProductFixture,
  createSaleFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, flushUpdates } from './support/renderApp';
import { renderAccount } from './support/singleCustomerAccount';
import { fillField, pressControl } from './support/userActions';

const SALE_ROUTE = '/sales/sale-1';

/** Delivers the second tap after the first one's save and before React renders, as a busy JavaScript thread does. */
async function doubleTapControl(name: string | RegExp, role = 'button') {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    await jest.advanceTimersByTimeAsync(0);
    fireEvent.press(control);
  });
  await flushUpdates();
}

function listPayments(app) {
  return app.server.readDocument(app.accountId, 'sales', 'sale-1').payments;
}

test('a double tap on "Confirmar" records one payment', async () => {
  const app = await renderAccount({ sales: [createSaleFixture()] }, { route: SALE_ROUTE });
  await pressControl('Receber outro valor');
  await fillField('Valor recebido', '20');

  await doubleTapControl(/^Confirmar/);

  expect(listPayments(app)).toMatchObject([{ amountCents: 2000 }]);
});

test("a double tap on an instalment's checkbox leaves it paid", async () => {
  const app = await renderAccount({ sales: [createSaleFixture()] }, { route: SALE_ROUTE });

  fireEvent.press(screen.getByRole('checkbox'));
  await advanceTimers(150);
  fireEvent.press(screen.getByRole('checkbox'));
  await flushUpdates();

  expect(listPayments(app)).toMatchObject([{ amountCents: 10_000 }]);
});

test('a double tap on a product in the picker adds one unit', async () => {
  await renderAccount({ ownProducts: [createOwnProductFixture()] }, { route: '/sales/new?customerId=customer-1' });

  await doubleTapControl(/^Vela de Baunilha/);

  expect(screen.getByLabelText('Total da venda')).toHaveTextContent(/R\$ 38,00/);
});

test('a double tap on "Tirar da venda" keeps the next line', async () => {
  const lines = [createSaleLineFixture({ name: 'Batom' }), createSaleLineFixture({ name: 'Sabonete' })];
  await renderAccount({ sales: [createSaleFixture({ lines })] }, { route: `${SALE_ROUTE}/edit` });
  await pressControl(/^Batom/);

  await doubleTapControl('Tirar da venda');

  expect(screen.getByText('Sabonete')).toBeOnTheScreen();
});
