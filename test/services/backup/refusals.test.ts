import { getPhotoFile } from '../../../src/domain/photoFiles';
import { describeRestoreFailure } from '../../../src/domain/restoreFailure';
import { createFakeDependencies } from '../../fakes';
import { encodeFakeImage } from '../../fakes/image';
import { createUsedDevice, exportBackup, pickBackup, readUserData } from '../../support/backups';
import { editDatabaseFile } from '../../support/editDatabaseFile';

const PAGE_BYTES = 4096;

let backupBytes: Uint8Array;
let lastPhotoOffset: number;

beforeAll(async () => {
  const source = await createUsedDevice({ recordCount: 3 });
  backupBytes = await exportBackup(source);
  const photoBytes = await source.fileStore.readBytes(getPhotoFile('id-3', 'full'));
  lastPhotoOffset = Buffer.from(backupBytes).indexOf(photoBytes);
});

function changeByte(offset: number): Uint8Array {
  return backupBytes.map((byte, index) => (index === offset ? byte ^ 1 : byte));
}

/** Picks `bytes` on a device that has data. Returns the message's title and the data around it. */
async function attemptRestore(bytes: Uint8Array) {
  const device = await createUsedDevice({ label: 'current' });
  const dataBefore = await readUserData(device);
  const title = await pickBackup(device, bytes).then(
    () => 'accepted',
    (error) => describeRestoreFailure(error).title,
  );
  return { title, dataBefore, dataAfter: await readUserData(device) };
}

test.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
  [
    'a half-copied backup',
    'ファイルが途中で切れています',
    () => backupBytes.slice(0, backupBytes.length / 2),
  ],
  [
    'a backup without its last 100 bytes',
    'ファイルが途中で切れています',
    () => backupBytes.slice(0, -100),
  ],
  [
    'a backup cut inside its header',
    'ファイルが途中で切れています',
    () => backupBytes.slice(0, 50),
  ],
  [
    'a backup whose second half is zeros',
    'ファイルが壊れています',
    () => backupBytes.slice().fill(0, backupBytes.length / 2),
  ],
  [
    'a backup with a zeroed schema page',
    'ファイルが壊れています',
    () => backupBytes.slice().fill(0, 100, PAGE_BYTES),
  ],
  [
    'a backup with appended bytes',
    'ファイルが壊れています',
    () => new Uint8Array([...backupBytes, 0]),
  ],
  [
    'a backup with a changed byte in a photo name',
    'ファイルが壊れています',
    () => changeByte(Buffer.from(backupBytes).indexOf('id-1.full.jpg')),
  ],
  [
    'a JPEG',
    'バックアップではありません',
    () => encodeFakeImage({ width: 4, height: 3, seed: 1 }, 5000),
  ],
  [
    'a backup in a ZIP archive',
    '圧縮されたファイルです',
    () => Buffer.concat([Buffer.from('PK\x03\x04'), Buffer.alloc(26), backupBytes]),
  ],
  ['an empty file', 'ファイルが空です', () => new Uint8Array()],
  [
    "another app's database",
    'ほかのアプリのファイルです',
    () => editDatabaseFile(new Uint8Array(), 'CREATE TABLE notes (body)'),
  ],
  [
    'a newer format',
    'アプリの更新が必要です',
    () => editDatabaseFile(backupBytes, 'PRAGMA user_version = 999'),
  ],
  ['a changed photo byte', '壊れている写真があります', () => changeByte(lastPhotoOffset + 200)],
  [
    'a shortened photo',
    '壊れている写真があります',
    () => editDatabaseFile(backupBytes, "UPDATE photo_files SET content = x'00'"),
  ],
])('refuses %s with "%s" and changes nothing', async (_name, expectedTitle, createFile) => {
  const { title, dataBefore, dataAfter } = await attemptRestore(await createFile());

  expect(title).toBe(expectedTitle);
  expect(dataAfter).toEqual(dataBefore);
});

test.each([
  ['../ in a photo name', "UPDATE photos SET file_name = '../id-1' WHERE id = 1"],
  ['../ in a file name', "UPDATE photo_files SET name = '../' || name"],
  [
    '../ in both',
    "UPDATE photos SET file_name = '../' || file_name; UPDATE photo_files SET name = '../' || name",
  ],
  [
    'a NUL in a photo name',
    "DELETE FROM photo_files; UPDATE photos SET file_name = 'a' || char(0) || '/b' WHERE id = 1",
  ],
])('refuses %s as an invalid name and changes nothing', async (_name, statements) => {
  const { title, dataBefore, dataAfter } = await attemptRestore(
    await editDatabaseFile(backupBytes, statements),
  );

  expect(title).toBe('写真の名前が正しくありません');
  expect(dataAfter).toEqual(dataBefore);
});

test.each([
  [
    'a pain level of 9',
    'UPDATE records SET pain_level = 9; UPDATE record_sites SET pain_level = 9',
  ],
  [
    'an unknown body site',
    "UPDATE record_sites SET body_site = 'tail' WHERE body_site = 'head'; UPDATE photo_sites SET body_site = 'tail' WHERE body_site = 'head'",
  ],
  ['an unknown skin condition', `UPDATE records SET skin_conditions = '["rust"]'`],
  ['a null skin condition', "UPDATE records SET skin_conditions = '[null]'"],
  ['skin conditions in JSON5', `UPDATE records SET skin_conditions = '["pus",]'`],
  ['skin conditions that are not JSON', "UPDATE records SET skin_conditions = 'pus'"],
  ['a record without a site', 'DELETE FROM record_sites; DELETE FROM photo_sites'],
  ['a use of an absent dressing type', 'DELETE FROM dressing_types'],
  ['a site row with another pain level', 'UPDATE record_sites SET pain_level = 5'],
  ['a use with another date', "UPDATE dressing_uses SET local_date = '2020-01-01'"],
  ['a photo that is absent from its site', 'DELETE FROM photo_sites'],
  ['a photo under a site of no record', "INSERT INTO photo_sites VALUES (1, 'left_knee', 0)"],
  ['a time that no date can represent', 'UPDATE dose_logs SET given_at = 9000000000000000'],
  ['no settings row', 'DELETE FROM settings'],
  ['no creation time', 'DELETE FROM backup_info'],
  ['an absent table', 'DROP TABLE dose_logs'],
  ['an absent column', 'ALTER TABLE settings DROP COLUMN doctor_email'],
  [
    'text in an integer column',
    "DROP TABLE dose_logs; CREATE TABLE dose_logs AS SELECT 1 AS id, 'noon' AS given_at, 0 AS utc_offset_minutes, '2027-01-01' AS local_date, '' AS note",
  ],
  [
    'a view in place of a table',
    'ALTER TABLE dose_logs RENAME TO other; CREATE VIEW dose_logs AS SELECT * FROM other',
  ],
  ['a trigger', 'CREATE TRIGGER extra AFTER UPDATE ON photos BEGIN DELETE FROM records; END'],
  ['a virtual table', 'CREATE VIRTUAL TABLE extra USING fts3(body)'],
])('refuses %s as unreadable records and changes nothing', async (_name, statements) => {
  const { title, dataBefore, dataAfter } = await attemptRestore(
    await editDatabaseFile(backupBytes, statements),
  );

  expect(title).toBe('読み込めない記録があります');
  expect(dataAfter).toEqual(dataBefore);
});

test('refuses a changed photo byte on the device that has the intact photo', async () => {
  const device = await createUsedDevice({ recordCount: 3 });

  const restore = pickBackup(device, changeByte(lastPhotoOffset));

  await expect(restore).rejects.toMatchObject({ reason: 'checksumMismatch' });
});

test('does not report an I/O error as a damaged backup', async () => {
  const device = await createFakeDependencies();
  jest.spyOn(device.database, 'openDatabase').mockRejectedValue(new Error('disk I/O error'));

  const failure = await pickBackup(device, backupBytes).catch(describeRestoreFailure);

  expect(failure).toMatchObject({ title: '復元できませんでした' });
});
