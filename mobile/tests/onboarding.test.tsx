import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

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
