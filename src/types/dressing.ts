import type { LocalDate } from './time';

export type DressingUnit = 'sheet' | 'roll' | 'tube' | 'piece';

export interface DressingType {
  id: number;
  name: string;
  size: string;
  unit: DressingUnit;
  stock: number;
  lowStockAt: number;
  unitsPerBox: number;
  isArchived: boolean;
}

/** How many of one dressing type a record used, with the type's current name. */
export interface DressingUse extends Pick<DressingType, 'name' | 'size' | 'unit'> {
  dressingTypeId: number;
  count: number;
  /** The amount that deleting the record returns to stock. */
  returnableCount: number;
}

/** A save that asked for more of a type than its stock held. */
export interface StockShortage extends Pick<DressingType, 'name' | 'size' | 'unit'> {
  dressingTypeId: number;
  missingCount: number;
}

/** A type's stock, and the number of times that it has been recounted. */
export interface StockLevel {
  stock: number;
  recountRevision: number;
}

/** A use with its effect on stock. */
export interface UseDeduction {
  count: number;
  /** The amount really taken from stock: less than `count` after a shortage. */
  deductedCount: number;
  /** The type's `recountRevision` when the use was first saved. */
  recountRevision: number;
}

export interface StoredDressingUse extends UseDeduction {
  dressingTypeId: number;
}

/** Validated values for a new or edited type. */
export type DressingTypeInput = Omit<DressingType, 'id' | 'isArchived'>;

export interface DressingUsage {
  /** Totals of the last 7 and 30 days, today included. */
  weekCount: number;
  monthCount: number;
  /** Null if no record uses the type. */
  firstUseDate: LocalDate | null;
}

/** A type with its usage and forecast, as the Dressings screen shows it. */
export interface DressingStatus extends DressingType, DressingUsage {
  /** Null while there is too little usage to forecast from. */
  daysRemaining: number | null;
  isLow: boolean;
}

export interface EditableDressingType extends DressingType {
  /** True if a record uses the type, so that removing it archives it. */
  isUsed: boolean;
}
