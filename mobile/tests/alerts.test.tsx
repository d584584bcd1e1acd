import { createOpeningBalanceFixture, createPaymentFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { emitAppState, mockAppState } from './support/appState';
import { advanceTimers } from './support/renderApp';
import { BIRTHDAY_DATA, CUSTOMER, renderAccount, REPURCHASE_DATA } from './support/singleCustomerAccount';
import { pressControl } from './support/userActions';

const ALERT_DEBOUNCE_MS = 1000;
const INSTALMENT_DATA = { sales: [createOpeningBalanceFixture()] };

beforeEach(mockAppState);

test('acceptance 5: a customer born today is on Today, and a 9:00 notification is scheduled', async () => {
  const app = await renderAccount(BIRTHDAY_DATA);

  await advanceTimers(ALERT_DEBOUNCE_MS);

  expect(screen.getByRole('button', { name: `Dar parabéns ${CUSTOMER.name}` })).toBeOnTheScreen();
  expect(app.listScheduledNotifications()).toMatchObject([
    { timestamp: Date.parse('2027-01-12T09:00'), body: `Aniversário de ${CUSTOMER.name}.` },
  ]);
});

test('a payment cancels its alerts at once when she leaves the app', async () => {
  const app = await renderAccount(INSTALMENT_DATA);
  await advanceTimers(ALERT_DEBOUNCE_MS);
  expect(app.listScheduledNotifications()).toHaveLength(2);

  await app.applyChange(async () => {
    app.server.writeDocument(app.accountId, 'sales', 'opening-balance-1', { payments: [createPaymentFixture()] });
    await jest.advanceTimersByTimeAsync(0);
    emitAppState('background');
  });

  expect(app.listScheduledNotifications()).toEqual([]);
});

test('signing out in Profile cancels every alert', async () => {
  const app = await renderAccount(INSTALMENT_DATA, { route: '/profile' });
  await advanceTimers(ALERT_DEBOUNCE_MS);
  expect(app.listScheduledNotifications()).toHaveLength(2);

  await pressControl('Sair da conta');
  await app.answerConfirmation(true);

  expect(app.listScheduledNotifications()).toEqual([]);
});

test('an involuntary sign-out cancels every alert', async () => {
  const app = await renderAccount(INSTALMENT_DATA);
  await advanceTimers(ALERT_DEBOUNCE_MS);
  expect(app.listScheduledNotifications()).toHaveLength(2);

  await app.applyChange(() => app.services.auth.signOut());
  await advanceTimers(ALERT_DEBOUNCE_MS);

  expect(app.listScheduledNotifications()).toEqual([]);
});

test('the permission prompt waits for the first event', async () => {
  await renderAccount({}, { permissions: { notifications: 'undetermined' } });

  expect(screen.queryByText('Quer um aviso às 9h?')).toBeNull();
});

test('granting the permission from the prompt schedules the alerts', async () => {
  const app = await renderAccount(BIRTHDAY_DATA, { permissions: { notifications: 'undetermined' } });
  await advanceTimers(ALERT_DEBOUNCE_MS);

  await pressControl('Ativar avisos');
  await advanceTimers(ALERT_DEBOUNCE_MS);

  expect(app.listScheduledNotifications()).toHaveLength(1);
});

test('Today lists the birthday when the permission is denied', async () => {
  await renderAccount(BIRTHDAY_DATA, { permissions: { notifications: 'denied' } });

  expect(screen.getByText('Faz 34 anos')).toBeOnTheScreen();
});

test('switching a kind off in Profile cancels its alerts', async () => {
  const app = await renderAccount({ ...BIRTHDAY_DATA, ...INSTALMENT_DATA }, { route: '/profile' });
  await advanceTimers(ALERT_DEBOUNCE_MS);

  await pressControl(/^Parcelas/, 'switch');
  await advanceTimers(ALERT_DEBOUNCE_MS);

  expect(app.listScheduledNotifications()).toMatchObject([{ title: 'Dia de dar parabéns' }]);
});

test('a tap that starts the app opens the record', async () => {
  const route = '/sales/opening-balance-1';

  const app = await renderAccount(INSTALMENT_DATA, { beforeRender: (controls) => controls.pressNotification(route) });

  expect(app.getPathname()).toBe(route);
});

test('a tap on a digest of several records returns to Today', async () => {
  const app = await renderAccount(REPURCHASE_DATA);
  await pressControl('Ver lista: Hora de repor');

  await app.pressNotification('/');

  expect([app.getPathname(), router.canGoBack()]).toEqual(['/', false]);
});
