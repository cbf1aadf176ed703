import { insertReminder } from '../../src/database/reminders';
import type { AppDependencies } from '../../src/services/dependencies';
import { getReminderOverview } from '../../src/services/getReminderOverview';
import { saveReminder } from '../../src/services/reminders';
import type { ReminderInput, UpcomingState } from '../../src/types/reminder';
import type { LocalDate, WallTime } from '../../src/types/time';
import type { FakeDependencies } from '../fakes';

/** `time` is `HH:mm`. */
export function buildWallTime(localDate: LocalDate, time: string): WallTime {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { localDate, minuteOfDay: hour * 60 + minute };
}

/** Defaults to a one-off clinic visit at 2027-01-14 10:30, with one day's notice. */
export function buildReminderInput(overrides: Partial<ReminderInput> = {}): ReminderInput {
  return {
    title: '皮膚科の受診',
    kind: 'clinic',
    dueAt: buildWallTime('2027-01-14', '10:30'),
    leadMinutes: 1440,
    repeatInterval: 'none',
    ...overrides,
  };
}

/** Saves a new reminder, syncs the notifications and returns its id. */
export async function addReminder(
  dependencies: AppDependencies,
  overrides: Partial<ReminderInput> = {},
): Promise<number> {
  const { id } = await saveReminder(dependencies, {
    id: null,
    input: buildReminderInput(overrides),
  });
  return id;
}

export async function listUpcomingStates(dependencies: AppDependencies): Promise<UpcomingState[]> {
  const { upcoming } = await getReminderOverview(dependencies);
  return upcoming.map(({ state }) => state);
}

/** Returns each pending notification's time as `yyyy-MM-dd HH:mm` in the clock's time zone. */
export function listPendingTimes({ reminderScheduler, clock }: FakeDependencies): string[] {
  return reminderScheduler.getPendingRequests().map(({ fireAt }) => {
    const wallDate = new Date(fireAt + clock.getUtcOffsetMinutes(fireAt) * 60_000);
    return wallDate.toISOString().slice(0, 16).replace('T', ' ');
  });
}

/** Stores a clinic visit at 10:30 on `localDate`, with no lead time, and does not sync it. */
export function addClinicVisit(
  { database }: AppDependencies,
  localDate: LocalDate,
): Promise<number> {
  const input = buildReminderInput({ dueAt: buildWallTime(localDate, '10:30'), leadMinutes: 0 });
  return database.write((sql) => insertReminder(sql, input));
}
