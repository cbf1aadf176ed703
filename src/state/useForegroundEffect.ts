import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from './dependencies';

/** Calls `listener` each time the app returns to the foreground, but not at launch. */
export function useForegroundEffect(listener: () => void): void {
  const { appState } = useDependencies();
  const onForeground = useEffectEvent(listener);
  useEffect(
    () =>
      appState.addStatusListener((status) => {
        if (status === 'active') onForeground();
      }),
    [appState],
  );
}
