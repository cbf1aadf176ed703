import { updateSettings } from '../../src/database/settings';
import { logDose } from '../../src/services/doses';
import type { FakeDependencies } from '../fakes';
import { addDressingType, addPhoto, addRecord } from './recordBuilders';
import { addReminder, buildWallTime } from './reminderBuilders';

const PRIVATE_TEXT = '右ひざの水ぶくれ';

/** Fills every table and directory, and leaves one notification pending and one delivered. */
export async function addDataOfEveryKind(dependencies: FakeDependencies): Promise<void> {
  const { database, fileStore, clock } = dependencies;
  const dressingTypeId = await addDressingType(dependencies, { name: PRIVATE_TEXT });
  await addRecord(dependencies, {
    note: PRIVATE_TEXT,
    photos: [await addPhoto(dependencies, { bodySite: 'left_hand' })],
    dressingUses: [{ dressingTypeId, count: 2 }],
  });
  await database.write(async (sql) => {
    await updateSettings(sql, { partnerProductUser: true, doctorEmail: 'dr@example.jp' });
    await sql.run('INSERT INTO drafts VALUES (0, ?, 0)', [PRIVATE_TEXT]);
  });
  await logDose(dependencies, { allowsDuplicate: false });
  await addReminder(dependencies, { title: PRIVATE_TEXT });
  await addReminder(dependencies, { dueAt: buildWallTime('2027-01-10', '20:16') });
  clock.advanceTime(60_000);

  await fileStore.writeBytes({ directory: 'exports', name: 'report.pdf' }, Uint8Array.of(1));
  await fileStore.writeBytes({ directory: 'temporary', name: 'backup' }, Uint8Array.of(1));
  fileStore.moduleCacheFiles.set('file:///cache/ImagePicker/copy.jpg', Uint8Array.of(1));
}

/** Searches the bytes of the database file for the text that `addDataOfEveryKind` stores. */
export function hasPrivateText({ sqliteDriver }: FakeDependencies): boolean {
  return Buffer.from(sqliteDriver.readMainBytes()).includes(PRIVATE_TEXT);
}

/** Names every file and notification, and every table but `settings` that has a row. */
export async function listRemainingData(dependencies: FakeDependencies): Promise<string[]> {
  const { database, fileStore, reminderScheduler } = dependencies;
  const tableNames = await database.read(async (sql) => {
    const tables = await sql.getAll<{ name: string }>(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'settings'`,
    );
    const names: string[] = [];
    for (const { name } of tables) {
      if (await sql.getFirst(`SELECT 1 FROM ${name}`)) names.push(name);
    }
    return names;
  });
  return [
    ...tableNames,
    ...fileStore.files.keys(),
    ...fileStore.moduleCacheFiles.keys(),
    ...reminderScheduler.getPendingRequests().map(({ identifier }) => `pending ${identifier}`),
    ...reminderScheduler.getDeliveredRequests().map(({ identifier }) => `delivered ${identifier}`),
  ];
}
