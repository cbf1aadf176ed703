import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => Promise<unknown> };
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** A screen body that shows a skeleton, then an error with a retry or the loaded content. */
export function QueryContent<Data>({
  query,
  skeletonHeights = [96, 96, 96],
  children,
}: QueryContentProps<Data>): ReactNode {
  // Data wins over a failed refetch, so that a form on screen keeps what was typed.
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return <Skeleton blockHeights={skeletonHeights} />;
}
