import { deleteDoseRow, hasDoseBetween, insertDose, updateDose } from '../database/doses';
import { MINUTE_MS, toZonedTime } from '../domain/time';
import type { DoseInput } from '../types/dose';
import type { AppDependencies } from './dependencies';

const DUPLICATE_WINDOW_MS = MINUTE_MS;

/**
 * Logs a dose at the current time and returns its id. Returns null and writes nothing if another
 * dose is within `DUPLICATE_WINDOW_MS` and `allowsDuplicate` is false.
 */
export function logDose(
  { database, clock }: AppDependencies,
  { allowsDuplicate }: { allowsDuplicate: boolean },
): Promise<number | null> {
  // The check shares the insert's transaction, so two concurrent calls cannot both pass it.
  return database.write(async (sql) => {
    const nowMs = clock.getCurrentTime();
    // The window extends forwards too, because the system clock can be corrected backwards.
    const isDuplicate = await hasDoseBetween(
      sql,
      nowMs - DUPLICATE_WINDOW_MS,
      nowMs + DUPLICATE_WINDOW_MS,
    );
    if (isDuplicate && !allowsDuplicate) return null;
    return insertDose(sql, { givenAt: toZonedTime(nowMs, clock), note: '' });
  });
}

/** Updates the dose with `id`, or adds one if `id` is null. */
export async function saveDose(
  { database }: AppDependencies,
  { id, input }: { id: number | null; input: DoseInput },
): Promise<void> {
  await database.write(async (sql) => {
    if (id === null) await insertDose(sql, input);
    else await updateDose(sql, { id, ...input });
  });
}

export function deleteDose({ database }: AppDependencies, id: number): Promise<void> {
  return database.write((sql) => deleteDoseRow(sql, id));
}
