import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { AppDependencies } from '../services/dependencies';
import { DependenciesContext } from '../state/dependencies';
import { createQueryClient } from '../state/queries';
import { ReducedMotionProvider } from '../state/reducedMotion';
import { useSettingsQuery } from '../state/settings';
import { ThemeProvider } from '../state/theme';
import { TimeProvider } from '../state/time';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Renders nothing until the settings are read, so the first frame has the right theme and route. */
function SettingsGate({ children }: { children: ReactNode }): ReactNode {
  const { data: settings, error, refetch } = useSettingsQuery();
  if (settings) return <ThemeProvider preference={settings.theme}>{children}</ThemeProvider>;
  return error && <StartupErrorScreen error={error} onRetry={() => void refetch()} />;
}

/** Provides everything that the screens read from context. Tests wrap the router in it too. */
export function AppProviders({
  dependencies,
  children,
}: {
  dependencies: AppDependencies;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <ReducedMotionProvider>
          <TimeProvider>
            <SettingsGate>{children}</SettingsGate>
          </TimeProvider>
        </ReducedMotionProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
