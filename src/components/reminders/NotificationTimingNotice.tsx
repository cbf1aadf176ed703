import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_SCHEDULE_LEAD_MS } from '../../device/reminderScheduler';
import { formatDueTime } from '../../domain/reminderLabels';
import { predictNotificationTiming } from '../../domain/reminderState';
import { useDependencies } from '../../state/dependencies';
import { usePermissionStatusQuery } from '../../state/reminders';
import { useCurrentTime, useToday } from '../../state/time';
import type { ReminderInput } from '../../types/reminder';
import { Banner } from '../ui/Banner';
import { NotificationBanner } from './NotificationBanner';

/** Says when `values` would first notify, or why no notification would arrive. */
export function NotificationTimingNotice({ values }: { values: ReminderInput }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const today = useToday();
  const { data: permissionStatus } = usePermissionStatusQuery();
  const context = { earliestFireAt: useCurrentTime() + MIN_SCHEDULE_LEAD_MS, timeZone: clock };
  const timing = predictNotificationTiming(values, context);

  if (timing.type === 'past') {
    return (
      <Banner
        title={t('reminders.timing.past.title')}
        message={t('reminders.timing.past.message')}
      />
    );
  }
  if (permissionStatus && permissionStatus !== 'granted') {
    return <NotificationBanner problem={permissionStatus} />;
  }
  const time = formatDueTime(timing.fireAt, today);
  return timing.type === 'fallback' ? (
    <Banner
      title={t('reminders.timing.fallback.title')}
      message={t('reminders.timing.fallback.message', { time })}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="notifications-outline"
      title={t('reminders.timing.advance.title', { time })}
    />
  );
}
