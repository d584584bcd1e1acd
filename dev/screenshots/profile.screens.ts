import { test } from './support/screenshotTest';

test('profile', async ({ app, page }) => {
  await app.open('/profile', { permissions: { notifications: 'denied' } });
  await app.capture('profile/top');
  await page.getByRole('button', { name: 'Sair da conta' }).click();
  await app.capture('profile/sign-out');
  await page.getByRole('button', { name: 'Cancelar' }).click();
  await app.capture('profile/bottom');
  await page.getByRole('button', { name: 'QR Code' }).click();
  await app.capture('profile/store-qr-code');

  await app.open('/profile', { scenario: 'overflow' });
  await page.evaluate(() => window.preview.setOnline(false));
  await page.getByRole('button', { name: 'Compartilhar' }).click();
  await app.capture('profile/overflow-offline');
});

test('account pages', async ({ app, page }) => {
  await app.open('/profile');
  for (const [title, name] of [
    ['Nome e WhatsApp', 'details'],
    ['Exportar planilhas', 'export'],
    ['Sobre e privacidade', 'about'],
    ['Excluir conta', 'delete-account'],
  ]) {
    await page.getByRole('button', { name: title }).click();
    await app.capture(`profile/${name}`);
    await page.getByRole('button', { name: 'Voltar' }).click();
  }
  await page.getByRole('button', { name: 'Excluir conta' }).click();
  await page.getByRole('button', { name: 'Excluir minha conta' }).click();
  await page.getByRole('button', { name: 'Excluir tudo' }).click();
  await app.capture('profile/deleted');
});
