import type { DayLog } from '../types/day';

interface DayFigures {
  recordCount: number;
  /** Undefined if the day has no record, which is not the same as pain 0. */
  highestPainLevel: number | undefined;
  siteCount: number;
  doseCount: number;
}

export function getDayFigures({ records, doses }: DayLog): DayFigures {
  const painLevels = records.map((record) => record.painLevel);
  return {
    recordCount: records.length,
    highestPainLevel: painLevels.length > 0 ? Math.max(...painLevels) : undefined,
    siteCount: new Set(records.flatMap((record) => record.bodySites)).size,
    doseCount: doses.length,
  };
}
