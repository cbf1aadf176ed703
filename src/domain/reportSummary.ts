import type { BodySite } from '../types/bodySite';
import type { CareRecord, SymptomLevel } from '../types/record';
import type { DressingSummary, Report, ReportSummary, ReportSite } from '../types/report';
import type { LocalDate } from '../types/time';
import { countPeriodDays } from './time';

/** Multiplies before dividing, so that an exact half such as 2.05 rounds up. */
function computeAverage(total: number, itemCount: number): number {
  return Math.round((total * 10) / itemCount) / 10;
}

function getHigherLevel(first: SymptomLevel, second: SymptomLevel): SymptomLevel {
  return first > second ? first : second;
}

function listDailyPain(records: readonly CareRecord[]): ReportSummary['dailyPain'] {
  const levels = new Map<LocalDate, SymptomLevel>();
  for (const { recordedAt, painLevel } of records) {
    const { localDate } = recordedAt;
    levels.set(localDate, getHigherLevel(levels.get(localDate) ?? 0, painLevel));
  }
  return [...levels].map(([localDate, level]) => ({ localDate, level }));
}

/** The most recorded site comes first. */
function summarizeSites({ records, options }: Report): ReportSite[] {
  const sites = new Map<BodySite, ReportSite>();
  for (const { bodySites, painLevel, recordedAt } of records) {
    // Under a filter, another site's figures would cover only some of its records.
    for (const bodySite of options.bodySite ? [options.bodySite] : bodySites) {
      const previous = sites.get(bodySite);
      sites.set(bodySite, {
        bodySite,
        recordCount: (previous?.recordCount ?? 0) + 1,
        highestPain: getHigherLevel(previous?.highestPain ?? 0, painLevel),
        latestPain: painLevel,
        latestDate: recordedAt.localDate,
      });
    }
  }
  return [...sites.values()].sort((first, second) => second.recordCount - first.recordCount);
}

/** The most used type comes first. */
function summarizeDressings(report: Report, dayCount: number): DressingSummary[] {
  const usedCounts = new Map<number, number>();
  for (const use of report.records.flatMap((record) => record.dressingUses)) {
    usedCounts.set(use.dressingTypeId, (usedCounts.get(use.dressingTypeId) ?? 0) + use.count);
  }
  return report.dressingTypes
    .map((type) => {
      const usedCount = usedCounts.get(type.id) ?? 0;
      return { type, usedCount, dailyAverage: computeAverage(usedCount, dayCount) };
    })
    .filter(({ usedCount }) => usedCount > 0)
    .sort((first, second) => second.usedCount - first.usedCount);
}

/** Days after the creation date can have no use yet, and would lower the daily averages. */
function countElapsedDays({ options: { period }, createdOn }: Report): number {
  const endDate = period.endDate < createdOn ? period.endDate : createdOn;
  return Math.max(1, countPeriodDays({ ...period, endDate }));
}

export function summarizeReport(report: Report): ReportSummary {
  const painLevels = report.records.map((record) => record.painLevel);
  const totalPain = painLevels.reduce<number>((sum, level) => sum + level, 0);
  const elapsedDayCount = countElapsedDays(report);
  return {
    recordCount: painLevels.length,
    averagePain: computeAverage(totalPain, painLevels.length),
    highestPain: painLevels.reduce(getHigherLevel, 0),
    doseCount: report.doses.length,
    elapsedDayCount,
    dailyPain: listDailyPain(report.records),
    sites: summarizeSites(report),
    dressings: summarizeDressings(report, elapsedDayCount),
  };
}
