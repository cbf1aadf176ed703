import {
  addLocalDays,
  addLocalMonths,
  addWallMinutes,
  countDaysBetween,
  getTrailingPeriod,
  isTooFarInFuture,
  MINUTE_MS,
  resolveWallTime,
  toWallTime,
  toZonedTime,
} from '../../src/domain/time';
import type { TimeZone } from '../../src/types/time';
import { createFakeClock } from '../fakes/clock';

function createTimeZone(name: string): TimeZone {
  const clock = createFakeClock();
  clock.setTimeZone(name);
  return clock;
}

const TOKYO = createTimeZone('Asia/Tokyo');
const NEW_YORK = createTimeZone('America/New_York');

describe('calendar arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('clamps an added month to its last day', () => {
    expect(addLocalMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it('counts backwards with a negative number', () => {
    expect(countDaysBetween('2027-01-10', '2026-12-31')).toBe(-10);
  });

  it('includes the end date in a trailing period', () => {
    expect(getTrailingPeriod('2027-01-10', 7)).toEqual({
      startDate: '2027-01-04',
      endDate: '2027-01-10',
    });
  });

  it('carries subtracted minutes into the previous day', () => {
    expect(addWallMinutes({ localDate: '2027-01-01', minuteOfDay: 5 }, -10)).toEqual({
      localDate: '2026-12-31',
      minuteOfDay: 1435,
    });
  });
});

describe('toZonedTime', () => {
  it('takes the local day, not the UTC day', () => {
    const zonedTime = toZonedTime(Date.parse('2027-03-09T23:00:00Z'), TOKYO);

    expect(zonedTime).toMatchObject({ localDate: '2027-03-10', utcOffsetMinutes: 540 });
  });
});

describe('toWallTime', () => {
  it('reads the wall time from the stored offset', () => {
    const epochMs = Date.parse('2027-03-10T08:00:00-10:00');

    const wallTime = toWallTime({ epochMs, utcOffsetMinutes: -600, localDate: '2027-03-10' });

    expect(wallTime).toEqual({ localDate: '2027-03-10', minuteOfDay: 480 });
  });
});

describe('resolveWallTime', () => {
  it('returns the instant of an ordinary wall time', () => {
    const { epochMs } = resolveWallTime({ localDate: '2027-01-10', minuteOfDay: 0 }, TOKYO);

    expect(epochMs).toBe(Date.parse('2027-01-10T00:00:00+09:00'));
  });

  it('moves a time that daylight saving skips forward', () => {
    const { epochMs } = resolveWallTime({ localDate: '2027-03-14', minuteOfDay: 150 }, NEW_YORK);

    expect(epochMs).toBe(Date.parse('2027-03-14T03:30:00-04:00'));
  });

  it('takes the first occurrence of a time that daylight saving repeats', () => {
    const { epochMs } = resolveWallTime({ localDate: '2027-11-07', minuteOfDay: 90 }, NEW_YORK);

    expect(epochMs).toBe(Date.parse('2027-11-07T01:30:00-04:00'));
  });
});

describe('isTooFarInFuture', () => {
  it('allows exactly 5 minutes', () => {
    expect(isTooFarInFuture(5 * MINUTE_MS, 0)).toBe(false);
  });

  it('refuses a millisecond more', () => {
    expect(isTooFarInFuture(5 * MINUTE_MS + 1, 0)).toBe(true);
  });
});
