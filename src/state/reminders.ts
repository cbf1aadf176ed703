import { keepPreviousData, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { PermissionStatus } from '../device/reminderScheduler';
import { getReminderOverview, type ReminderOverview } from '../services/getReminderOverview';
import { listUpcomingOccurrences } from '../services/reminderOccurrences';
import type { ReminderOccurrence } from '../types/reminder';
import { useServiceQuery } from './queries';
import { useCurrentTime } from './time';

const SYNC_KEY_PREFIX = 'reminderSync';

/** For a query that is keyed by the minute, since a reminder's state follows from the clock. */
const MINUTE_QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

export function useNextReminderQuery(): UseQueryResult<ReminderOccurrence | null> {
  return useServiceQuery(
    [SYNC_KEY_PREFIX, 'nextReminder', useCurrentTime()],
    async (dependencies) => (await listUpcomingOccurrences(dependencies))[0] ?? null,
    MINUTE_QUERY_OPTIONS,
  );
}

export function useReminderOverviewQuery(): UseQueryResult<ReminderOverview> {
  return useServiceQuery(
    [SYNC_KEY_PREFIX, 'reminderOverview', useCurrentTime()],
    getReminderOverview,
    MINUTE_QUERY_OPTIONS,
  );
}

/** The sync on each foreground refreshes it, so it follows a change in the system settings. */
export function usePermissionStatusQuery(): UseQueryResult<PermissionStatus> {
  return useServiceQuery([SYNC_KEY_PREFIX, 'notificationPermission'], ({ reminderScheduler }) =>
    reminderScheduler.getPermissionStatus(),
  );
}

/** Refetches only what a sync can change: the permission and the reminders' states. */
export function refreshReminderStates(queryClient: QueryClient): void {
  queryClient.removeQueries({ queryKey: [SYNC_KEY_PREFIX], type: 'inactive' });
  void queryClient.invalidateQueries({ queryKey: [SYNC_KEY_PREFIX] });
}
