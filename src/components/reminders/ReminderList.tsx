import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_KIND_ICONS } from '../../constants/reminders';
import { labelReminderRows } from '../../domain/reminderLabels';
import type { ReminderOverview } from '../../services/getReminderOverview';
import { useToday } from '../../state/time';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ExactAlarmRow } from './ExactAlarmRow';
import { UpcomingReminderCard } from './UpcomingReminderCard';

/** The upcoming reminders, then the latest past ones. */
export function ReminderList({ overview }: { overview: ReminderOverview }): ReactElement {
  const { t } = useTranslation();
  const { upcoming, past } = labelReminderRows(overview, useToday());

  return (
    <>
      <Section title={t('reminders.upcoming')}>
        {upcoming.map(({ item, label }) => (
          <UpcomingReminderCard key={item.reminder.id} item={item} label={label} />
        ))}
        {upcoming.length === 0 && (
          <Card>
            <AppText variant="control" color="textSecondary" isCentered>
              {t('reminders.noUpcoming')}
            </AppText>
          </Card>
        )}
      </Section>
      <ExactAlarmRow />
      {past.length > 0 && (
        <Section title={t('reminders.past')}>
          <Card variant="list">
            {past.map(({ item: reminder, label }) => (
              <ListRow
                key={reminder.id}
                icon={REMINDER_KIND_ICONS[reminder.kind]}
                label={label}
                description={reminder.title}
                onPress={() => router.navigate(`/reminder-form?id=${reminder.id}`)}
              />
            ))}
          </Card>
          {overview.hasOlderPast && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t('reminders.olderPast')}
            </AppText>
          )}
        </Section>
      )}
    </>
  );
}
