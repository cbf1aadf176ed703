import { filePicker } from '../../../src/device/expo/filePicker';
import { DiskFullError } from '../../../src/domain/errors';
import { addFile, CACHE_URI, File, listFileUris, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));

const DESTINATION = { directory: 'temporary', name: 'restore.db' } as const;
const PICKED_URI = 'content://downloads/document/1';

beforeEach(() => {
  resetFileSystem();
  addFile(PICKED_URI);
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(PICKED_URI) });
});

test("copies the user's document and keeps the original", async () => {
  await filePicker.pickFile(DESTINATION);

  expect(listFileUris()).toEqual([PICKED_URI, `${CACHE_URI}temporary/restore.db`]);
});

test('deletes a partial copy when the disk fills', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    addFile(destination.uri, [1]);
    throw new Error('write failed: ENOSPC');
  });

  await expect(filePicker.pickFile(DESTINATION)).rejects.toThrow(DiskFullError);
  expect(listFileUris()).toEqual([PICKED_URI]);
});
