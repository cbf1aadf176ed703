import { USAGE_MONTH_DAYS, USAGE_WEEK_DAYS } from '../constants/dressings';
import {
  readDressingStock,
  readDressingTypesWithUsage,
  updateRecountedStock,
  updateStock,
} from '../database/dressingTypes';
import { computeDressingStatus } from '../domain/stockForecast';
import { getTrailingPeriod } from '../domain/time';
import type { DressingStatus } from '../types/dressing';
import type { LocalDate } from '../types/time';
import type { AppDependencies } from './dependencies';

/** What `undoAddBox` needs to reverse one `addBox`. */
interface AddedBox {
  dressingTypeId: number;
  addedCount: number;
  recountRevision: number;
}

/** Returns every type, archived ones included, in the order in which they were added. */
export async function listDressingStatuses(
  { database }: AppDependencies,
  today: LocalDate,
): Promise<DressingStatus[]> {
  const week = getTrailingPeriod(today, USAGE_WEEK_DAYS);
  const month = getTrailingPeriod(today, USAGE_MONTH_DAYS);
  const types = await database.read((sql) => readDressingTypesWithUsage(sql, week, month));
  return types.map((type) => computeDressingStatus(type, today));
}

export function addBox({ database }: AppDependencies, dressingTypeId: number): Promise<AddedBox> {
  return database.write(async (sql) => {
    const { stock, unitsPerBox, recountRevision } = await readDressingStock(sql, dressingTypeId);
    await updateStock(sql, dressingTypeId, stock + unitsPerBox);
    return { dressingTypeId, addedCount: unitsPerBox, recountRevision };
  });
}

/** Stops at 0. Does nothing after a later recount, which has corrected the stock already. */
export function undoAddBox({ database }: AppDependencies, box: AddedBox): Promise<void> {
  return database.write(async (sql) => {
    const { stock, recountRevision } = await readDressingStock(sql, box.dressingTypeId);
    if (recountRevision !== box.recountRevision) return;
    await updateStock(sql, box.dressingTypeId, Math.max(0, stock - box.addedCount));
  });
}

/** Sets the stock to a counted amount. Uses saved before it no longer change stock. */
export function recountStock(
  { database }: AppDependencies,
  { dressingTypeId, stock }: { dressingTypeId: number; stock: number },
): Promise<void> {
  return database.write((sql) => updateRecountedStock(sql, dressingTypeId, stock));
}
