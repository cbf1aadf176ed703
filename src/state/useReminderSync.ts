import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { AppDependencies } from '../services/dependencies';
import { rescheduleReminders } from '../services/syncReminders';
import { useDependencies } from './dependencies';
import { refreshReminderStates } from './reminders';
import { useSettings } from './settings';
import { useForegroundEffect } from './useForegroundEffect';

/** A failure raises no dialog: the next sync retries, and Reminders shows what is unscheduled. */
async function syncAndRefresh(
  dependencies: AppDependencies,
  queryClient: QueryClient,
): Promise<void> {
  await Promise.allSettled([rescheduleReminders(dependencies)]);
  refreshReminderStates(queryClient);
}

/** Syncs the notifications at launch and on foreground, and opens Reminders when one is tapped. */
export function useReminderSync(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { isOnboardingComplete } = useSettings();

  useEffect(() => void syncAndRefresh(dependencies, queryClient), [dependencies, queryClient]);
  useForegroundEffect(() => void syncAndRefresh(dependencies, queryClient));

  useEffect(() => {
    if (!isOnboardingComplete) return;
    return dependencies.reminderScheduler.addResponseListener(() => router.navigate('/reminders'));
  }, [dependencies, isOnboardingComplete]);
}
