import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import type { TimelineRow } from '../../domain/timeline';
import type { SitePhoto } from '../../types/siteHistory';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TimelineRowView } from './TimelineRowView';

/** Lets the last row scroll clear of a floating button and a toast. */
const BOTTOM_PADDING = 96;

export type TimelineRef = FlashListRef<TimelineRow>;

interface TimelineProps {
  ref?: Ref<TimelineRef>;
  rows: readonly TimelineRow[];
  /** The paged query that `rows` were built from. */
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isError' | 'fetchNextPage'>;
  /** Scrolls with the rows. */
  header: ReactNode;
  selectedPhotoId?: number;
  onPhotoPress?: (photo: SitePhoto) => void;
}

/** A virtualised list of records or photos that loads the next page as its end comes near. */
export function Timeline({
  ref,
  rows,
  query,
  header,
  selectedPhotoId,
  onPhotoPress,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();

  function loadNextPage(): void {
    void query.fetchNextPage({ cancelRefetch: false });
  }

  // FlashList renders every mounted row again when this function changes.
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<TimelineRow>) => (
      <TimelineRowView row={item} selectedPhotoId={selectedPhotoId} onPhotoPress={onPhotoPress} />
    ),
    [selectedPhotoId, onPhotoPress],
  );

  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onEndReached={query.hasNextPage && !query.isError ? loadNextPage : undefined}
      onEndReachedThreshold={1.5}
      // Otherwise a record added at the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isError && (
            <Banner title={t('records.list.loadMoreFailed')} message={t('common.errors.load')}>
              <Button
                label={t('records.list.loadMore')}
                variant="secondary"
                onPress={loadNextPage}
              />
            </Banner>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  footer: { paddingHorizontal: GUTTER, paddingBottom: BOTTOM_PADDING },
});
