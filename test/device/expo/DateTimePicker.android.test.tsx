import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '../../../src/device/expo/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = {
  value: { localDate: '2027-01-10', minuteOfDay: 20 * 60 + 15 },
  colors: { scheme: 'dark', accent: '#D0BE9F', text: '#F2EDE3' },
  onChange: jest.fn(),
  onClose: jest.fn(),
} as const;

beforeEach(() => {
  jest.clearAllMocks();
});

function getDialogOptions() {
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

test('opens a 24-hour dialog at the given wall time', () => {
  render(<DateTimePicker {...PROPS} mode="time" />);

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    is24Hour: true,
    value: new Date(2027, 0, 10, 20, 15),
  });
});

test('reports the selection and then closes', () => {
  render(<DateTimePicker {...PROPS} mode="time" />);

  getDialogOptions().onValueChange({}, new Date(2027, 0, 10, 5, 6));

  expect(PROPS.onChange).toHaveBeenCalledWith({ localDate: '2027-01-10', minuteOfDay: 306 });
  expect(PROPS.onClose).toHaveBeenCalledTimes(1);
});

test.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
  render(<DateTimePicker {...PROPS} mode="date" />);

  getDialogOptions()[callbackName]();

  expect(PROPS.onChange).not.toHaveBeenCalled();
  expect(PROPS.onClose).toHaveBeenCalledTimes(1);
});

test('does not open again when its callbacks change', () => {
  render(<DateTimePicker {...PROPS} mode="date" />);

  screen.rerender(
    <DateTimePicker {...PROPS} mode="date" onChange={jest.fn()} onClose={jest.fn()} />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog when it unmounts', () => {
  render(<DateTimePicker {...PROPS} mode="date" />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
