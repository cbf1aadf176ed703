import { AppState } from 'react-native';

import { appState } from '../../../src/device/expo/appState';

const addEventListener = jest.spyOn(AppState, 'addEventListener');
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  addEventListener.mockReturnValue(subscription);
});

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('reports the change to %s as %s', (nativeStatus, expectedStatus) => {
  const listener = jest.fn();
  appState.addStatusListener(listener);

  const [eventName, handleChange] = addEventListener.mock.calls[0];
  handleChange(nativeStatus);

  expect(eventName).toBe('change');
  expect(listener).toHaveBeenCalledWith(expectedStatus);
});

test('removes the subscription', () => {
  const removeListener = appState.addStatusListener(jest.fn());

  removeListener();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
