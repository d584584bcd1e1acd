import { expect } from '@playwright/test';
import { test } from './support/screenshotTest';

test('sign-in', async ({ app, page }) => {
  await app.open('/', { scenario: 'signedOut' });
  await app.capture('sign-in/email');
  await page.getByRole('button', { name: 'Receber código' }).click();
  await app.capture('sign-in/email-invalid');

  await page.getByLabel('Seu e-mail').fill('marcia@example.com');
  await page.evaluate(() => window.preview.setFunctionError('requestCode', 'unreachable'));
  await page.getByRole('button', { name: 'Receber código' }).click();
  await app.capture('sign-in/email-unreachable');

  await page.evaluate(() => window.preview.setFunctionReply('requestCode', 'default'));
  await page.getByRole('button', { name: 'Tentar de novo' }).click();
  await app.capture('sign-in/code');
  await page.getByLabel('Código de 6 dígitos').fill('654321');
  await app.capture('sign-in/code-incorrect');
});

test('onboarding', async ({ app, page }) => {
  await app.open('/', { scenario: 'newUser' });
  await page.getByLabel('Seu nome').fill('Maria');
  await app.capture('onboarding/1-name');
  await page.getByRole('button', { name: 'Continuar' }).click();
  await page.getByRole('button', { name: 'Criar minha loja' }).click();
  await app.capture('onboarding/2-slug-taken');
  await page.getByLabel('Link da loja').fill('maria-perfumes');
  await app.capture('onboarding/2-slug');
  await page.getByRole('button', { name: 'Criar minha loja' }).click();
  await expect(page.getByText('Seu WhatsApp')).toBeVisible();
  await app.capture('onboarding/3-whatsapp');
  await page.getByRole('button', { name: 'Pular' }).click();
  await app.capture('onboarding/4-pix');
  await page.getByRole('button', { name: 'Pular' }).click();
  await page.getByRole('button', { name: /Aurora/ }).click();
  await page.getByLabel('Seu desconto').fill('30');
  await app.capture('onboarding/5-discount');
  await page.getByRole('button', { name: 'Adicionar marca' }).click();
  await app.capture('onboarding/5-networks');
});
