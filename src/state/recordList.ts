import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { readRecordPage } from '../database/recordSummaries';
import type { RecordCursor, RecordFilter, RecordPage } from '../types/record';
import { usePagedQuery } from './pagedQuery';
import { createResettableStore } from './stores';

export const EMPTY_FILTER: RecordFilter = { bodySite: null, painLevel: null, searchText: '' };

/** A change of `resetCount` makes the list scroll to the top and close its search field. */
export const useRecordListStore = createResettableStore({ filter: EMPTY_FILTER, resetCount: 0 });

export function updateRecordFilter(changes: Partial<RecordFilter>): void {
  useRecordListStore.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

/** Shows all records from the top, so that a record just saved is not hidden by a filter. */
export function resetRecordList(): void {
  useRecordListStore.setState(({ resetCount }) => ({
    filter: EMPTY_FILTER,
    resetCount: resetCount + 1,
  }));
}

export function useRecordPages(filter: RecordFilter): UseInfiniteQueryResult<RecordPage[]> {
  return usePagedQuery(['recordPages', filter], (sql, cursor: RecordCursor | null) =>
    readRecordPage(sql, filter, cursor),
  );
}
