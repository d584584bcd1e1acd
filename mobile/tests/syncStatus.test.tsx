import { screen } from '@testing-library/react-native';
import { readDiscountPct, saveDiscount, setAccountStatus } from './support/accountActions';
import { renderApp } from './support/renderApp';
import { pressControl } from './support/userActions';

async function renderFailedWrite() {
  const app = await renderApp({ route: '/networks' });
  app.server.setMode('refusingWrites');
  await saveDiscount('35');
  return app;
}

test('marks a row saved offline as pending', async () => {
  const app = await renderApp({ route: '/networks' });
  await app.setOnline(false);

  await saveDiscount('27,5');

  expect(screen.getByLabelText('Aguardando envio')).toBeOnTheScreen();
  expect(screen.getByText('Sem internet · 1 alteração salva no celular')).toBeOnTheScreen();
});

test('keeps the input and names the cause when storage is full', async () => {
  const app = await renderApp({ route: '/networks' });
  app.setFailing('storage', true);

  await saveDiscount('35');

  expect(screen.getByText(/Não foi possível salvar no celular/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Seu desconto')).toHaveDisplayValue('35');
});

test('warns when full storage keeps a pulled change out of the cache', async () => {
  const app = await renderApp({ route: '/networks' });
  app.setFailing('storage', true);

  await app.applyChange(() => app.server.writeDocument(app.accountId, 'networkLinks', 'aurora', { discountPct: 35 }));

  expect(screen.getByText(/O celular está sem espaço/)).toBeOnTheScreen();
});

test('asks for a connection instead of showing partial totals when a shard is corrupt', async () => {
  const app = await renderApp();
  const { storage } = app.services;
  await app.setOnline(false);
  const shardKey = (await storage.getAllKeys()).find((key) => key.includes('/cache/sales/'));
  await storage.setItem(shardKey, '[{"id":');

  await app.restartApp();

  expect(screen.getByText('Precisa de conexão')).toBeOnTheScreen();
});

test('counts the writes that wait for a suspended account', async () => {
  const app = await renderApp({ route: '/networks' });
  await app.setOnline(false);
  await saveDiscount('35');
  await setAccountStatus(app, 'suspended');

  await app.setOnline(true);

  expect(screen.getByText('1 alteração fica neste celular até a conta voltar.')).toBeOnTheScreen();
});

test('retries a failed write', async () => {
  const app = await renderFailedWrite();
  await pressControl('Resolver');
  app.server.setMode('online');

  await pressControl('Tentar de novo');

  expect(readDiscountPct(app)).toBe(35);
});

test('discards a failed write after a confirmation', async () => {
  const app = await renderFailedWrite();
  await pressControl('Resolver');

  await pressControl('Descartar');
  await app.answerConfirmation(true);

  expect(screen.getByText('Tudo salvo')).toBeOnTheScreen();
  expect(readDiscountPct(app)).toBe(30);
});

test('names the dependent writes before a discard', async () => {
  const app = await renderFailedWrite();
  await saveDiscount('40');
  await pressControl('Resolver');

  await pressControl('Descartar');

  expect(app.confirmations[0].message).toContain('Isso também afeta: “Desconto da marca Aurora”');
});
