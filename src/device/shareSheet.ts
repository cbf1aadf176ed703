import type { StoredFile } from '../types/file';

export interface HandOffResult {
  /** False on Android, where the receiving app reads the file after the call returns. */
  canDeleteFile: boolean;
}

export interface ShareSheet {
  /** Opens the system share sheet, which reports no outcome. Rejects while one is open. */
  shareFile: (file: StoredFile, type: 'pdf' | 'backup') => Promise<HandOffResult>;
}
