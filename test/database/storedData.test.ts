import { readFileSync } from 'node:fs';

import { readDrafts } from '../../src/database/drafts';
import { SCHEMA_VERSION } from '../../src/database/migrations';
import { readRecord } from '../../src/database/records';
import { createFakeDependencies, createFakeDevice, type FakeDependencies } from '../fakes';
import { readUserData, restoreFromBytes } from '../support/backups';
import { getFixturePath, readSchemaText } from '../support/storedData';

const SCHEMA_VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);
const CURRENT_SCHEMA = readFileSync(getFixturePath(SCHEMA_VERSION, 'schema.sql'), 'utf8');

function readFixture(version: number, fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(getFixturePath(version, fileName)));
}

function launchOnDatabase(version: number): Promise<FakeDependencies> {
  const device = createFakeDevice();
  device.sqliteDriver.replaceMainBytes(readFixture(version, 'database.sqlite'));
  return createFakeDependencies(device);
}

test('a new database has the schema of the committed snapshot', async () => {
  const { database } = await createFakeDependencies();

  expect(await database.read(readSchemaText)).toBe(CURRENT_SCHEMA);
});

describe.each(SCHEMA_VERSIONS)('data stored by schema version %d', (version) => {
  const expected = JSON.parse(readFileSync(getFixturePath(version, 'expected.json'), 'utf8'));

  test('the database migrates to the current schema', async () => {
    const { database } = await launchOnDatabase(version);

    expect(await database.read(readSchemaText)).toBe(CURRENT_SCHEMA);
  });

  test('the database keeps every row', async () => {
    const device = await launchOnDatabase(version);

    expect((await readUserData(device)).rows).toMatchObject(expected.rows);
  });

  test("the database's records are readable", async () => {
    const { database } = await launchOnDatabase(version);

    expect(await database.read((sql) => readRecord(sql, 2))).toMatchObject({
      recordedAt: { localDate: '2027-01-08', utcOffsetMinutes: 540 },
      bodySites: ['face', 'buttocks'],
      skinConditions: ['blister'],
      photos: [{ fileName: 'id-3' }, { fileName: 'id-4', isSensitive: true }],
      dressingUses: [{ name: '包帯', count: 2 }],
    });
  });

  test("the database's draft is readable", async () => {
    const { database } = await launchOnDatabase(version);

    expect(await database.read(readDrafts)).toMatchObject([{ draft: { note: '書きかけ' } }]);
  });

  test('the backup restores every row and photo', async () => {
    const device = await createFakeDependencies();

    await restoreFromBytes(device, readFixture(version, 'backup.sqlite'));

    expect(await readUserData(device)).toMatchObject(expected);
  });
});
