import { t } from '../i18n';
import type { LocalDate } from '../types/time';
import type { DailyLevel } from './chartGeometry';
import { formatDate } from './dateFormat';

/** States what a chart of `levels` shows, as facts only. Returns null if there is no level. */
export function describeLevels(levels: readonly DailyLevel[], today: LocalDate): string | null {
  const latestDay = levels.at(-1);
  if (!latestDay) return null;

  const latest = { date: formatDate(latestDay.localDate, today), latest: latestDay.level };
  if (levels.length === 1) return t('siteHistory.trend.oneDaySummary', latest);

  const values = levels.map(({ level }) => level);
  return t('siteHistory.trend.summary', {
    ...latest,
    days: levels.length,
    maximum: Math.max(...values),
    minimum: Math.min(...values),
  });
}
