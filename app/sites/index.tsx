import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteOverview } from '../../src/components/siteHistory/SiteOverview';
import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { StackScreen } from '../../src/components/ui/StackScreen';
import { readSiteSummaries } from '../../src/database/siteHistory';
import { useDatabaseQuery } from '../../src/state/queries';
import { useStartRecord } from '../../src/state/useStartRecord';

/** 部位ごとの経過: the sites that have records. */
export default function SiteOverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const startRecord = useStartRecord();
  const query = useDatabaseQuery(['siteSummaries'], readSiteSummaries);
  return (
    <StackScreen title={t('siteHistory.overview.title')}>
      <QueryContent query={query} skeletonHeights={[362, 280]}>
        {(summaries) => (
          <ScrollContent>
            {summaries.length > 0 ? (
              <SiteOverview summaries={summaries} />
            ) : (
              <EmptyState
                icon="body-outline"
                title={t('siteHistory.overview.emptyTitle')}
                message={t('siteHistory.overview.emptyMessage')}
              >
                <Button
                  label={t('common.newRecord')}
                  size="large"
                  icon="add"
                  onPress={startRecord}
                />
              </EmptyState>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </StackScreen>
  );
}
