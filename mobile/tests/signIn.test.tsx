import { STAND_IN_DEFAULTS } from '@freguesia/dev/standIns/scenarios';
import { screen } from '@testing-library/react-native';
import { enterCode, requestCode, TODAY_GREETING } from './support/accountActions';
import { advanceTimers, renderApp } from './support/renderApp';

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

  await enterCode('123 456');

  expect(screen.getByText(TODAY_GREETING)).toBeOnTheScreen();
});

test('shows the remaining tries after a wrong code', async () => {
  await renderApp({ scenario: 'signedOut' });
  await requestCode();

  await enterCode('000000');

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
