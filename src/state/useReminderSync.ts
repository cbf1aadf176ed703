import { router } from 'expo-router';
import { useEffect } from 'react';

import { syncReminders } from '../services/syncReminders';
import { useDependencies } from './dependencies';
import { useServiceMutation } from './queries';
import { useSettings } from './settings';
import { useForegroundEffect } from './useForegroundEffect';

/** Syncs the notifications at launch and on foreground, and opens Reminders when one is tapped. */
export function useReminderSync(): void {
  const { reminderScheduler } = useDependencies();
  const { isOnboardingComplete } = useSettings();
  const runSync = useServiceMutation(syncReminders);

  // A failure raises no dialog: the next sync retries, and Reminders shows what is unscheduled.
  useEffect(() => void Promise.allSettled([runSync()]), [runSync]);
  useForegroundEffect(() => void Promise.allSettled([runSync()]));

  useEffect(() => {
    if (!isOnboardingComplete) return;
    return reminderScheduler.addResponseListener(() => router.navigate('/reminders'));
  }, [reminderScheduler, isOnboardingComplete]);
}
