import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { listDressingStatuses } from '../services/dressingStock';
import type { DressingStatus } from '../types/dressing';
import { useServiceQuery } from './queries';
import { useToday } from './time';

/** Returns every type with today's totals. At midnight the old ones stay until those load. */
export function useDressingStatuses(): UseQueryResult<DressingStatus[]> {
  const today = useToday();
  return useServiceQuery(
    ['dressingStatuses', today],
    (dependencies) => listDressingStatuses(dependencies, today),
    { placeholderData: keepPreviousData },
  );
}
