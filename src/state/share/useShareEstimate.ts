import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readShareTotals } from '../../database/shareTotals';
import { estimateShare } from '../../domain/reportSize';
import { findPeriodError } from '../../domain/sharePeriod';
import type { ShareEstimate, ShareOptions } from '../../types/share';
import { useDependencies } from '../dependencies';

/** The photo options need no new query. For an invalid period, the last estimate remains. */
export function useShareEstimate(options: ShareOptions): UseQueryResult<ShareEstimate> {
  const { database } = useDependencies();
  const { period, bodySite } = options;
  return useQuery({
    queryKey: ['shareTotals', period, bodySite],
    queryFn: () => database.read((sql) => readShareTotals(sql, period, bodySite)),
    select: (totals) => estimateShare(totals, options),
    enabled: findPeriodError(period) === null,
    placeholderData: keepPreviousData,
  });
}
