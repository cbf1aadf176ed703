import type { Database } from '../src/database/database';
import type { SqlExecutor } from '../src/device/sqlite';
import { NewerSchemaError } from '../src/domain/errors';
import type { BrowserDependencies } from './standIns/browserDevice';

function hangForever(): Promise<never> {
  return new Promise(() => undefined);
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Simulated device failure'));
}

/** The app shows no screen before it has read the settings, so those stay readable. */
function restrictToSettings(read: Database['read']): Database['read'] {
  const restrictExecutor = (sql: SqlExecutor): SqlExecutor => ({
    ...sql,
    getAll: rejectCall,
    getFirst: (query, parameters) =>
      query.endsWith('FROM settings') ? sql.getFirst(query, parameters) : rejectCall(),
  });
  return (task) => read((sql) => task(restrictExecutor(sql)));
}

/** States of a phone that a browser cannot reach by itself. A `slow` call never finishes. */
export const CONDITIONS = {
  startupFailure: () => {
    throw new Error('Simulated startup failure');
  },
  newerDatabase: () => {
    throw new NewerSchemaError('Simulated newer schema');
  },
  readFailure: ({ database }) => {
    database.read = restrictToSettings(database.read);
  },
  slowRead: ({ database }) => {
    const read = restrictToSettings(database.read);
    database.read = (task) => read(task).catch(hangForever);
  },
  slowWrite: ({ database }) => {
    database.write = hangForever;
  },
  diskFull: ({ fileStore, sqliteDriver }) => {
    fileStore.availableBytes = 0;
    sqliteDriver.isDiskFull = true;
  },
  missingPhotoFiles: ({ fileStore }) => {
    fileStore.files.clear();
  },
  slowFileAccess: ({ fileStore }) => {
    fileStore.computeMd5 = hangForever;
    fileStore.readBase64 = hangForever;
  },
  cameraDenied: ({ photoPicker }) => {
    photoPicker.takePhoto = () => Promise.resolve({ status: 'denied' });
  },
  photoImportFailure: ({ imageProcessor }) => {
    imageProcessor.encodeJpeg = rejectCall;
  },
  slowPhotoImport: ({ imageProcessor }) => {
    imageProcessor.encodeJpeg = hangForever;
  },
  notificationsDenied: ({ reminderScheduler }) => {
    reminderScheduler.permissionStatus = 'denied';
  },
  notificationsUndetermined: ({ reminderScheduler }) => {
    reminderScheduler.permissionStatus = 'undetermined';
  },
  schedulingFailure: ({ reminderScheduler }) => {
    reminderScheduler.scheduleNotification = rejectCall;
  },
  printFailure: ({ pdfRenderer }) => {
    pdfRenderer.renderPdf = rejectCall;
  },
  slowPrint: ({ pdfRenderer }) => {
    pdfRenderer.renderPdf = hangForever;
  },
  noMailAccount: ({ mailComposer }) => {
    mailComposer.isAvailable = () => Promise.resolve(false);
  },
  exactAlarmSettings: ({ systemSettings }) => {
    systemSettings.enableExactAlarmSettings();
  },
} satisfies Record<string, (dependencies: BrowserDependencies) => void>;

export type ConditionName = keyof typeof CONDITIONS;
