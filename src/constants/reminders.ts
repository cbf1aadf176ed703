import type { LeadMinutes, ReminderKind, RepeatInterval } from '../types/reminder';

export const REMINDER_KINDS: readonly ReminderKind[] = ['clinic', 'dressing', 'other'];
export const LEAD_MINUTES: readonly LeadMinutes[] = [0, 60, 1440, 2880];
export const REPEAT_INTERVALS: readonly RepeatInterval[] = ['none', 'daily', 'weekly'];

/** iOS keeps 64 pending notifications and drops the rest. */
export const MAX_PENDING_NOTIFICATIONS = 60;

export const REMINDER_KIND_ICONS = {
  clinic: 'medkit-outline',
  dressing: 'layers-outline',
  other: 'notifications-outline',
} as const satisfies Record<ReminderKind, string>;

/** Calendar shows the older ones. */
export const MAX_LISTED_PAST_REMINDERS = 20;
