import { filePicker } from '../../../src/device/expo/filePicker';
import { DiskFullError } from '../../../src/domain/errors';
import {
  addFile,
  CACHE_URI,
  File,
  files,
  listFileUris,
  pipeUris,
  resetFileSystem,
} from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./expoFileSystemMock'));

const DESTINATION = { directory: 'temporary', name: 'restore.db' } as const;
const DESTINATION_URI = `${CACHE_URI}temporary/restore.db`;
const PICKED_URI = 'content://downloads/document/1';

beforeEach(() => {
  resetFileSystem();
  addFile(PICKED_URI);
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(PICKED_URI) });
});

test("copies the user's document and keeps the original", async () => {
  await filePicker.pickFile(DESTINATION);

  expect(listFileUris()).toEqual([PICKED_URI, DESTINATION_URI]);
});

test('copies all bytes of a document that its provider streams through a pipe', async () => {
  pipeUris.add(PICKED_URI);

  await filePicker.pickFile(DESTINATION);

  expect(files.get(DESTINATION_URI)).toEqual(files.get(PICKED_URI));
});

test('deletes a partial copy when the disk fills', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    addFile(DESTINATION_URI, [1]);
    throw new Error('write failed: ENOSPC');
  });

  await expect(filePicker.pickFile(DESTINATION)).rejects.toThrow(DiskFullError);
  expect(listFileUris()).toEqual([PICKED_URI]);
});
