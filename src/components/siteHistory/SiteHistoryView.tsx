import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { loadSiteHistory } from '../../services/siteHistory';
import { useServiceQuery } from '../../state/queries';
import { updateComparison, useComparisonStore } from '../../state/siteHistory';
import { useToday } from '../../state/time';
import { useStartRecord } from '../../state/useStartRecord';
import type { BodySite } from '../../types/bodySite';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { ScrollContent } from '../ui/ScrollContent';
import { StackScreen } from '../ui/StackScreen';
import { SiteTimeline } from './SiteTimeline';

/** The screen of one site's history. */
export function SiteHistoryView({ bodySite }: { bodySite: BodySite }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const startRecord = useStartRecord();
  const selection = useComparisonStore((selections) => selections[bodySite]) ?? {};
  const input = { bodySite, today, selection };
  const query = useServiceQuery(
    ['siteHistory', input],
    (dependencies) => loadSiteHistory(dependencies, input),
    { placeholderData: keepPreviousData },
  );

  // The next visit starts with the earliest and the latest photo again.
  useEffect(() => () => updateComparison(bodySite, null), [bodySite]);

  return (
    <StackScreen
      title={t('siteHistory.title', { site: t(`body.sites.${bodySite}`) })}
      footer={
        <Button
          label={t('siteHistory.newRecord')}
          size="large"
          icon="add"
          onPress={() => startRecord({ bodySite })}
        />
      }
    >
      <QueryContent query={query} skeletonHeights={[84, 300, 260]}>
        {(history) =>
          history ? (
            <SiteTimeline bodySite={bodySite} history={history} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="body-outline"
                title={t('siteHistory.emptyTitle')}
                message={t('siteHistory.emptyMessage')}
              />
            </ScrollContent>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
