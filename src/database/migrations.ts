import type { SqlExecutor } from '../device/sqlite';
import { NewerSchemaError } from '../domain/errors';
import { SCHEMA_1 } from './schema1';
import { runTransaction } from './transaction';

/** Entry N upgrades schema version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly string[] = [SCHEMA_1];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Returns the stored version, 0 for an empty database. Rejects if it is newer than ours. */
export async function readSchemaVersion(sql: SqlExecutor): Promise<number> {
  const row = await sql.getFirst<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new NewerSchemaError(`user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
  return version;
}

/** Upgrades a database from `storedVersion` to `SCHEMA_VERSION`, completely or not at all. */
export async function runMigrations(sql: SqlExecutor, storedVersion: number): Promise<void> {
  if (storedVersion === SCHEMA_VERSION) return;
  await runTransaction(sql, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) {
      await sql.execute(migration);
    }
    await sql.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
