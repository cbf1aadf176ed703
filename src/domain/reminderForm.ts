import * as v from 'valibot';

import { MAX_REMINDER_TITLE_LENGTH } from '../constants/limits';
import { t } from '../i18n';
import type { ReminderInput } from '../types/reminder';
import type { LocalDate } from '../types/time';
import { createNameSchema } from './validation';

const DEFAULT_MINUTE_OF_DAY = 10 * 60;

/** The title is the only typed field; the others are chosen from valid values. */
export const ReminderFormSchema = v.object({
  title: createNameSchema(t('reminders.form.name'), MAX_REMINDER_TITLE_LENGTH),
});

/** Returns the values that the form of a new reminder starts with. */
export function createReminderDefaults(dueDate: LocalDate): ReminderInput {
  return {
    title: '',
    kind: 'clinic',
    dueAt: { localDate: dueDate, minuteOfDay: DEFAULT_MINUTE_OF_DAY },
    leadMinutes: 60,
    repeatInterval: 'none',
  };
}
