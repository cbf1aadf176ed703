import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { SqlExecutor } from '../device/sqlite';
import { useDependencies } from './dependencies';

/** Reads keyset pages. While `queryKey` changes, the previous pages stay on screen. */
export function usePagedQuery<Cursor, Page extends { nextCursor: Cursor | null }>(
  queryKey: QueryKey,
  readPage: (sql: SqlExecutor, cursor: Cursor | null) => Promise<Page>,
): UseInfiniteQueryResult<Page[]> {
  const { database } = useDependencies();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => database.read((sql) => readPage(sql, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page: Page) => page.nextCursor,
    select: ({ pages }) => pages,
    placeholderData: keepPreviousData,
  });
}
