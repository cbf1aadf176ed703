import type { SqlExecutor, SqlValue } from '../device/sqlite';
import { listSearchTerms } from '../domain/searchText';
import type { RecordCursor, RecordFilter, RecordPage, RecordSummary } from '../types/record';
import type { LocalDate } from '../types/time';
import { RECORD_BASE_COLUMNS, type RecordBaseRow, toRecordBase } from './recordRow';

export const RECORD_PAGE_SIZE = 30;

interface SummaryRow extends RecordBaseRow {
  thumbnail_file_name: string | null;
  thumbnail_is_sensitive: number | null;
}

const SUMMARY_COLUMNS = `${RECORD_BASE_COLUMNS},
  thumbnail.file_name AS thumbnail_file_name, thumbnail.is_sensitive AS thumbnail_is_sensitive`;

/** Parameter 1 is the site that the thumbnail must belong to, or NULL for any site. */
const THUMBNAIL_JOIN = `LEFT JOIN photos AS thumbnail ON thumbnail.id = (
  SELECT id FROM photos
  WHERE record_id = records.id AND (?1 IS NULL OR body_site IS NULL OR body_site = ?1)
  ORDER BY is_sensitive, position LIMIT 1)`;

// Each source has indexes on its sort key, so a page reads one index range and sorts nothing.
const ALL_SITES_SOURCE = {
  tables: 'records',
  painColumn: 'records.pain_level',
  sortKey: ['records.local_date', 'records.recorded_at', 'records.id'],
};
const ONE_SITE_SOURCE = {
  tables:
    'record_sites AS site JOIN records ON records.id = site.record_id AND site.body_site = ?1',
  painColumn: 'site.pain_level',
  sortKey: ['site.local_date', 'site.recorded_at', 'site.record_id'],
};

function toRecordSummary(row: SummaryRow): RecordSummary {
  const thumbnail =
    row.thumbnail_file_name === null
      ? null
      : { fileName: row.thumbnail_file_name, isSensitive: row.thumbnail_is_sensitive === 1 };
  return { ...toRecordBase(row), thumbnail };
}

function toCursor({ id, recordedAt }: RecordSummary): RecordCursor {
  return { localDate: recordedAt.localDate, epochMs: recordedAt.epochMs, id };
}

/** Returns the matching records after `cursor`, newest first. Pass null for the first page. */
export async function readRecordPage(
  sql: SqlExecutor,
  filter: RecordFilter,
  cursor: RecordCursor | null,
): Promise<RecordPage> {
  const source = filter.bodySite === null ? ALL_SITES_SOURCE : ONE_SITE_SOURCE;
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [filter.bodySite];
  if (filter.painLevel !== null) {
    conditions.push(`${source.painColumn} = ?`);
    parameters.push(filter.painLevel);
  }
  for (const term of listSearchTerms(filter.searchText)) {
    conditions.push('instr(records.search_text, ?) > 0');
    parameters.push(term);
  }
  if (cursor !== null) {
    conditions.push(`(${source.sortKey.join(', ')}) < (?, ?, ?)`);
    parameters.push(cursor.localDate, cursor.epochMs, cursor.id);
  }

  // The extra row shows whether another page follows.
  const rows = await sql.getAll<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${source.tables} ${THUMBNAIL_JOIN}
     WHERE ${conditions.join(' AND ')}
     ORDER BY ${source.sortKey.map((column) => `${column} DESC`).join(', ')}
     LIMIT ${RECORD_PAGE_SIZE + 1}`,
    parameters,
  );
  const records = rows.slice(0, RECORD_PAGE_SIZE).map(toRecordSummary);
  const lastRecord = records.at(-1);
  const hasNextPage = rows.length > RECORD_PAGE_SIZE;
  return { records, nextCursor: hasNextPage && lastRecord ? toCursor(lastRecord) : null };
}

/** Newest first. */
export async function readRecordSummariesOnDate(
  sql: SqlExecutor,
  localDate: LocalDate,
): Promise<RecordSummary[]> {
  const rows = await sql.getAll<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM records ${THUMBNAIL_JOIN}
     WHERE records.local_date = ?2 ORDER BY records.recorded_at DESC, records.id DESC`,
    [null, localDate],
  );
  return rows.map(toRecordSummary);
}
