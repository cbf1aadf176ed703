import * as v from 'valibot';

import { MAX_REMINDER_TITLE_LENGTH } from '../constants/limits';
import { t } from '../i18n';
import type { Reminder, ReminderInput } from '../types/reminder';
import type { LocalDate } from '../types/time';
import { addLocalDays } from './time';
import { createNameSchema } from './validation';

const DEFAULT_MINUTE_OF_DAY = 10 * 60;

/** The title is the only typed field; the others are chosen from valid values. */
export const ReminderFormSchema = v.object({
  title: createNameSchema(t('reminders.form.name'), MAX_REMINDER_TITLE_LENGTH),
});

/** Returns the values that the form starts with. `reminder` is null for a new one. */
export function createReminderFormValues(
  reminder: Reminder | null,
  today: LocalDate,
): ReminderInput {
  return {
    title: reminder?.title ?? '',
    kind: reminder?.kind ?? 'clinic',
    dueAt: reminder?.dueAt ?? {
      localDate: addLocalDays(today, 1),
      minuteOfDay: DEFAULT_MINUTE_OF_DAY,
    },
    leadMinutes: reminder?.leadMinutes ?? 60,
    repeatInterval: reminder?.repeatInterval ?? 'none',
  };
}
