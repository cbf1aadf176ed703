import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveWallTime } from '../../domain/time';
import { buildPhotoTimeline } from '../../domain/timeline';
import { listSitePhotoYears } from '../../services/photoComparison';
import { useDependencies } from '../../state/dependencies';
import { navigateBack } from '../../state/navigation';
import { useServiceQuery } from '../../state/queries';
import { updateComparison, useSitePhotoPages } from '../../state/siteHistory';
import { useToday } from '../../state/time';
import type { BodySite } from '../../types/bodySite';
import type { ComparisonSlot, PhotoCursor } from '../../types/siteHistory';
import { Timeline } from '../records/Timeline';
import { Chip } from '../ui/Chip';
import { QueryContent } from '../ui/QueryContent';
import { WrapRow } from '../ui/WrapRow';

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

  function getYearCursor(year: number): PhotoCursor {
    const localDate = `${slot === 'older' ? year : year + 1}-01-01`;
    return { takenAt: resolveWallTime({ localDate, minuteOfDay: 0 }, clock).epochMs, id: 0 };
  }

  const query = useSitePhotoPages(
    bodySite,
    slot === 'older' ? 'oldestFirst' : 'newestFirst',
    startYear === null ? null : getYearCursor(startYear),
  );
  const rows = useMemo(
    () => buildPhotoTimeline(query.data?.flatMap((page) => page.photos) ?? [], today),
    [query.data, today],
  );
  const orderedYears = slot === 'older' ? years : [...years].reverse();

  return (
    <QueryContent query={query} skeletonHeights={[150, 150, 150]}>
      {() => (
        <Timeline
          rows={rows}
          query={query}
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
      )}
    </QueryContent>
  );
}
