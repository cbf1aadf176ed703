import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '../../src/bootstrap/AppProviders';
import { updateSettings } from '../../src/database/settings';
import { resetStores } from '../../src/state/stores';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { flushUpdates } from './timers';

interface RenderAppOptions {
  dependencies?: FakeDependencies;
  initialUrl?: string;
  /** Pass false to keep the stored setting, which on a new device shows onboarding. */
  skipOnboarding?: boolean;
}

/** Launches the whole app, turns on Jest's fake timers, and waits for the first screen's data. */
export async function renderApp(options: RenderAppOptions = {}): Promise<FakeDependencies> {
  const { initialUrl = '/', skipOnboarding = true } = options;
  const dependencies = options.dependencies ?? (await createFakeDependencies());
  if (skipOnboarding) {
    await dependencies.database.write((sql) => updateSettings(sql, { isOnboardingComplete: true }));
  }

  resetStores();
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders dependencies={dependencies}>{children}</AppProviders>
    ),
  });
  await flushUpdates();
  return dependencies;
}

/** Ends the app's process and launches it again on the same device. */
export async function restartApp(
  dependencies: FakeDependencies,
  initialUrl = '/',
): Promise<FakeDependencies> {
  await act(async () => screen.unmount());
  return renderApp({
    dependencies: await createFakeDependencies(dependencies),
    initialUrl,
    skipOnboarding: false,
  });
}
