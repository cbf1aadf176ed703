import { shareSheet } from '../../../src/device/expo/shareSheet';

jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('keeps the file, because the receiving app reads it later', async () => {
  const result = await shareSheet.shareFile({ directory: 'exports', name: 'a.pdf' }, 'pdf');

  expect(result).toEqual({ canDeleteFile: false });
});
