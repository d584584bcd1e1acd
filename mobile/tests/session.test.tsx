import { STAND_IN_DEFAULTS } from '@freguesia/dev/standIns/scenarios';
import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

const CODE_LABEL = 'Código de 6 dígitos';
const TODAY_GREETING = 'Bom dia, Márcia';

async function requestCode(email = 'marcia@example.com') {
  await fillField('Seu e-mail', email);
  await pressControl('Receber código');
}

async function saveDiscount(discountText) {
  await pressControl(/Aurora/);
  await fillField('Seu desconto', discountText);
  await pressControl('Salvar desconto');
}

function readDiscountPct(app) {
  return app.server.readDocument(app.accountId, 'networkLinks', 'aurora').discountPct;
}

function setAccountStatus(app, status) {
  return app.applyChange(() => app.server.writeDocument(app.accountId, 'account', 'current', { status }));
}

describe('sign-in', () => {
  test('requests the code for the address without capitals or spaces', async () => {
    const app = await renderApp({ scenario: 'signedOut' });

    await requestCode(' Marcia@Example. com ');

    expect(app.functionCalls).toEqual([{ name: 'requestCode', request: { email: 'marcia@example.com' } }]);
  });

  test('keeps the form and offers a retry when the function is unreachable', async () => {
    const app = await renderApp({ scenario: 'signedOut' });
    app.setFunctionError('requestCode', 'unreachable');

    await requestCode();

    expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Seu e-mail')).toHaveDisplayValue('marcia@example.com');
  });

  test('opens Today as soon as the right code is pasted', async () => {
    await renderApp({ scenario: 'signedOut' });
    await requestCode();

    await fillField(CODE_LABEL, '123 456');

    expect(screen.getByText(TODAY_GREETING)).toBeOnTheScreen();
  });

  test('shows the remaining tries after a wrong code', async () => {
    await renderApp({ scenario: 'signedOut' });
    await requestCode();

    await fillField(CODE_LABEL, '000000');

    expect(screen.getByText('Código errado. Você tem mais 4 tentativas.')).toBeOnTheScreen();
  });

  test('offers another code only after 60 seconds', async () => {
    const app = await renderApp({ scenario: 'signedOut' });
    await requestCode();
    expect(screen.queryByRole('button', { name: 'Enviar outro código' })).toBeNull();

    app.setNow(STAND_IN_DEFAULTS.now + 60_000);
    await advanceTimers(1000);

    expect(screen.getByRole('button', { name: 'Enviar outro código' })).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  async function submitName(name) {
    await renderApp({ scenario: 'newUser' });
    await fillField('Seu nome', name);
    await pressControl('Continuar');
  }

  test('suggests the store slug from the name', async () => {
    await submitName('Conceição Araújo');

    expect(screen.getByLabelText('Link da loja')).toHaveDisplayValue('conceicao-araujo');
  });

  test('reports a slug that is taken', async () => {
    await submitName('Maria');

    await pressControl('Criar minha loja');

    expect(screen.getByText('Esse link já é de outra loja. Tente outro.')).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('stays signed in after a restart without a connection', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await app.setOnline(false);

    await app.restartApp();

    expect(screen.getByText(TODAY_GREETING)).toBeOnTheScreen();
  });

  test('opens the stored account while authentication is still pending', async () => {
    const app = await renderApp({ scenario: 'empty' });
    app.services.auth.subscribe = () => () => undefined;

    await app.restartApp();

    expect(screen.getByText(TODAY_GREETING)).toBeOnTheScreen();
  });

  test('shows no amount before the first sync completes', async () => {
    await renderApp({ scenario: 'loading' });

    expect(screen.getByText('Trazendo seus dados')).toBeOnTheScreen();
    expect(screen.queryByText(/R\$/)).toBeNull();
  });

  test('replaces an open sheet with the blocking notice when the account is suspended', async () => {
    const app = await renderApp({ route: '/networks' });
    await pressControl(/Aurora/);

    await setAccountStatus(app, 'suspended');

    expect(screen.getByText('Conta suspensa')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Seu desconto')).toBeNull();
  });

  test('sends the queue after an involuntary sign-out and a new sign-in', async () => {
    const app = await renderApp({ route: '/networks' });
    await app.setOnline(false);
    await saveDiscount('35');
    await app.applyChange(() => app.services.auth.signOut());
    await app.setOnline(true);

    await requestCode();
    await fillField(CODE_LABEL, '123456');

    expect(readDiscountPct(app)).toBe(35);
  });

  test('clears the storage when the account is deleted on another phone', async () => {
    const app = await renderApp();

    await setAccountStatus(app, 'deleted');

    expect(screen.getByText('Sua conta foi excluída.')).toBeOnTheScreen();
    expect(await app.services.storage.getAllKeys()).toEqual([]);
  });

  test('says that her notes are kept after an involuntary sign-out', async () => {
    const app = await renderApp({ scenario: 'empty' });

    await app.applyChange(() => app.services.auth.signOut());

    expect(screen.getByText(/O que você anotou está guardado/)).toBeOnTheScreen();
  });

  test('reports the deletion once a phone that was signed out while offline reconnects', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await app.setOnline(false);
    await setAccountStatus(app, 'deleted');
    await app.applyChange(() => app.services.auth.signOut());

    await app.setOnline(true);

    expect(screen.getByText('Sua conta foi excluída.')).toBeOnTheScreen();
  });

  test('clears at the next start the cache and queue of an account deleted after an involuntary sign-out', async () => {
    const app = await renderApp({ route: '/networks' });
    await app.setOnline(false);
    await saveDiscount('35');
    await app.applyChange(() => app.services.auth.signOut());
    await app.setOnline(true);
    await setAccountStatus(app, 'deleted');

    await app.restartApp('/');

    expect(await app.services.storage.getAllKeys()).toEqual([]);
  });
});

describe('sync status', () => {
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
});
