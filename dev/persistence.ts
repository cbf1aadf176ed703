import { get, set } from 'idb-keyval';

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

/** Saves to IndexedDB shortly after each transaction. Returns a function that saves at once. */
export function enableAutosave(dependencies: BrowserDependencies): () => Promise<void> {
  const { database, sqliteDriver, fileStore } = dependencies;
  const { read, write } = database;
  let timerId: number | undefined;

  async function saveState(): Promise<void> {
    // sql.js cannot export during a transaction, so the export waits in the database queue.
    const databaseBytes = await read(() => Promise.resolve(sqliteDriver.readMainBytes()));
    await set(STATE_KEY, { databaseBytes, files: fileStore.files } satisfies StoredState);
  }

  database.write = (task) =>
    write(task).finally(() => {
      window.clearTimeout(timerId);
      timerId = window.setTimeout(() => void saveState(), SAVE_DELAY_MS);
    });
  return saveState;
}
