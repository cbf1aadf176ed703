import { readSettings, updateSettings } from '../../src/database/settings';
import { NewerSchemaError } from '../../src/domain/errors';
import type { StoredFile } from '../../src/types/file';
import { createFakeDependencies, createFakeDevice } from '../fakes';

const SNAPSHOT_FILE: StoredFile = { directory: 'temporary', name: 'snapshot.db' };

describe('openAppDatabase', () => {
  it('reports a database as created on the first launch only', async () => {
    const firstLaunch = await createFakeDependencies();

    const secondLaunch = await createFakeDependencies(firstLaunch);

    expect([firstLaunch.database.wasCreated, secondLaunch.database.wasCreated]).toEqual([
      true,
      false,
    ]);
  });

  it('keeps committed data across a restart', async () => {
    const firstLaunch = await createFakeDependencies();
    await firstLaunch.database.write((sql) => updateSettings(sql, { theme: 'dark' }));

    const { database } = await createFakeDependencies(firstLaunch);

    expect(await database.read(readSettings)).toMatchObject({ theme: 'dark' });
  });

  it('enforces foreign keys', async () => {
    const { database } = await createFakeDependencies();

    const insertion = database.write((sql) =>
      sql.run("INSERT INTO photo_sites (photo_id, body_site, taken_at) VALUES (1, 'back', 0)"),
    );

    await expect(insertion).rejects.toThrow('FOREIGN KEY constraint failed');
  });

  it('rejects a newer database and leaves its bytes untouched', async () => {
    const dependencies = await createFakeDependencies();
    await dependencies.database.write((sql) => sql.execute('PRAGMA user_version = 999'));
    const originalBytes = dependencies.sqliteDriver.readMainBytes();

    await expect(createFakeDependencies(dependencies)).rejects.toThrow(NewerSchemaError);

    expect(Buffer.compare(dependencies.sqliteDriver.readMainBytes(), originalBytes)).toBe(0);
  });

  it('rejects a corrupt database and leaves its bytes untouched', async () => {
    const device = createFakeDevice();
    const corruptBytes = new Uint8Array(4096).fill(7);
    device.sqliteDriver.replaceMainBytes(corruptBytes);

    await expect(createFakeDependencies(device)).rejects.toThrow('file is not a database');

    expect(Buffer.compare(device.sqliteDriver.readMainBytes(), corruptBytes)).toBe(0);
  });
});

describe('the database queue', () => {
  it('hides an uncommitted write from a concurrent read', async () => {
    const { database } = await createFakeDependencies();

    const [, settings] = await Promise.allSettled([
      database.write(async (sql) => {
        await updateSettings(sql, { theme: 'dark' });
        throw new Error('Task failed');
      }),
      database.read(readSettings),
    ]);

    expect(settings).toMatchObject({ status: 'fulfilled', value: { theme: 'system' } });
  });

  it('loses no update when read-modify-write tasks overlap', async () => {
    const { database } = await createFakeDependencies();

    await Promise.all([
      database.write((sql) => updateSettings(sql, { theme: 'dark' })),
      database.write((sql) => updateSettings(sql, { partnerProductUser: true })),
    ]);

    expect(await database.read(readSettings)).toMatchObject({
      theme: 'dark',
      partnerProductUser: true,
    });
  });
});

describe('createSnapshot', () => {
  it('writes a copy that is unaffected by later writes', async () => {
    const { database } = await createFakeDependencies();
    await database.write((sql) => updateSettings(sql, { theme: 'dark' }));

    await database.createSnapshot(SNAPSHOT_FILE);
    await database.write((sql) => updateSettings(sql, { theme: 'light' }));

    const snapshot = await database.openDatabase(SNAPSHOT_FILE);
    expect(await readSettings(snapshot)).toMatchObject({ theme: 'dark' });
  });

  it('leaves foreign keys on', async () => {
    const { database } = await createFakeDependencies();

    await database.createSnapshot(SNAPSHOT_FILE);

    const pragma = await database.read((sql) => sql.getFirst('PRAGMA foreign_keys'));
    expect(pragma).toEqual({ foreign_keys: 1 });
  });
});
