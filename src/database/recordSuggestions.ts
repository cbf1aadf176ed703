import type { SqlExecutor } from '../device/sqlite';
import type { BodySite } from '../types/bodySite';
import type { Photo } from '../types/photo';
import type { RecordInput } from '../types/record';
import { type PhotoRow, toPhoto } from './photos';

const RECENT_RECORDS = `SELECT id, local_date, recorded_at FROM records
  ORDER BY local_date DESC, recorded_at DESC, id DESC LIMIT 100`;

/** The record on the form. `recordId` is null for a new one. */
interface FormSubject {
  recordId: number | null;
  bodySites: readonly BodySite[];
}

/** Returns the sites of the latest 100 records, the most used first. */
export async function readFrequentSites(sql: SqlExecutor): Promise<BodySite[]> {
  const rows = await sql.getAll<{ body_site: BodySite }>(
    `SELECT body_site FROM (${RECENT_RECORDS}) AS recent
     CROSS JOIN record_sites ON record_id = recent.id
     GROUP BY body_site ORDER BY count(*) DESC, max(recent.recorded_at) DESC`,
  );
  return rows.map((row) => row.body_site);
}

/**
 * Returns the active dressings of the latest other record that used any. A record that shares a
 * site wins, because each wound has its own dressings. A record after `untilMs` is skipped.
 */
export function readPreviousDressingUses(
  sql: SqlExecutor,
  { recordId, bodySites }: FormSubject,
  untilMs: number | null = null,
): Promise<RecordInput['dressingUses']> {
  return sql.getAll(
    `SELECT dressing_type_id AS dressingTypeId, count
     FROM dressing_uses AS uses CROSS JOIN dressing_types AS types ON types.id = dressing_type_id
     WHERE NOT is_archived AND record_id = (
       SELECT id FROM (${RECENT_RECORDS}) AS recent
       WHERE id IS NOT ? AND recorded_at <= ?
         AND EXISTS (SELECT 1 FROM dressing_uses WHERE record_id = recent.id)
       ORDER BY EXISTS (
         SELECT 1 FROM record_sites
         WHERE record_id = recent.id AND body_site IN (SELECT value FROM json_each(?))
       ) DESC, local_date DESC, recorded_at DESC, id DESC
       LIMIT 1)
     ORDER BY uses.id`,
    [recordId, untilMs ?? Number.MAX_SAFE_INTEGER, JSON.stringify(bodySites)],
  );
}

/**
 * Returns each site's latest photo in another record, with the sites for which it is the latest.
 * A null `untilMs` sets no upper limit on the time at which it was taken.
 */
export async function readEarlierPhotos(
  sql: SqlExecutor,
  { recordId, bodySites }: FormSubject,
  untilMs: number | null,
): Promise<{ photo: Photo; bodySites: BodySite[] }[]> {
  const rows = await sql.getAll<PhotoRow & { sites: string }>(
    `SELECT photos.*, json_group_array(site.value ORDER BY site.key) AS sites
     FROM json_each(?) AS site CROSS JOIN photos ON photos.id = (
       SELECT photo_id FROM photo_sites CROSS JOIN photos AS other ON other.id = photo_id
       WHERE photo_sites.body_site = site.value AND photo_sites.taken_at <= ?
         AND other.record_id IS NOT ?
       ORDER BY photo_sites.taken_at DESC, photo_id DESC LIMIT 1)
     GROUP BY photos.id ORDER BY min(site.key)`,
    [JSON.stringify(bodySites), untilMs ?? Number.MAX_SAFE_INTEGER, recordId],
  );
  return rows.map((row) => ({
    photo: toPhoto(row),
    bodySites: JSON.parse(row.sites) as BodySite[],
  }));
}
