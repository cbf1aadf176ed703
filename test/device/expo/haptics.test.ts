import { notificationAsync } from 'expo-haptics';

import { haptics } from '../../../src/device/expo/haptics';

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success' },
}));

test('plays the success feedback', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('handles the rejection of a device without haptics', async () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const attachHandlers = jest.spyOn(rejection, 'then');
  jest.mocked(notificationAsync).mockReturnValue(rejection);

  haptics.playSuccess();
  await Promise.resolve();

  expect(attachHandlers).toHaveBeenCalledWith(expect.anything(), expect.any(Function));
});
