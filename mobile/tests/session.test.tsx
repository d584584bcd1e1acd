import { screen } from '@testing-library/react-native';
import {
  enterCode,
  readDiscountPct,
  requestCode,
  saveDiscount,
  setAccountStatus,
  TODAY_GREETING,
} from './support/accountActions';
import { renderApp } from './support/renderApp';
import { pressControl } from './support/userActions';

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
  await enterCode('123456');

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
