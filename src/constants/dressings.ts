import type { DressingUnit } from '../types/dressing';

export const DRESSING_UNITS: readonly DressingUnit[] = ['sheet', 'roll', 'tube', 'piece'];

export const DEFAULT_UNITS_PER_BOX = 10;

export const USAGE_WEEK_DAYS = 7;
export const USAGE_MONTH_DAYS = 30;

/** Days remaining is not forecast until a type's first use is this many days old. */
export const MIN_FORECAST_AGE_DAYS = 7;

/** A type is low once this many days or fewer remain. */
export const LOW_STOCK_DAYS = 7;
