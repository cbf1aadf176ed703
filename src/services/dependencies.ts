import type { Database } from '../database/database';
import type { AppStateMonitor } from '../device/appState';
import type { Clock } from '../device/clock';
import type { DateTimePicker } from '../device/dateTimePicker';
import type { FilePicker } from '../device/filePicker';
import type { FileStore } from '../device/fileStore';
import type { Haptics } from '../device/haptics';
import type { IdGenerator } from '../device/idGenerator';
import type { ImageProcessor } from '../device/imageProcessor';
import type { KeepAwake } from '../device/keepAwake';
import type { MailComposer } from '../device/mailComposer';
import type { PdfRenderer } from '../device/pdfRenderer';
import type { PhotoPicker } from '../device/photoPicker';
import type { ReminderScheduler } from '../device/reminderScheduler';
import type { ShareSheet } from '../device/shareSheet';
import type { SystemSettings } from '../device/systemSettings';

/** Everything that the app needs from outside. Each entry point supplies its own. */
export interface AppDependencies {
  database: Database;
  clock: Clock;
  idGenerator: IdGenerator;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  imageProcessor: ImageProcessor;
  reminderScheduler: ReminderScheduler;
  pdfRenderer: PdfRenderer;
  mailComposer: MailComposer;
  shareSheet: ShareSheet;
  haptics: Haptics;
  keepAwake: KeepAwake;
  appState: AppStateMonitor;
  systemSettings: SystemSettings;
  DateTimePicker: DateTimePicker;
}
