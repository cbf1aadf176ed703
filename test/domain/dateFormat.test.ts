import {
  formatDate,
  formatDateTime,
  formatDateWithWeekday,
  formatRelativeDay,
  formatTime,
  formatYearMonth,
} from '../../src/domain/dateFormat';

const TODAY = '2027-01-10';

describe('formatDate', () => {
  it('omits the current year', () => {
    expect(formatDate('2027-03-05', TODAY)).toBe('3月5日');
  });

  it('names any other year', () => {
    expect(formatDate('2026-12-31', TODAY)).toBe('2026年12月31日');
  });
});

it('formatYearMonth omits the day', () => {
  expect(formatYearMonth(TODAY)).toBe('2027年1月');
});

it('formatDateWithWeekday appends the weekday', () => {
  expect(formatDateWithWeekday('2027-01-09', TODAY)).toBe('1月9日（土）');
});

it.each([
  ['2027-01-08', null],
  ['2027-01-09', '昨日'],
  ['2027-01-10', '今日'],
  ['2027-01-11', '明日'],
  ['2027-01-12', null],
])('formatRelativeDay gives %s as %s', (localDate, expected) => {
  expect(formatRelativeDay(localDate, TODAY)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [485, '8:05'],
  [1439, '23:59'],
])('formatTime gives minute %i as %s', (minuteOfDay, expected) => {
  expect(formatTime({ localDate: TODAY, minuteOfDay })).toBe(expected);
});

it('formatDateTime joins the date and the time with a space', () => {
  expect(formatDateTime({ localDate: TODAY, minuteOfDay: 1215 }, TODAY)).toBe('1月10日 20:15');
});
