import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { PermissionStatus } from '../device/reminderScheduler';
import { getReminderOverview, type ReminderOverview } from '../services/getReminderOverview';
import { listUpcomingOccurrences } from '../services/reminderOccurrences';
import type { ReminderOccurrence } from '../types/reminder';
import { useServiceQuery } from './queries';
import { useCurrentTime } from './time';

/** For a query that is keyed by the minute, since a reminder's state follows from the clock. */
const MINUTE_QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

export function useNextReminderQuery(): UseQueryResult<ReminderOccurrence | null> {
  return useServiceQuery(
    ['nextReminder', useCurrentTime()],
    async (dependencies) => (await listUpcomingOccurrences(dependencies))[0] ?? null,
    MINUTE_QUERY_OPTIONS,
  );
}

export function useReminderOverviewQuery(): UseQueryResult<ReminderOverview> {
  return useServiceQuery(
    ['reminderOverview', useCurrentTime()],
    getReminderOverview,
    MINUTE_QUERY_OPTIONS,
  );
}

/** The sync on each foreground refreshes it, so it follows a change in the system settings. */
export function usePermissionStatusQuery(): UseQueryResult<PermissionStatus> {
  return useServiceQuery(['notificationPermission'], ({ reminderScheduler }) =>
    reminderScheduler.getPermissionStatus(),
  );
}
