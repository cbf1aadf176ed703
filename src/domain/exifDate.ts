import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { TimeZone, ZonedTime } from '../types/time';
import { resolveWallTime } from './time';

const EXIF_DATE_TIME_PATTERN = /^([12]\d{3}):(\d\d):(\d\d) ([01]\d|2[0-3]):([0-5]\d):([0-5]\d)$/;

/**
 * Reads an EXIF `YYYY:MM:DD HH:MM:SS` as a wall time in `timeZone`. Returns null for an impossible
 * date, such as the `0000:00:00 00:00:00` of a camera whose clock was never set.
 */
export function parseExifDateTime(text: string | null, timeZone: TimeZone): ZonedTime | null {
  const match = EXIF_DATE_TIME_PATTERN.exec(text ?? '');
  if (!match) return null;
  const [, year, month, day, hour, minute, second] = match;
  const localDate = `${year}-${month}-${day}`;
  if (!isValid(parseISO(localDate))) return null;

  const minuteOfDay = Number(hour) * 60 + Number(minute);
  const time = resolveWallTime({ localDate, minuteOfDay }, timeZone);
  return { ...time, epochMs: time.epochMs + Number(second) * 1000 };
}
