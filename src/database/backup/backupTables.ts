import type { SqlExecutor } from '../../device/sqlite';
import { BACKUP_APPLICATION_ID } from '../../domain/backupHeader';
import type { BackupPhotoFile } from '../../types/backup';
import { updateSettings } from '../settings';

// `content` is the last column, so that reading the others touches none of its overflow pages.
const BACKUP_TABLES = `
CREATE TABLE backup_info (created_at INTEGER NOT NULL) STRICT;
CREATE TABLE photo_files (
  name TEXT PRIMARY KEY,
  size INTEGER NOT NULL,
  md5 TEXT NOT NULL,
  content BLOB NOT NULL
) STRICT;
`;

/** Turns a snapshot of the app's database into a backup that has no photo files yet. */
export async function initializeBackup(sql: SqlExecutor, createdAt: number): Promise<void> {
  // A failed backup is deleted, so it needs no journal and no flush after each photo.
  await sql.execute(
    `PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA secure_delete = ON;
     PRAGMA application_id = ${BACKUP_APPLICATION_ID};
     DELETE FROM drafts; DELETE FROM reminder_notifications; ${BACKUP_TABLES}`,
  );
  await sql.run('INSERT INTO backup_info (created_at) VALUES (?)', [createdAt]);
  await updateSettings(sql, { lastBackupAt: createdAt });
}

export async function insertPhotoFile(
  sql: SqlExecutor,
  { name, md5, content }: BackupPhotoFile,
): Promise<void> {
  await sql.run('INSERT INTO photo_files (name, size, md5, content) VALUES (?, ?, ?, ?)', [
    name,
    content.length,
    md5,
    content,
  ]);
}

/** Returns those of the files in `names` that the backup has. */
export async function readPhotoFiles(
  sql: SqlExecutor,
  names: string[],
): Promise<BackupPhotoFile[]> {
  const files = await sql.getAll<BackupPhotoFile>(
    'SELECT name, md5, content FROM photo_files WHERE name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(names)],
  );
  // expo-sqlite returns a blob in native memory, on Android in the small Java heap. Hermes frees it
  // only in a garbage collection and does not count its size. A copy counts, and so triggers one.
  return files.map((file) => ({ ...file, content: file.content.slice() }));
}

/** Returns the size of the backup's photo files, without those of `excludedPhotoNames`. */
export async function readPhotoFileBytes(
  sql: SqlExecutor,
  excludedPhotoNames: string[],
): Promise<number> {
  const row = await sql.getFirst<{ bytes: number }>(
    `SELECT total(size) AS bytes FROM photo_files
     WHERE substr(name, 1, instr(name, '.') - 1) NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(excludedPhotoNames)],
  );
  return row?.bytes ?? 0;
}
