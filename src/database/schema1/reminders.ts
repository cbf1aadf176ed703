export const REMINDER_TABLES = `
CREATE TABLE reminders (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  kind TEXT NOT NULL CHECK (kind IN ('clinic', 'dressing', 'other')),
  due_date TEXT NOT NULL CHECK (due_date IS date(due_date)),
  due_minute_of_day INTEGER NOT NULL CHECK (due_minute_of_day BETWEEN 0 AND 1439),
  lead_minutes INTEGER NOT NULL CHECK (lead_minutes IN (0, 60, 1440, 2880)),
  repeat_interval TEXT NOT NULL CHECK (repeat_interval IN ('none', 'daily', 'weekly'))
) STRICT;
CREATE INDEX reminders_by_date ON reminders (repeat_interval, due_date, due_minute_of_day);
`;
