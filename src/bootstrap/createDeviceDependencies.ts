import { openAppDatabase } from '../database/database';
import { appState } from '../device/expo/appState';
import { clock } from '../device/expo/clock';
import { DateTimePicker } from '../device/expo/DateTimePicker';
import { filePicker } from '../device/expo/filePicker';
import { fileStore } from '../device/expo/fileStore';
import { haptics } from '../device/expo/haptics';
import { createIdGenerator } from '../device/expo/idGenerator';
import { imageProcessor } from '../device/expo/imageProcessor';
import { keepAwake } from '../device/expo/keepAwake';
import { mailComposer } from '../device/expo/mailComposer';
import { pdfRenderer } from '../device/expo/pdfRenderer';
import { photoPicker } from '../device/expo/photoPicker';
import { createReminderScheduler } from '../device/expo/reminderScheduler';
import { shareSheet } from '../device/expo/shareSheet';
import { sqliteDriver } from '../device/expo/sqlite';
import { createSystemSettings } from '../device/expo/systemSettings';
import type { AppDependencies } from '../services/dependencies';

export async function createDeviceDependencies(): Promise<AppDependencies> {
  // Created first, so that a slow migration cannot make the app drop a notification.
  const reminderScheduler = createReminderScheduler(clock);

  return {
    database: await openAppDatabase(sqliteDriver),
    clock,
    idGenerator: createIdGenerator(clock),
    fileStore,
    photoPicker,
    filePicker,
    imageProcessor,
    reminderScheduler,
    pdfRenderer,
    mailComposer,
    shareSheet,
    haptics,
    keepAwake,
    appState,
    systemSettings: createSystemSettings(),
    DateTimePicker,
  };
}
