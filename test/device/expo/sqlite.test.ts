import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteDriver } from '../../../src/device/expo/sqlite';
import { CACHE_URI, directories, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const BACKUP = { directory: 'exports', name: '記録 1.db' } as const;

const database = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  getFirstAsync: jest.fn(),
  closeAsync: jest.fn(),
};

beforeEach(() => {
  resetFileSystem();
  jest.resetAllMocks();
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
});

test('opens the main database in the default directory on its own connection', async () => {
  await sqliteDriver.openMainDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('teate-biyori.db', { useNewConnection: true });
});

test('opens a stored database by its percent-encoded file URI', async () => {
  await sqliteDriver.openDatabase(BACKUP);

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    '%E8%A8%98%E9%8C%B2%201.db',
    { useNewConnection: true },
    `${CACHE_URI}exports/`,
  );
});

test('passes a decoded absolute path to VACUUM INTO', async () => {
  const connection = await sqliteDriver.openMainDatabase();

  await connection.createSnapshot(BACKUP);

  expect(database.runAsync).toHaveBeenCalledWith('VACUUM INTO ?', [
    '/container/Caches/exports/記録 1.db',
  ]);
});

test('creates the directory of a snapshot', async () => {
  const connection = await sqliteDriver.openMainDatabase();

  await connection.createSnapshot(BACKUP);

  expect(directories).toContain(`${CACHE_URI}exports/`);
});

test('executes a script', async () => {
  const connection = await sqliteDriver.openMainDatabase();

  await connection.execute('BEGIN IMMEDIATE');

  expect(database.execAsync).toHaveBeenCalledWith('BEGIN IMMEDIATE');
});

test('runs a statement with its parameters and returns the row id and changes', async () => {
  database.runAsync.mockResolvedValue({ lastInsertRowId: 5, changes: 1, getAllAsync: jest.fn() });
  const connection = await sqliteDriver.openMainDatabase();
  const parameters = ['a', null, new Uint8Array([1])];

  const result = await connection.run('INSERT INTO t VALUES (?, ?, ?)', parameters);

  expect(database.runAsync).toHaveBeenCalledWith('INSERT INTO t VALUES (?, ?, ?)', parameters);
  expect(result).toEqual({ lastInsertRowId: 5, changes: 1 });
});

test('returns all rows of a query without parameters', async () => {
  database.getAllAsync.mockResolvedValue([{ id: 1 }]);
  const connection = await sqliteDriver.openMainDatabase();

  expect(await connection.getAll('SELECT id FROM t')).toEqual([{ id: 1 }]);
  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT id FROM t', []);
});

test('returns null when a query has no first row', async () => {
  database.getFirstAsync.mockResolvedValue(null);
  const connection = await sqliteDriver.openMainDatabase();

  expect(await connection.getFirst('SELECT id FROM t WHERE id = ?', [2])).toBeNull();
  expect(database.getFirstAsync).toHaveBeenCalledWith('SELECT id FROM t WHERE id = ?', [2]);
});

test('passes on SQLITE_FULL unchanged', async () => {
  const error = new Error('Error code 13: database or disk is full');
  database.runAsync.mockRejectedValue(error);
  const connection = await sqliteDriver.openMainDatabase();

  await expect(connection.run('INSERT INTO t DEFAULT VALUES')).rejects.toBe(error);
});

test('closes the database', async () => {
  const connection = await sqliteDriver.openDatabase(BACKUP);

  await connection.close();

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
