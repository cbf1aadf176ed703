import { runTransaction } from '../../src/database/transaction';
import type { SqlExecutor } from '../../src/device/sqlite';
import { isDiskFullError } from '../../src/domain/errors';
import { createFakeDevice } from '../fakes';

async function openNotesDatabase(): Promise<SqlExecutor> {
  const sql = await createFakeDevice().sqliteDriver.openMainDatabase();
  await sql.execute('CREATE TABLE notes (content TEXT)');
  return sql;
}

function insertNote(sql: SqlExecutor, content: string): Promise<unknown> {
  return sql.run('INSERT INTO notes VALUES (?)', [content]);
}

/** Writes a row that fits and then one that raises a real SQLITE_FULL. Returns the error. */
async function overflowDatabase(sql: SqlExecutor): Promise<unknown> {
  await sql.execute('PRAGMA max_page_count = 1');
  return runTransaction(sql, async () => {
    await insertNote(sql, 'short');
    await insertNote(sql, 'long'.repeat(10_000));
  }).catch((error: unknown) => error);
}

describe('runTransaction', () => {
  it('commits and returns the result of a task that resolves', async () => {
    const sql = await openNotesDatabase();

    const result = await runTransaction(sql, () => insertNote(sql, 'kept').then(() => 'result'));

    expect(result).toBe('result');
    expect(await sql.getAll('SELECT * FROM notes')).toEqual([{ content: 'kept' }]);
  });

  it('rolls back a task that rejects', async () => {
    const sql = await openNotesDatabase();

    const transaction = runTransaction(sql, async () => {
      await insertNote(sql, 'dropped');
      throw new Error('Task failed');
    });

    await expect(transaction).rejects.toThrow('Task failed');
    expect(await sql.getAll('SELECT * FROM notes')).toEqual([]);
  });

  it('rejects with SQLITE_FULL itself, not with the error of the rollback', async () => {
    const sql = await openNotesDatabase();

    const error = await overflowDatabase(sql);

    expect(isDiskFullError(error)).toBe(true);
  });

  it('stores only the next transaction after SQLITE_FULL', async () => {
    const sql = await openNotesDatabase();
    await overflowDatabase(sql);
    await sql.execute('PRAGMA max_page_count = 1000');

    await runTransaction(sql, () => insertNote(sql, 'retried'));

    expect(await sql.getAll('SELECT * FROM notes')).toEqual([{ content: 'retried' }]);
  });
});
