import type { AppDependencies } from './dependencies';
import { syncReminders } from './syncReminders';

/** Shows the system prompt if it can still be shown, and schedules what the answer allows. */
export async function requestNotificationPermission(dependencies: AppDependencies): Promise<void> {
  await dependencies.reminderScheduler.requestPermission();
  await syncReminders(dependencies);
}
