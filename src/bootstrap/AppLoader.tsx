import Ionicons from '@expo/vector-icons/Ionicons';
import { ZenKakuGothicNew_500Medium } from '@expo-google-fonts/zen-kaku-gothic-new/500Medium';
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold';
import { ZenOldMincho_600SemiBold } from '@expo-google-fonts/zen-old-mincho/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { FONT_FAMILY } from '../constants/typography';
// Registers the strings that `useTranslation` reads.
import '../i18n';
import type { AppDependencies } from '../services/dependencies';
import { ThemeProvider } from '../state/theme';
import { AppProviders } from './AppProviders';
import { StartupErrorScreen } from './StartupErrorScreen';

const FONTS = {
  [FONT_FAMILY.serif]: ZenOldMincho_600SemiBold,
  [FONT_FAMILY.medium]: ZenKakuGothicNew_500Medium,
  [FONT_FAMILY.bold]: ZenKakuGothicNew_700Bold,
  ...Ionicons.font,
};

interface AppLoaderProps {
  createDependencies: () => Promise<AppDependencies>;
  children: ReactNode;
}

/** Loads the fonts and dependencies behind the splash screen, and offers a retry on failure. */
export function AppLoader({ createDependencies, children }: AppLoaderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<{ dependencies: AppDependencies } | { error: unknown }>();

  useEffect(() => {
    createDependencies().then(
      (dependencies) => setResult({ dependencies }),
      (error: unknown) => setResult({ error }),
    );
  }, [createDependencies, attemptCount]);

  function retryStartup(): void {
    setResult(undefined);
    setAttemptCount(attemptCount + 1);
  }

  // A font that fails to load must not lock users out of their records.
  if (!result || !(areFontsLoaded || fontError)) return null;
  return (
    <ThemeProvider preference="system">
      {'error' in result ? (
        <StartupErrorScreen error={result.error} onRetry={retryStartup} />
      ) : (
        <AppProviders dependencies={result.dependencies}>{children}</AppProviders>
      )}
    </ThemeProvider>
  );
}
