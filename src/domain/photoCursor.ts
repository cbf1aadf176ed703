import type { PhotoCursor } from '../types/siteHistory';
import type { TimeZone } from '../types/time';
import { resolveWallTime } from './time';

/** Returns the cursor between the last photo before `year` and the first photo of `year`. */
export function getYearStartCursor(year: number, timeZone: TimeZone): PhotoCursor {
  const yearStart = resolveWallTime({ localDate: `${year}-01-01`, minuteOfDay: 0 }, timeZone);
  return { takenAt: yearStart.epochMs, id: 0 };
}
