import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../domain/dateFormat';
import { assignUniqueLabels } from '../../domain/labels';
import type { Reminder, ReminderOccurrence } from '../../types/reminder';
import { CardRow } from '../ui/CardRow';

/** The rows of one day's reminders, each of which opens its form. The parent sets the gap. */
export function OccurrenceRows({
  occurrences,
}: {
  occurrences: readonly ReminderOccurrence[];
}): ReactNode {
  const { t } = useTranslation();

  function describeReminder({ kind, repeatInterval }: Reminder): string {
    const kindLabel = t(`reminders.kinds.${kind}`);
    if (repeatInterval === 'none') return kindLabel;
    return kindLabel + t('common.listSeparator') + t(`reminders.repeatIntervals.${repeatInterval}`);
  }

  // The time comes first, so a typed title never equals the name of another control.
  const rows = assignUniqueLabels(
    occurrences,
    ({ reminder, dueAt }) => `${formatTime(dueAt)} ${reminder.title}`,
  );
  return rows.map(({ item: { reminder }, label }) => (
    <CardRow
      key={reminder.id}
      label={label}
      description={describeReminder(reminder)}
      icon="notifications"
      onPress={() => router.navigate(`/reminder-form?id=${reminder.id}`)}
    />
  ));
}
