import { stageRows } from '../../database/backup/stageRows';
import { countRecordsUpdatedAfter, readDataCounts } from '../../database/backup/statistics';
import {
  readBackupCreatedAt,
  validatePhotoFiles,
  validateStructure,
} from '../../database/backup/validateFile';
import { runMigrations, SCHEMA_VERSION } from '../../database/migrations';
import { classifyBackupError } from '../../domain/backupErrors';
import { parseBackupHeader, SQLITE_HEADER_BYTES } from '../../domain/backupHeader';
import type { PreparedRestore } from '../../types/backup';
import type { StoredFile } from '../../types/file';
import type { AppDependencies } from '../dependencies';
import { throwIfAborted } from '../runAbortable';
import { allocateTemporaryFile, discardFile, readFileSize } from '../temporaryFiles';
import { discardRestore } from './discardRestore';
import { stagePhotos } from './stagePhotos';
import type { TaskControl } from './taskControl';
import { withConnection } from './withConnection';

type RestoreOutput = Pick<PreparedRestore, 'stagingFile' | 'writtenPhotoNames'>;

async function stageBackup(
  dependencies: AppDependencies,
  backupFile: StoredFile,
  output: RestoreOutput,
  control: TaskControl,
): Promise<PreparedRestore> {
  const { database, fileStore } = dependencies;
  const schemaVersion = parseBackupHeader(
    await fileStore.readHeader(backupFile, SQLITE_HEADER_BYTES),
    await readFileSize(dependencies, backupFile),
    SCHEMA_VERSION,
  );

  return withConnection(dependencies, backupFile, async (backup) => {
    await validateStructure(backup);
    throwIfAborted(control.signal);
    await runMigrations(backup, schemaVersion);
    await validatePhotoFiles(backup);
    const createdAt = await readBackupCreatedAt(backup);

    return withConnection(dependencies, output.stagingFile, async (staging) => {
      await stageRows(staging, backup);
      const { writtenPhotoNames } = output;
      return {
        ...(await stagePhotos(dependencies, { backup, staging }, writtenPhotoNames, control)),
        ...output,
        createdAt,
        backupCounts: await readDataCounts(staging),
        currentCounts: await database.read(readDataCounts),
        newerRecordCount: await database.read((sql) => countRecordsUpdatedAfter(sql, createdAt)),
      };
    });
  });
}

async function pickAndStageBackup(
  dependencies: AppDependencies,
  output: RestoreOutput,
  control: TaskControl,
): Promise<PreparedRestore | null> {
  const backupFile = allocateTemporaryFile(dependencies, 'picked.sqlite');
  try {
    if ((await dependencies.filePicker.pickFile(backupFile)) === 'cancelled') return null;
    throwIfAborted(control.signal);
    return await stageBackup(dependencies, backupFile, output, control);
  } finally {
    await discardFile(dependencies, backupFile);
  }
}

/**
 * Lets the user pick a backup, validates all of it and stages its rows and photos beside the
 * current data. Returns null if the user picks no file. Pass the result to `restoreBackup` or
 * `discardRestore`. Rejects with `InvalidBackupError` if the file cannot be restored.
 */
export async function prepareRestore(
  dependencies: AppDependencies,
  control: TaskControl,
): Promise<PreparedRestore | null> {
  const output: RestoreOutput = {
    stagingFile: allocateTemporaryFile(dependencies, 'staging.sqlite'),
    writtenPhotoNames: [],
  };
  try {
    const restore = await dependencies.keepAwake.runAwake(() =>
      pickAndStageBackup(dependencies, output, control),
    );
    throwIfAborted(control.signal);
    return restore;
  } catch (error) {
    await discardRestore(dependencies, output);
    throw classifyBackupError(error);
  }
}
