import type { Clock } from '../../src/device/clock';
import { createFakeFileStore, type FakeFileStore, getFileKey } from '../../test/fakes/fileStore';

/** Fails to decode, as the URI of a missing file does, and makes no request. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

export function createObjectUrl(bytes: Uint8Array, type: string): string {
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
}

/** The in-memory file store, with URIs that an image element can load. */
export function createBrowserFileStore(clock: Clock): FakeFileStore {
  const fileStore = createFakeFileStore(clock);
  const objectUrls = new WeakMap<Uint8Array, string>();

  fileStore.resolveUri = (file) => {
    const bytes = fileStore.files.get(getFileKey(file))?.bytes;
    if (!bytes) return MISSING_FILE_URI;
    const objectUrl = objectUrls.get(bytes) ?? createObjectUrl(bytes, 'image/jpeg');
    objectUrls.set(bytes, objectUrl);
    return objectUrl;
  };
  return fileStore;
}
