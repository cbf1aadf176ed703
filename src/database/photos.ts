import type { SqlExecutor } from '../device/sqlite';
import type { BodySite } from '../types/bodySite';
import type { Photo } from '../types/photo';
import type { RecordInput } from '../types/record';

export interface PhotoRow {
  id: number;
  record_id: number;
  file_name: string;
  width: number;
  height: number;
  full_bytes: number;
  standard_bytes: number;
  strong_bytes: number;
  taken_at: number;
  taken_utc_offset_minutes: number;
  taken_local_date: string;
  has_exif_date: number;
  body_site: BodySite | null;
  is_sensitive: number;
}

export function toPhoto(row: PhotoRow): Photo {
  const takenAt = {
    epochMs: row.taken_at,
    utcOffsetMinutes: row.taken_utc_offset_minutes,
    localDate: row.taken_local_date,
  };
  return {
    id: row.id,
    recordId: row.record_id,
    fileName: row.file_name,
    width: row.width,
    height: row.height,
    bytes: { full: row.full_bytes, standard: row.standard_bytes, strong: row.strong_bytes },
    takenAt,
    exifTakenAt: row.has_exif_date === 1 ? takenAt : null,
    bodySite: row.body_site,
    isSensitive: row.is_sensitive === 1,
  };
}

/** Returns the id of each photo of a record, keyed by its file name. */
export async function readPhotoIds(
  sql: SqlExecutor,
  recordId: number,
): Promise<Map<string, number>> {
  const rows = await sql.getAll<Pick<PhotoRow, 'id' | 'file_name'>>(
    'SELECT id, file_name FROM photos WHERE record_id = ?',
    [recordId],
  );
  return new Map(rows.map((row) => [row.file_name, row.id]));
}

/**
 * Inserts the photos of a record whose sites are stored already. A photo whose file name is in
 * `previousIds` keeps that id. An assignment to a site that the record lacks is cleared.
 */
export async function insertPhotos(
  sql: SqlExecutor,
  recordId: number,
  { photos, bodySites, recordedAt }: RecordInput,
  previousIds: ReadonlyMap<string, number>,
): Promise<void> {
  for (const [position, photo] of photos.entries()) {
    const takenAt = photo.exifTakenAt ?? recordedAt;
    await sql.run(
      `INSERT INTO photos (id, record_id, position, file_name, width, height, full_bytes,
         standard_bytes, strong_bytes, taken_at, taken_utc_offset_minutes, taken_local_date,
         has_exif_date, body_site, is_sensitive)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        previousIds.get(photo.fileName) ?? null,
        recordId,
        position,
        photo.fileName,
        photo.width,
        photo.height,
        photo.bytes.full,
        photo.bytes.standard,
        photo.bytes.strong,
        takenAt.epochMs,
        takenAt.utcOffsetMinutes,
        takenAt.localDate,
        Number(photo.exifTakenAt !== null),
        bodySites.find((site) => site === photo.bodySite) ?? null,
        Number(photo.isSensitive),
      ],
    );
  }
  await sql.run(
    `INSERT INTO photo_sites (photo_id, body_site, taken_at)
     SELECT photos.id, record_sites.body_site, photos.taken_at
     FROM photos JOIN record_sites USING (record_id)
     WHERE record_id = ?
       AND (photos.body_site IS NULL OR photos.body_site = record_sites.body_site)`,
    [recordId],
  );
}

export async function updatePhotoSensitivity(
  sql: SqlExecutor,
  photoId: number,
  isSensitive: boolean,
): Promise<void> {
  await sql.run('UPDATE photos SET is_sensitive = ? WHERE id = ?', [Number(isSensitive), photoId]);
}
