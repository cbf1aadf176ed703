import { AccessibilityInfo } from 'react-native';

import { createResettableStore } from './stores';

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = createResettableStore<{ toast: Toast | null }>({ toast: null });

export function hideToast(toast: Toast): void {
  if (useToastStore.getState().toast === toast) useToastStore.setState({ toast: null });
}

/** Shows `toast` for five seconds in place of any other, and announces it to screen readers. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(
    [toast.message, toast.action?.label].filter(Boolean).join(' '),
  );
  setTimeout(() => hideToast(toast), TOAST_DURATION_MS);
}
