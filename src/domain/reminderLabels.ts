import type { LocalDate, WallTime } from '../types/time';
import { formatDateWithWeekday, formatRelativeDay, formatTime } from './dateFormat';

/** `1月14日（木）10:30`, or `明日 10:30` within a day of `today`. */
export function formatDueTime(dueAt: WallTime, today: LocalDate): string {
  const relativeDay = formatRelativeDay(dueAt.localDate, today);
  return relativeDay
    ? `${relativeDay} ${formatTime(dueAt)}`
    : formatDateWithWeekday(dueAt.localDate, today) + formatTime(dueAt);
}
