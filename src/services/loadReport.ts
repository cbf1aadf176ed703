import { readDosesInPeriod } from '../database/doses';
import { readDressingTypes } from '../database/dressingTypes';
import { readRecordsInPeriod } from '../database/records';
import { toZonedTime } from '../domain/time';
import type { Photo } from '../types/photo';
import type { Report } from '../types/report';
import type { ShareOptions } from '../types/share';
import type { AppDependencies } from './dependencies';

function isPhotoRequested(photo: Photo, { includesPhotos, bodySite }: ShareOptions): boolean {
  const matchesSite = bodySite === null || photo.bodySite === null || photo.bodySite === bodySite;
  return includesPhotos && matchesSite;
}

function isPhotoWithheld(photo: Photo, options: ShareOptions): boolean {
  return photo.isSensitive && !options.includesSensitivePhotos;
}

/** Returns null if the period has no record, even if it has doses. */
export async function loadReport(
  { database, clock }: AppDependencies,
  options: ShareOptions,
): Promise<Report | null> {
  const { records, doses, dressingTypes } = await database.read(async (sql) => ({
    records: await readRecordsInPeriod(sql, options.period, options.bodySite),
    doses: await readDosesInPeriod(sql, options.period),
    dressingTypes: await readDressingTypes(sql),
  }));
  if (records.length === 0) return null;

  const withheldPhotos = records
    .flatMap((record) => record.photos)
    .filter((photo) => isPhotoRequested(photo, options) && isPhotoWithheld(photo, options));
  return {
    options,
    createdOn: toZonedTime(clock.getCurrentTime(), clock).localDate,
    records: records.map((record) => ({
      ...record,
      photos: record.photos.filter(
        (photo) => isPhotoRequested(photo, options) && !isPhotoWithheld(photo, options),
      ),
    })),
    doses,
    dressingTypes,
    omittedSensitivePhotoCount: withheldPhotos.length,
  };
}
