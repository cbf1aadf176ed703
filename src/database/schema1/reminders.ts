// reminder_notifications has a row for each notification that the system accepted. A row whose
// fire_at has passed marks its occurrence as notified, which prevents a second delivery.
export const REMINDER_TABLES = `
CREATE TABLE reminders (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  kind TEXT NOT NULL CHECK (kind IN ('clinic', 'dressing', 'other')),
  due_date TEXT NOT NULL CHECK (due_date IS date(due_date)),
  due_minute_of_day INTEGER NOT NULL CHECK (due_minute_of_day BETWEEN 0 AND 1439),
  lead_minutes INTEGER NOT NULL CHECK (lead_minutes IN (0, 60, 1440, 2880)),
  repeat_interval TEXT NOT NULL CHECK (repeat_interval IN ('none', 'daily', 'weekly')),
  is_unscheduled INTEGER NOT NULL DEFAULT 1 CHECK (is_unscheduled IN (0, 1))
) STRICT;
CREATE INDEX reminders_by_date ON reminders (repeat_interval, due_date, due_minute_of_day);
CREATE INDEX reminders_by_kind ON reminders (kind, repeat_interval, due_date, due_minute_of_day);

CREATE TABLE reminder_notifications (
  reminder_id INTEGER NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
  due_date TEXT NOT NULL CHECK (due_date IS date(due_date)),
  notification_id TEXT NOT NULL,
  fire_at INTEGER NOT NULL,
  PRIMARY KEY (reminder_id, due_date)
) STRICT, WITHOUT ROWID;
`;
