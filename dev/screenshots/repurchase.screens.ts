import { addDays, toCalendarDate } from '@freguesia/domain/calendarDate';
import { createCustomerFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { STAND_IN_DEFAULTS } from '../standIns/scenarios';
import { test } from './support/screenshotTest';

/** A customer without a phone, who buys a 30-day product without a photo every 40 days. */
const IRREGULAR_CUSTOMER_DATA = {
  customers: [createCustomerFixture({ phone: null })],
  sales: [30, 70, 110].map((daysAgo) =>
    createSaleFixture({ id: `sale-${daysAgo}`, date: addDays(toCalendarDate(STAND_IN_DEFAULTS.now), -daysAgo) }),
  ),
};

test('repurchase segments', async ({ app, page }) => {
  await app.open('/repurchase');
  await app.capture('repurchase/now');
  await app.capture('repurchase/now-whole', { height: 1800 });
  await page.getByRole('radio', { name: 'Próximos 30 dias' }).click();
  await app.capture('repurchase/upcoming');
  await page.getByRole('radio', { name: 'Adiadas' }).click();
  await app.capture('repurchase/snoozed');
});

test('reminder message', async ({ app, page }) => {
  await app.open('/repurchase');
  await page.getByRole('button', { name: 'Lembrar Ana Beatriz Souza' }).click();
  await app.capture('repurchase/message');
  await page.getByRole('button', { name: 'Abrir no WhatsApp' }).click();
  await app.capture('repurchase/message-sent');
  await page.getByRole('button', { name: 'Lembrar Paula Mendes' }).click();
  await app.capture('repurchase/message-several-products');
});

test('snooze and dismissal, pending and failed', async ({ app, page }) => {
  await app.open('/repurchase');
  await page.getByRole('button', { name: 'Adiar Paula Mendes' }).click();
  await app.capture('repurchase/snooze-sheet');
  await page.evaluate(() => window.preview.setOnline(false));
  await page.getByRole('button', { name: /^Não usa mais Shampoo/ }).click();
  await page.getByRole('radio', { name: 'Adiadas' }).click();
  await app.capture('repurchase/dismissed-pending', { height: 1100 });
  await page.evaluate(() => {
    window.preview.setOnline(true);
    window.preview.server.setMode('refusingWrites');
  });
  await page.getByText('1 alteração não foi salva').last().waitFor();
  await app.capture('repurchase/dismissed-failed', { height: 1100 });
});

test('observed interval, missing photo and missing phone', async ({ app, page }) => {
  await app.open('/repurchase', { scenario: 'empty', accountData: IRREGULAR_CUSTOMER_DATA });
  await app.capture('repurchase/observed-interval');
  await page.getByRole('button', { name: /^Lembrar Ana/ }).click();
  await app.capture('repurchase/message-without-phone');
});

test('interval sheet', async ({ app, page }) => {
  await app.open('/repurchase', { scenario: 'empty', accountData: IRREGULAR_CUSTOMER_DATA });
  await page.getByRole('button', { name: /Ajustar a duração/ }).click();
  await app.capture('repurchase/interval-sheet');
  await page.getByRole('textbox', { name: 'Duração' }).fill('0');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await app.capture('repurchase/interval-error');
});

test('empty segments and the older group', async ({ app, page }) => {
  const accountData = { ...IRREGULAR_CUSTOMER_DATA, sales: IRREGULAR_CUSTOMER_DATA.sales.slice(-1) };
  await app.open('/repurchase', { scenario: 'empty', accountData });
  await app.capture('repurchase/now-empty');
  await page.getByRole('button', { name: /^Ver as mais antigas/ }).click();
  await app.capture('repurchase/older');
  await page.getByRole('radio', { name: 'Próximos 30 dias' }).click();
  await app.capture('repurchase/upcoming-empty');
  await page.getByRole('radio', { name: 'Adiadas' }).click();
  await app.capture('repurchase/snoozed-empty');
});

test('repurchase with long names and large amounts', async ({ app }) => {
  await app.open('/repurchase', { scenario: 'overflow' });
  await app.capture('repurchase/overflow');
});
