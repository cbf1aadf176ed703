import { readNextSitePhoto, readSitePhoto } from '../database/sitePhotos';
import { getYearStartCursor } from '../domain/photoCursor';
import { toZonedTime } from '../domain/time';
import type { BodySite } from '../types/bodySite';
import type { ComparisonSelection, PhotoOrder, SitePhoto } from '../types/siteHistory';
import type { ZonedTime } from '../types/time';
import type { AppDependencies } from './dependencies';

export type PhotoComparison = { older: SitePhoto; newer: SitePhoto } | null;

/**
 * Returns the chosen photos in date order, or null if the site has none. The earliest and the
 * latest are the defaults for a photo that was not chosen or no longer belongs to the site.
 */
export function loadPhotoComparison(
  { database }: AppDependencies,
  bodySite: BodySite,
  selection: ComparisonSelection,
): Promise<PhotoComparison> {
  return database.read(async (sql) => {
    async function readPhoto(
      photoId: number | undefined,
      defaultOrder: PhotoOrder,
    ): Promise<SitePhoto | null> {
      const chosenPhoto =
        photoId === undefined ? null : await readSitePhoto(sql, bodySite, photoId);
      return chosenPhoto ?? readNextSitePhoto(sql, bodySite, defaultOrder, null);
    }

    const older = await readPhoto(selection.older, 'oldestFirst');
    const newer = await readPhoto(selection.newer, 'newestFirst');
    if (!older || !newer) return null;
    return older.takenAt.epochMs <= newer.takenAt.epochMs
      ? { older, newer }
      : { older: newer, newer: older };
  });
}

function getYear({ localDate }: ZonedTime): number {
  return Number(localDate.slice(0, 4));
}

/** Returns the years in which the site has a photo, in ascending order. */
export function listSitePhotoYears(
  { database, clock }: AppDependencies,
  bodySite: BodySite,
): Promise<number[]> {
  return database.read(async (sql) => {
    const years = new Set<number>();
    let photo = await readNextSitePhoto(sql, bodySite, 'oldestFirst', null);
    while (photo) {
      years.add(getYear(photo.takenAt));
      // The cursor is in the current time zone, where the photo's year can differ from its own.
      const nextYear = getYear(toZonedTime(photo.takenAt.epochMs, clock)) + 1;
      photo = await readNextSitePhoto(
        sql,
        bodySite,
        'oldestFirst',
        getYearStartCursor(nextYear, clock),
      );
    }
    return [...years];
  });
}
