import { readHighestPainByDate } from '../database/days';
import { readDosesInPeriod } from '../database/doses';
import { listPeriodDates } from '../domain/time';
import type { DaySummary } from '../types/day';
import type { LocalDate, Period } from '../types/time';
import type { AppDependencies } from './dependencies';
import { listReminderOccurrences } from './reminderOccurrences';

/** Returns a summary for every day of `period`, in three queries. */
export async function readDaySummaries(
  dependencies: AppDependencies,
  period: Period,
): Promise<Map<LocalDate, DaySummary>> {
  const { painLevels, doses } = await dependencies.database.read(async (sql) => ({
    painLevels: await readHighestPainByDate(sql, period),
    doses: await readDosesInPeriod(sql, period),
  }));
  const occurrences = await listReminderOccurrences(dependencies, period);

  return new Map(
    listPeriodDates(period).map((localDate) => [
      localDate,
      {
        highestPainLevel: painLevels.get(localDate) ?? null,
        doseCount: doses.filter(({ givenAt }) => givenAt.localDate === localDate).length,
        occurrences: occurrences.filter(({ dueAt }) => dueAt.localDate === localDate),
      },
    ]),
  );
}
