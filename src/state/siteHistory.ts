import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { readSitePhotoPage } from '../database/sitePhotos';
import type { BodySite } from '../types/bodySite';
import type {
  ComparisonSelection,
  PhotoCursor,
  PhotoOrder,
  SitePhotoPage,
} from '../types/siteHistory';
import { usePagedQuery } from './pagedQuery';
import { createResettableStore } from './stores';

/** The photos chosen for each site's comparison, which the picker screen hands back. */
export const useComparisonStore = createResettableStore<
  Partial<Record<BodySite, ComparisonSelection>>
>({});

/** Adds to the site's selection, or clears it if `changes` is null. */
export function updateComparison(bodySite: BodySite, changes: ComparisonSelection | null): void {
  useComparisonStore.setState((selections) => ({
    [bodySite]: changes ? { ...selections[bodySite], ...changes } : undefined,
  }));
}

export function useSitePhotoPages(
  bodySite: BodySite,
  order: PhotoOrder,
  startCursor: PhotoCursor | null = null,
): UseInfiniteQueryResult<SitePhotoPage[]> {
  return usePagedQuery(
    ['sitePhotoPages', bodySite, order, startCursor],
    (sql, cursor: PhotoCursor | null) =>
      readSitePhotoPage(sql, bodySite, order, cursor ?? startCursor),
  );
}
