import { updatePhotoSensitivity } from '../database/photos';
import { readRecord } from '../database/records';
import {
  readNextSitePhoto,
  readPhotoRecordId,
  readSitePhoto,
  readSitePhotoIndex,
  toPhotoCursor,
} from '../database/sitePhotos';
import type { SqlExecutor } from '../device/sqlite';
import type { BodySite } from '../types/bodySite';
import type { Photo } from '../types/photo';
import type { AppDependencies } from './dependencies';

/** A photo and its position among the photos that the viewer steps through. */
export interface ViewedPhoto {
  photo: Photo;
  bodySites: BodySite[];
  index: number;
  photoCount: number;
  previousId: number | undefined;
  nextId: number | undefined;
}

async function readWithinRecord(sql: SqlExecutor, photoId: number): Promise<ViewedPhoto | null> {
  const recordId = await readPhotoRecordId(sql, photoId);
  const record = recordId === null ? null : await readRecord(sql, recordId);
  const photo = record?.photos.find(({ id }) => id === photoId);
  if (!record || !photo) return null;

  const index = record.photos.indexOf(photo);
  return {
    photo,
    bodySites: photo.bodySite ? [photo.bodySite] : record.bodySites,
    index,
    photoCount: record.photos.length,
    previousId: record.photos[index - 1]?.id,
    nextId: record.photos[index + 1]?.id,
  };
}

async function readWithinSite(
  sql: SqlExecutor,
  photoId: number,
  bodySite: BodySite,
): Promise<ViewedPhoto | null> {
  const photo = await readSitePhoto(sql, bodySite, photoId);
  if (!photo) return null;

  const cursor = toPhotoCursor(photo);
  return {
    photo,
    bodySites: [bodySite],
    ...(await readSitePhotoIndex(sql, bodySite, cursor)),
    previousId: (await readNextSitePhoto(sql, bodySite, 'newestFirst', cursor))?.id,
    nextId: (await readNextSitePhoto(sql, bodySite, 'oldestFirst', cursor))?.id,
  };
}

/** Returns a photo with its index among `bodySite`'s photos if given, else among its record's. */
export function loadViewedPhoto(
  { database }: AppDependencies,
  photoId: number,
  bodySite: BodySite | undefined,
): Promise<ViewedPhoto | null> {
  return database.read((sql) =>
    bodySite ? readWithinSite(sql, photoId, bodySite) : readWithinRecord(sql, photoId),
  );
}

export function setPhotoSensitivity(
  { database }: AppDependencies,
  { id, isSensitive }: Pick<Photo, 'id' | 'isSensitive'>,
): Promise<void> {
  return database.write((sql) => updatePhotoSensitivity(sql, id, isSensitive));
}
