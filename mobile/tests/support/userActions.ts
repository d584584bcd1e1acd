import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

/** Presses a control, and waits for what it starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Replaces a field's text, as a paste does. */
export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
