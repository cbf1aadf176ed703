import type { SqlExecutor } from '../device/sqlite';
import type { DressingType, DressingTypeInput, DressingUnit, StockLevel } from '../types/dressing';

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

export async function updateStock(sql: SqlExecutor, id: number, stock: number): Promise<void> {
  await sql.run('UPDATE dressing_types SET stock = ? WHERE id = ?', [stock, id]);
}

export async function updateDressingArchived(
  sql: SqlExecutor,
  id: number,
  isArchived: boolean,
): Promise<void> {
  await sql.run('UPDATE dressing_types SET is_archived = ? WHERE id = ?', [Number(isArchived), id]);
}
