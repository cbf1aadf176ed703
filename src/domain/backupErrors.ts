import type { BackupRefusal } from '../types/backup';
import { DiskFullError } from './errors';

/** A picked file is not a backup that this release can restore. */
export class InvalidBackupError extends Error {
  override name = 'InvalidBackupError';
  readonly reason: BackupRefusal;

  constructor(reason: BackupRefusal, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** The free-space check before a large write failed. */
export class InsufficientSpaceError extends DiskFullError {
  override name = 'InsufficientSpaceError';
  readonly shortfallBytes: number;

  constructor(shortfallBytes: number) {
    super(`Free space is ${shortfallBytes} bytes less than required`);
    this.shortfallBytes = shortfallBytes;
  }
}

const CORRUPT_FILE_PATTERN =
  /image is malformed|malformed database schema|not a database|unsupported file format/;
const INVALID_ROWS_PATTERN =
  /constraint failed|no such (table|column)|cannot store|datatype mismatch|malformed JSON|JSON cannot hold/;

/**
 * Converts a SQLite error that a backup's content causes. Any other error, such as an I/O error,
 * is returned unchanged: the user must not be told that an intact backup is damaged.
 */
export function classifyBackupError(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof InvalidBackupError) return error;
  const { message } = error;
  if (CORRUPT_FILE_PATTERN.test(message)) return new InvalidBackupError('corrupt', message);
  if (INVALID_ROWS_PATTERN.test(message)) return new InvalidBackupError('invalidRows', message);
  return error;
}
