import { readSiteDays, readSiteFigures } from '../database/siteHistory';
import { getTrailingPeriod } from '../domain/time';
import type { BodySite } from '../types/bodySite';
import type { ComparisonSelection, SiteDay, SiteFigures } from '../types/siteHistory';
import type { LocalDate } from '../types/time';
import type { AppDependencies } from './dependencies';
import { loadPhotoComparison, type PhotoComparison } from './photoComparison';

export interface SiteHistory {
  figures: SiteFigures;
  comparison: PhotoComparison;
  /** The days of the last year that have a record. */
  days: SiteDay[];
}

/** Returns what a site's screen shows above its timeline, or null if the site has no record. */
export async function loadSiteHistory(
  dependencies: AppDependencies,
  {
    bodySite,
    today,
    selection,
  }: { bodySite: BodySite; today: LocalDate; selection: ComparisonSelection },
): Promise<SiteHistory | null> {
  const { database } = dependencies;
  const [figures, comparison, days] = await Promise.all([
    database.read((sql) => readSiteFigures(sql, bodySite)),
    loadPhotoComparison(dependencies, bodySite, selection),
    database.read((sql) => readSiteDays(sql, bodySite, getTrailingPeriod(today, 365))),
  ]);
  return figures && { figures, comparison, days };
}
