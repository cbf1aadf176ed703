import type { SqlExecutor } from '../device/sqlite';
import type { StoredDressingUse } from '../types/dressing';
import type { LocalDate } from '../types/time';

export function readStoredDressingUses(
  sql: SqlExecutor,
  recordId: number,
): Promise<StoredDressingUse[]> {
  return sql.getAll<StoredDressingUse>(
    `SELECT dressing_type_id AS dressingTypeId, count, deducted_count AS deductedCount,
       recount_revision AS recountRevision
     FROM dressing_uses WHERE record_id = ?`,
    [recordId],
  );
}

/** `localDate` is the date of the record. */
export async function insertDressingUses(
  sql: SqlExecutor,
  recordId: number,
  localDate: LocalDate,
  uses: readonly StoredDressingUse[],
): Promise<void> {
  for (const use of uses) {
    await sql.run(
      `INSERT INTO dressing_uses
         (record_id, dressing_type_id, count, deducted_count, recount_revision, local_date)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [recordId, use.dressingTypeId, use.count, use.deductedCount, use.recountRevision, localDate],
    );
  }
}

export async function hasDressingUses(sql: SqlExecutor, dressingTypeId: number): Promise<boolean> {
  const row = await sql.getFirst('SELECT 1 FROM dressing_uses WHERE dressing_type_id = ? LIMIT 1', [
    dressingTypeId,
  ]);
  return row !== null;
}
