import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

import { readDrafts } from '../database/drafts';
import type { DraftEntry } from '../types/recordDraft';
import { useDatabaseQuery } from './queries';

const DRAFTS_QUERY_KEY = ['drafts'];

export function useDraftsQuery(): UseQueryResult<DraftEntry[]> {
  return useDatabaseQuery(DRAFTS_QUERY_KEY, readDrafts);
}

/** Draft writes happen on each keystroke, so they refresh no query until this is called. */
export function refreshDrafts(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY });
}
