import type { SqlExecutor } from '../device/sqlite';
import type { BodySite } from '../types/bodySite';
import type { SiteDay, SiteFigures, SiteSummary } from '../types/siteHistory';
import type { Period } from '../types/time';

/** Returns the sites that have records, the most recently recorded first. */
export function readSiteSummaries(sql: SqlExecutor): Promise<SiteSummary[]> {
  return sql.getAll<SiteSummary>(
    `SELECT totals.body_site AS bodySite, totals.record_count AS recordCount,
       latest.local_date AS lastDate, latest.pain_level AS lastPainLevel
     FROM (SELECT body_site, count(*) AS record_count FROM record_sites GROUP BY body_site) AS totals
     CROSS JOIN records AS latest ON latest.id = (
       SELECT record_id FROM record_sites WHERE body_site = totals.body_site
       ORDER BY local_date DESC, recorded_at DESC, record_id DESC LIMIT 1)
     ORDER BY latest.local_date DESC, latest.recorded_at DESC, totals.record_count DESC`,
  );
}

/** Returns null if the site has no record. */
export function readSiteFigures(sql: SqlExecutor, bodySite: BodySite): Promise<SiteFigures | null> {
  return sql.getFirst<SiteFigures>(
    `SELECT (SELECT count(*) FROM record_sites WHERE body_site = ?1) AS recordCount,
       (SELECT count(*) FROM photo_sites WHERE body_site = ?1) AS photoCount,
       (SELECT min(local_date) FROM record_sites WHERE body_site = ?1) AS firstDate,
       (SELECT max(local_date) FROM record_sites WHERE body_site = ?1) AS lastDate
     WHERE lastDate IS NOT NULL`,
    [bodySite],
  );
}

/** Returns the days of `period` on which the site has a record, oldest first. */
export function readSiteDays(
  sql: SqlExecutor,
  bodySite: BodySite,
  { startDate, endDate }: Period,
): Promise<SiteDay[]> {
  return sql.getAll<SiteDay>(
    `SELECT site.local_date AS localDate, max(records.pain_level) AS painLevel,
       max(records.itch_level) AS itchLevel
     FROM record_sites AS site JOIN records ON records.id = site.record_id
     WHERE site.body_site = ? AND site.local_date BETWEEN ? AND ?
     GROUP BY site.local_date ORDER BY site.local_date`,
    [bodySite, startDate, endDate],
  );
}
