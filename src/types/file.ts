/**
 * `photos` is permanent private storage. `exports` holds files for other apps to read, and
 * `temporary` holds work in progress; both are in the cache directory.
 */
export type StorageDirectory = 'photos' | 'exports' | 'temporary';

/** A file by relative name, because the absolute path changes when iOS updates the app. */
export interface StoredFile {
  directory: StorageDirectory;
  name: string;
}
