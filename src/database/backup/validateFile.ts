import * as v from 'valibot';

import { PHOTO_VARIANTS } from '../../constants/photoVariants';
import type { SqlExecutor } from '../../device/sqlite';
import { InvalidBackupError } from '../../domain/backupErrors';
import { readPhotoNames } from './photoNames';

/** The last instant of the year 9999. */
export const MAX_EPOCH_MS = 253_402_300_799_999;

/** Far above a 2048 px JPEG. A photo is read into memory whole. */
const MAX_PHOTO_FILE_BYTES = 32_000_000;

const PhotoNamesSchema = v.array(v.pipe(v.string(), v.regex(/^[0-9a-z-]{1,100}$/)));
const BackupInfoSchema = v.object({
  created_at: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_EPOCH_MS)),
});

/** Must be the first call on the connection to a picked file. */
export async function validateStructure(sql: SqlExecutor): Promise<void> {
  // The file's own CHECK constraints are not evaluated. Ours are, when its rows are copied.
  await sql.execute('PRAGMA trusted_schema = OFF; PRAGMA ignore_check_constraints = ON');

  // Views, triggers and virtual tables have no root page, and each can run the file's own SQL.
  const executableObject = await sql.getFirst<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type NOT IN ('table', 'index') OR coalesce(rootpage, 0) = 0",
  );
  if (executableObject) {
    throw new InvalidBackupError('invalidRows', `${executableObject.name} is not a plain table`);
  }

  // Unlike quick_check, this compares indexes with tables. A photo is found through an index.
  const row = await sql.getFirst<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (row?.integrity_check !== 'ok') {
    throw new InvalidBackupError('corrupt', `integrity_check reports ${row?.integrity_check}`);
  }
}

/** Checks the names and sizes of the photo files. Their checksums are verified on extraction. */
export async function validatePhotoFiles(sql: SqlExecutor): Promise<void> {
  if (!v.is(PhotoNamesSchema, await readPhotoNames(sql))) {
    throw new InvalidBackupError('invalidFileName', 'photos.file_name has an invalid value');
  }

  const unknownFile = await sql.getFirst(
    `SELECT name FROM photo_files
     EXCEPT SELECT file_name || '.' || variant.value || '.jpg' FROM photos, json_each(?) AS variant`,
    [JSON.stringify(PHOTO_VARIANTS)],
  );
  if (unknownFile) {
    throw new InvalidBackupError('invalidFileName', 'A photo_files.name belongs to no photo');
  }

  const wrongSizeFile = await sql.getFirst(
    `SELECT 1 FROM photo_files
     WHERE typeof(content) <> 'blob' OR length(content) IS NOT size OR size NOT BETWEEN 1 AND ?
     LIMIT 1`,
    [MAX_PHOTO_FILE_BYTES],
  );
  if (wrongSizeFile) {
    throw new InvalidBackupError('checksumMismatch', 'A photo_files.content has the wrong size');
  }
}

export async function readBackupCreatedAt(sql: SqlExecutor): Promise<number> {
  const row = await sql.getFirst('SELECT created_at FROM backup_info');
  if (!v.is(BackupInfoSchema, row)) {
    throw new InvalidBackupError('invalidRows', 'backup_info.created_at is missing or invalid');
  }
  return row.created_at;
}
