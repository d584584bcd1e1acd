import { test } from './support/screenshotTest';

test('Pix details', async ({ app, page }) => {
  await app.open('/profile/pix');
  await app.capture('settings/pix');
  await page.getByRole('button', { name: /Testar minha chave/ }).click();
  await app.capture('settings/pix-test');

  await app.open('/profile/pix', { scenario: 'empty' });
  await page.getByRole('textbox', { name: 'Sua chave Pix' }).fill('98765-0012');
  await page.getByRole('button', { name: 'Salvar chave' }).click();
  await app.capture('settings/pix-invalid');
  await page.getByRole('button', { name: 'Voltar' }).click();
  await app.capture('settings/leave-with-changes');
});

test('networks', async ({ app, page }) => {
  await app.open('/networks');
  await app.capture('settings/networks');
  await page.getByRole('button', { name: /Aurora/ }).click();
  await page.getByLabel('Seu desconto').fill('65');
  await page.getByRole('button', { name: 'Salvar desconto' }).click();
  await app.capture('settings/networks-discount-invalid');

  await app.open('/networks', { scenario: 'overflow' });
  await app.capture('settings/networks-overflow');
  await app.open('/networks', { scenario: 'empty', accountData: { networks: [], networkProducts: [] } });
  await app.capture('settings/networks-empty');
});
