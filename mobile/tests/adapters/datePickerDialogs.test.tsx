import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AndroidDatePickerDialog } from '../../adapters/AndroidDatePickerDialog';
import { IosDatePickerDialog } from '../../adapters/IosDatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Already 1 February in UTC. */
const LATE_EVENING = new Date('2027-01-31T23:30:00-03:00');
const DIALOG_PROPS = { title: 'Vencimento', initialDate: '2027-01-12', minimumDate: '2027-01-10', onClose: jest.fn() };

function getAndroidOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('AndroidDatePickerDialog opens with local dates', () => {
  render(<AndroidDatePickerDialog {...DIALOG_PROPS} />);

  expect(getAndroidOptions()).toMatchObject({ value: new Date(2027, 0, 12), minimumDate: new Date(2027, 0, 10) });
});

test('AndroidDatePickerDialog closes with the local date picked', () => {
  render(<AndroidDatePickerDialog {...DIALOG_PROPS} />);

  getAndroidOptions().onValueChange({}, LATE_EVENING);

  expect(DIALOG_PROPS.onClose.mock.calls).toEqual([['2027-01-31']]);
});

test('AndroidDatePickerDialog closes with null when dismissed', () => {
  render(<AndroidDatePickerDialog {...DIALOG_PROPS} />);

  getAndroidOptions().onDismiss();

  expect(DIALOG_PROPS.onClose.mock.calls).toEqual([[null]]);
});

test('AndroidDatePickerDialog does not reopen when onClose changes', () => {
  render(<AndroidDatePickerDialog {...DIALOG_PROPS} />);

  screen.rerender(<AndroidDatePickerDialog {...DIALOG_PROPS} onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test.each([
  ['2027-01-31', 'Usar esta data'],
  [null, 'Cancelar'],
])('IosDatePickerDialog closes with %s on the button %s', async (expectedDate, buttonName) => {
  render(<IosDatePickerDialog {...DIALOG_PROPS} />);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LATE_EVENING);

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(DIALOG_PROPS.onClose.mock.calls).toEqual([[expectedDate]]);
});
