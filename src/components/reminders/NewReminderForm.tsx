import { useState, type ReactElement } from 'react';

import { createReminderDefaults } from '../../domain/reminderForm';
import { addLocalDays } from '../../domain/time';
import { useToday } from '../../state/time';
import type { LocalDate } from '../../types/time';
import { ReminderForm } from './ReminderForm';

/** The form for a new reminder on `date`, or tomorrow if `date` is undefined. */
export function NewReminderForm({ date }: { date: LocalDate | undefined }): ReactElement {
  const today = useToday();
  const [initialValues] = useState(() => createReminderDefaults(date ?? addLocalDays(today, 1)));
  return <ReminderForm id={null} initialValues={initialValues} />;
}
