import { createCustomerFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { test } from './support/screenshotTest';

test('today', async ({ app, page }) => {
  await app.open('/');
  await app.capture('today/demo');
  await app.capture('today/demo-whole', { height: 1350 });
  await page
    .getByRole('button', { name: /^Dar parabéns/ })
    .first()
    .click();
  await app.capture('today/birthday-message');
});

test('today of a new account', async ({ app, page }) => {
  await app.open('/', { scenario: 'empty', accountData: { customers: [createCustomerFixture()] } });
  await app.capture('today/setup-checklist');
  await page.getByRole('button', { name: 'Esconder os primeiros passos' }).click();
  await app.capture('today/empty');
});

test('today with reminders that are not due', async ({ app }) => {
  await app.open('/', {
    scenario: 'empty',
    accountData: { customers: [createCustomerFixture()], sales: [createSaleFixture()] },
  });
  await app.capture('today/nothing-due');
});

test('today with more birthdays than fit', async ({ app }) => {
  const customers = ['Ana Souza', 'Bia Castro', 'Carla Nunes', 'Dona Cida', 'Eva Lins'].map((name, index) =>
    createCustomerFixture({ id: `customer-${index}`, name, birthDay: 12, birthMonth: 1 }),
  );
  await app.open('/', { scenario: 'empty', accountData: { customers } });
  await app.capture('today/birthdays');
});

test('today before the alert permission', async ({ app }) => {
  await app.open('/', { permissions: { notifications: 'undetermined' } });
  await app.capture('today/alert-prompt');
});

test('today offline', async ({ app, page }) => {
  await app.open('/');
  await page.evaluate(() => window.preview.setOnline(false));
  await app.capture('today/offline');
});

test('today with long names and large amounts', async ({ app }) => {
  await app.open('/', { scenario: 'overflow' });
  await app.capture('today/overflow', { height: 1350 });
});
