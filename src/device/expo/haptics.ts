import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../haptics';

export const haptics: Haptics = {
  playSuccess() {
    void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]);
  },
};
