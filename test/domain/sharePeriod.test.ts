import { findPeriodError } from '../../src/domain/sharePeriod';

describe('findPeriodError', () => {
  test('accepts a single day', () => {
    expect(findPeriodError({ startDate: '2027-01-10', endDate: '2027-01-10' })).toBeNull();
  });

  test('accepts 366 days', () => {
    expect(findPeriodError({ startDate: '2026-01-10', endDate: '2027-01-10' })).toBeNull();
  });

  test('refuses 367 days and names both lengths', () => {
    const message = findPeriodError({ startDate: '2026-01-09', endDate: '2027-01-10' });

    expect(message).toContain('期間は366日までです。いま367日あります。');
  });

  test('refuses a start after the end', () => {
    const message = findPeriodError({ startDate: '2027-01-11', endDate: '2027-01-10' });

    expect(message).toContain('開始日が終了日よりあと');
  });
});
