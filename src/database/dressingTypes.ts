import type { SqlExecutor } from '../device/sqlite';
import type {
  DressingType,
  DressingTypeInput,
  DressingUnit,
  DressingUsage,
  StockLevel,
} from '../types/dressing';
import type { Period } from '../types/time';

interface DressingTypeRow {
  id: number;
  name: string;
  size: string;
  unit: DressingUnit;
  stock: number;
  low_stock_at: number;
  units_per_box: number;
  is_archived: number;
  recount_revision: number;
}

function toDressingType(row: DressingTypeRow): DressingType {
  return {
    id: row.id,
    name: row.name,
    size: row.size,
    unit: row.unit,
    stock: row.stock,
    lowStockAt: row.low_stock_at,
    unitsPerBox: row.units_per_box,
    isArchived: row.is_archived === 1,
  };
}

/** Returns every type, archived ones included, in the order in which they were added. */
export async function readDressingTypes(sql: SqlExecutor): Promise<DressingType[]> {
  const rows = await sql.getAll<DressingTypeRow>('SELECT * FROM dressing_types ORDER BY id');
  return rows.map(toDressingType);
}

/** Like `readDressingTypes`, with each type's totals for the two periods and its first use. */
export async function readDressingTypesWithUsage(
  sql: SqlExecutor,
  week: Period,
  month: Period,
): Promise<(DressingType & DressingUsage)[]> {
  const rows = await sql.getAll<DressingTypeRow & DressingUsage>(
    `SELECT *,
       (SELECT coalesce(sum(count), 0) FROM dressing_uses
        WHERE dressing_type_id = types.id AND local_date BETWEEN ? AND ?) AS weekCount,
       (SELECT coalesce(sum(count), 0) FROM dressing_uses
        WHERE dressing_type_id = types.id AND local_date BETWEEN ? AND ?) AS monthCount,
       (SELECT min(local_date) FROM dressing_uses WHERE dressing_type_id = types.id) AS firstUseDate
     FROM dressing_types AS types ORDER BY id`,
    [week.startDate, week.endDate, month.startDate, month.endDate],
  );
  return rows.map((row) => ({
    ...toDressingType(row),
    weekCount: row.weekCount,
    monthCount: row.monthCount,
    firstUseDate: row.firstUseDate,
  }));
}

/** Rejects if the type does not exist. */
export async function readDressingStock(
  sql: SqlExecutor,
  id: number,
): Promise<DressingType & StockLevel> {
  const row = await sql.getFirst<DressingTypeRow>('SELECT * FROM dressing_types WHERE id = ?', [
    id,
  ]);
  if (!row) throw new Error(`Table dressing_types has no row with id ${id}`);
  return { ...toDressingType(row), recountRevision: row.recount_revision };
}

/** Returns the new type's id. */
export async function insertDressingType(
  sql: SqlExecutor,
  input: DressingTypeInput,
): Promise<number> {
  const { lastInsertRowId } = await sql.run(
    `INSERT INTO dressing_types (name, size, unit, stock, low_stock_at, units_per_box)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [input.name, input.size, input.unit, input.stock, input.lowStockAt, input.unitsPerBox],
  );
  return lastInsertRowId;
}

/** Leaves the stock alone, which a record may have changed since `input` was read. */
export async function updateDressingDetails(
  sql: SqlExecutor,
  id: number,
  input: Omit<DressingTypeInput, 'stock'>,
): Promise<void> {
  await sql.run(
    `UPDATE dressing_types SET name = ?, size = ?, unit = ?, low_stock_at = ?, units_per_box = ?
     WHERE id = ?`,
    [input.name, input.size, input.unit, input.lowStockAt, input.unitsPerBox, id],
  );
}

export async function updateStock(sql: SqlExecutor, id: number, stock: number): Promise<void> {
  await sql.run('UPDATE dressing_types SET stock = ? WHERE id = ?', [stock, id]);
}

/** Sets the stock and detaches every earlier use from it. */
export async function updateRecountedStock(
  sql: SqlExecutor,
  id: number,
  stock: number,
): Promise<void> {
  await sql.run(
    'UPDATE dressing_types SET stock = ?, recount_revision = recount_revision + 1 WHERE id = ?',
    [stock, id],
  );
}

export async function updateDressingArchived(
  sql: SqlExecutor,
  id: number,
  isArchived: boolean,
): Promise<void> {
  await sql.run('UPDATE dressing_types SET is_archived = ? WHERE id = ?', [Number(isArchived), id]);
}

export async function deleteDressingType(sql: SqlExecutor, id: number): Promise<void> {
  await sql.run('DELETE FROM dressing_types WHERE id = ?', [id]);
}
