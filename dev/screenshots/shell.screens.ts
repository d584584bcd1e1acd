import { test } from './support/screenshotTest';

test('first sync', async ({ app, page }) => {
  await app.open('/', { scenario: 'loading' });
  await app.capture('shell/first-sync');
  await page.evaluate(() => window.preview.setOnline(false));
  await app.capture('shell/first-sync-offline');
});

test('suspended account', async ({ app, page }) => {
  await app.open('/');
  await page.evaluate(() => {
    const { server, accountId } = window.preview;
    server.writeDocument(accountId, 'account', 'current', { status: 'suspended' });
  });
  await app.capture('shell/suspended');
});

test('data warnings', async ({ app, page }) => {
  await app.open('/');
  await page.evaluate(() => {
    const { server, accountId } = window.preview;
    server.writeDocument(accountId, 'customers', 'invalid', { name: '' });
  });
  await app.capture('shell/unreadable-record');
  await page.evaluate(() => {
    const { server, accountId, setFailing } = window.preview;
    setFailing('storage', true);
    server.writeDocument(accountId, 'customers', 'aline-ferraz', { notes: 'Mudou de endereço.' });
  });
  await app.capture('shell/storage-full');
});

test('unknown route', async ({ app }) => {
  await app.open('/unknown');
  await app.capture('shell/not-found');
});

test('render error', async ({ app, page }) => {
  await app.open('/networks');
  await page.evaluate(() => {
    const originalRound = Math.round;
    // The discount sheet rounds 30% to 3,000 basis points while it renders.
    Math.round = (value) => {
      if (value === 3000) throw new Error('Injected render error');
      return originalRound(value);
    };
  });
  await page.getByRole('button', { name: /Aurora/ }).click();
  await app.capture('shell/error');
});

test('sync status', async ({ app, page }) => {
  await app.open('/sync');
  await app.capture('shell/sync-empty');

  await app.open('/networks');
  await page.evaluate(() => window.preview.server.setMode('refusingWrites'));
  for (const discountText of ['35', '40']) {
    await page.getByRole('button', { name: /Aurora/ }).click();
    await page.getByRole('textbox', { name: 'Seu desconto' }).fill(discountText);
    await page.getByRole('button', { name: 'Salvar desconto' }).click();
  }
  await app.capture('shell/sync-failed-banner');
  await page.getByRole('button', { name: 'Resolver' }).click();
  await page.evaluate(() => window.preview.setOnline(false));
  await app.capture('shell/sync-failed');
  await page.getByRole('button', { name: 'Descartar' }).click();
  await app.capture('shell/sync-discard');
});
