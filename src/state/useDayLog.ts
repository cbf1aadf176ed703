import type { UseQueryResult } from '@tanstack/react-query';

import { readDayLog } from '../database/days';
import type { DayLog } from '../types/day';
import type { LocalDate } from '../types/time';
import { useDatabaseQuery } from './queries';

export function useDayLog(localDate: LocalDate): UseQueryResult<DayLog> {
  return useDatabaseQuery(['dayLog', localDate], (sql) => readDayLog(sql, localDate));
}
