import { t } from '../i18n';
import type { Reminder, UpcomingReminder } from '../types/reminder';
import type { LocalDate, WallTime } from '../types/time';
import { formatDateTime, formatDateWithWeekday, formatRelativeDay, formatTime } from './dateFormat';
import { assignUniqueLabels } from './labels';

/** The other controls on the Reminders screen, whose names a typed title must not take. */
const RESERVED_LABELS = [
  t('common.back'),
  t('common.openSettings'),
  t('common.retry'),
  t('reminders.add'),
  t('reminders.banner.allow'),
  t('reminders.exactAlarm.label'),
];

interface LabelledRows {
  upcoming: { item: UpcomingReminder; label: string }[];
  past: { item: Reminder; label: string }[];
}

/** `1月14日（木）10:30`, or `明日 10:30` within a day of `today`. */
export function formatDueTime(dueAt: WallTime, today: LocalDate): string {
  const relativeDay = formatRelativeDay(dueAt.localDate, today);
  return relativeDay
    ? `${relativeDay} ${formatTime(dueAt)}`
    : formatDateWithWeekday(dueAt.localDate, today) + formatTime(dueAt);
}

/** Names an upcoming reminder by its title, and a past one by its date, since titles recur. */
export function labelReminderRows(
  rows: { upcoming: UpcomingReminder[]; past: Reminder[] },
  today: LocalDate,
): LabelledRows {
  const past = assignUniqueLabels(rows.past, ({ dueAt }) => formatDateTime(dueAt, today));
  const usedLabels = [...RESERVED_LABELS, ...past.map(({ label }) => label)];
  const upcoming = assignUniqueLabels([...usedLabels, ...rows.upcoming], (entry) =>
    typeof entry === 'string' ? entry : entry.reminder.title,
  ).flatMap(({ item, label }) => (typeof item === 'string' ? [] : { item, label }));
  return { upcoming, past };
}
