import { Paths } from 'expo-file-system';

import { DiskFullError } from '../../domain/errors';

/** Writes start to fail before the reported free space reaches 0. */
const LOW_SPACE_BYTES = 50 * 1024 * 1024;

/**
 * Runs `write` and converts a failure for lack of space to `DiskFullError`. The native errors have
 * no code for it. Android names ENOSPC in the message; iOS localises its message, so the free
 * space decides there.
 */
export async function detectDiskFull<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const availableBytes = Paths.availableDiskSpace;
    if (String(error).includes('ENOSPC') || availableBytes < LOW_SPACE_BYTES) {
      throw new DiskFullError(`Write failed with ${availableBytes} bytes free`, { cause: error });
    }
    throw error;
  }
}
