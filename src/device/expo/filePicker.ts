import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { StoredFile } from '../../types/file';
import type { FilePicker } from '../filePicker';
import { detectDiskFull } from './diskSpace';
import { deleteIfPresent, moveIntoStorage, prepareDestination, resolveFile } from './storage';

async function importFile(pickedFile: File, destination: StoredFile): Promise<void> {
  if (Platform.OS === 'ios') {
    // iOS hands over a private copy. A second one could take several more gigabytes.
    await moveIntoStorage(pickedFile, destination);
  } else {
    // Android hands over the user's own document, which a move would delete. `File.copy` stops at
    // the descriptor's size, which is 0 if the document's provider streams it through a pipe.
    await copyAsync({ from: pickedFile.uri, to: prepareDestination(destination).uri });
  }
}

export const filePicker: FilePicker = {
  async pickFile(destination) {
    const pick = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (pick.canceled) return 'cancelled';
    try {
      await detectDiskFull(() => importFile(pick.result, destination));
    } catch (error) {
      deleteIfPresent(resolveFile(destination));
      throw error;
    }
    return 'picked';
  },
};
