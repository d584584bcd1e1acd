import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

const CUSTOMER_ROUTE = '/customers/ana-beatriz-souza';

function readAccount(app) {
  return app.server.readDocument(app.accountId, 'account', 'current');
}

describe('Profile', () => {
  test('shares the store link', async () => {
    const app = await renderApp({ route: '/profile' });

    await pressControl('Compartilhar');

    expect(app.sharedTexts).toEqual([expect.stringContaining('https://loja.example.com/marcia')]);
  });

  test('says that sharing the store needs a connection', async () => {
    const app = await renderApp({ route: '/profile' });
    await app.setOnline(false);

    await pressControl('Compartilhar');

    expect(screen.getByText('Precisa de conexão')).toBeOnTheScreen();
    expect(app.sharedTexts).toEqual([]);
  });

  test('opens the system settings from the banner when alerts are denied', async () => {
    const app = await renderApp({ route: '/profile', permissions: { notifications: 'denied' } });

    await pressControl('Ativar');

    expect(app.deviceCalls).toContain('openSystemSettings');
  });

  test('saves a Pix key in its normalized form', async () => {
    const app = await renderApp({ route: '/profile/pix', scenario: 'empty' });
    await pressControl('CNPJ', 'radio');
    await fillField('Sua chave Pix', 'zz.9ts.t7k/0001-57');
    await fillField('Sua cidade', 'Recife');

    await pressControl('Salvar chave');

    expect(readAccount(app)).toMatchObject({ pixKey: 'ZZ9TST7K000157', pixKeyType: 'cnpj', city: 'Recife' });
  });

  test('warns of unsent writes before signing out', async () => {
    const app = await renderApp({ route: '/profile' });
    await app.setOnline(false);
    await pressControl(/Pedidos por e-mail/, 'switch');

    await pressControl('Sair da conta');

    expect(app.confirmations[0].message).toBe('1 alteração ainda não foi enviada e será perdida.');
  });

  test('clears the storage on sign-out', async () => {
    const app = await renderApp({ route: '/profile' });

    await pressControl('Sair da conta');
    await app.answerConfirmation(true);

    expect(await app.services.storage.getAllKeys()).toEqual([]);
  });

  test('keeps the account when its deletion is not confirmed', async () => {
    const app = await renderApp({ route: '/profile/delete-account' });

    await pressControl('Excluir minha conta');
    await app.answerConfirmation(false);

    expect(app.functionCalls).toEqual([]);
  });
});

describe('assistant', () => {
  test('hides its actions at once when it is turned off without a connection', async () => {
    const app = await renderApp({ route: '/profile' });
    await app.setOnline(false);
    expect(screen.getByText('Resumo da semana')).toBeOnTheScreen();

    await pressControl(/Usar a assistente/, 'switch');

    expect(screen.queryByText('Resumo da semana')).toBeNull();
  });

  test('stays off when the consent sheet is declined', async () => {
    const app = await renderApp({ route: '/profile', scenario: 'empty' });
    await pressControl(/Usar a assistente/, 'switch');

    await pressControl('Agora não');

    expect(readAccount(app).aiEnabled).toBe(false);
  });

  test('cannot be authorized before the provider is named', async () => {
    const app = await renderApp({ route: '/profile', scenario: 'empty' });
    app.setFunctionReply('getAssistantProvider', 'pending');

    await pressControl(/Usar a assistente/, 'switch');

    expect(screen.getByRole('button', { name: 'Autorizar' })).toBeDisabled();
  });

  test('discards a reply that arrives after it was turned off', async () => {
    let sendReply;
    const app = await renderApp({
      route: CUSTOMER_ROUTE,
      beforeRender(_controls, services) {
        services.callFunction = () => new Promise((resolve) => (sendReply = resolve));
      },
    });
    await pressControl('Mensagem IA');

    await app.applyChange(() => app.server.writeDocument(app.accountId, 'account', 'current', { aiEnabled: false }));
    await app.applyChange(() => sendReply({ kind: 'message', text: 'Oi, Ana!' }));

    expect(screen.getByText('Assistente desligada')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Oi, Ana!')).toBeNull();
  });

  test('shows the message after a failed call is retried', async () => {
    const app = await renderApp({ route: CUSTOMER_ROUTE });
    app.setFunctionError('assist', 'assistantFailed');
    await pressControl('Mensagem IA');
    app.setFunctionReply('assist', { kind: 'message', text: 'Oi, Ana!' });

    await pressControl('Tentar de novo');

    expect(screen.getByDisplayValue('Oi, Ana!')).toBeOnTheScreen();
  });

  test('never shows a suggested product that is not in the catalog', async () => {
    const app = await renderApp({ route: CUSTOMER_ROUTE });
    app.setFunctionReply('assist', { kind: 'suggestion', productRef: 'aurora_unknown', reason: 'Combina com ela.' });
    await pressControl('Produtos que usa', 'radio');

    await pressControl(/O que oferecer agora/);

    expect(screen.getByText('A assistente não respondeu')).toBeOnTheScreen();
  });

  test('rewrites the repurchase reminder', async () => {
    const app = await renderApp({ route: '/repurchase' });
    app.setFunctionReply('assist', { kind: 'message', text: 'Oi, Ana!' });
    await pressControl(/^Lembrar Ana/);

    await pressControl('Escrever com IA');

    expect(screen.getByLabelText('Mensagem')).toHaveDisplayValue('Oi, Ana!');
  });
});
