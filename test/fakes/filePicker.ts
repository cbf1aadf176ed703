import type { FilePicker } from '../../src/device/filePicker';
import type { FileStore } from '../../src/device/fileStore';

export interface FakeFilePicker extends FilePicker {
  /** The content of the file that the user chooses. Null cancels. */
  selectedBytes: Uint8Array | null;
}

export function createFakeFilePicker(fileStore: FileStore): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    selectedBytes: null,
    pickFile: async (destination) => {
      if (!filePicker.selectedBytes) return 'cancelled';
      await fileStore.writeBytes(destination, filePicker.selectedBytes);
      return 'picked';
    },
  };
  return filePicker;
}
