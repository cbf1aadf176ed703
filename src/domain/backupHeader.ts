import { InvalidBackupError } from './backupErrors';

/** `TEBK` in ASCII. */
export const BACKUP_APPLICATION_ID = 0x5445424b;

// The layout of the header is specified at https://www.sqlite.org/fileformat.html.
export const SQLITE_HEADER_BYTES = 100;
const SQLITE_MAGIC = 'SQLite format 3\0';
const OFFSETS = { pageSize: 16, pageCount: 28, userVersion: 60, applicationId: 68 };

/** Cloud services and mail apps may deliver a backup inside a ZIP archive. */
const ZIP_MAGIC = 'PK\x03\x04';

/** The two-byte field stores a page size of 65,536 as 1. */
function decodePageSize(storedValue: number): number {
  return storedValue === 1 ? 65_536 : storedValue;
}

/**
 * Identifies a backup before SQLite opens it, and returns its schema version. SQLite itself
 * accepts an empty file and one whose last page is incomplete.
 */
export function parseBackupHeader(
  header: Uint8Array,
  fileBytes: number,
  maxSchemaVersion: number,
): number {
  if (fileBytes === 0) throw new InvalidBackupError('emptyFile', 'The file has 0 bytes');
  const headerText = String.fromCharCode(...header);
  if (headerText.startsWith(ZIP_MAGIC)) {
    throw new InvalidBackupError('zipArchive', 'The file has a ZIP header');
  }
  if (!headerText.startsWith(SQLITE_MAGIC)) {
    throw new InvalidBackupError('notDatabase', 'The file has no SQLite header');
  }
  if (header.length < SQLITE_HEADER_BYTES) {
    throw new InvalidBackupError('truncated', `The header has only ${header.length} bytes`);
  }

  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const applicationId = view.getUint32(OFFSETS.applicationId);
  if (applicationId !== BACKUP_APPLICATION_ID) {
    throw new InvalidBackupError('otherApplication', `application_id is ${applicationId}`);
  }

  const expectedBytes =
    view.getUint32(OFFSETS.pageCount) * decodePageSize(view.getUint16(OFFSETS.pageSize));
  if (fileBytes !== expectedBytes) {
    throw new InvalidBackupError(
      fileBytes < expectedBytes ? 'truncated' : 'corrupt',
      `The file has ${fileBytes} bytes, expected ${expectedBytes}`,
    );
  }

  const version = view.getInt32(OFFSETS.userVersion);
  if (version < 1) throw new InvalidBackupError('corrupt', `user_version is ${version}`);
  if (version > maxSchemaVersion) {
    throw new InvalidBackupError('newerVersion', `user_version is ${version}`);
  }
  return version;
}
