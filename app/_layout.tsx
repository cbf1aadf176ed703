import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { DialogHost } from '../src/components/ui/DialogHost';
import { PrivacyOverlay } from '../src/components/ui/PrivacyOverlay';
import { useReducedMotion } from '../src/state/reducedMotion';
import { useColors, useScheme } from '../src/state/theme';

/** The stack of all screens, with the dialogs and the privacy cover above it. */
export default function RootLayout(): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const isMotionReduced = useReducedMotion();

  useEffect(hideSplashScreen, []);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => {
          const animation = route.name.endsWith('-form/index')
            ? 'slide_from_bottom'
            : 'slide_from_right';
          return {
            headerShown: false,
            animation: isMotionReduced ? 'none' : animation,
            contentStyle: { backgroundColor: colors.background },
          };
        }}
      />
      <DialogHost />
      <PrivacyOverlay />
    </>
  );
}
