import { AppState } from 'react-native';

import type { AppStateMonitor } from '../appState';

export const appState: AppStateMonitor = {
  addStatusListener(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      listener(status === 'active' || status === 'background' ? status : 'inactive');
    });
    return () => subscription.remove();
  },
};
