import type { SqlExecutor } from '../device/sqlite';
import type { BodySite } from '../types/bodySite';
import type { SymptomLevel } from '../types/record';
import type { PhotoCursor, PhotoOrder, SitePhoto, SitePhotoPage } from '../types/siteHistory';
import { toPhoto, type PhotoRow } from './photos';

export const SITE_PHOTO_PAGE_SIZE = 30;

interface SitePhotoRow extends PhotoRow {
  pain_level: SymptomLevel;
}

const SITE_PHOTO_QUERY = `SELECT photos.*, records.pain_level FROM photo_sites AS site
  JOIN photos ON photos.id = site.photo_id JOIN records ON records.id = photos.record_id
  WHERE site.body_site = ?`;

const ORDERS = {
  oldestFirst: { comparison: '>', direction: 'ASC', start: Number.MIN_SAFE_INTEGER },
  newestFirst: { comparison: '<', direction: 'DESC', start: Number.MAX_SAFE_INTEGER },
};

function toSitePhoto(row: SitePhotoRow): SitePhoto {
  return { ...toPhoto(row), painLevel: row.pain_level };
}

export function toPhotoCursor({ id, takenAt }: Pick<SitePhoto, 'id' | 'takenAt'>): PhotoCursor {
  return { takenAt: takenAt.epochMs, id };
}

async function readSitePhotos(
  sql: SqlExecutor,
  bodySite: BodySite,
  order: PhotoOrder,
  cursor: PhotoCursor | null,
  limit: number,
): Promise<SitePhoto[]> {
  const { comparison, direction, start } = ORDERS[order];
  const rows = await sql.getAll<SitePhotoRow>(
    `${SITE_PHOTO_QUERY} AND (site.taken_at, site.photo_id) ${comparison} (?, ?)
     ORDER BY site.taken_at ${direction}, site.photo_id ${direction} LIMIT ?`,
    [bodySite, cursor?.takenAt ?? start, cursor?.id ?? 0, limit],
  );
  return rows.map(toSitePhoto);
}

/** Returns the site's photos that follow `cursor` in `order`. Pass null for the first page. */
export async function readSitePhotoPage(
  sql: SqlExecutor,
  bodySite: BodySite,
  order: PhotoOrder,
  cursor: PhotoCursor | null,
): Promise<SitePhotoPage> {
  // The extra row shows whether another page follows.
  const rows = await readSitePhotos(sql, bodySite, order, cursor, SITE_PHOTO_PAGE_SIZE + 1);
  const photos = rows.slice(0, SITE_PHOTO_PAGE_SIZE);
  const lastPhoto = photos.at(-1);
  const hasNextPage = rows.length > SITE_PHOTO_PAGE_SIZE;
  return { photos, nextCursor: hasNextPage && lastPhoto ? toPhotoCursor(lastPhoto) : null };
}

/** Returns the photo that follows `cursor` in `order`, or the first one if `cursor` is null. */
export async function readNextSitePhoto(
  sql: SqlExecutor,
  bodySite: BodySite,
  order: PhotoOrder,
  cursor: PhotoCursor | null,
): Promise<SitePhoto | null> {
  const photos = await readSitePhotos(sql, bodySite, order, cursor, 1);
  return photos[0] ?? null;
}

/** Returns null if the photo does not exist or does not belong to the site. */
export async function readSitePhoto(
  sql: SqlExecutor,
  bodySite: BodySite,
  photoId: number,
): Promise<SitePhoto | null> {
  const row = await sql.getFirst<SitePhotoRow>(`${SITE_PHOTO_QUERY} AND site.photo_id = ?`, [
    bodySite,
    photoId,
  ]);
  return row && toSitePhoto(row);
}

/** Returns the zero-based index of `cursor` among the site's photos, oldest first. */
export async function readSitePhotoIndex(
  sql: SqlExecutor,
  bodySite: BodySite,
  cursor: PhotoCursor,
): Promise<{ index: number; photoCount: number }> {
  const row = await sql.getFirst<{ older_count: number; photo_count: number }>(
    `SELECT count(*) FILTER (WHERE (taken_at, photo_id) < (?, ?)) AS older_count,
       count(*) AS photo_count
     FROM photo_sites WHERE body_site = ?`,
    [cursor.takenAt, cursor.id, bodySite],
  );
  return { index: row?.older_count ?? 0, photoCount: row?.photo_count ?? 0 };
}

export async function readPhotoRecordId(sql: SqlExecutor, photoId: number): Promise<number | null> {
  const row = await sql.getFirst<Pick<PhotoRow, 'record_id'>>(
    'SELECT record_id FROM photos WHERE id = ?',
    [photoId],
  );
  return row?.record_id ?? null;
}
