import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDueTime } from '../../domain/reminderLabels';
import { useNextReminderQuery } from '../../state/reminders';
import { useToday } from '../../state/time';
import { CardRow } from '../ui/CardRow';

/** Home's row for the next reminder, or a prompt to add one. It opens Reminders. */
export function NextReminderCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: occurrence, isError } = useNextReminderQuery();

  function getDescription(): string {
    if (occurrence === undefined) return t(isError ? 'common.errors.loadTitle' : 'common.loading');
    if (occurrence === null) return t('reminders.next.prompt');
    const summary = `${formatDueTime(occurrence.dueAt, today)}\u3000${occurrence.reminder.title}`;
    return occurrence.reminder.isUnscheduled
      ? `${summary}\n${t('reminders.next.unscheduled')}`
      : summary;
  }

  return (
    <CardRow
      icon={
        occurrence?.reminder.isUnscheduled ? 'notifications-off-outline' : 'notifications-outline'
      }
      label={t('reminders.next.title')}
      description={getDescription()}
      onPress={() => router.navigate('/reminders')}
    />
  );
}
