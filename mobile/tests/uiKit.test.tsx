import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { MoneyText } from '../components/ui/MoneyText';
import { flushUpdates, renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

const SALE_ROUTE = '/sales/sale-carla-nunes-64';
const AMOUNT_LABEL = 'Valor recebido';

async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

/** Delivers both taps before React renders the result of the first. */
async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

async function openPaymentSheet() {
  const app = await renderApp({ route: SALE_ROUTE });
  await pressControl('Receber outro valor');
  return app;
}

async function openChangedPaymentSheet() {
  const app = await openPaymentSheet();
  await fillField(AMOUNT_LABEL, '5');
  return app;
}

describe("Android's back button", () => {
  test('leaves a screen without a sheet', async () => {
    const app = await renderApp({ route: SALE_ROUTE });

    await pressAndroidBack();

    expect(app.getPathname()).toBe('/');
  });

  test('closes a sheet and stays on its screen', async () => {
    const app = await openPaymentSheet();

    await pressAndroidBack();

    expect(screen.queryByLabelText(AMOUNT_LABEL)).not.toBeOnTheScreen();
    expect(app.getPathname()).toBe(SALE_ROUTE);
  });

  test('closes only the top one of two sheets', async () => {
    await renderApp({ route: '/debtors' });
    await pressControl('Cobrar Carla Nunes');
    await pressControl('Ampliar o QR Code do Pix');

    await pressAndroidBack();

    expect(screen.queryByRole('heading', { name: /^Pix de / })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1. Enviar mensagem' })).toBeOnTheScreen();
  });

  test('keeps a changed sheet when discarding is refused', async () => {
    const app = await openChangedPaymentSheet();

    await pressAndroidBack();
    await app.answerConfirmation(false);

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('5');
  });

  test('closes a changed sheet when discarding is confirmed', async () => {
    const app = await openChangedPaymentSheet();

    await pressAndroidBack();
    await app.answerConfirmation(true);

    expect(screen.queryByLabelText(AMOUNT_LABEL)).not.toBeOnTheScreen();
  });

  test('asks before leaving a changed form', async () => {
    const app = await renderApp({ route: '/customers/new' });
    await fillField('Nome', 'Érica');

    await pressAndroidBack();

    expect(app.confirmations).toMatchObject([{ title: 'Sair sem salvar?' }]);
    expect(app.getPathname()).toBe('/customers/new');
  });
});

describe('a double tap', () => {
  test('runs an asynchronous onPress once', async () => {
    const onPress = jest.fn(async () => undefined);
    render(<Button label="Salvar" onPress={onPress} />);

    await doubleTapButton('Salvar');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('opens one sheet', async () => {
    await renderApp({ route: SALE_ROUTE });

    await doubleTapButton('Receber outro valor');

    expect(screen.getAllByTestId('bottom-sheet', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('on the backdrop of a changed sheet asks once', async () => {
    const app = await openChangedPaymentSheet();

    await doubleTapButton('Voltar para a tela');

    expect(app.confirmations).toHaveLength(1);
  });
});

test.each([
  ['Hidratante 400 ml', 'Hidratante 400\u00a0ml'],
  ['Comprou há 3 dias', 'Comprou há\u00a03\u00a0dias'],
  ['Vence em 9 de jan', 'Vence em 9\u00a0de\u00a0jan'],
  ['Batom · fiado em 3x', 'Batom\u00a0· fiado em\u00a03x'],
])('AppText inserts non-breaking spaces in "%s"', (text, expectedText) => {
  render(<AppText>{text}</AppText>);

  expect(screen.root).toHaveProp('children', expectedText);
});

describe('MoneyText', () => {
  function renderAmount(lineCount) {
    render(<MoneyText amountCents={12_345_678} />);
    fireEvent(screen.root, 'textLayout', { nativeEvent: { lines: Array(lineCount).fill({}) } });
  }

  test('keeps the font size of an amount that fits', () => {
    renderAmount(1);

    expect(screen.root).toHaveProp('adjustsFontSizeToFit', false);
  });

  test('shrinks an amount that wraps, without a fixed line height', () => {
    renderAmount(2);

    expect(screen.root.props).toMatchObject({ adjustsFontSizeToFit: true, numberOfLines: 1 });
    expect(screen.root).toHaveStyle({ lineHeight: undefined });
  });

  test('restores the font size when a recycled row shows another amount', () => {
    renderAmount(2);

    screen.rerender(<MoneyText amountCents={500} />);

    expect(screen.root).toHaveProp('adjustsFontSizeToFit', false);
  });
});

test('a field error is announced to screen readers', async () => {
  await renderApp({ route: '/customers/new' });

  await pressControl('Salvar cliente');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(screen.getByRole('alert').props.children);
});
