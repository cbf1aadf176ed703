import { describeDay } from '../../src/domain/dayDescription';
import type { DaySummary } from '../../src/types/day';

const TODAY = '2027-01-10';
const EMPTY_DAY: DaySummary = { highestPainLevel: null, doseCount: 0, occurrences: [] };

test('names today, its weekday, its pain and its doses', () => {
  const summary: DaySummary = { ...EMPTY_DAY, highestPainLevel: 0, doseCount: 2 };

  expect(describeDay(TODAY, summary, TODAY)).toBe('今日、日曜日、最大の痛み0、投与2回');
});

test('says that a past day has no record', () => {
  expect(describeDay('2027-01-07', EMPTY_DAY, TODAY)).toBe('木曜日、記録なし');
});

test('does not say that a future day has no record', () => {
  expect(describeDay('2027-01-14', EMPTY_DAY, TODAY)).toBe('木曜日');
});

test('says nothing about records while the summary loads', () => {
  expect(describeDay('2027-01-07', undefined, TODAY)).toBe('木曜日');
});
