import { applyWallTime, parseDoseForm } from '../../src/domain/doseForm';
import { MINUTE_MS, toWallTime, toZonedTime } from '../../src/domain/time';

const TOKYO = { getUtcOffsetMinutes: () => 540 };
const HONOLULU = { getUtcOffsetMinutes: () => -600 };
const NOW_MS = Date.parse('2027-01-10T20:15:42+09:00');
const NOW = toZonedTime(NOW_MS, TOKYO);

describe('parseDoseForm', () => {
  test.each([
    { offsetMs: 5 * MINUTE_MS, isValid: true },
    { offsetMs: 5 * MINUTE_MS + 1, isValid: false },
  ])('a time $offsetMs ms ahead has isValid $isValid', ({ offsetMs, isValid }) => {
    const givenAt = toZonedTime(NOW_MS + offsetMs, TOKYO);

    expect(parseDoseForm({ givenAt, note: '' }, NOW_MS).isValid).toBe(isValid);
  });

  test('accepts 200 code points that are 400 UTF-16 units', () => {
    const values = { givenAt: NOW, note: '𠮷'.repeat(200) };

    expect(parseDoseForm(values, NOW_MS)).toEqual({ isValid: true, output: values });
  });

  test('names the limit and the length of a note that is too long', () => {
    expect(parseDoseForm({ givenAt: NOW, note: 'あ'.repeat(201) }, NOW_MS)).toEqual({
      isValid: false,
      messages: { note: 'メモは200文字までです。いま201文字です。' },
    });
  });
});

describe('applyWallTime', () => {
  test('keeps the instant of an unchanged time in another time zone', () => {
    expect(applyWallTime(NOW, toWallTime(NOW), HONOLULU)).toEqual(NOW);
  });

  test('resolves a changed time in the current time zone', () => {
    const givenAt = applyWallTime(NOW, { localDate: '2027-01-09', minuteOfDay: 480 }, HONOLULU);

    expect(givenAt.epochMs).toBe(Date.parse('2027-01-09T08:00:00-10:00'));
  });
});
