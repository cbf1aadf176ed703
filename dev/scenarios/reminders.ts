import { addLocalDays } from '../../src/domain/time';
import type { ReminderInput } from '../../src/types/reminder';
import type { LocalDate } from '../../src/types/time';

const VISIT_INTERVAL_DAYS = 28;
const DAYS_TO_NEXT_VISIT = 4;

/** Returns a clinic visit every four weeks from `dayCount` days ago, and a few upcoming events. */
export function listReminders(today: LocalDate, dayCount: number): ReminderInput[] {
  const visitCount = Math.floor((dayCount + DAYS_TO_NEXT_VISIT) / VISIT_INTERVAL_DAYS) + 1;
  const visits = Array.from({ length: visitCount }, (_, index): ReminderInput => ({
    title: '皮膚科の受診',
    kind: 'clinic',
    dueAt: {
      localDate: addLocalDays(today, DAYS_TO_NEXT_VISIT - index * VISIT_INTERVAL_DAYS),
      minuteOfDay: 10 * 60 + 30,
    },
    leadMinutes: 1440,
    repeatInterval: 'none',
  }));

  return [
    ...visits,
    {
      title: '訪問看護と全身の交換',
      kind: 'dressing',
      dueAt: { localDate: addLocalDays(today, 9), minuteOfDay: 16 * 60 },
      leadMinutes: 60,
      repeatInterval: 'weekly',
    },
    {
      title: '学校の先生と面談',
      kind: 'other',
      dueAt: { localDate: addLocalDays(today, 18), minuteOfDay: 15 * 60 },
      leadMinutes: 2880,
      repeatInterval: 'none',
    },
  ];
}
