import type { StoredFile } from './file';

export interface DataCounts {
  records: number;
  photos: number;
  doses: number;
  dressingTypes: number;
  reminders: number;
}

export interface BackupEstimate {
  counts: DataCounts;
  bytes: number;
  availableBytes: number;
}

/** A finished backup file that has not been handed to the share sheet yet. */
export interface Backup {
  file: StoredFile;
  createdAt: number;
  bytes: number;
  counts: DataCounts;
  /** Photos of which at least one variant file was not on the device. */
  missingPhotoCount: number;
}

/** One variant of a photo, as a backup stores it. */
export interface BackupPhotoFile {
  name: string;
  md5: string;
  content: Uint8Array;
}

export type BackupRefusal =
  | 'emptyFile'
  | 'zipArchive'
  | 'notDatabase'
  | 'otherApplication'
  | 'newerVersion'
  | 'truncated'
  | 'corrupt'
  | 'invalidRows'
  | 'invalidFileName'
  | 'checksumMismatch';

export interface StagedPhotos {
  /** The files in `photos` that the staged rows refer to, written or already present. */
  requiredFileNames: string[];
  /** Photos of which at least one variant file is neither in the backup nor on the device. */
  missingPhotoCount: number;
}

/** A validated backup that waits for confirmation. The current data is still unchanged. */
export interface PreparedRestore extends StagedPhotos {
  /** A database with the app's own schema and the backup's rows. */
  stagingFile: StoredFile;
  /** The photos that the restore has written, by the file name that the staged rows have. */
  writtenPhotoNames: string[];
  createdAt: number;
  backupCounts: DataCounts;
  currentCounts: DataCounts;
  /** Records on the device that were saved or edited after `createdAt`. */
  newerRecordCount: number;
}

export interface PhotoProgress {
  completedCount: number;
  totalCount: number;
}
