import { Mutex, tryAcquire } from 'async-mutex';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ShareSheet } from '../shareSheet';
import { resolveFile } from './storage';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

// Only Android rejects a second call. iOS would present it on top of the open sheet.
const sheetLock = tryAcquire(new Mutex(), new Error('The share sheet is already open'));

export const shareSheet: ShareSheet = {
  async shareFile(file, type) {
    await sheetLock.runExclusive(() => shareAsync(resolveFile(file).uri, FILE_TYPES[type]));
    return { canDeleteFile: Platform.OS === 'ios' };
  },
};
