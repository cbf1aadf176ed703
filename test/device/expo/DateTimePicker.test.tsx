import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DateTimePicker } from '../../../src/device/expo/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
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

function getNativeProps() {
  return (NativeDateTimePicker as jest.Mock).mock.lastCall[0];
}

test("shows Japanese wheels in the theme's colours at the given wall time", () => {
  render(<DateTimePicker {...PROPS} mode="date" />);

  expect(getNativeProps()).toMatchObject({
    display: 'spinner',
    locale: 'ja-JP',
    mode: 'date',
    value: new Date(2027, 0, 10, 20, 15),
    themeVariant: 'dark',
    accentColor: '#D0BE9F',
    textColor: '#F2EDE3',
  });
});

test.each([
  ['date', { localDate: '2027-03-04', minuteOfDay: 20 * 60 + 15 }],
  ['time', { localDate: '2027-01-10', minuteOfDay: 5 * 60 + 6 }],
] as const)('changes only the %s in that mode', (mode, expectedValue) => {
  render(<DateTimePicker {...PROPS} mode={mode} />);

  getNativeProps().onValueChange({}, new Date(2027, 2, 4, 5, 6));

  expect(PROPS.onChange).toHaveBeenCalledWith(expectedValue);
});

test('stays open after a change', () => {
  render(<DateTimePicker {...PROPS} mode="date" />);

  getNativeProps().onValueChange({}, new Date(2027, 2, 4));

  expect(PROPS.onClose).not.toHaveBeenCalled();
});
