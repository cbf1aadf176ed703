import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildPhotoTimeline, buildRecordTimeline } from '../../domain/timeline';
import type { SiteHistory } from '../../services/siteHistory';
import { EMPTY_FILTER, useRecordPages } from '../../state/recordList';
import { useSitePhotoPages } from '../../state/siteHistory';
import { useToday } from '../../state/time';
import type { BodySite } from '../../types/bodySite';
import { Timeline } from '../records/Timeline';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { PhotoComparisonSection } from './PhotoComparisonSection';
import { SiteFiguresCard } from './SiteFiguresCard';
import { TrendSection } from './TrendSection';

const VIEWS = ['photos', 'records'] as const;

/** A site's figures, comparison and trend, followed by all its photos or records. */
export function SiteTimeline({
  bodySite,
  history,
}: {
  bodySite: BodySite;
  history: SiteHistory;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { figures, comparison, days } = history;
  const [view, setView] = useState<(typeof VIEWS)[number]>('photos');
  const hasPhotos = figures.photoCount > 0;
  const isShowingPhotos = hasPhotos && view === 'photos';

  const photoQuery = useSitePhotoPages(bodySite, 'newestFirst');
  const recordQuery = useRecordPages({ ...EMPTY_FILTER, bodySite });
  const rows = useMemo(
    () =>
      isShowingPhotos
        ? buildPhotoTimeline(photoQuery.data?.flatMap((page) => page.photos) ?? [], today)
        : buildRecordTimeline(recordQuery.data?.flatMap((page) => page.records) ?? [], today),
    [isShowingPhotos, photoQuery.data, recordQuery.data, today],
  );

  return (
    <Timeline
      rows={rows}
      query={isShowingPhotos ? photoQuery : recordQuery}
      onPhotoPress={(photo) => router.navigate(`/photo/${photo.id}?site=${bodySite}`)}
      header={
        <>
          <SiteFiguresCard figures={figures} />
          <PhotoComparisonSection
            bodySite={bodySite}
            comparison={comparison}
            photoCount={figures.photoCount}
          />
          <TrendSection days={days} lastDate={figures.lastDate} />
          <Section title={t('siteHistory.timeline.title')}>
            {hasPhotos && (
              <SegmentedControl
                options={VIEWS.map((value) => ({
                  value,
                  label: t(`siteHistory.timeline.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
            )}
          </Section>
        </>
      }
    />
  );
}
