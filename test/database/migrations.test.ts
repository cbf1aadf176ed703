import { readSchemaVersion, runMigrations, SCHEMA_VERSION } from '../../src/database/migrations';
import { NewerSchemaError } from '../../src/domain/errors';
import { createFakeDevice } from '../fakes';

describe('runMigrations', () => {
  it('brings an empty database to the current version', async () => {
    const sql = await createFakeDevice().sqliteDriver.openMainDatabase();

    await runMigrations(sql, 0);

    expect(await readSchemaVersion(sql)).toBe(SCHEMA_VERSION);
  });

  it('commits nothing to a current database, so that it opens on a full disk', async () => {
    const { sqliteDriver } = createFakeDevice();
    const sql = await sqliteDriver.openMainDatabase();
    await runMigrations(sql, 0);
    sqliteDriver.isDiskFull = true;

    await expect(runMigrations(sql, SCHEMA_VERSION)).resolves.toBeUndefined();
  });

  it('rolls back the tables and the version on SQLITE_FULL', async () => {
    const sql = await createFakeDevice().sqliteDriver.openMainDatabase();
    await sql.execute('PRAGMA max_page_count = 5');

    await expect(runMigrations(sql, 0)).rejects.toThrow('database or disk is full');

    expect(await sql.getAll('SELECT name FROM sqlite_schema')).toEqual([]);
    expect(await readSchemaVersion(sql)).toBe(0);
  });
});

describe('readSchemaVersion', () => {
  it('rejects the next version after ours', async () => {
    const sql = await createFakeDevice().sqliteDriver.openMainDatabase();
    await sql.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

    await expect(readSchemaVersion(sql)).rejects.toThrow(NewerSchemaError);
  });
});
