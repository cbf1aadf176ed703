export const DOSE_TABLES = `
CREATE TABLE dose_logs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  given_at INTEGER NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
  note TEXT NOT NULL CHECK (length(note) <= 200)
) STRICT;
CREATE INDEX dose_logs_by_date ON dose_logs (local_date, given_at);
CREATE INDEX dose_logs_by_time ON dose_logs (given_at);
`;
