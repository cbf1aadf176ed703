import { LOW_STOCK_DAYS, MIN_FORECAST_AGE_DAYS, USAGE_MONTH_DAYS } from '../constants/dressings';
import type { DressingStatus, DressingType, DressingUsage } from '../types/dressing';
import type { LocalDate } from '../types/time';
import { countDaysBetween } from './time';

function computeDaysRemaining(
  { stock, monthCount, firstUseDate }: DressingType & DressingUsage,
  today: LocalDate,
): number | null {
  if (firstUseDate === null || monthCount === 0) return null;
  const ageDays = countDaysBetween(firstUseDate, today);
  if (ageDays < MIN_FORECAST_AGE_DAYS) return null;

  const averagedDayCount = Math.min(ageDays + 1, USAGE_MONTH_DAYS);
  // Dividing by the daily average instead would let its rounding error lose a whole day.
  return Math.floor((stock * averagedDayCount) / monthCount);
}

export function computeDressingStatus(
  type: DressingType & DressingUsage,
  today: LocalDate,
): DressingStatus {
  const daysRemaining = computeDaysRemaining(type, today);
  const isRunningOut = daysRemaining !== null && daysRemaining <= LOW_STOCK_DAYS;
  const isLow = !type.isArchived && (type.stock <= type.lowStockAt || isRunningOut);
  return { ...type, daysRemaining, isLow };
}

/** Returns the active types whose stock will not last from `today` until `visitDate`. */
export function listTypesRunningOut(
  statuses: readonly DressingStatus[],
  today: LocalDate,
  visitDate: LocalDate,
): DressingStatus[] {
  const daysUntilVisit = countDaysBetween(today, visitDate);
  return statuses.filter(({ isArchived, stock, monthCount, daysRemaining }) => {
    // A type in use that has run out already needs no forecast.
    const coveredDayCount = stock === 0 && monthCount > 0 ? 0 : daysRemaining;
    return !isArchived && coveredDayCount !== null && coveredDayCount < daysUntilVisit;
  });
}
