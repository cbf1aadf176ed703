import { shareAsync } from 'expo-sharing';

import { shareSheet } from '../../../src/device/expo/shareSheet';
import { CACHE_URI } from './expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { directory: 'exports', name: 'a' } as const;

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
});

test.each([
  ['pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ['backup', { mimeType: 'application/octet-stream', UTI: 'public.data' }],
] as const)('shares a %s with its MIME type and UTI', async (type, expectedOptions) => {
  await shareSheet.shareFile(FILE, type);

  expect(shareAsync).toHaveBeenCalledWith(`${CACHE_URI}exports/a`, expectedOptions);
});

test('allows the file to be deleted once the sheet closes', async () => {
  expect(await shareSheet.shareFile(FILE, 'pdf')).toEqual({ canDeleteFile: true });
});

test('rejects a second call while the sheet is open', async () => {
  const firstCall = shareSheet.shareFile(FILE, 'pdf');

  await expect(shareSheet.shareFile(FILE, 'pdf')).rejects.toThrow('already open');
  await firstCall;
});

test('opens again after a failure', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(shareSheet.shareFile(FILE, 'pdf')).rejects.toThrow('Failed to share');

  await shareSheet.shareFile(FILE, 'pdf');

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
