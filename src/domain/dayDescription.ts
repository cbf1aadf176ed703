import { parseISO } from 'date-fns/parseISO';

import { t } from '../i18n';
import type { DaySummary } from '../types/day';
import type { LocalDate } from '../types/time';
import { formatRelativeDay, formatWeekday } from './dateFormat';

function describeMarks(summary: DaySummary, isFuture: boolean): (string | false)[] {
  const { highestPainLevel, doseCount, occurrences } = summary;
  return [
    highestPainLevel === null
      ? !isFuture && t('calendar.hint.noRecord')
      : t('calendar.hint.pain', { level: highestPainLevel }),
    doseCount > 0 && t('calendar.hint.doses', { doseCount }),
    occurrences.length > 0 && t('calendar.hint.reminders', { reminderCount: occurrences.length }),
  ];
}

/** `今日、日曜日、最大の痛み3、投与1回、予定1件`. `summary` is undefined while it loads. */
export function describeDay(
  localDate: LocalDate,
  summary: DaySummary | undefined,
  today: LocalDate,
): string {
  return [
    formatRelativeDay(localDate, today),
    t('calendar.hint.weekday', { weekday: formatWeekday(parseISO(localDate).getDay()) }),
    ...(summary ? describeMarks(summary, localDate > today) : []),
  ]
    .filter(Boolean)
    .join(t('calendar.hint.separator'));
}
