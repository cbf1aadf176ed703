import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { DialogHost } from '../src/components/ui/DialogHost';
import { PrivacyOverlay } from '../src/components/ui/PrivacyOverlay';
import { useReducedMotion } from '../src/state/reducedMotion';
import { useSettings } from '../src/state/settings';
import { useColors, useScheme } from '../src/state/theme';
import { useExportCleanup } from '../src/state/useExportCleanup';
import { usePhotoMaintenance } from '../src/state/usePhotoMaintenance';
import { useReminderSync } from '../src/state/useReminderSync';

/** Every route but onboarding and restore. Deleting all data removes these from the stack. */
const ONBOARDED_ROUTES = [
  '(tabs)',
  'about/index',
  'backup/index',
  'delete-all/index',
  'doctor-email/index',
  'dose-form/index',
  'dressing-form/index',
  'licenses/index',
  'photo/[id]/index',
  'record/[id]/index',
  'record-form/index',
  'record-form/photo/index',
  'record-form/sites/index',
  'reminder-form/index',
  'reminders/index',
  'share/index',
  'sites/index',
  'sites/[site]/index',
  'sites/[site]/pick-photo/index',
];

/** The stack of all screens, with the dialogs and the privacy overlay above it. */
export default function RootLayout(): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const isMotionReduced = useReducedMotion();
  const { isOnboardingComplete } = useSettings();

  useEffect(hideSplashScreen, []);
  useReminderSync();
  usePhotoMaintenance();
  useExportCleanup();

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
      >
        <Stack.Protected guard={isOnboardingComplete}>
          {ONBOARDED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboardingComplete}>
          <Stack.Screen name="onboarding/index" />
        </Stack.Protected>
      </Stack>
      <DialogHost />
      <PrivacyOverlay />
    </>
  );
}
