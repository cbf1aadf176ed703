import { readDressingStock, updateStock } from '../database/dressingTypes';
import { readStoredDressingUses } from '../database/dressingUses';
import type { SqlExecutor } from '../device/sqlite';
import { computeStockChange } from '../domain/stock';
import type { StockShortage, StoredDressingUse } from '../types/dressing';
import type { RecordInput } from '../types/record';

/**
 * Adjusts stock by the difference between a record's stored uses and `requestedUses`. The caller
 * must store the returned uses in the same transaction. `recordId` is null for a new record.
 */
export async function applyDressingUses(
  sql: SqlExecutor,
  recordId: number | null,
  requestedUses: RecordInput['dressingUses'],
): Promise<{ uses: StoredDressingUse[]; shortages: StockShortage[] }> {
  const storedUses = recordId === null ? [] : await readStoredDressingUses(sql, recordId);
  const removedUses = storedUses
    .filter((stored) => !requestedUses.some((use) => use.dressingTypeId === stored.dressingTypeId))
    .map(({ dressingTypeId }) => ({ dressingTypeId, count: 0 }));

  const uses: StoredDressingUse[] = [];
  const shortages: StockShortage[] = [];
  for (const { dressingTypeId, count } of [...requestedUses, ...removedUses]) {
    const type = await readDressingStock(sql, dressingTypeId);
    const previousUse = storedUses.find((use) => use.dressingTypeId === dressingTypeId) ?? null;
    const { stock, use, missingCount } = computeStockChange(type, previousUse, count);
    await updateStock(sql, dressingTypeId, stock);

    if (count > 0) uses.push({ ...use, dressingTypeId });
    if (missingCount > 0) {
      const { name, size, unit } = type;
      shortages.push({ dressingTypeId, name, size, unit, missingCount });
    }
  }
  return { uses, shortages };
}
