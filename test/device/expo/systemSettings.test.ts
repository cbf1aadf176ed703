import { Linking } from 'react-native';

import { createSystemSettings } from '../../../src/device/expo/systemSettings';

test("opens the app's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createSystemSettings().openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('has no exact-alarm setting on iOS', () => {
  expect(createSystemSettings().openExactAlarmSettings).toBeNull();
});
