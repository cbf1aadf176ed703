import type { SqlExecutor } from '../../device/sqlite';
import type { StoredFile } from '../../types/file';
import type { AppDependencies } from '../dependencies';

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
