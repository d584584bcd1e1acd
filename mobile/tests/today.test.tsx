import { screen } from '@testing-library/react-native';
import { createPastSaleFixture } from '../lib/repurchase/repurchaseFixtures';
import { emitAppState, mockAppState } from './support/appState';
import { advanceTimers, renderApp } from './support/renderApp';
import { BIRTHDAY_DATA, EARLY_MORNING, renderAccount } from './support/singleCustomerAccount';
import { pressControl } from './support/userActions';

beforeEach(mockAppState);

test('acceptance 1: a new account has nothing pending on Today, and no customers', async () => {
  await renderApp({ scenario: 'empty' });
  expect(screen.getByText('Nada pendente hoje')).toBeOnTheScreen();

  await pressControl('Clientes', 'tab');

  expect(screen.getByText('Sua freguesia começa aqui')).toBeOnTheScreen();
});

test.each([
  [/^Pedidos da loja/, '/orders'],
  [/^Ver as \d+: Para cobrar/, '/debtors'],
  [/^Ver as \d+: Hora de repor/, '/repurchase'],
  [/^Juliana Prado/, '/customers/juliana-prado'],
  [/^Denise Rocha/, '/sales/sale-denise-rocha-30'],
])('the button %s opens %s', async (name, expectedPathname) => {
  const app = await renderApp();

  await pressControl(name);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('Today moves to the new day at midnight', async () => {
  const app = await renderAccount(BIRTHDAY_DATA, { now: Date.parse('2027-01-11T23:59:50') });
  expect(screen.queryByText('Faz 34 anos')).toBeNull();

  app.setNow(Date.parse('2027-01-12T00:00'));
  await advanceTimers(10_000);

  expect(screen.getByText('Faz 34 anos')).toBeOnTheScreen();
});

test('Today moves to the new day on resume', async () => {
  const app = await renderAccount(BIRTHDAY_DATA, { now: Date.parse('2027-01-11T21:00') });

  app.setNow(EARLY_MORNING);
  await app.applyChange(() => emitAppState('active'));

  expect(screen.getByText('Bom dia, Márcia')).toBeOnTheScreen();
  expect(screen.getByText('Faz 34 anos')).toBeOnTheScreen();
});

test('Today links to the repurchase list when nothing is due yet', async () => {
  const app = await renderAccount({ sales: [createPastSaleFixture(5)] });

  await pressControl(/^Hora de repor/);

  expect(app.getPathname()).toBe('/repurchase');
});

test('the setup checklist goes away when dismissed', async () => {
  await renderAccount({});

  await pressControl('Esconder os primeiros passos');

  expect(screen.queryByText('Anotar a primeira venda')).toBeNull();
});
