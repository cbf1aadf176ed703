import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ShareSheet } from '../shareSheet';
import { resolveFile } from './storage';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

let isOpen = false;

export const shareSheet: ShareSheet = {
  async shareFile(file, type) {
    // Only Android rejects a second call. iOS would present it on top of the open sheet.
    if (isOpen) throw new Error('The share sheet is already open');
    isOpen = true;
    try {
      await shareAsync(resolveFile(file).uri, FILE_TYPES[type]);
    } finally {
      isOpen = false;
    }
    return { canDeleteFile: Platform.OS === 'ios' };
  },
};
