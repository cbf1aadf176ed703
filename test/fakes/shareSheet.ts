import type { FileStore } from '../../src/device/fileStore';
import type { ShareSheet } from '../../src/device/shareSheet';
import type { StoredFile } from '../../src/types/file';

export interface FakeShareSheet extends ShareSheet {
  platform: 'ios' | 'android';
  /** While set, `shareFile` rejects with it. */
  error: Error | null;
  /** Each file that was shared, with its content at that time. */
  sharedFiles: { file: StoredFile; type: 'pdf' | 'backup'; bytes: Uint8Array }[];
}

export function createFakeShareSheet(fileStore: FileStore): FakeShareSheet {
  let isOpen = false;

  const shareSheet: FakeShareSheet = {
    platform: 'ios',
    error: null,
    sharedFiles: [],

    shareFile: async (file, type) => {
      if (shareSheet.error) throw shareSheet.error;
      if (isOpen) throw new Error('Another share request is being processed');
      isOpen = true;
      try {
        shareSheet.sharedFiles.push({ file, type, bytes: await fileStore.readBytes(file) });
      } finally {
        isOpen = false;
      }
      return { canDeleteFile: shareSheet.platform === 'ios' };
    },
  };
  return shareSheet;
}
