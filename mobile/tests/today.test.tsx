import type { AccountData } from '@freguesia/dev/demo/accountData';
import {
  createCustomerFixture,
  createOpeningBalanceFixture,
  createPaymentFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';
import { createPastSaleFixture } from '../lib/repurchase/repurchaseFixtures';
import { advanceTimers, flushUpdates, renderApp } from './support/renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const ALERT_DEBOUNCE_MS = 1000;
const EARLY_MORNING = Date.parse('2027-01-12T08:00');
const CUSTOMER = createCustomerFixture();
const BIRTHDAY_DATA = { customers: [createCustomerFixture({ birthDay: 12, birthMonth: 1, birthYear: 1993 })] };
const INSTALMENT_DATA = { sales: [createOpeningBalanceFixture()] };
const REPURCHASE_DATA = { sales: [createPastSaleFixture(28)] };

function renderAccount(accountData: Partial<AccountData>, options: AppOptions = {}) {
  return renderApp({
    scenario: 'empty',
    now: EARLY_MORNING,
    accountData: { customers: [CUSTOMER], ...accountData },
    ...options,
  });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

function emitAppState(state: AppStateStatus) {
  appStateListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('Today', () => {
  test('acceptance 1: a new account has nothing pending on Today, and no customers', async () => {
    await renderApp({ scenario: 'empty' });
    expect(screen.getByText('Nada pendente hoje')).toBeOnTheScreen();

    await userEvent.press(screen.getByText('Clientes'));
    await flushUpdates();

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

    await pressButton(name);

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

    await pressButton(/^Hora de repor/);

    expect(app.getPathname()).toBe('/repurchase');
  });

  test('the setup checklist goes away when dismissed', async () => {
    await renderAccount({});

    await pressButton('Esconder os primeiros passos');

    expect(screen.queryByText('Anotar a primeira venda')).toBeNull();
  });
});

describe('Hora de repor', () => {
  const queryCard = () => screen.queryByLabelText(`Reposição de ${CUSTOMER.name}`);

  test('acceptance 6: a 30-day product sold 28 days ago puts the customer on the list', async () => {
    await renderAccount(REPURCHASE_DATA);

    await pressButton('Ver lista: Hora de repor');

    expect(queryCard()).toHaveTextContent(/Em 2 dias.*Comprou há 28 dias/);
  });

  test('a reminded card returns after the cooldown, marked as contacted', async () => {
    const app = await renderAccount(REPURCHASE_DATA, { route: '/repurchase' });
    await pressButton(/^Lembrar/);
    await pressButton('Abrir no WhatsApp');
    expect(queryCard()).toBeNull();

    app.setNow(Date.parse('2027-01-19T08:00'));
    await app.restartApp();

    expect(queryCard()).toHaveTextContent(/Você já lembrou há 7 dias/);
  });

  test('no reminder is recorded when WhatsApp fails to open', async () => {
    const app = await renderAccount(REPURCHASE_DATA, { route: '/repurchase' });
    app.setFailing('openUrl', true);

    await pressButton(/^Lembrar/);
    await pressButton('Abrir no WhatsApp');

    expect(app.server.listDocuments(app.accountId, 'repurchasePreferences')).toEqual([]);
  });

  test('a snooze to a picked date reaches the server', async () => {
    const app = await renderAccount(REPURCHASE_DATA, { route: '/repurchase' });

    await pressButton(/^Adiar/);
    await pressButton('Escolher a data');
    await app.pickDate('2027-02-05');

    expect(app.server.listDocuments(app.accountId, 'repurchasePreferences')).toMatchObject([
      { snoozedUntilDate: '2027-02-05' },
    ]);
  });

  test('"Desfazer" brings a dismissed product back', async () => {
    await renderAccount(REPURCHASE_DATA, { route: '/repurchase' });
    await pressButton(/^Adiar/);
    await pressButton(/^Não usa mais/);
    expect(queryCard()).toBeNull();

    await pressButton('Desfazer');

    expect(queryCard()).toBeOnTheScreen();
  });

  test('one tap adopts the observed interval', async () => {
    await renderAccount(
      { sales: [28, 48, 68].map((daysAgo) => createPastSaleFixture(daysAgo)) },
      { route: '/repurchase' },
    );

    await pressButton('Usar 20');

    expect(queryCard()).toHaveTextContent(/Há 8 dias.*dura 20/);
  });
});

describe('alerts', () => {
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

  test('a sign-out cancels every alert', async () => {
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

    await pressButton('Ativar avisos');
    await advanceTimers(ALERT_DEBOUNCE_MS);

    expect(app.listScheduledNotifications()).toHaveLength(1);
  });

  test('Today lists the birthday when the permission is denied', async () => {
    await renderAccount(BIRTHDAY_DATA, { permissions: { notifications: 'denied' } });

    expect(screen.getByText('Faz 34 anos')).toBeOnTheScreen();
  });

  test("Profile's banner opens the system's settings when the permission is denied", async () => {
    const app = await renderAccount({}, { route: '/profile', permissions: { notifications: 'denied' } });

    await pressButton('Ativar');

    expect(app.deviceCalls).toContain('openSystemSettings');
  });

  test('switching a kind off in Profile cancels its alerts', async () => {
    const app = await renderAccount({ ...BIRTHDAY_DATA, ...INSTALMENT_DATA }, { route: '/profile' });
    await advanceTimers(ALERT_DEBOUNCE_MS);

    await userEvent.press(screen.getByRole('switch', { name: /^Parcelas/ }));
    await flushUpdates();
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
    await pressButton('Ver lista: Hora de repor');

    await app.pressNotification('/');

    expect([app.getPathname(), router.canGoBack()]).toEqual(['/', false]);
  });
});
