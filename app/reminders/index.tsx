import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBanner } from '../../src/components/reminders/NotificationBanner';
import { ReminderList } from '../../src/components/reminders/ReminderList';
import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { useReminderOverviewQuery } from '../../src/state/reminders';

/** Upcoming and past reminders, under a banner if notifications will not arrive. */
export default function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReminderOverviewQuery();
  const isEmpty = query.data?.upcoming.length === 0 && query.data.past.length === 0;
  const addButton = (
    <Button
      label={t('reminders.add')}
      icon="add"
      size="large"
      onPress={() => router.navigate('/reminder-form')}
    />
  );

  return (
    <StackScreen
      title={t('reminders.title')}
      footer={!isEmpty && !query.isLoadingError && addButton}
    >
      <QueryContent query={query}>
        {(overview) => (
          <ScrollContent>
            {overview.problem && <NotificationBanner problem={overview.problem} />}
            {isEmpty ? (
              <EmptyState
                icon="notifications-outline"
                title={t('reminders.empty.title')}
                message={t('reminders.empty.message')}
              >
                {addButton}
              </EmptyState>
            ) : (
              <ReminderList overview={overview} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </StackScreen>
  );
}
