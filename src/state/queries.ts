import {
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SqlExecutor } from '../device/sqlite';
import type { AppDependencies } from '../services/dependencies';
import { useDependencies } from './dependencies';

type QueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime'>;

/** Only this app writes the data, so a result stays fresh until `refreshQueries` runs. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Refetches what is on screen and drops the rest, so that a screen never opens on stale data.
 * A form would copy such data into its fields.
 */
export function refreshQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.invalidateQueries();
}

/** Reads through a service. `queryKey` must hold every value that `read` depends on. */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  read: (dependencies: AppDependencies) => Promise<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  const dependencies = useDependencies();
  return useQuery({ queryKey, queryFn: () => read(dependencies), ...options });
}

/** Reads with a function from src/database, for data that needs no service. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (sql: SqlExecutor) => Promise<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  return useServiceQuery(queryKey, ({ database }) => database.read(read), options);
}

/** Binds a service that changes data to the dependencies, and refreshes all queries after it. */
export function useServiceMutation<Result, Input = void>(
  service: (dependencies: AppDependencies, input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => service(dependencies, input),
    onSettled: () => refreshQueries(queryClient),
  }).mutateAsync;
}
