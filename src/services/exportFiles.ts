import type { StoredFile } from '../types/file';
import type { AppDependencies } from './dependencies';
import { discardFile } from './temporaryFiles';

/**
 * Moves `source` into `exports` as `<baseName>.<extension>`, with a numeric suffix if that name
 * is taken: an Android app may still have to read the earlier file. Deletes `source` on failure.
 */
export async function moveToExports(
  dependencies: AppDependencies,
  source: StoredFile,
  { baseName, extension }: { baseName: string; extension: string },
): Promise<StoredFile> {
  const { fileStore } = dependencies;
  try {
    const usedNames = await fileStore.listFileNames('exports');
    let name = `${baseName}.${extension}`;
    for (let suffix = 2; usedNames.includes(name); suffix += 1) {
      name = `${baseName}_${suffix}.${extension}`;
    }
    const destination: StoredFile = { directory: 'exports', name };
    await fileStore.moveFile(source, destination);
    return destination;
  } catch (error) {
    await discardFile(dependencies, source);
    throw error;
  }
}

/**
 * Opens the share sheet on `file`, and deletes the file if that rejects. Returns the file for the
 * caller to delete at the user's next action, or null if it must stay until it expires. It is not
 * deleted here: iOS also resolves when one receiver is cancelled and the sheet stays open.
 */
export async function shareExportedFile(
  dependencies: AppDependencies,
  file: StoredFile,
  type: 'pdf' | 'backup',
): Promise<StoredFile | null> {
  try {
    const { canDeleteFile } = await dependencies.shareSheet.shareFile(file, type);
    return canDeleteFile ? file : null;
  } catch (error) {
    await discardFile(dependencies, file);
    throw error;
  }
}
