import type { LocalDate, WallTime } from './time';

export type ReminderKind = 'clinic' | 'dressing' | 'other';
export type LeadMinutes = 0 | 60 | 1440 | 2880;
export type RepeatInterval = 'none' | 'daily' | 'weekly';
/** The state of a reminder that is not past. */
export type UpcomingState = 'scheduled' | 'fired' | 'unscheduled';

export interface ReminderInput {
  title: string;
  kind: ReminderKind;
  /** The first occurrence. It is a wall time, so a repeat keeps its hour across daylight saving. */
  dueAt: WallTime;
  leadMinutes: LeadMinutes;
  repeatInterval: RepeatInterval;
}

export interface Reminder extends ReminderInput {
  id: number;
  /** True until a sync succeeds for this reminder, and again after one is denied or fails. */
  isUnscheduled: boolean;
}

/** One date of a reminder. A one-off reminder has exactly one. */
export interface ReminderOccurrence {
  reminder: Reminder;
  dueAt: WallTime;
}

export interface UpcomingReminder extends ReminderOccurrence {
  state: UpcomingState;
  /** The lead time in effect: 0 if the notice time passed before it could be scheduled. */
  leadMinutes: LeadMinutes;
}

/** A notification that the system accepted for the occurrence on `dueDate`. */
export interface ReminderNotification {
  notificationId: string;
  reminderId: number;
  dueDate: LocalDate;
  fireAt: number;
}
