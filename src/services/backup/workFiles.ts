import type { SqlExecutor } from '../../device/sqlite';
import { InsufficientSpaceError } from '../../domain/backupErrors';
import { computeSpaceShortfall } from '../../domain/backupSize';
import type { StoredFile } from '../../types/file';
import type { AppDependencies } from '../dependencies';

/** The name is new, so the launch cleanup of an earlier process's files cannot have listed it. */
export function nameTemporaryFile({ idGenerator }: AppDependencies, suffix: string): StoredFile {
  return { directory: 'temporary', name: `${idGenerator.generateId()}-${suffix}` };
}

export async function readFileBytes(
  { fileStore }: AppDependencies,
  file: StoredFile,
): Promise<number> {
  const info = await fileStore.getFileInfo(file);
  if (!info) throw new Error(`File ${file.name} does not exist in ${file.directory}`);
  return info.bytes;
}

export async function requireFreeSpace(
  { fileStore }: AppDependencies,
  bytes: number,
): Promise<void> {
  const shortfallBytes = computeSpaceShortfall(bytes, await fileStore.getAvailableBytes());
  if (shortfallBytes > 0) throw new InsufficientSpaceError(shortfallBytes);
}

/** Runs `task` on a connection to `file`. An error on closing does not replace the task's own. */
export async function withConnection<Result>(
  { database }: AppDependencies,
  file: StoredFile,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const connection = await database.openDatabase(file);
  const result = await task(connection).catch(async (error: unknown) => {
    await Promise.allSettled([connection.close()]);
    throw error;
  });
  await connection.close();
  return result;
}
