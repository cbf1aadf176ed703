import type { StoredFile } from '../types/file';

export interface FilePicker {
  /** Lets the user choose a file of any type, and puts a private copy at `destination`. */
  pickFile: (destination: StoredFile) => Promise<'picked' | 'cancelled'>;
}
