import { filePicker } from '../../../src/device/expo/filePicker';
import { addFile, CACHE_URI, File, listFileUris, resetFileSystem } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./expoFileSystemMock'));

const DESTINATION = { directory: 'temporary', name: 'restore.db' } as const;

beforeEach(resetFileSystem);

test('offers files of any type', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  await filePicker.pickFile(DESTINATION);

  expect(File.pickFileAsync).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
});

test('reports a cancelled pick', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await filePicker.pickFile(DESTINATION)).toBe('cancelled');
});

test('moves the copy that iOS made, so that no second copy remains', async () => {
  const inboxUri = 'file:///container/tmp/Inbox/backup';
  addFile(inboxUri);
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(inboxUri) });

  expect(await filePicker.pickFile(DESTINATION)).toBe('picked');
  expect(listFileUris()).toEqual([`${CACHE_URI}temporary/restore.db`]);
});
