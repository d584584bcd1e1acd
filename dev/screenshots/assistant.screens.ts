import { test } from './support/screenshotTest';

function closeSheet(page) {
  return page.getByRole('button', { name: 'Voltar para a tela' }).click({ position: { x: 10, y: 10 } });
}

test('consent, then the first weekly summary', async ({ app, page }) => {
  await app.open('/profile', { scenario: 'empty' });
  await page.getByRole('switch', { name: /Usar a assistente/ }).click();
  await app.capture('assistant/consent');
  await page.getByRole('button', { name: 'Autorizar' }).click();
  await page.getByRole('button', { name: 'Resumo da semana' }).click();
  await app.capture('assistant/weekly-summary-empty');
});

test('weekly summary', async ({ app, page }) => {
  await app.open('/profile');
  await page.getByRole('button', { name: 'Resumo da semana' }).click();
  await app.capture('assistant/weekly-summary');
});

test('message', async ({ app, page }) => {
  await app.open('/customers/ana-beatriz-souza');
  const states = {
    message: () => undefined,
    'message-loading': () => window.preview.setFunctionReply('assist', 'pending'),
    'message-failed': () => window.preview.setFunctionError('assist', 'assistantFailed'),
    'message-limit': () => window.preview.setFunctionError('assist', 'assistantLimitReached'),
    'message-offline': () => window.preview.setOnline(false),
  };
  for (const [name, prepareState] of Object.entries(states)) {
    await page.evaluate(prepareState);
    await page.getByRole('button', { name: 'Mensagem IA' }).click();
    await app.capture(`assistant/${name}`);
    await closeSheet(page);
  }
});

test('suggestion', async ({ app, page }) => {
  for (const [customerId, name] of [
    ['ana-beatriz-souza', 'suggestion'],
    ['aline-ferraz', 'suggestion-no-purchases'],
  ]) {
    await app.open(`/customers/${customerId}`);
    await page.getByRole('radio', { name: 'Produtos que usa' }).click();
    await page.getByRole('button', { name: /O que oferecer agora/ }).click();
    await app.capture(`assistant/${name}`);
  }
});

test('reminder', async ({ app, page }) => {
  await app.open('/repurchase');
  await page.evaluate(() => window.preview.setFunctionError('assist', 'assistantFailed'));
  await page.getByRole('button', { name: /^Lembrar Ana/ }).click();
  await page.getByRole('button', { name: 'Escrever com IA' }).click();
  await app.capture('assistant/reminder-failed');
});
