import type { SqlExecutor } from '../device/sqlite';
import type { BodySite } from '../types/bodySite';
import type { PhotoVariant } from '../types/photo';
import type { PhotoTotals, ShareTotals } from '../types/share';
import type { Period } from '../types/time';

interface TotalsRow extends Record<PhotoVariant, number> {
  isSensitive: number;
  recordCount: number;
  photoCount: number;
}

const ALL_RECORD_IDS = 'SELECT id FROM records WHERE local_date BETWEEN ?1 AND ?2';
const SITE_RECORD_IDS = `SELECT record_id AS id FROM record_sites
  WHERE body_site = ?3 AND local_date BETWEEN ?1 AND ?2`;

function toPhotoTotals(row: TotalsRow | undefined): PhotoTotals {
  const { photoCount = 0, full = 0, standard = 0, strong = 0 } = row ?? {};
  return { photoCount, bytes: { full, standard, strong } };
}

/** With a `bodySite`, photos that are assigned to another site are not counted. */
export async function readShareTotals(
  sql: SqlExecutor,
  { startDate, endDate }: Period,
  bodySite: BodySite | null,
): Promise<ShareTotals> {
  // The outer join gives a row, and so the record count, for records that have no photo.
  const rows = await sql.getAll<TotalsRow>(
    `WITH selected AS (${bodySite === null ? ALL_RECORD_IDS : SITE_RECORD_IDS})
     SELECT coalesce(is_sensitive, 0) AS isSensitive,
       (SELECT count(*) FROM selected) AS recordCount, count(photos.id) AS photoCount,
       total(full_bytes) AS full, total(standard_bytes) AS standard, total(strong_bytes) AS strong
     FROM selected LEFT JOIN photos ON photos.record_id = selected.id
       AND (?3 IS NULL OR photos.body_site IS NULL OR photos.body_site = ?3)
     GROUP BY isSensitive`,
    [startDate, endDate, bodySite],
  );
  return {
    recordCount: rows[0]?.recordCount ?? 0,
    regularPhotos: toPhotoTotals(rows.find((row) => row.isSensitive === 0)),
    sensitivePhotos: toPhotoTotals(rows.find((row) => row.isSensitive === 1)),
  };
}
