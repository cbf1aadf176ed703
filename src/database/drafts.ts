import { NEW_RECORD_DRAFT_ID } from '../constants/drafts';
import type { SqlExecutor } from '../device/sqlite';
import { parseDraftContent } from '../domain/draftSchema';
import type { DatedRecordDraft, DraftEntry } from '../types/recordDraft';

/** Returns every stored draft, the most recently written first. */
export async function readDrafts(sql: SqlExecutor): Promise<DraftEntry[]> {
  const rows = await sql.getAll<{ record_id: number; content: string }>(
    'SELECT record_id, content FROM drafts ORDER BY updated_at DESC',
  );
  return rows.map((row) => ({
    recordId: row.record_id === NEW_RECORD_DRAFT_ID ? null : row.record_id,
    draft: parseDraftContent(row.content),
  }));
}

/** Here and below, `recordId` is null for the draft of a new record. */
export async function readDraft(
  sql: SqlExecutor,
  recordId: number | null,
): Promise<DraftEntry | null> {
  return (await readDrafts(sql)).find((entry) => entry.recordId === recordId) ?? null;
}

export async function upsertDraft(
  sql: SqlExecutor,
  recordId: number | null,
  draft: DatedRecordDraft,
  nowMs: number,
): Promise<void> {
  await sql.run('REPLACE INTO drafts (record_id, content, updated_at) VALUES (?, ?, ?)', [
    recordId ?? NEW_RECORD_DRAFT_ID,
    JSON.stringify(draft),
    nowMs,
  ]);
}

export async function deleteDraft(sql: SqlExecutor, recordId: number | null): Promise<void> {
  await sql.run('DELETE FROM drafts WHERE record_id = ?', [recordId ?? NEW_RECORD_DRAFT_ID]);
}
