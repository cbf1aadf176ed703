import type { IdGenerator } from '../../src/device/idGenerator';
import { createFakeAppState, type FakeAppState } from './appState';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './dateTimePicker';
import { createFakeFilePicker, type FakeFilePicker } from './filePicker';
import { createFakeFileStore, type FakeFileStore } from './fileStore';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeIdGenerator } from './idGenerator';
import { createFakeImageProcessor, type FakeImageProcessor } from './imageProcessor';
import { createFakeKeepAwake, type FakeKeepAwake } from './keepAwake';
import { createFakeMailComposer, type FakeMailComposer } from './mailComposer';
import { createFakePdfRenderer, type FakePdfRenderer } from './pdfRenderer';
import { createFakePhotoPicker, type FakePhotoPicker } from './photoPicker';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './reminderScheduler';
import { createFakeShareSheet, type FakeShareSheet } from './shareSheet';
import { createFakeSqliteDriver, type FakeSqliteDriver } from './sqliteDriver';
import { createFakeSystemSettings, type FakeSystemSettings } from './systemSettings';

/** A phone: everything that outlives the app's process. */
export interface FakeDevice {
  sqliteDriver: FakeSqliteDriver;
  clock: FakeClock;
  idGenerator: IdGenerator;
  fileStore: FakeFileStore;
  photoPicker: FakePhotoPicker;
  filePicker: FakeFilePicker;
  imageProcessor: FakeImageProcessor;
  reminderScheduler: FakeReminderScheduler;
  pdfRenderer: FakePdfRenderer;
  mailComposer: FakeMailComposer;
  shareSheet: FakeShareSheet;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  appState: FakeAppState;
  systemSettings: FakeSystemSettings;
  dateTimePicker: FakeDateTimePicker;
}

/** Returns an iPhone with no app data, a mail account and every permission granted. */
export function createFakeDevice(): FakeDevice {
  const clock = createFakeClock();
  const fileStore = createFakeFileStore(clock);
  return {
    sqliteDriver: createFakeSqliteDriver(fileStore),
    clock,
    idGenerator: createFakeIdGenerator(),
    fileStore,
    photoPicker: createFakePhotoPicker(fileStore),
    filePicker: createFakeFilePicker(fileStore),
    imageProcessor: createFakeImageProcessor(fileStore),
    reminderScheduler: createFakeReminderScheduler(clock),
    pdfRenderer: createFakePdfRenderer(fileStore),
    mailComposer: createFakeMailComposer(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    appState: createFakeAppState(),
    systemSettings: createFakeSystemSettings(),
    dateTimePicker: createFakeDateTimePicker(),
  };
}
