import { get, set } from 'idb-keyval';

import type { Database } from '../src/database/database';
import type { FileEntry } from '../test/fakes/fileStore';
import type { BrowserDependencies, BrowserDevice } from './standIns/browserDevice';

interface StoredState {
  databaseBytes: Uint8Array;
  files: Map<string, FileEntry>;
}

const STATE_KEY = 'deviceState';
const SAVE_DELAY_MS = 300;

export async function restoreState({ sqliteDriver, fileStore }: BrowserDevice): Promise<void> {
  const state = await get<StoredState>(STATE_KEY);
  if (!state) return;
  sqliteDriver.replaceMainBytes(state.databaseBytes);
  state.files.forEach((entry, key) => fileStore.files.set(key, entry));
}

/** Returns a function that saves to IndexedDB. A condition applied later does not affect it. */
export function createStateSaver(dependencies: BrowserDependencies): () => Promise<void> {
  const { database, sqliteDriver, fileStore } = dependencies;
  const { read } = database;
  return async () => {
    // sql.js cannot export during a transaction, so the export waits in the database queue.
    const databaseBytes = await read(() => Promise.resolve(sqliteDriver.readMainBytes()));
    await set(STATE_KEY, { databaseBytes, files: fileStore.files } satisfies StoredState);
  };
}

/** Calls `saveState` shortly after each transaction. */
export function enableAutosave(database: Database, saveState: () => Promise<void>): void {
  const { write } = database;
  let timerId: number | undefined;
  database.write = (task) =>
    write(task).finally(() => {
      window.clearTimeout(timerId);
      timerId = window.setTimeout(() => void saveState(), SAVE_DELAY_MS);
    });
}
