// record_id is 0 for the draft of a new record, and the record's id for an edit in progress.
export const DRAFT_TABLES = `
CREATE TABLE drafts (
  record_id INTEGER PRIMARY KEY,
  content TEXT NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
`;
