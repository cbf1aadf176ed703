import { router, useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFilterBar } from '../../src/components/records/RecordFilterBar';
import { Timeline, type TimelineRef } from '../../src/components/records/Timeline';
import { Button } from '../../src/components/ui/Button';
import { CardRow } from '../../src/components/ui/CardRow';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { FloatingButton } from '../../src/components/ui/FloatingButton';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { TabScreen } from '../../src/components/ui/TabScreen';
import { buildRecordTimeline } from '../../src/domain/timeline';
import { EMPTY_FILTER, useRecordListStore, useRecordPages } from '../../src/state/recordList';
import { useToday } from '../../src/state/time';
import { useStartRecord } from '../../src/state/useStartRecord';

/** Record List: all records by day, newest first. */
export default function RecordListScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const startRecord = useStartRecord();
  const { filter, resetCount } = useRecordListStore();
  const query = useRecordPages(filter);
  const hasRecords = Boolean(useRecordPages(EMPTY_FILTER).data?.[0]?.records.length);
  const rows = useMemo(
    () => buildRecordTimeline(query.data?.flatMap((page) => page.records) ?? [], today),
    [query.data, today],
  );

  const timelineRef = useRef<TimelineRef>(null);
  const isFocused = useIsFocused();
  const scrolledResetCountRef = useRef(resetCount);
  // A list that another screen covers may not scroll, so this waits for the focus.
  useEffect(() => {
    if (!isFocused || scrolledResetCountRef.current === resetCount) return;
    scrolledResetCountRef.current = resetCount;
    timelineRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isFocused, resetCount]);

  const emptyState = (
    <ScrollContent>
      <EmptyState
        icon="reader-outline"
        title={t('records.list.emptyTitle')}
        message={t('records.list.emptyMessage')}
      >
        <Button label={t('common.newRecord')} size="large" icon="add" onPress={startRecord} />
      </EmptyState>
    </ScrollContent>
  );

  const header = (
    <>
      <CardRow
        label={t('records.list.siteHistory')}
        description={t('records.list.siteHistoryDescription')}
        icon="body-outline"
        onPress={() => router.navigate('/sites')}
      />
      <RecordFilterBar key={resetCount} filter={filter} />
      {rows.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('records.list.noMatchTitle')}
          message={t('records.list.noMatchMessage')}
        />
      )}
    </>
  );

  return (
    <TabScreen
      title={t('records.list.title')}
      headerAction={
        <Button
          label={t('records.list.share')}
          variant="pill"
          icon="share-outline"
          onPress={() => router.navigate('/share')}
        />
      }
      floatingAction={
        hasRecords && <FloatingButton label={t('common.newRecord')} onPress={startRecord} />
      }
    >
      <QueryContent query={query} skeletonHeights={[70, 48, 94, 94, 94]}>
        {() =>
          hasRecords ? (
            <Timeline ref={timelineRef} rows={rows} query={query} header={header} />
          ) : (
            emptyState
          )
        }
      </QueryContent>
    </TabScreen>
  );
}
