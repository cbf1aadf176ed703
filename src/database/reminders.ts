import type { SqlExecutor, SqlValue } from '../device/sqlite';
import type {
  LeadMinutes,
  Reminder,
  ReminderInput,
  ReminderKind,
  RepeatInterval,
} from '../types/reminder';
import type { LocalDate, Period, WallTime } from '../types/time';

interface ReminderRow {
  id: number;
  title: string;
  kind: ReminderKind;
  due_date: LocalDate;
  due_minute_of_day: number;
  lead_minutes: LeadMinutes;
  repeat_interval: RepeatInterval;
  is_unscheduled: number;
}

const SELECT_ONE_OFF = `SELECT * FROM reminders WHERE repeat_interval = 'none'`;
const SELECT_REPEATING = `SELECT * FROM reminders WHERE repeat_interval IN ('daily', 'weekly')`;
const LATEST_FIRST = 'ORDER BY due_date DESC, due_minute_of_day DESC, id DESC';

function toReminder(row: ReminderRow): Reminder {
  return {
    id: row.id,
    title: row.title,
    kind: row.kind,
    dueAt: { localDate: row.due_date, minuteOfDay: row.due_minute_of_day },
    leadMinutes: row.lead_minutes,
    repeatInterval: row.repeat_interval,
    isUnscheduled: row.is_unscheduled === 1,
  };
}

function toColumnValues(input: ReminderInput): SqlValue[] {
  const { title, kind, dueAt, leadMinutes, repeatInterval } = input;
  return [title, kind, dueAt.localDate, dueAt.minuteOfDay, leadMinutes, repeatInterval];
}

export async function readReminder(sql: SqlExecutor, id: number): Promise<Reminder | null> {
  const row = await sql.getFirst<ReminderRow>('SELECT * FROM reminders WHERE id = ?', [id]);
  return row && toReminder(row);
}

/** Returns the reminders that have an occurrence after `now`, in no particular order. */
export async function readUpcomingReminders(sql: SqlExecutor, now: WallTime): Promise<Reminder[]> {
  const rows = await sql.getAll<ReminderRow>(
    `${SELECT_ONE_OFF} AND (due_date, due_minute_of_day) > (?, ?) UNION ALL ${SELECT_REPEATING}`,
    [now.localDate, now.minuteOfDay],
  );
  return rows.map(toReminder);
}

/** Returns the latest `limit` one-off reminders that are due at or before `now`, latest first. */
export async function readPastReminders(
  sql: SqlExecutor,
  now: WallTime,
  limit: number,
): Promise<Reminder[]> {
  const rows = await sql.getAll<ReminderRow>(
    `${SELECT_ONE_OFF} AND (due_date, due_minute_of_day) <= (?, ?) ${LATEST_FIRST} LIMIT ?`,
    [now.localDate, now.minuteOfDay, limit],
  );
  return rows.map(toReminder);
}

/** Returns the one-off reminders in `period` and the repeating ones that start by its end. */
export async function readRemindersForPeriod(
  sql: SqlExecutor,
  { startDate, endDate }: Period,
): Promise<Reminder[]> {
  const rows = await sql.getAll<ReminderRow>(
    `${SELECT_ONE_OFF} AND due_date BETWEEN ?1 AND ?2
     UNION ALL ${SELECT_REPEATING} AND due_date <= ?2`,
    [startDate, endDate],
  );
  return rows.map(toReminder);
}

/** Returns the latest past one-off clinic reminder and every repeating clinic reminder. */
export async function readLastClinicCandidates(
  sql: SqlExecutor,
  now: WallTime,
): Promise<Reminder[]> {
  const rows = await sql.getAll<ReminderRow>(
    `SELECT * FROM (
       ${SELECT_ONE_OFF} AND kind = 'clinic' AND (due_date, due_minute_of_day) <= (?, ?)
       ${LATEST_FIRST} LIMIT 1
     ) UNION ALL ${SELECT_REPEATING} AND kind = 'clinic'`,
    [now.localDate, now.minuteOfDay],
  );
  return rows.map(toReminder);
}

/** Returns the new reminder's id. It is unscheduled until the next sync. */
export async function insertReminder(sql: SqlExecutor, input: ReminderInput): Promise<number> {
  const { lastInsertRowId } = await sql.run(
    `INSERT INTO reminders (title, kind, due_date, due_minute_of_day, lead_minutes, repeat_interval)
     VALUES (?, ?, ?, ?, ?, ?)`,
    toColumnValues(input),
  );
  return lastInsertRowId;
}

/** Also drops the reminder's notification rows, so that the next sync schedules it anew. */
export async function updateReminder(
  sql: SqlExecutor,
  id: number,
  input: ReminderInput,
): Promise<void> {
  const { changes } = await sql.run(
    `UPDATE reminders SET title = ?, kind = ?, due_date = ?, due_minute_of_day = ?,
       lead_minutes = ?, repeat_interval = ?, is_unscheduled = 1
     WHERE id = ?`,
    [...toColumnValues(input), id],
  );
  if (changes === 0) throw new Error(`Table reminders has no row with id ${id}`);
  await sql.run('DELETE FROM reminder_notifications WHERE reminder_id = ?', [id]);
}

export async function updateReminderUnscheduled(
  sql: SqlExecutor,
  id: number,
  isUnscheduled: boolean,
): Promise<void> {
  await sql.run('UPDATE reminders SET is_unscheduled = ? WHERE id = ?', [
    Number(isUnscheduled),
    id,
  ]);
}

export async function deleteReminder(sql: SqlExecutor, id: number): Promise<void> {
  await sql.run('DELETE FROM reminders WHERE id = ?', [id]);
}
