import { t } from '../i18n';
import type { LocalDate } from '../types/time';
import type { DailyLevel } from './chartGeometry';
import { formatDate } from './dateFormat';

export interface LevelSummary {
  dayCount: number;
  maximum: number;
  minimum: number;
  latestDay: DailyLevel;
}

/** Returns null if `levels` is empty. `levels` must be in date order. */
export function summarizeLevels(levels: readonly DailyLevel[]): LevelSummary | null {
  const latestDay = levels.at(-1);
  if (!latestDay) return null;

  const values = levels.map(({ level }) => level);
  return {
    dayCount: levels.length,
    maximum: Math.max(...values),
    minimum: Math.min(...values),
    latestDay,
  };
}

/** States what a chart shows, as facts only. */
export function describeLevels(summary: LevelSummary, today: LocalDate): string {
  const { dayCount, maximum, minimum, latestDay } = summary;
  const latest = { date: formatDate(latestDay.localDate, today), latest: latestDay.level };
  return dayCount === 1
    ? t('siteHistory.trend.oneDaySummary', latest)
    : t('siteHistory.trend.summary', { ...latest, days: dayCount, maximum, minimum });
}
