import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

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
