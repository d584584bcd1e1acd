import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Alert } from 'react-native';
import { nativeDevice } from '../../adapters/nativeDevice';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

function openConfirmation() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = nativeDevice.requestConfirmation({
    title: 'Excluir?',
    message: '',
    confirmLabel: 'Excluir',
    isDestructive: true,
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  [true, 'Excluir'],
  [false, 'Cancelar'],
])('requestConfirmation resolves to %s on the button %s', async (expectedAnswer, label) => {
  const { answer, buttons } = openConfirmation();

  buttons.find((button) => button.text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test('requestConfirmation resolves to false when the dialog is dismissed', async () => {
  const { answer, options } = openConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});

test('requestConfirmation marks a destructive button', () => {
  expect(openConfirmation().buttons.map((button) => button.style)).toEqual(['cancel', 'destructive']);
});

test('playSuccessHaptic plays the success feedback', () => {
  nativeDevice.playSuccessHaptic();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});
