// A recount increments its type's recount_revision. A use with an older revision was saved before
// that recount, so editing or deleting it no longer changes stock.
export const DRESSING_TABLES = `
CREATE TABLE dressing_types (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  size TEXT NOT NULL CHECK (length(size) <= 20),
  unit TEXT NOT NULL DEFAULT 'sheet' CHECK (unit IN ('sheet', 'roll', 'tube', 'piece')),
  stock INTEGER NOT NULL CHECK (stock >= 0),
  low_stock_at INTEGER NOT NULL DEFAULT 0 CHECK (low_stock_at >= 0),
  units_per_box INTEGER NOT NULL DEFAULT 10 CHECK (units_per_box >= 1),
  is_archived INTEGER NOT NULL DEFAULT 0 CHECK (is_archived IN (0, 1)),
  recount_revision INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE UNIQUE INDEX dressing_types_active_name ON dressing_types (name, size) WHERE is_archived = 0;

CREATE TABLE dressing_uses (
  id INTEGER PRIMARY KEY,
  record_id INTEGER NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  dressing_type_id INTEGER NOT NULL REFERENCES dressing_types (id),
  count INTEGER NOT NULL CHECK (count BETWEEN 1 AND 99),
  deducted_count INTEGER NOT NULL CHECK (deducted_count BETWEEN 0 AND count),
  recount_revision INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  UNIQUE (record_id, dressing_type_id)
) STRICT;
CREATE INDEX dressing_uses_by_date ON dressing_uses (dressing_type_id, local_date, count);
`;
