import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getYearStartCursor } from '../../domain/photoCursor';
import { buildPhotoTimeline } from '../../domain/timeline';
import { listSitePhotoYears } from '../../services/photoComparison';
import { useDependencies } from '../../state/dependencies';
import { navigateBack } from '../../state/navigation';
import { useServiceQuery } from '../../state/queries';
import { updateComparison, useComparisonStore, useSitePhotoPages } from '../../state/siteHistory';
import { useToday } from '../../state/time';
import type { BodySite } from '../../types/bodySite';
import type { ComparisonSlot } from '../../types/siteHistory';
import { Timeline } from '../records/Timeline';
import { Chip } from '../ui/Chip';
import { QueryContent } from '../ui/QueryContent';
import { ScrollContent } from '../ui/ScrollContent';
import { WrapRow } from '../ui/WrapRow';
import { NoPhotoState } from './NoPhotoState';

/** A site's photos to compare, starting at the end that `slot` names or at a chosen year. */
export function SitePhotoPicker({
  bodySite,
  slot,
}: {
  bodySite: BodySite;
  slot: ComparisonSlot;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const today = useToday();
  const [startYear, setStartYear] = useState<number | null>(null);
  const { data: years = [] } = useServiceQuery(['sitePhotoYears', bodySite], (dependencies) =>
    listSitePhotoYears(dependencies, bodySite),
  );

  const isOlderSlot = slot === 'older';
  const query = useSitePhotoPages(
    bodySite,
    isOlderSlot ? 'oldestFirst' : 'newestFirst',
    startYear === null ? null : getYearStartCursor(isOlderSlot ? startYear : startYear + 1, clock),
  );

  // The other slot's photo is left out, so that no photo is compared with itself.
  const selection = useComparisonStore((selections) => selections[bodySite]);
  const excludedPhotoId = selection?.[isOlderSlot ? 'newer' : 'older'];
  const rows = useMemo(() => {
    const photos = query.data?.flatMap((page) => page.photos) ?? [];
    return buildPhotoTimeline(
      photos.filter(({ id }) => id !== excludedPhotoId),
      today,
    );
  }, [query.data, excludedPhotoId, today]);
  const orderedYears = isOlderSlot ? years : [...years].reverse();

  return (
    <QueryContent query={query} skeletonHeights={[150, 150, 150]}>
      {(pages) =>
        pages[0]?.photos.length === 0 ? (
          <ScrollContent>
            <NoPhotoState size="full" />
          </ScrollContent>
        ) : (
          <Timeline
            rows={rows}
            query={query}
            selectedPhotoId={selection?.[slot]}
            onPhotoPress={(photo) => {
              updateComparison(bodySite, { [slot]: photo.id });
              navigateBack();
            }}
            header={
              years.length > 1 && (
                <WrapRow>
                  {orderedYears.map((year) => (
                    <Chip
                      key={year}
                      label={t('siteHistory.comparison.year', { year })}
                      isSelected={year === (startYear ?? orderedYears[0])}
                      onPress={() => setStartYear(year)}
                    />
                  ))}
                </WrapRow>
              )
            }
          />
        )
      }
    </QueryContent>
  );
}
