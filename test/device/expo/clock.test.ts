import { clock } from '../../../src/device/expo/clock';

afterEach(() => {
  jest.restoreAllMocks();
});

test('returns the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);

  expect(clock.getCurrentTime()).toBe(1_800_000_000_000);
});

test.each([
  ['Tokyo', -540, 540],
  ['UTC', 0, 0],
  ['Honolulu', 600, -600],
])('returns the minutes east of UTC in %s', (_zone, minutesWest, expectedOffset) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutesWest);

  expect(clock.getUtcOffsetMinutes(0)).toBe(expectedOffset);
});
