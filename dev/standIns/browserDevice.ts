import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Clock } from '../../src/device/clock';
import type { AppDependencies } from '../../src/services/dependencies';
import { createFakeAppState } from '../../test/fakes/appState';
import type { FakeDevice } from '../../test/fakes/device';
import { createFakeHaptics } from '../../test/fakes/haptics';
import { createFakeKeepAwake } from '../../test/fakes/keepAwake';
import { createFakeReminderScheduler } from '../../test/fakes/reminderScheduler';
import { createFakeSqliteDriver } from '../../test/fakes/sqliteDriver';
import { createFakeSystemSettings } from '../../test/fakes/systemSettings';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createDownloadMailComposer, createDownloadShareSheet } from './downloads';
import { createBrowserFileStore } from './fileStore';
import { createCanvasImageProcessor } from './imageProcessor';
import { createPrintServerRenderer } from './pdfRenderer';
import { createBrowserFilePicker, createBrowserPhotoPicker } from './pickers';

export type BrowserDependencies = AppDependencies &
  Pick<FakeDevice, 'sqliteDriver' | 'fileStore' | 'reminderScheduler' | 'systemSettings'>;

export type BrowserDevice = Omit<BrowserDependencies, 'database'>;

export function createBrowserDevice(fixedTime?: number): BrowserDevice {
  const clock: Clock = {
    getCurrentTime: () => fixedTime ?? Date.now(),
    getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
  };
  const fileStore = createBrowserFileStore(clock);
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setStatus(document.hidden ? 'background' : 'active'),
  );

  return {
    sqliteDriver: createFakeSqliteDriver(fileStore, { locateFile: () => sqlJsWasmUrl }),
    clock,
    idGenerator: { generateId: () => crypto.randomUUID() },
    fileStore,
    photoPicker: createBrowserPhotoPicker(fileStore),
    filePicker: createBrowserFilePicker(fileStore),
    imageProcessor: createCanvasImageProcessor(fileStore),
    reminderScheduler: createFakeReminderScheduler(clock),
    pdfRenderer: createPrintServerRenderer(fileStore),
    mailComposer: createDownloadMailComposer(fileStore),
    shareSheet: createDownloadShareSheet(fileStore),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    appState,
    systemSettings: createFakeSystemSettings(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
