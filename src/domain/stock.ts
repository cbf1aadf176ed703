import type { StockLevel, UseDeduction } from '../types/dressing';

interface StockChange {
  stock: number;
  use: UseDeduction;
  /** The part of an increase that the stock could not cover. */
  missingCount: number;
}

/**
 * Returns the stock and the use after the use's count changes to `count`. `previousUse` is null
 * for a new use, and `count` is 0 for a removed one.
 */
export function computeStockChange(
  { stock, recountRevision }: StockLevel,
  previousUse: UseDeduction | null,
  count: number,
): StockChange {
  const use = previousUse ?? { count: 0, deductedCount: 0, recountRevision };

  // A recount already reflects every use that was saved before it.
  if (use.recountRevision !== recountRevision) {
    return { stock, use: { ...use, count, deductedCount: 0 }, missingCount: 0 };
  }

  const increase = Math.max(0, count - use.count);
  const takenCount = Math.min(increase, stock);
  const returnedCount = Math.max(0, use.deductedCount - count);
  return {
    stock: stock - takenCount + returnedCount,
    use: { ...use, count, deductedCount: use.deductedCount + takenCount - returnedCount },
    missingCount: increase - takenCount,
  };
}
