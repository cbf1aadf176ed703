import type { PhotoProgress } from '../../types/backup';
import { throwIfAborted } from '../runAbortable';

/** How a screen follows and cancels a backup or a restore. */
export interface TaskControl {
  signal: AbortSignal;
  onProgress: (progress: PhotoProgress) => void;
}

/** Processes one photo at a time, which bounds memory. Rejects once `signal` is aborted. */
export async function forEachPhoto(
  photoNames: readonly string[],
  { signal, onProgress }: TaskControl,
  processPhoto: (photoName: string) => Promise<void>,
): Promise<void> {
  for (const [index, photoName] of photoNames.entries()) {
    throwIfAborted(signal);
    onProgress({ completedCount: index, totalCount: photoNames.length });
    await processPhoto(photoName);
  }
}
