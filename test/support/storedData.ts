import path from 'node:path';

import type { SqlExecutor } from '../../src/device/sqlite';

export function getFixturePath(schemaVersion: number, fileName: string): string {
  return path.join(__dirname, '..', 'fixtures', `version${schemaVersion}`, fileName);
}

/** Returns the statements that created every table and index, in a stable order. */
export async function readSchemaText(sql: SqlExecutor): Promise<string> {
  const rows = await sql.getAll<{ sql: string }>(
    `SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL AND name NOT GLOB 'sqlite_*'
     ORDER BY tbl_name, type DESC, name`,
  );
  return rows.map((row) => `${row.sql};\n`).join('\n');
}
