import { parse as parseExif } from 'exifr';

import type { FilePicker } from '../../src/device/filePicker';
import type { FileStore } from '../../src/device/fileStore';
import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '../../src/device/photoPicker';

/** Opens the browser's file dialog. Resolves with no file if the user cancels. */
function chooseFiles(attributes: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), attributes);
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function toPickedPhoto(file: File): Promise<PickedPhoto> {
  // exifr rejects a file that is not an image. Reporting that is the image processor's job.
  const tags = (await parseExif(file, { pick: ['DateTimeOriginal'], reviveValues: false }).catch(
    () => undefined,
  )) as { DateTimeOriginal?: string } | undefined;
  return { uri: URL.createObjectURL(file), exifDateTime: tags?.DateTimeOriginal ?? null };
}

async function pickPhotos(limit: number): Promise<PhotoPickResult> {
  const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  if (files.length === 0) return { status: 'cancelled' };
  return { status: 'picked', photos: await Promise.all(files.slice(0, limit).map(toPickedPhoto)) };
}

export function createBrowserPhotoPicker(fileStore: FileStore): PhotoPicker {
  return {
    takePhoto: () => pickPhotos(1),
    pickPhotos,
    getPendingPhotos: () => Promise.resolve([]),
    movePhoto: async ({ uri }, destination) => {
      const response = await fetch(uri);
      await fileStore.writeBytes(destination, new Uint8Array(await response.arrayBuffer()));
      URL.revokeObjectURL(uri);
    },
  };
}

export function createBrowserFilePicker(fileStore: FileStore): FilePicker {
  return {
    pickFile: async (destination) => {
      const [file] = await chooseFiles({ accept: '', multiple: false });
      if (!file) return 'cancelled';
      await fileStore.writeBytes(destination, new Uint8Array(await file.arrayBuffer()));
      return 'picked';
    },
  };
}
