import { readNextSitePhoto, readSitePhoto } from '../database/sitePhotos';
import type { BodySite } from '../types/bodySite';
import type { ComparisonSelection, PhotoOrder, SitePhoto } from '../types/siteHistory';
import type { AppDependencies } from './dependencies';

export type PhotoComparison = { older: SitePhoto; newer: SitePhoto } | null;

/**
 * Returns the chosen photos in date order, or null if the site has none. The earliest and the
 * latest stand in for a photo that was not chosen or no longer belongs to the site.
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

/** Returns each year from the site's earliest photo to its latest. */
export async function listSitePhotoYears(
  dependencies: AppDependencies,
  bodySite: BodySite,
): Promise<number[]> {
  const extremes = await loadPhotoComparison(dependencies, bodySite, {});
  if (!extremes) return [];
  const firstYear = Number(extremes.older.takenAt.localDate.slice(0, 4));
  const lastYear = Number(extremes.newer.takenAt.localDate.slice(0, 4));
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}
