import { screen } from '@testing-library/react-native';
import { createPastSaleFixture } from '../lib/repurchase/repurchaseFixtures';
import { CUSTOMER, renderAccount, REPURCHASE_DATA } from './support/singleCustomerAccount';
import { pressControl } from './support/userActions';

const queryCard = () => screen.queryByLabelText(`Reposição de ${CUSTOMER.name}`);

test('acceptance 6: a 30-day product sold 28 days ago puts the customer on the list', async () => {
  await renderAccount(REPURCHASE_DATA);

  await pressControl('Ver lista: Hora de repor');

  expect(queryCard()).toHaveTextContent(/Em 2 dias.*Comprou há 28 dias/);
});

test('a reminded card returns after the cooldown, marked as contacted', async () => {
  const app = await renderAccount(REPURCHASE_DATA, { route: '/repurchase' });
  await pressControl(/^Lembrar/);
  await pressControl('Abrir no WhatsApp');
  expect(queryCard()).toBeNull();

  app.setNow(Date.parse('2027-01-19T08:00'));
  await app.restartApp();

  expect(queryCard()).toHaveTextContent(/Você já lembrou há 7 dias/);
});

test('no reminder is recorded when WhatsApp fails to open', async () => {
  const app = await renderAccount(REPURCHASE_DATA, { route: '/repurchase' });
  app.setFailing('openUrl', true);

  await pressControl(/^Lembrar/);
  await pressControl('Abrir no WhatsApp');

  expect(app.server.listDocuments(app.accountId, 'repurchasePreferences')).toEqual([]);
});

test('a snooze to a picked date reaches the server', async () => {
  const app = await renderAccount(REPURCHASE_DATA, { route: '/repurchase' });

  await pressControl(/^Adiar/);
  await pressControl('Escolher a data');
  await app.pickDate('2027-02-05');

  expect(app.server.listDocuments(app.accountId, 'repurchasePreferences')).toMatchObject([
    { snoozedUntilDate: '2027-02-05' },
  ]);
});

test('"Desfazer" brings a dismissed product back', async () => {
  await renderAccount(REPURCHASE_DATA, { route: '/repurchase' });
  await pressControl(/^Adiar/);
  await pressControl(/^Não usa mais/);
  expect(queryCard()).toBeNull();

  await pressControl('Desfazer');

  expect(queryCard()).toBeOnTheScreen();
});

test('one tap adopts the observed interval', async () => {
  await renderAccount(
    { sales: [28, 48, 68].map((daysAgo) => createPastSaleFixture(daysAgo)) },
    { route: '/repurchase' },
  );

  await pressControl('Usar 20');

  expect(queryCard()).toHaveTextContent(/Há 8 dias.*dura 20/);
});
