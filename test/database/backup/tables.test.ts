import { COPY_BATCH_SIZE, replaceRows } from '../../../src/database/backup/copyRows';
import { BACKUP_COLUMNS, BACKUP_EXCLUSIONS } from '../../../src/database/backup/tables';
import type { SqlExecutor } from '../../../src/device/sqlite';
import { createFakeDependencies } from '../../fakes';
import { readTableColumns } from '../../support/backups';

function listQualifiedColumns(tables: Record<string, readonly string[]>): string[] {
  return Object.entries(tables).flatMap(([table, columns]) =>
    columns.map((column) => `${table}.${column}`),
  );
}

test('every column is either restored or excluded with a reason', async () => {
  const { database } = await createFakeDependencies();

  const storedColumns = listQualifiedColumns(await database.read(readTableColumns));

  const expectedColumns = storedColumns.filter(
    (column) => !BACKUP_EXCLUSIONS[column] && !BACKUP_EXCLUSIONS[column.split('.')[0]],
  );
  expect(listQualifiedColumns(BACKUP_COLUMNS).sort()).toEqual(expectedColumns.sort());
});

test('every exclusion names a table or column that exists', async () => {
  const { database } = await createFakeDependencies();

  const tables = await database.read(readTableColumns);

  expect([...Object.keys(tables), ...listQualifiedColumns(tables)]).toEqual(
    expect.arrayContaining(Object.keys(BACKUP_EXCLUSIONS)),
  );
});

test('replaceRows inserts a batch of rows with each statement', async () => {
  const source = await createFakeDependencies();
  const target = await createFakeDependencies();
  await source.database.write((sql) =>
    sql.run(
      `WITH RECURSIVE series (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM series WHERE id < ?)
       INSERT INTO dose_logs SELECT id, id, 540, '2027-01-01', '' FROM series`,
      [2 * COPY_BATCH_SIZE + 1],
    ),
  );
  const insertedCounts: number[] = [];
  const recordInserts = (sql: SqlExecutor): SqlExecutor => ({
    ...sql,
    run: async (statement, parameters) => {
      const result = await sql.run(statement, parameters);
      if (statement.includes('dose_logs')) insertedCounts.push(result.changes);
      return result;
    },
  });

  await source.database.read((sourceSql) =>
    target.database.write((sql) => replaceRows(recordInserts(sql), sourceSql)),
  );

  expect(insertedCounts).toEqual([COPY_BATCH_SIZE, COPY_BATCH_SIZE, 1]);
});
