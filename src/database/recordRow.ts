import type { BodySite } from '../types/bodySite';
import type { RecordSummary, SymptomLevel } from '../types/record';

/** The columns of `records` that a summary and a full record share. */
export const RECORD_BASE_COLUMNS = `records.id, records.recorded_at, records.utc_offset_minutes,
  records.local_date, records.pain_level, records.note,
  (SELECT json_group_array(body_site ORDER BY position) FROM record_sites
   WHERE record_id = records.id) AS body_sites`;

export interface RecordBaseRow {
  id: number;
  recorded_at: number;
  utc_offset_minutes: number;
  local_date: string;
  pain_level: SymptomLevel;
  note: string;
  /** A JSON array. */
  body_sites: string;
}

export function toRecordBase(row: RecordBaseRow): Omit<RecordSummary, 'thumbnail'> {
  return {
    id: row.id,
    recordedAt: {
      epochMs: row.recorded_at,
      utcOffsetMinutes: row.utc_offset_minutes,
      localDate: row.local_date,
    },
    bodySites: JSON.parse(row.body_sites) as BodySite[],
    painLevel: row.pain_level,
    note: row.note,
  };
}
