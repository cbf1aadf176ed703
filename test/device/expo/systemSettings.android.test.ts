import { Linking, Platform } from 'react-native';

import { createSystemSettings } from '../../../src/device/expo/systemSettings';

test('has no exact-alarm setting on Android 11', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

  expect(createSystemSettings().openExactAlarmSettings).toBeNull();
});

test('opens the exact-alarm setting on Android 12', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await createSystemSettings().openExactAlarmSettings?.();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
