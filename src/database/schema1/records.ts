// record_sites repeats its record's date, time and pain, and photo_sites lists the sites that each
// photo belongs to, so that a filter or a site's history reads one index range at any data size.
// records_by_date ends in search_text, so that a note search reads only the rows that match.
export const RECORD_TABLES = `
CREATE TABLE records (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  recorded_at INTEGER NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
  pain_level INTEGER NOT NULL CHECK (pain_level BETWEEN 0 AND 5),
  itch_level INTEGER CHECK (itch_level BETWEEN 0 AND 5),
  skin_conditions TEXT NOT NULL CHECK (json_type(skin_conditions) = 'array'),
  note TEXT NOT NULL CHECK (length(note) <= 1000),
  search_text TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX records_by_date ON records (local_date, recorded_at, id, search_text);
CREATE INDEX records_by_pain ON records (pain_level, local_date, recorded_at);

CREATE TABLE record_sites (
  record_id INTEGER NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  body_site TEXT NOT NULL,
  position INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  recorded_at INTEGER NOT NULL,
  pain_level INTEGER NOT NULL CHECK (pain_level BETWEEN 0 AND 5),
  PRIMARY KEY (record_id, body_site)
) STRICT, WITHOUT ROWID;
CREATE INDEX record_sites_by_date ON record_sites (body_site, local_date, recorded_at, record_id);
CREATE INDEX record_sites_by_pain
  ON record_sites (body_site, pain_level, local_date, recorded_at, record_id);

CREATE TABLE photos (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  record_id INTEGER NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 5),
  file_name TEXT NOT NULL UNIQUE CHECK (file_name <> '' AND file_name NOT GLOB '*[^0-9a-z-]*'),
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  full_bytes INTEGER NOT NULL CHECK (full_bytes > 0),
  standard_bytes INTEGER NOT NULL CHECK (standard_bytes > 0),
  strong_bytes INTEGER NOT NULL CHECK (strong_bytes > 0),
  taken_at INTEGER NOT NULL,
  taken_utc_offset_minutes INTEGER NOT NULL,
  taken_local_date TEXT NOT NULL CHECK (taken_local_date IS date(taken_local_date)),
  has_exif_date INTEGER NOT NULL CHECK (has_exif_date IN (0, 1)),
  body_site TEXT,
  is_sensitive INTEGER NOT NULL CHECK (is_sensitive IN (0, 1)),
  UNIQUE (record_id, position),
  FOREIGN KEY (record_id, body_site) REFERENCES record_sites (record_id, body_site)
) STRICT;

CREATE TABLE photo_sites (
  photo_id INTEGER NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
  body_site TEXT NOT NULL,
  taken_at INTEGER NOT NULL,
  PRIMARY KEY (photo_id, body_site)
) STRICT, WITHOUT ROWID;
CREATE INDEX photo_sites_by_time ON photo_sites (body_site, taken_at, photo_id);
`;
