import type { FileStore } from '../../src/device/fileStore';
import type { MailComposer } from '../../src/device/mailComposer';
import type { ShareSheet } from '../../src/device/shareSheet';
import type { StoredFile } from '../../src/types/file';
import { createObjectUrl } from './fileStore';

async function downloadFile(fileStore: FileStore, file: StoredFile): Promise<void> {
  const link = document.createElement('a');
  link.href = createObjectUrl(await fileStore.readBytes(file), 'application/octet-stream');
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads the attachment. No mail is sent, so the status is `unknown`. */
export function createDownloadMailComposer(fileStore: FileStore): MailComposer {
  return {
    isAvailable: () => Promise.resolve(true),
    composeMail: async ({ attachment }) => {
      await downloadFile(fileStore, attachment);
      return { status: 'unknown', canDeleteFile: true };
    },
  };
}

export function createDownloadShareSheet(fileStore: FileStore): ShareSheet {
  return {
    shareFile: async (file) => {
      await downloadFile(fileStore, file);
      return { canDeleteFile: true };
    },
  };
}
