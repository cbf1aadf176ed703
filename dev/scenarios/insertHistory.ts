import { insertDose } from '../../src/database/doses';
import { insertDressingType } from '../../src/database/dressingTypes';
import { insertRecord } from '../../src/database/recordWrites';
import { insertReminder } from '../../src/database/reminders';
import { updateSettings } from '../../src/database/settings';
import type { SqlExecutor } from '../../src/device/sqlite';
import { addLocalDays, DAY_MS, resolveWallTime, toZonedTime } from '../../src/domain/time';
import type { AppDependencies } from '../../src/services/dependencies';
import type { StoredDressingUse } from '../../src/types/dressing';
import type { WallTime } from '../../src/types/time';
import type { FakeFileStore } from '../../test/fakes/fileStore';
import {
  DRESSING_TYPES,
  type DressingKey,
  type ImageFactory,
  type RecordTemplate,
} from './history';
import { createPhotoWriter } from './photoFiles';
import { listReminders } from './reminders';

const DOSE_INTERVAL_DAYS = 7;
const DOSE_MINUTE_OF_DAY = 9 * 60 + 40;

async function insertDressingTypes(sql: SqlExecutor): Promise<Map<DressingKey, number>> {
  const ids = new Map<DressingKey, number>();
  for (const [key, type] of Object.entries(DRESSING_TYPES)) {
    ids.set(key as DressingKey, await insertDressingType(sql, type));
  }
  return ids;
}

/** The types' stock is today's, so each use counts as deducted already. */
function listDressingUses(
  record: RecordTemplate,
  typeIds: Map<DressingKey, number>,
): StoredDressingUse[] {
  return [...typeIds].flatMap(([key, dressingTypeId]) => {
    const count = record.dressingCounts[key];
    return count ? [{ dressingTypeId, count, deductedCount: count, recountRevision: 0 }] : [];
  });
}

/**
 * Fills an empty database with `records`, and with doses and reminders for the same period. What
 * would be later than the clock is left out. It runs in the browser and in Node.
 */
export function insertHistory(
  {
    database,
    clock,
    fileStore,
  }: Pick<AppDependencies, 'database' | 'clock'> & { fileStore: FakeFileStore },
  records: RecordTemplate[],
  createImage: ImageFactory,
): Promise<void> {
  const now = toZonedTime(clock.getCurrentTime(), clock);
  const writePhotos = createPhotoWriter(fileStore, createImage);
  const sortedRecords = [...records].sort(
    (first, second) => second.daysAgo - first.daysAgo || first.minuteOfDay - second.minuteOfDay,
  );
  const dayCount = sortedRecords[0]?.daysAgo ?? 0;
  const getWallTime = (daysAgo: number, minuteOfDay: number): WallTime => ({
    localDate: addLocalDays(now.localDate, -daysAgo),
    minuteOfDay,
  });

  return database.write(async (sql) => {
    await updateSettings(sql, {
      isOnboardingComplete: true,
      partnerProductUser: true,
      doctorEmail: 'doctor@example.com',
      notificationsAllowed: true,
      lastBackupAt: now.epochMs - 7 * DAY_MS,
    });

    const typeIds = await insertDressingTypes(sql);
    for (const record of sortedRecords) {
      const recordedAt = resolveWallTime(getWallTime(record.daysAgo, record.minuteOfDay), clock);
      if (recordedAt.epochMs > now.epochMs) continue;
      const photos = await writePhotos(record, recordedAt.epochMs);
      const dressingUses = listDressingUses(record, typeIds);
      await insertRecord(sql, { ...record, recordedAt, photos, dressingUses }, recordedAt.epochMs);
    }

    for (let daysAgo = 0; daysAgo <= dayCount; daysAgo += DOSE_INTERVAL_DAYS) {
      const givenAt = resolveWallTime(getWallTime(daysAgo, DOSE_MINUTE_OF_DAY), clock);
      if (givenAt.epochMs <= now.epochMs) await insertDose(sql, { givenAt, note: '' });
    }

    for (const reminder of listReminders(now.localDate, dayCount)) {
      await insertReminder(sql, reminder);
    }
  });
}
